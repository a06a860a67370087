from functools import partial

import pytest
from sqlalchemy import select

from hereabouts.auth.models import SignIn
from hereabouts.core.database import db
from hereabouts.notifications.models import PushToken
from tests.support.clients import run_concurrently
from tests.support.social import fetch_ids, fetch_items, send_comment, send_reaction


@pytest.fixture
def get_token_owners(app):
    def fetch_owners():
        with app.app_context():
            rows = db.session.execute(select(PushToken.token, SignIn.account_id).join(SignIn))
            return {token: str(account_id) for token, account_id in rows}

    return fetch_owners


def register_token(member, token):
    assert member.post("/me/push-tokens", json={"token": token}).status_code == 204


def test_like_then_dislike_sends_one_push(ana, ben, spot, push_gateway, run_pending_jobs):
    send_reaction(ben, spot, "like")
    send_reaction(ben, spot, "dislike")
    assert push_gateway.sends == []

    run_pending_jobs()

    [notification] = fetch_items(ana, "/notifications")
    assert push_gateway.sends == [(ana.id, notification)]


def test_disabled_push_keeps_the_list_entry(ana, ben, spot, push_gateway, run_pending_jobs):
    ana.patch("/me", json={"notifyEnabled": False})
    send_comment(ben, spot)

    run_pending_jobs()

    assert push_gateway.sends == []
    assert len(fetch_ids(ana, "/notifications")) == 1


def test_disabling_push_cancels_a_pending_one(ana, ben, spot, push_gateway, run_pending_jobs):
    send_comment(ben, spot)
    ana.patch("/me", json={"notifyEnabled": False})

    run_pending_jobs()

    assert push_gateway.sends == []


def test_deleted_comment_sends_no_push(ben, spot, push_gateway, run_pending_jobs):
    ben.delete(f"/comments/{send_comment(ben, spot).json['id']}")

    run_pending_jobs()

    assert push_gateway.sends == []


def test_concurrent_runs_of_the_job_send_one_push(ana, ben, spot, push_gateway, run_task):
    send_comment(ben, spot)
    [notification_id] = fetch_ids(ana, "/notifications")

    run_concurrently([partial(run_task, "notifications.send_push", notification_id)] * 4)

    assert len(push_gateway.sends) == 1


def test_push_is_sent_after_a_gateway_failure(
    ben, spot, push_gateway, run_pending_jobs, monkeypatch
):
    def fail_to_send(_user_id, _payload):
        raise ConnectionError

    send_comment(ben, spot)
    with monkeypatch.context() as patch:
        patch.setattr(push_gateway, "send", fail_to_send)
        with pytest.raises(ConnectionError):
            run_pending_jobs()

    run_pending_jobs()

    assert len(push_gateway.sends) == 1


def test_token_is_registered_with_the_gateway(ana, push_gateway):
    register_token(ana, "phone")

    assert push_gateway.tokens == ["phone"]


def test_sign_out_removes_only_that_installations_token(ana, sign_in, get_token_owners):
    register_token(ana, "phone")
    register_token(sign_in("trail_ana@example.com"), "tablet")

    ana.delete("/auth/session")

    assert get_token_owners() == {"tablet": ana.id}


def test_new_token_replaces_the_sign_ins_token(ana, get_token_owners):
    register_token(ana, "old")
    register_token(ana, "new")

    assert get_token_owners() == {"new": ana.id}


def test_token_moves_to_the_next_user_of_the_installation(ana, ben, get_token_owners):
    register_token(ana, "phone")
    register_token(ben, "phone")

    assert get_token_owners() == {"phone": ben.id}

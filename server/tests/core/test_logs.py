import json
import logging
from types import SimpleNamespace

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from hereabouts.core.database import commit_transaction, db
from hereabouts.core.errors import convert_exception
from hereabouts.core.jobs import enqueue_job
from hereabouts.core.logs import build_formatter
from hereabouts.core.queues import get_celery_app


@pytest.fixture
def log(caplog):
    caplog.handler.setFormatter(build_formatter())
    caplog.set_level(logging.INFO, "hereabouts")
    return caplog


def parse_last_entry(log):
    return json.loads(log.text.splitlines()[-1])


def test_request_is_logged_with_its_route_and_id(log, ana):
    response = ana.get(f"/users/{ana.id}")

    expected = {
        "route": "/users/<uuid:user_id>",
        "status": 200,
        "request_id": response.headers["X-Request-ID"],
    }
    assert parse_last_entry(log).items() >= expected.items()


def test_sign_in_logs_no_address_code_or_token(log, client, inbox):
    client.post("/auth/code", json={"email": "cara@example.com"})
    code = inbox[0]["subject"][:6]
    body = {"email": "cara@example.com", "code": code}
    token = client.post("/auth/verify", json=body).json["token"]

    assert parse_last_entry(log)["route"] == "/auth/verify"
    assert [
        secret for secret in ("cara", f'"{code}', f" {code}", token) if secret in log.text
    ] == []


@pytest.mark.parametrize(
    ("url", "secret"),
    [
        ("/spots?geohashes=dp3wqc&bbox=-87.65,41.92,-87.64,41.93", "dp3wqc"),
        (f"/exports/{'0' * 8}-0000-0000-0000-{'0' * 12}?signature=topsecret", "topsecret"),
        ("/unknown/topsecret", "topsecret"),
    ],
)
def test_url_is_not_logged(log, ana, url, secret):
    ana.get(url)

    assert parse_last_entry(log)["event"] == "request"
    assert secret not in log.text


def test_database_error_is_logged_without_its_details(log, app, ana):
    with app.app_context(), pytest.raises(IntegrityError) as raised:
        db.session.execute(text("INSERT INTO accounts SELECT * FROM accounts"))
    assert ana.id in str(raised.value)

    convert_exception(raised.value)

    assert parse_last_entry(log)["exceptions"][1]["constraint"] == "pk_accounts"
    assert ana.id not in log.text


def test_failed_job_is_logged_without_its_arguments(log, app, run_pending_jobs, monkeypatch):
    monkeypatch.setitem(get_celery_app(app).tasks, "test.task", SimpleNamespace(run=int))
    with app.app_context():
        enqueue_job("test.task", "topsecret")
        commit_transaction()

    with pytest.raises(ValueError, match="topsecret"):
        run_pending_jobs()

    assert parse_last_entry(log)["task"] == "test.task"
    assert "topsecret" not in log.text


def test_library_warning_is_logged_without_its_arguments(log):
    logging.getLogger("library").error("GET %s failed", "/topsecret", extra={"data": "topsecret"})

    assert parse_last_entry(log)["event"] == "GET %s failed"
    assert "topsecret" not in log.text


@pytest.mark.parametrize(
    "value", ["ana@example.com", "eyJhbGci.eyJqdGki.c2ln", "41.9214", "?q=ana"]
)
def test_sensitive_text_in_a_message_is_redacted(log, value):
    logging.getLogger("hereabouts.media").warning("ffmpeg printed %s here", value)

    assert parse_last_entry(log)["event"] == "ffmpeg printed [redacted] here"

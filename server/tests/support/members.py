"""Helpers and fixtures that sign in to accounts and delete them."""

import re

import pytest

from hereabouts.auth.service import get_or_create_account_id, start_sign_in
from hereabouts.core.database import commit_transaction
from tests.support.clients import ApiClient

ANA_EMAIL = "trail_ana@example.com"


@pytest.fixture
def sign_in(app):
    """Return a client for the account of `email`, which has no profile if it is new."""

    def create_client(email):
        with app.app_context():
            account_id = get_or_create_account_id(email)
            token = start_sign_in(account_id).token
            commit_transaction()
        return ApiClient(app, account_id, token)

    return create_client


@pytest.fixture
def create_member(sign_in):
    """Return a client for a new member whose address is `<handle>@example.com`."""

    def create_profile(handle, **profile):
        member = sign_in(f"{handle}@example.com")
        body = {"handle": handle, "displayName": handle, "acceptedTerms": True, **profile}
        response = member.post("/me", json=body)
        assert response.status_code == 201, response.json
        return member

    return create_profile


@pytest.fixture
def ana(create_member):
    return create_member("trail_ana", displayName="Ana")


@pytest.fixture
def ben(create_member):
    return create_member("birdlines", displayName="Ben")


def delete_account(member):
    response = member.delete("/me", json={"handle": member.get("/me").json["handle"]})
    assert response.status_code == 204, response.json


def read_latest_code(inbox):
    return re.search(r"\d{6}", inbox[-1]["body"])[0]


@pytest.fixture
def sign_in_by_code(client, inbox):
    """Sign in through the API and return the response of `POST /auth/verify`."""

    def sign_in(email):
        client.post("/auth/code", json={"email": email})
        return client.post("/auth/verify", json={"email": email, "code": read_latest_code(inbox)})

    return sign_in

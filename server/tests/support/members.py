"""Fixtures for signed-in accounts."""

import pytest

from hereabouts.auth.service import get_or_create_account_id, start_sign_in
from hereabouts.core.database import commit_transaction
from tests.support.clients import ApiClient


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

    def create(handle, **profile):
        member = sign_in(f"{handle}@example.com")
        body = {"handle": handle, "displayName": handle, "acceptedTerms": True, **profile}
        response = member.post("/me", json=body)
        assert response.status_code == 201, response.json
        return member

    return create


@pytest.fixture
def ana(create_member):
    return create_member("trail_ana", displayName="Ana")


@pytest.fixture
def ben(create_member):
    return create_member("birdlines", displayName="Ben")

"""Google's and Apple's key and token endpoints, served on the loopback interface."""

import time
from dataclasses import replace
from functools import cache
from hashlib import sha256
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from flask import Flask, request
from jwt.algorithms import RSAAlgorithm
from werkzeug.serving import make_server

from hereabouts.auth.social.apple import AppleRestClient, AppleTokenVerifier
from hereabouts.auth.social.google import GoogleTokenVerifier

CLIENT_IDS = {"google": "web-client.example", "apple": "app.hereabouts"}
ISSUERS = {"google": "https://accounts.google.com", "apple": "https://appleid.apple.com"}
TEAM_ID = "TEAM123456"
TEAM_KEY_ID = "KEY1234567"
TEAM_KEY = ec.generate_private_key(ec.SECP256R1())
NONCE = "raw-nonce"


@cache
def get_signing_key(key_name):
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def sign_id_token(provider, key_id="current", key_name=None, **claims):
    """A claim whose value is None is omitted. `key_name` signs with another key than `key_id`."""
    now = int(time.time())
    payload = {
        "iss": ISSUERS[provider],
        "aud": CLIENT_IDS[provider],
        "sub": "subject-1",
        "iat": now,
        "exp": now + 600,
        "email": "trail_ana@example.com",
        "email_verified": True,
        "nonce": sha256(NONCE.encode()).hexdigest() if provider == "apple" else None,
    } | claims
    return jwt.encode(
        {name: value for name, value in payload.items() if value is not None},
        jwt.Key.load(get_signing_key(key_name or key_id), "RS256"),
        "RS256",
        headers={"kid": key_id},
    )


def build_credential(provider, **claims):
    """The provider accepts the authorization code `code:<subject>`."""
    credential = {"provider": provider, "idToken": sign_id_token(provider, **claims)}
    if provider == "apple":
        subject = claims.get("sub", "subject-1")
        credential |= {"nonce": NONCE, "authorizationCode": f"code:{subject}"}
    return credential


class ProviderServer:
    def __init__(self):
        self.key_ids = ["current"]
        self.key_request_count = 0
        self.revoked_tokens = []
        self.failing_path = None
        self.response_delay_sec = 0

        app = Flask(__name__)
        app.before_request(self.apply_faults)
        app.get("/auth/keys")(self.list_keys)
        app.post("/auth/token")(self.exchange_code)
        app.post("/auth/revoke")(self.revoke_token)
        self.server = make_server("127.0.0.1", 0, app, threaded=True)
        self.origin = f"http://127.0.0.1:{self.server.port}"

    def apply_faults(self):
        time.sleep(self.response_delay_sec)
        return ("Bad Gateway", 502) if request.path == self.failing_path else None

    def list_keys(self):
        self.key_request_count += 1
        return {
            "keys": [
                RSAAlgorithm.to_jwk(get_signing_key(key_id).public_key(), as_dict=True)
                | {"kid": key_id, "alg": "RS256", "use": "sig"}
                for key_id in self.key_ids
            ]
        }

    def check_client_secret(self):
        client_secret = request.form["client_secret"]
        assert request.form["client_id"] == CLIENT_IDS["apple"]
        assert jwt.get_unverified_header(client_secret)["kid"] == TEAM_KEY_ID
        jwt.decode(
            client_secret,
            jwt.Key.load(TEAM_KEY.public_key(), "ES256"),
            issuer=TEAM_ID,
            audience=ISSUERS["apple"],
            subject=CLIENT_IDS["apple"],
            options={"require": ["iat", "exp"]},
        )

    def exchange_code(self):
        self.check_client_secret()
        prefix, _, subject = request.form["code"].partition(":")
        if prefix != "code" or request.form["grant_type"] != "authorization_code":
            return {"error": "invalid_grant"}, 400
        id_token = sign_id_token("apple", sub=subject)
        return {"refresh_token": f"refresh:{subject}", "id_token": id_token}

    def revoke_token(self):
        self.check_client_secret()
        self.revoked_tokens.append(request.form["token"])
        return ""


@pytest.fixture
def provider_server(app, integrations, monkeypatch):
    """Give the application the production verifiers, addressed to a local server."""
    provider = ProviderServer()
    Thread(target=provider.server.serve_forever, args=[0.01]).start()
    social_integrations = replace(
        integrations,
        social_verifiers={
            "google": GoogleTokenVerifier(CLIENT_IDS["google"], f"{provider.origin}/auth/keys"),
            "apple": AppleTokenVerifier(CLIENT_IDS["apple"], provider.origin),
        },
        apple_token_client=AppleRestClient(
            CLIENT_IDS["apple"],
            TEAM_ID,
            TEAM_KEY_ID,
            jwt.Key.load(TEAM_KEY, "ES256"),
            provider.origin,
        ),
    )
    monkeypatch.setitem(app.extensions, "integrations", social_integrations)
    yield provider
    provider.server.shutdown()

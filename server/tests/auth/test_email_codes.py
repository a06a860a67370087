import pytest
from pydantic import AnyUrl
from sqlalchemy import select

from benchmarks.support.services import find_free_port
from hereabouts.auth.models import EmailCode
from hereabouts.core.database import db

EMAIL = "ana@example.com"


@pytest.fixture
def request_code(client, inbox):
    def send_code_request(email=EMAIL):
        assert client.post("/auth/code", json={"email": email}).status_code == 204
        return inbox[-1]["subject"].split()[0]

    return send_code_request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_code_signs_in_a_new_account_without_a_profile(client, request_code):
    response = verify_code(client, request_code())

    assert response.status_code == 200
    assert response.json["user"] is None


def test_codes_differ_between_requests(request_code):
    assert len({request_code() for _ in range(3)}) > 1


@pytest.mark.parametrize("email", ["Trail_Ana@Example.com", " trail_ana@example.com\n"])
def test_case_and_whitespace_in_the_address_give_the_same_account(client, request_code, ana, email):
    response = verify_code(client, request_code(email), email)

    assert response.json["user"]["id"] == ana.id


@pytest.mark.parametrize(
    ("email", "expected"),
    [
        ("\u202aana@example.com\u202c", "ana@example.com"),
        ("ana@example.com\u200b", "ana@example.com"),
        ("\uff41na\uff20example.com", "ana@example.com"),
        ("o\u2019neil@example.com", "o'neil@example.com"),
        ("\u0130pek@example.com", "ipek@example.com"),
    ],
    ids=[
        "direction marks",
        "zero-width space",
        "full width",
        "curly apostrophe",
        "Turkish capital",
    ],
)
def test_code_goes_to_the_address_without_keyboard_artefacts(request_code, inbox, email, expected):
    request_code(email)

    assert inbox[-1]["to"] == expected


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}{}\n"])
def test_pasted_code_with_separators_is_accepted(client, request_code, template):
    code = request_code()

    assert verify_code(client, template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize("email", ["", "ana", "ana@", "a@example.com\r\nBcc: b@example.com", 7])
def test_malformed_address_names_the_field(client, email):
    response = client.post("/auth/code", json={"email": email})

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["email"]


def test_wrong_code_is_refused(client, request_code):
    response = verify_code(client, build_wrong_code(request_code()))

    assert (response.status_code, response.json["code"]) == (422, "code_incorrect")


def test_code_is_single_use(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).json["code"] == "code_expired"


def test_code_expires_after_10_minutes(client, request_code, clock):
    code = request_code()
    clock.advance(minutes=10)

    assert verify_code(client, code).json["code"] == "code_expired"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(client, request_code, wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_code_and_address_are_stored_hashed(app, request_code):
    code = request_code()

    with app.app_context():
        stored_values = db.session.execute(select(EmailCode.email_hash, EmailCode.code_hash)).one()
    assert not {code, EMAIL} & set(stored_values)


def test_sixth_code_for_an_address_is_rate_limited(client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 30 * 60


def test_rate_limited_request_keeps_the_latest_code_valid(client, request_code):
    codes = [request_code() for _ in range(5)]
    client.post("/auth/code", json={"email": EMAIL})

    assert verify_code(client, codes[-1]).status_code == 200


def test_codes_are_rate_limited_per_ip_address(client, request_code, settings):
    settings.rate_limit.codes_per_ip = "1/minute"
    request_code("first@example.com")

    assert client.post("/auth/code", json={"email": "second@example.com"}).status_code == 429


def test_10_wrong_codes_lock_the_address(client, request_code):
    for _ in range(2):
        wrong_code = build_wrong_code(request_code())
        for _ in range(5):
            verify_code(client, wrong_code)

    assert verify_code(client, request_code()).status_code == 429


def test_smtp_outage_answers_503_without_consuming_the_limit(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_url", AnyUrl(f"smtp://127.0.0.1:{find_free_port()}"))

    statuses = {client.post("/auth/code", json={"email": EMAIL}).status_code for _ in range(6)}

    assert statuses == {503}

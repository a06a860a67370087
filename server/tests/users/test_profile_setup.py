import pytest

from tests.support.clients import run_concurrently

EMOJI = "\N{SNOW CAPPED MOUNTAIN}"


@pytest.fixture
def account(sign_in):
    return sign_in("new@example.com")


def set_up_profile(account, **fields):
    body = {"handle": "newcomer", "displayName": "New", "acceptedTerms": True, **fields}
    return account.post("/me", json=body)


def test_setup_opens_the_member_endpoints(account):
    set_up_profile(account)

    assert account.get("/me").json["handle"] == "newcomer"


def test_handle_is_trimmed_lowercased_and_loses_its_at_sign(account):
    assert set_up_profile(account, handle=" @New.Comer ").json["handle"] == "new.comer"


def test_pasted_display_name_becomes_one_line(account):
    assert set_up_profile(account, displayName="Ana\r\n\tSilva").json["displayName"] == "Ana Silva"


def test_display_name_keeps_the_joiners_of_an_emoji(account):
    name = "\U0001f469\u200d\U0001f680"

    assert set_up_profile(account, displayName=name).json["displayName"] == name


def test_handle_that_differs_only_in_case_is_taken(account, ana):
    response = set_up_profile(account, handle="Trail_Ana")

    assert (response.status_code, response.json["code"]) == (409, "handle_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("handle", "ab"),
        ("handle", "a" * 21),
        ("handle", "trail ana"),
        ("handle", "añadir"),
        ("displayName", "  "),
        ("displayName", "\u200b\u3164"),
        ("displayName", "a" * 41),
        ("displayName", "a\x00b"),
        ("displayName", "\ud83d"),
        ("bio", EMOJI * 161),
        ("acceptedTerms", False),
    ],
    ids=ascii,
)
def test_invalid_value_names_its_field(account, field, value):
    response = set_up_profile(account, **{field: value})

    assert response.status_code == 422
    assert list(response.json["fields"]) == [field]


def test_bio_length_counts_code_points_after_trimming(account):
    assert set_up_profile(account, bio=f" {EMOJI * 160}\n").json["bio"] == EMOJI * 160


def test_second_setup_is_a_conflict(ana):
    assert set_up_profile(ana).json["code"] == "profile_exists"


def test_one_of_several_concurrent_setups_gets_the_handle(sign_in):
    accounts = [sign_in(f"user{index}@example.com") for index in range(4)]

    responses = run_concurrently([lambda item=item: set_up_profile(item) for item in accounts])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(("handle", "expected"), [("free_one", True), ("@Trail_Ana", False)])
def test_handle_check_reports_availability(account, ana, handle, expected):
    assert account.get(f"/handles/{handle}").json == {"isAvailable": expected}


def test_handle_check_refuses_a_malformed_handle(account):
    assert account.get("/handles/a!").status_code == 422

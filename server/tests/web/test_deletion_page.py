import pytest

from tests.support.members import ANA_EMAIL, read_latest_code
from tests.support.pages import Page


@pytest.fixture
def request_code(client, inbox):
    def send_code_request(email):
        assert client.post("/delete-account", data={"email": email}).status_code == 200
        return read_latest_code(inbox)

    return send_code_request


@pytest.fixture
def confirm_deletion(client):
    return lambda email, code: client.post(
        "/delete-account/confirm", data={"email": email, "code": code}
    )


def test_page_is_a_form_without_scripts(client):
    page = Page(client.get("/delete-account"))

    assert page.list_attribute_values("form", "action") == ["/delete-account"]
    assert "script" not in [tag for tag, _attributes in page.elements]


def test_reopened_confirmation_leads_to_the_first_form(client):
    assert client.get("/delete-account/confirm").location == "/delete-account"


def test_code_deletes_the_account(ana, request_code, confirm_deletion):
    code = request_code(" Trail_Ana@Example.com ")

    response = confirm_deletion("Trail_Ana@Example.com", f"{code[:3]} {code[3:]}")

    assert "Account deleted" in response.text
    assert ana.get("/me").status_code == 401


def test_mail_states_what_the_code_does(request_code, inbox):
    request_code(ANA_EMAIL)

    assert "permanently delete" in inbox[-1]["body"]


def test_pages_before_the_right_code_do_not_reveal_the_account(
    client, create_member, confirm_deletion
):
    def read_pages():
        code_page = client.post("/delete-account", data={"email": ANA_EMAIL})
        return code_page.text, confirm_deletion(ANA_EMAIL, "000000").text

    pages_without_account = read_pages()
    create_member("trail_ana")

    assert read_pages() == pages_without_account


def test_right_code_without_an_account_says_so(request_code, confirm_deletion):
    assert "No account to delete" in confirm_deletion(ANA_EMAIL, request_code(ANA_EMAIL)).text


def test_account_without_a_profile_is_deleted_with_its_uploads(
    client,
    sign_in,
    upload_photo,
    request_code,
    confirm_deletion,
    run_pending_jobs,
    read_tables,
    list_stored_files,
):
    photo = upload_photo(sign_in(ANA_EMAIL))

    confirm_deletion(ANA_EMAIL, request_code(ANA_EMAIL))
    assert client.get(photo["mediaUrl"]).status_code == 404
    run_pending_jobs()

    assert not any(read_tables().values())
    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("code", "expected_message"),
    [("000000", "Check the latest e-mail"), ("12", "Enter the 6 digits")],
)
def test_wrong_code_keeps_the_account(ana, request_code, confirm_deletion, code, expected_message):
    request_code(ANA_EMAIL)

    response = confirm_deletion(ANA_EMAIL, code)

    assert (response.status_code, expected_message in response.text) == (422, True)
    assert ana.get("/me").status_code == 200


def test_expired_code_asks_for_a_new_one(request_code, confirm_deletion, clock):
    code = request_code(ANA_EMAIL)
    clock.advance(minutes=10)

    assert "no longer works" in confirm_deletion(ANA_EMAIL, code).text


def test_sign_in_code_does_not_delete(client, ana, inbox, confirm_deletion):
    client.post("/auth/code", json={"email": ANA_EMAIL})

    confirm_deletion(ANA_EMAIL, read_latest_code(inbox))

    assert ana.get("/me").status_code == 200


def test_deletion_code_does_not_sign_in(client, request_code):
    body = {"email": ANA_EMAIL, "code": request_code(ANA_EMAIL)}

    assert client.post("/auth/verify", json=body).json["code"] == "code_incorrect"


@pytest.mark.parametrize("email", ["ana", '"><script>', "ana@example.com\r\nBcc: b@example.com"])
def test_malformed_address_is_kept_as_text_and_gets_no_mail(client, inbox, email):
    page = Page(client.post("/delete-account", data={"email": email}))

    assert "Enter an e-mail address" in page.text
    assert page.list_attribute_values("input", "value") == [email]
    assert inbox == []


def test_rate_limit_states_the_wait(client, request_code, settings):
    settings.rate_limit.codes_per_address = "1/30 minutes"
    request_code(ANA_EMAIL)

    response = client.post("/delete-account", data={"email": ANA_EMAIL})

    assert (response.status_code, "Try again in 30 minutes" in response.text) == (429, True)

import pytest
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from dev.settings import DevelopmentSettings
from hereabouts.web import spot_page
from tests.support.pages import Page

DOCUMENT_PATHS = ["/terms", "/privacy", "/contact"]
PAGE_PATHS = ["/", *DOCUMENT_PATHS, "/s/unknown"]
APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINTS = [":".join(["AB"] * 32), ":".join(["0C"] * 32)]


@pytest.mark.parametrize("path", DOCUMENT_PATHS)
def test_document_links_to_the_contact_address(client, settings, path):
    links = Page(client.get(path)).list_attribute_values("a", "href")

    assert f"mailto:{settings.contact_email}" in links


def test_terms_contain_the_rules_and_the_child_safety_standards(client):
    section_ids = Page(client.get("/terms")).list_attribute_values("h2", "id")

    assert section_ids == ["rules", "child-safety"]


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_allows_no_script_and_no_third_party(client, path):
    policy = client.get(path).headers["Content-Security-Policy"]

    sources = {source for directive in policy.split(";") for source in directive.split()[1:]}
    assert policy.startswith("default-src 'none'")
    assert "script-src" not in policy
    assert sources == {"'none'", "'self'"}


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_is_neither_indexed_nor_stored(client, path):
    headers = client.get(path).headers

    assert (headers["X-Robots-Tag"], headers["Cache-Control"]) == ("noindex", "no-store")


def test_resources_of_the_home_page_exist(client):
    urls = Page(client.get("/")).list_resource_urls()

    assert {client.get(url).status_code for url in urls} == {200}


def test_database_failure_gets_an_error_page(client, monkeypatch):
    def raise_connection_error(_link_id):
        raise OperationalError("SELECT", {}, ConnectionError())

    monkeypatch.setattr(spot_page, "get_public_spot", raise_connection_error)

    response = client.get("/s/any")

    assert response.status_code == 503
    assert "Try again" in Page(response).text


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_association_file_is_absent_without_its_setting(client, path):
    assert client.get(path).status_code == 404


def test_apple_association_claims_the_share_links(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")

    assert client.get(APPLE_PATH).json["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.hereabouts"], "components": [{"/": "/s/*"}]}
    ]


def test_apple_association_names_the_configured_bundle_id(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")
    monkeypatch.setattr(settings, "apple_client_id", "example.staging")

    [details] = client.get(APPLE_PATH).json["applinks"]["details"]

    assert details["appIDs"] == ["ABCDE12345.example.staging"]


def test_android_association_lists_each_fingerprint(client, settings, monkeypatch):
    configured = DevelopmentSettings(
        android_certificate_fingerprints=", ".join(FINGERPRINTS).lower()
    )
    monkeypatch.setattr(
        settings, "android_certificate_fingerprints", configured.android_certificate_fingerprints
    )

    assert client.get(ANDROID_PATH).json[0]["target"] == {
        "namespace": "android_app",
        "package_name": "app.hereabouts",
        "sha256_cert_fingerprints": FINGERPRINTS,
    }


def test_sha1_fingerprint_is_refused_at_start_up():
    with pytest.raises(ValidationError, match="android_certificate_fingerprints"):
        DevelopmentSettings(android_certificate_fingerprints=":".join(["AB"] * 20))

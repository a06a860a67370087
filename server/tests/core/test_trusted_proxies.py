from ipaddress import ip_network

import pytest

PROXY_ADDRESS = "10.0.0.5"
REQUEST_ID = "ab" * 16


@pytest.fixture(autouse=True)
def configure_proxy(app, settings, monkeypatch):
    monkeypatch.setattr(settings, "trusted_proxies", [ip_network("10.0.0.0/24")])
    settings.rate_limit.codes_per_ip = "1/minute"


def request_codes(client, peer_address, forwarded_values):
    return [
        client.post(
            "/auth/code",
            json={"email": "cara@example.com"},
            headers={"X-Forwarded-For": value},
            environ_base={"REMOTE_ADDR": peer_address},
        ).status_code
        for value in forwarded_values
    ]


def test_clients_behind_the_proxy_have_separate_limits(client):
    assert request_codes(client, PROXY_ADDRESS, ["192.0.2.1", "192.0.2.2"]) == [204, 204]


def test_address_forwarded_by_another_peer_is_ignored(client):
    assert request_codes(client, "192.0.2.9", ["192.0.2.1", "192.0.2.2"]) == [204, 429]


def test_only_the_address_that_the_proxy_appended_counts(client):
    values = ["192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9"]

    assert request_codes(client, PROXY_ADDRESS, values) == [204, 429]


@pytest.mark.parametrize(("peer_address", "is_kept"), [(PROXY_ADDRESS, True), ("192.0.2.9", False)])
def test_request_id_is_taken_only_from_the_proxy(client, peer_address, is_kept):
    response = client.get(
        "/ping", headers={"X-Request-ID": REQUEST_ID}, environ_base={"REMOTE_ADDR": peer_address}
    )

    assert (response.headers["X-Request-ID"] == REQUEST_ID) is is_kept

"""The files of `deploy/`, with real nginx, gunicorn and Celery processes."""

import json
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import psycopg
import pytest
import requests
import websocket

from benchmarks.support.deployment import create_state_directory, run_deployment
from benchmarks.support.services import wait_until

pytestmark = pytest.mark.deployment


@pytest.fixture(scope="module")
def deployment(migrated_app, settings):
    with create_state_directory() as directory, run_deployment(directory, settings) as deployment:
        yield deployment


@pytest.fixture
def send_request(deployment, ana):
    def send_with_token(method, path, **options):
        headers = {"Authorization": f"Bearer {ana.token}", **options.pop("headers", {})}
        options |= {"verify": deployment.certificate_path, "timeout": 30}
        return requests.request(method, deployment.origin + path, headers=headers, **options)

    return send_with_token


@pytest.fixture
def socket(deployment, ana):
    url = deployment.origin.replace("https", "wss") + "/socket.io/?EIO=4&transport=websocket"
    tls_options = {"ca_certs": deployment.certificate_path}
    with closing(websocket.create_connection(url, timeout=60, sslopt=tls_options)) as socket:
        socket.recv()
        socket.send("40" + json.dumps({"token": ana.token}))
        assert socket.recv().startswith("40")
        yield socket


@pytest.fixture
def stop_service(deployment):
    """Send SIGTERM to a service, and start it again after the test."""
    services = []

    def send_sigterm(name):
        services.append(deployment.services[name])
        services[-1].process.send_signal(signal.SIGTERM)
        return services[-1].process

    yield send_sigterm
    for service in services:
        service.process.wait(60)
        service.start()
    wait_until(lambda: is_healthy(deployment))


def is_healthy(deployment):
    url = f"{deployment.origin}/health"
    return requests.get(url, verify=deployment.certificate_path, timeout=60).ok


def read_logs(deployment):
    return "".join(path.read_text() for path in deployment.directory.glob("*.log"))


def test_json_is_compressed(send_request, ana, post_spot):
    post_spot(ana)
    post_spot(ana)

    headers = send_request("GET", f"/users/{ana.id}/spots").headers

    assert headers["Content-Encoding"] == "gzip"


def test_response_has_hsts(send_request):
    assert send_request("GET", "/me").headers["Strict-Transport-Security"] == "max-age=63072000"


def test_media_range_passes_through(send_request, ana, upload_photo):
    path = f"/media/{upload_photo(ana)['id']}/photo.jpg"

    response = send_request("GET", path, headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"\xff\xd8")


@pytest.mark.parametrize(
    ("byte_count", "code"),
    [
        (25_000_000, "media_unreadable"),
        (25_000_001, "media_too_large"),
        (26_000_000, "media_too_large"),
    ],
)
def test_upload_limit_is_25_mb(send_request, byte_count, code):
    assert send_request("POST", "/media", files={"file": bytes(byte_count)}).json()["code"] == code


def test_json_body_over_64_kb_is_refused(send_request):
    response = send_request("PATCH", "/me", json={"bio": "a" * 64_000})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_events_of_the_api_and_the_worker_reach_the_socket(
    send_request, socket, ana, ben, post_spot
):
    path = f"/spots/{post_spot(ana)['id']}/comments"

    send_request(
        "POST", path, json={"text": "Lovely"}, headers={"Authorization": f"Bearer {ben.token}"}
    )

    names = {json.loads(socket.recv()[2:])[0] for _ in range(2)}
    assert names == {"notification:new", "push:new"}


def test_socket_pool_disconnects_its_sockets_at_shutdown(stop_service, socket):
    stop_service("sockets")

    assert socket.recv() == "41"


def test_request_in_progress_finishes_at_shutdown(send_request, stop_service, settings):
    count_waiting = (
        "SELECT count(*) FROM pg_locks WHERE relation = 'users'::regclass AND NOT granted"
    )
    with ThreadPoolExecutor() as executor, psycopg.connect(str(settings.database_url)) as blocker:
        blocker.execute("LOCK TABLE users")
        pending_response = executor.submit(send_request, "GET", "/me")
        wait_until(lambda: blocker.execute(count_waiting).fetchone()[0])
        processes = [stop_service("api 1"), stop_service("api 2")]
        wait_until(lambda: any(process.poll() is not None for process in processes))

    assert pending_response.result().status_code == 200


def test_unreachable_api_gives_503_in_the_error_format(send_request, stop_service):
    for process in [stop_service("api 1"), stop_service("api 2")]:
        process.wait(60)

    response = send_request("GET", "/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_nginx_and_the_api_log_the_same_request_id(send_request, deployment):
    request_id = send_request("GET", "/me").headers["X-Request-ID"]

    wait_until(lambda: request_id in (deployment.directory / "access.log").read_text(), 10)

    assert read_logs(deployment).count(request_id) == 2


def test_logs_hold_no_url_or_token(send_request, deployment, ana):
    send_request("POST", "/media?signature=topsecret", files={"file": bytes(26_000_000)})
    send_request("GET", "/spots?signature=topsecret" + "a" * 5000)
    request_id = send_request("GET", "/spots/topsecret?signature=topsecret").headers["X-Request-ID"]

    wait_until(lambda: read_logs(deployment).count(request_id) == 2, 10)

    assert [text for text in ("topsecret", ana.token) if text in read_logs(deployment)] == []

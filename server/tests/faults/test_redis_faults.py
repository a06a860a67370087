import pytest

from benchmarks.support.services import wait_until

CODE_REQUEST = {"email": "cara@example.com"}


@pytest.fixture(params=["down", "hanging"])
def redis_fault(request):
    return request.param


def test_reads_work_without_redis(proxies, redis_fault, ana, spot):
    proxies.redis.state = redis_fault

    assert ana.get(f"/spots/{spot['id']}").status_code == 200


def test_posting_works_without_redis(proxies, redis_fault, ana, post_spot):
    proxies.redis.state = redis_fault

    assert post_spot(ana)["status"] == "live"


def test_sign_in_is_refused_without_redis(proxies, redis_fault, client, inbox):
    proxies.redis.state = redis_fault

    response = client.post("/auth/code", json=CODE_REQUEST)

    assert (response.status_code, response.headers["Retry-After"], inbox) == (503, "5", [])


def test_sign_in_recovers_with_redis(proxies, redis_fault, client):
    proxies.redis.state = redis_fault
    client.post("/auth/code", json=CODE_REQUEST)

    proxies.redis.state = "up"

    wait_until(lambda: client.post("/auth/code", json=CODE_REQUEST).status_code == 204, 10)


def test_requests_stop_waiting_for_a_hanging_redis(proxies, ana):
    proxies.redis.state = "hanging"
    initial_count = proxies.redis.connection_count

    for _ in range(20):
        ana.get("/me")

    assert proxies.redis.connection_count - initial_count <= 2


def test_push_of_a_comment_made_without_redis_is_sent_later(
    proxies, redis_fault, ana, ben, post_spot, run_pending_jobs, push_gateway
):
    spot = post_spot(ana)
    proxies.redis.state = redis_fault
    response = ben.post(f"/spots/{spot['id']}/comments", json={"text": "Lovely"})

    run_pending_jobs()

    assert response.status_code == 201
    assert [user_id for user_id, _payload in push_gateway.sends] == [ana.id]


def test_socket_that_may_have_missed_events_is_disconnected(proxies, ana, open_socket):
    proxies.redis.state = "down"
    socket = open_socket({"token": ana.token})

    proxies.redis.state = "up"

    assert socket.wait_for_disconnection()

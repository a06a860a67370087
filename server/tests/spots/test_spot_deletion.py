from tests.support.clients import run_concurrently
from tests.support.spots import get_spot_count


def test_deleted_spot_is_not_found(ana, post_spot):
    path = f"/spots/{post_spot(ana)['id']}"

    assert ana.delete(path).status_code == 204
    assert ana.get(path).status_code == 404


def test_deletion_lowers_the_spot_count(ana, post_spot):
    ana.delete(f"/spots/{post_spot(ana)['id']}")

    assert get_spot_count(ana) == 0


def test_files_stop_being_served_before_the_worker_runs(ana, client, post_spot):
    spot = post_spot(ana)

    ana.delete(f"/spots/{spot['id']}")

    assert client.get(spot["mediaUrl"]).status_code == 404
    assert client.get(spot["thumbUrl"]).status_code == 404


def test_job_deletes_the_files(ana, post_spot, run_pending_jobs, count_stored_media):
    ana.delete(f"/spots/{post_spot(ana)['id']}")

    run_pending_jobs()

    assert count_stored_media() == (0, 0)


def test_notifications_are_deleted_with_the_spot(ana, ben, post_spot):
    path = f"/spots/{post_spot(ana)['id']}"
    ben.post(f"{path}/reaction", json={"value": "like"})
    ben.post(f"{path}/comments", json={"text": "Lovely"})
    assert len(ana.get("/notifications").json["items"]) == 2

    ana.delete(path)

    assert ana.get("/notifications").json["items"] == []


def test_key_of_a_deleted_spot_answers_410(ana, build_spot_body):
    body = build_spot_body(ana)
    ana.delete(f"/spots/{ana.post('/spots', json=body).json['id']}")

    response = ana.post("/spots", json=body)

    assert (response.status_code, response.json["code"]) == (410, "spot_removed")


def test_only_the_author_can_delete(ana, ben, post_spot):
    path = f"/spots/{post_spot(ana)['id']}"

    assert ben.delete(path).status_code == 403
    assert ana.get(path).status_code == 200


def test_concurrent_deletions_decrement_once(ana, post_spot):
    post_spot(ana)
    path = f"/spots/{post_spot(ana)['id']}"

    responses = run_concurrently([lambda: ana.delete(path)] * 4)

    assert {response.status_code for response in responses} <= {204, 404}
    assert get_spot_count(ana) == 1

import json
import re
import tracemalloc
from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import text

from hereabouts.account_data import exports
from hereabouts.core.database import db
from tests.support.clients import ApiClient, run_concurrently
from tests.support.members import delete_account
from tests.support.social import follow_user, send_comment, send_reaction
from tests.support.social_providers import build_credential


@pytest.fixture
def request_link(inbox, run_pending_jobs):
    def run_export(member):
        assert member.post("/me/export").status_code == 202
        run_pending_jobs()
        return re.search(r"https://\S+", inbox[-1]["body"])[0]

    return run_export


@pytest.fixture
def download_archive(client, request_link):
    return lambda member: ZipFile(BytesIO(client.get(request_link(member)).data))


@pytest.fixture
def list_archives(list_stored_files):
    return lambda: [path for path in list_stored_files() if path.suffix == ".zip"]


def read_json(archive, entry_name):
    return json.loads(archive.read(entry_name))


def test_link_is_mailed_to_the_account(ana, request_link, inbox):
    request_link(ana)

    assert [mail["to"] for mail in inbox] == ["trail_ana@example.com"]


def test_download_is_an_uncached_attachment(client, ana, request_link):
    response = client.get(request_link(ana))

    assert response.mimetype == "application/zip"
    assert response.headers["Content-Disposition"] == "attachment; filename=hereabouts-data.zip"
    assert response.headers["Cache-Control"] == "no-store"


def test_archive_has_the_profile_and_its_photo(client, ana, upload_photo, download_archive):
    photo = upload_photo(ana)
    ana.patch("/me", json={"bio": 'Café "walks"', "photoMediaId": photo["id"]})

    archive = download_archive(ana)

    profile = read_json(archive, "profile.json")
    assert (profile["email"], profile["bio"]) == ("trail_ana@example.com", 'Café "walks"')
    assert archive.read(profile["photoFile"]) == client.get(photo["mediaUrl"]).data


def test_spots_are_geojson_points_with_their_media(client, ana, post_spot, download_archive):
    spots = [post_spot(ana, caption="Tram", lat=38.71, lng=-9.13), post_spot(ana)]

    archive = download_archive(ana)

    collection = read_json(archive, "spots.geojson")
    feature = collection["features"][0]
    assert collection["type"] == "FeatureCollection"
    assert [item["id"] for item in collection["features"]] == [spot["id"] for spot in spots]
    assert feature["geometry"] == {"type": "Point", "coordinates": [-9.13, 38.71]}
    assert feature["properties"]["caption"] == "Tram"
    assert archive.read(feature["properties"]["mediaFile"]) == client.get(spots[0]["mediaUrl"]).data


def test_archive_has_comments_reactions_and_follows(ana, ben, cara, spot, download_archive):
    send_comment(ben, spot, "Nice light.")
    send_reaction(ben, spot, "dislike")
    follow_user(ben, ana)
    follow_user(cara, ben)

    archive = download_archive(ben)

    assert [item["text"] for item in read_json(archive, "comments.json")] == ["Nice light."]
    assert [item["value"] for item in read_json(archive, "reactions.json")] == ["dislike"]
    assert [item["handle"] for item in read_json(archive, "following.json")] == ["trail_ana"]
    assert [item["handle"] for item in read_json(archive, "followers.json")] == ["cara_v"]


def test_archive_has_no_data_of_another_user(ana, ben, spot, post_spot, download_archive):
    send_comment(ana, post_spot(ben), "Ana's words")
    ana.post(f"/users/{ben.id}/block")

    archive = download_archive(ben)

    content = b"".join(map(archive.read, archive.namelist()))
    assert [
        value for value in ["Ana's", "trail_ana", spot["id"]] if value.encode() in content
    ] == []
    assert sum(name.startswith("media/") for name in archive.namelist()) == 1


def test_memory_does_not_grow_with_rows_or_file_size(
    app, ana, spot, list_stored_files, request_link, list_archives
):
    [photo_path] = [path for path in list_stored_files() if path.name.endswith("photo.jpg")]
    photo_path.write_bytes(bytes(25_000_000))
    with app.app_context(), db.engine.begin() as connection:
        connection.execute(
            text(
                "INSERT INTO comments (id, spot_id, author_id, text, created_at) "
                "SELECT gen_random_uuid(), spots.id, author_id, repeat('a', 500), now() "
                "FROM spots, generate_series(1, 10000)"
            )
        )

    tracemalloc.start()
    request_link(ana)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert sum(entry.file_size for entry in ZipFile(*list_archives()).infolist()) > 30_000_000
    assert peak_bytes < 3_000_000


@pytest.mark.parametrize("signature", ["", "0" * 64, "é"])
def test_link_needs_its_signature(client, ana, request_link, signature):
    path, _ = request_link(ana).split("?")

    assert client.get(path, query_string={"signature": signature}).status_code == 404


def test_link_expires_after_3_days(client, ana, request_link, clock):
    link = request_link(ana)

    clock.advance(days=3)

    response = client.get(link)
    assert (response.status_code, "This link has expired" in response.text) == (410, True)


@pytest.mark.parametrize(("age_hours", "expected_count"), [(71, 1), (72, 0)])
def test_file_is_deleted_when_its_link_expires(
    ana, request_link, clock, run_task, list_archives, age_hours, expected_count
):
    request_link(ana)
    clock.advance(hours=age_hours)

    run_task("account_data.delete_expired_exports")

    assert len(list_archives()) == expected_count


def test_deletion_ends_the_link_at_once(client, ana, request_link):
    link = request_link(ana)

    delete_account(ana)

    assert client.get(link).status_code == 410


def test_deletion_during_the_job_leaves_no_file_and_sends_no_link(
    ana, run_task, run_pending_jobs, list_archives, inbox, monkeypatch
):
    def purge_account():
        delete_account(ana)
        run_task("account_data.purge_account", ana.id)

    monkeypatch.setattr(exports, "write_archive", lambda *_: run_concurrently([purge_account]))
    ana.post("/me/export")

    run_pending_jobs()

    assert (list_archives(), inbox) == ([], [])


def test_repeated_job_sends_one_link(ana, read_tables, run_task, run_pending_jobs, inbox):
    ana.post("/me/export")
    [job] = read_tables()["pending_jobs"]

    run_task(job.task_name, *job.arguments)
    run_pending_jobs()

    assert len(inbox) == 1


def test_second_export_in_a_day_is_refused(ana, read_tables):
    ana.post("/me/export")

    response = ana.post("/me/export")

    assert (response.status_code, response.json["fields"]) == (429, {"limit": "exports"})
    assert len(read_tables()["data_exports"]) == 1


def test_account_without_an_address_is_told_so(app, client, provider_server):
    token = client.post("/auth/social", json=build_credential("google", email=None)).json["token"]
    member = ApiClient(app, None, token)
    member.post("/me", json={"handle": "no_mail", "displayName": "N", "acceptedTerms": True})

    assert member.post("/me/export").json["code"] == "email_required"

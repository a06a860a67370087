from datetime import UTC, datetime, timedelta
from io import BytesIO
from urllib.parse import urljoin
from uuid import uuid4

import pytest
from PIL import Image

from hereabouts.media.models import MediaType
from hereabouts.spots.models import Spot, SpotStatus
from hereabouts.users.models import User
from tests.support.pages import Page

TAJ_MAHAL = {"lat": 27.173, "lng": 78.0421}
POSTING_TIME = datetime(2027, 1, 9, 2, 42, tzinfo=UTC)


@pytest.fixture
def spot(ana, post_spot):
    return post_spot(ana, caption="First through the gate.", **TAJ_MAHAL)


@pytest.mark.parametrize(
    "expected",
    ["@trail_ana", "First through the gate.", "Agra, India", "27.17300° N, 78.04210° E"],
)
def test_visitor_reads_the_details_of_the_spot(client, spot, expected):
    assert expected in Page(client.get(spot["shareUrl"])).text


def test_page_shows_the_photo(client, spot):
    assert spot["mediaUrl"] in Page(client.get(spot["shareUrl"])).list_attribute_values(
        "img", "src"
    )


def test_page_shows_a_map_snapshot(client, spot):
    sources = Page(client.get(spot["shareUrl"])).list_attribute_values("img", "src")
    [snapshot_url] = [source for source in sources if "/snapshots/" in source]

    assert client.get(snapshot_url).mimetype.startswith("image/")


def test_page_of_a_video_spot_has_a_player(client, spot, update_rows):
    update_rows(Spot, media_type=MediaType.VIDEO)

    page = Page(client.get(spot["shareUrl"]))

    assert page.list_attribute_values("video", "src") == [spot["mediaUrl"]]


def test_page_links_to_the_spot_in_the_app(client, spot):
    links = Page(client.get(spot["shareUrl"])).list_attribute_values("a", "href")

    assert f"hereabouts://s/{spot['id']}" in links


def test_time_is_local_to_the_spot(client, spot, update_rows):
    update_rows(Spot, created_at=POSTING_TIME, captured_at=POSTING_TIME)

    assert "9 January 2027, 08:12 local time" in Page(client.get(spot["shareUrl"])).text


@pytest.mark.parametrize(("delay_minutes", "is_shown"), [(60, False), (61, True)])
def test_capture_time_is_shown_after_more_than_an_hour(
    client, spot, update_rows, delay_minutes, is_shown
):
    captured_at = POSTING_TIME - timedelta(minutes=delay_minutes)
    update_rows(Spot, created_at=POSTING_TIME, captured_at=captured_at)

    assert ("Taken 9 January 2027" in Page(client.get(spot["shareUrl"])).text) is is_shown


def test_spot_without_a_label_shows_its_coordinate_only(client, ana, post_spot):
    page = Page(client.get(post_spot(ana, lat=-0.5, lng=-30)["shareUrl"]))

    assert "0.50000° S, 30.00000° W" in page.text
    assert "None" not in page.text


def test_markup_in_a_caption_stays_text(client, ana, post_spot):
    caption = '"><b>Tom & {{ 1 + 1 }}</b>'

    page = Page(client.get(post_spot(ana, caption=caption)["shareUrl"]))

    assert caption in page.text
    assert page.get_open_graph_value("description") == caption


def test_page_shows_no_comments(client, spot, ben):
    assert ben.post(f"/spots/{spot['id']}/comments", json={"text": "Lovely"}).status_code == 201

    html = client.get(spot["shareUrl"]).text

    assert "Lovely" not in html
    assert "birdlines" not in html


@pytest.mark.parametrize("media_type", MediaType)
def test_open_graph_image_is_an_absolute_jpeg(client, spot, update_rows, media_type):
    update_rows(Spot, media_type=media_type)

    image_url = Page(client.get(spot["shareUrl"])).get_open_graph_value("image")

    assert image_url.startswith("https://hereabouts.example/")
    assert Image.open(BytesIO(client.get(image_url).data)).format == "JPEG"


def test_every_resource_of_the_page_is_served_by_its_origin(client, spot):
    for resource_url in Page(client.get(spot["shareUrl"])).list_resource_urls():
        absolute_url = urljoin(spot["shareUrl"], resource_url)

        assert absolute_url.startswith("https://hereabouts.example/")
        assert client.get(absolute_url).status_code == 200


@pytest.mark.parametrize("suffix", [".", ").", "!", "/", "%20", "”", "_", "?utm_source=chat"])
def test_link_opens_with_trailing_punctuation(client, spot, suffix):
    assert client.get(spot["shareUrl"] + suffix).status_code == 200


def test_link_opens_in_upper_case(client, spot):
    assert client.get(f"/s/{spot['id'].upper()}").status_code == 200


def assert_spot_is_removed(response):
    assert response.status_code == 410
    assert "Spot removed" in Page(response).text
    assert "trail_ana" not in response.text


def test_deleted_spot_is_removed(client, ana, spot):
    ana.delete(f"/spots/{spot['id']}")

    assert_spot_is_removed(client.get(spot["shareUrl"]))


def test_hidden_spot_is_removed(client, spot, update_rows):
    update_rows(Spot, status=SpotStatus.DELETED)

    assert_spot_is_removed(client.get(spot["shareUrl"]))


def test_spot_of_a_hidden_author_is_removed(client, spot, update_rows):
    update_rows(User, is_hidden=True)

    assert_spot_is_removed(client.get(spot["shareUrl"]))


def test_uploading_spot_is_not_found(client, spot, update_rows):
    update_rows(Spot, status=SpotStatus.UPLOADING)

    assert client.get(spot["shareUrl"]).status_code == 404


@pytest.mark.parametrize("link_id", ["", "abc", "a/b", "%00", "0" * 36, "é"])
def test_malformed_id_gets_the_not_found_page(client, link_id):
    response = client.get(f"/s/{link_id}")

    assert response.status_code == 404
    assert "Spot not found" in Page(response).text


def test_unknown_id_is_not_found(client):
    assert client.get(f"/s/{uuid4()}").status_code == 404

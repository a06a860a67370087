"""The default of each limit. The tests of each feature show that it enforces its limits."""

import pytest
from limits import parse

from hereabouts.app import create_app
from hereabouts.media import limits as media_limits
from hereabouts.settings import RateLimits
from tests.support.clients import ApiClient

MINUTE, HOUR, DAY = 60, 3600, 86400


def test_rate_limits_have_their_defaults():
    items = {name: parse(notation) for name, notation in RateLimits()}

    assert {name: (item.amount, item.get_expiry()) for name, item in items.items()} == {
        "codes_per_address": (5, 30 * MINUTE),
        "codes_per_ip": (60, 5 * MINUTE),
        "wrong_codes": (10, HOUR),
        "requests": (1500, 5 * MINUTE),
        "uploads": (120, HOUR),
        "spots": (120, HOUR),
        "comments": (30, MINUTE),
        "follows": (400, DAY),
        "reports": (400, DAY),
        "exports": (1, DAY),
    }


def test_media_limits_have_their_values():
    assert media_limits.UPLOAD_MAX_BYTES == 25_000_000
    assert media_limits.PHOTO_MAX_INPUT_PIXELS == 50_000_000
    assert media_limits.VIDEO_MAX_INPUT_EDGE_PX == 4096
    assert media_limits.VIDEO_MAX_INPUT_FRAME_RATE == 120


@pytest.mark.parametrize(("byte_count", "expected_status"), [(64_000, 200), (64_001, 413)])
def test_json_body_is_limited_to_64_kb(ana, byte_count, expected_status):
    response = ana.patch("/me", data="{}".ljust(byte_count), content_type="application/json")

    assert response.status_code == expected_status


def test_rate_limit_is_shared_with_another_server(ana, settings, integrations):
    second_server = ApiClient(create_app(settings, integrations), ana.id, ana.token)
    ana.post("/me/export")

    response = second_server.post("/me/export")

    assert response.status_code == 429
    assert DAY - MINUTE < int(response.headers["Retry-After"]) <= DAY

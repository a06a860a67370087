"""A spot that is being transcoded or is hidden takes no part in the social features."""

import pytest

from hereabouts.spots.models import Spot, SpotStatus
from tests.support.social import fetch_ids, follow_user, send_comment, send_reaction


@pytest.fixture(params=[SpotStatus.UPLOADING, SpotStatus.DELETED])
def unpublished_spot(request, spot, update_rows):
    update_rows(Spot, status=request.param)
    return spot


def test_spot_is_in_no_list(ana, ben, unpublished_spot):
    follow_user(ben, ana)

    assert fetch_ids(ben, "/feed") == fetch_ids(ben, f"/users/{ana.id}/spots") == []


def test_spot_takes_no_reaction_or_comment(ben, unpublished_spot):
    assert send_reaction(ben, unpublished_spot, "like").status_code == 404
    assert send_comment(ben, unpublished_spot).status_code == 404

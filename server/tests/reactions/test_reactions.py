from itertools import product
from uuid import uuid4

import pytest

from tests.support.social import send_reaction


@pytest.mark.parametrize(("first", "second"), list(product(["like", "dislike", None], repeat=2)))
def test_state_follows_the_latest_value(ben, spot, first, second):
    send_reaction(ben, spot, first)

    state = send_reaction(ben, spot, second).json

    assert state == {
        "likeCount": int(second == "like"),
        "dislikeCount": int(second == "dislike"),
        "viewerReaction": second,
    }
    assert state.items() <= ben.get(f"/spots/{spot['id']}").json.items()


def test_reactions_of_different_users_add_up(ana, ben, cara, spot):
    send_reaction(ben, spot, "like")
    send_reaction(cara, spot, "dislike")

    state = send_reaction(ana, spot, "like").json

    assert (state["likeCount"], state["dislikeCount"]) == (2, 1)


@pytest.mark.parametrize("body", [{}, {"value": "love"}, {"value": 1}])
def test_invalid_value_keeps_the_reaction(ben, spot, body):
    send_reaction(ben, spot, "like")

    response = ben.post(f"/spots/{spot['id']}/reaction", json=body)

    assert response.status_code == 422
    assert ben.get(f"/spots/{spot['id']}").json["viewerReaction"] == "like"


def test_unknown_spot_is_not_found(ben):
    response = send_reaction(ben, {"id": uuid4()}, "like")

    assert (response.status_code, response.json["code"]) == (404, "spot_not_found")

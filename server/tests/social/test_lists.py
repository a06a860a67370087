"""Properties that every paged list shares."""

from datetime import UTC, datetime
from itertools import count
from typing import Any, NamedTuple

import pytest

from hereabouts.core.pagination import PAGE_SIZE
from tests.support.clock import AdjustableClock
from tests.support.social import block_user, fetch_ids, follow_user, send_comment

LIST_NAMES = ["followers", "following", "blocks", "spots", "feed", "comments", "notifications"]


class PagedList(NamedTuple):
    path: str
    add_item: Any
    """Adds one item, which belongs to a new member wherever the list shows several."""


@pytest.fixture
def paged_list(request, ana, spot, create_member, post_spot):
    def add_feed_spot(member):
        follow_user(ana, member)
        post_spot(member)

    path, add_item = {
        "followers": (f"/users/{ana.id}/followers", lambda member: follow_user(member, ana)),
        "following": (f"/users/{ana.id}/following", lambda member: follow_user(ana, member)),
        "blocks": ("/me/blocks", lambda member: block_user(ana, member)),
        "spots": (f"/users/{ana.id}/spots", lambda _member: post_spot(ana)),
        "feed": ("/feed", add_feed_spot),
        "comments": (f"/spots/{spot['id']}/comments", lambda member: send_comment(member, spot)),
        "notifications": ("/notifications", lambda member: send_comment(member, spot)),
        "search": ("/users/search", lambda _member: None),
    }[request.param]
    indexes = count()

    def add_item_of_new_member():
        member = create_member(f"member_{next(indexes):02}")
        add_item(member)
        return member

    return PagedList(path, add_item_of_new_member)


@pytest.mark.parametrize("paged_list", LIST_NAMES, indirect=True)
def test_paging_while_items_arrive_neither_skips_nor_repeats(ana, paged_list, monkeypatch):
    # Equal timestamps make the page boundary depend on the id.
    with monkeypatch.context() as patch:
        fixed_time = datetime.now(UTC)
        patch.setattr(AdjustableClock, "__call__", lambda _clock: fixed_time)
        for _ in range(PAGE_SIZE + 2):
            paged_list.add_item()
    first_page = ana.get(paged_list.path).json

    paged_list.add_item()
    later_ids = fetch_ids(ana, paged_list.path, first_page["nextCursor"])

    paged_ids = [item["id"] for item in first_page["items"]] + later_ids
    assert len(set(paged_ids)) >= PAGE_SIZE + 2
    assert paged_ids == fetch_ids(ana, paged_list.path)[1:]


@pytest.mark.parametrize("paged_list", [*LIST_NAMES, "search"], indirect=True)
def test_query_count_does_not_depend_on_the_length(ana, paged_list, count_queries):
    def fetch_list():
        return fetch_ids(ana, paged_list.path, q="member")

    paged_list.add_item()
    short_list_query_count = count_queries(fetch_list)
    for _ in range(4):
        paged_list.add_item()

    assert len(fetch_list()) >= 5
    assert count_queries(fetch_list) == short_list_query_count


@pytest.mark.parametrize("paged_list", [*LIST_NAMES, "search"], indirect=True)
def test_malformed_cursor_is_refused(ana, paged_list):
    response = ana.get(paged_list.path, query_string={"cursor": "page-2", "q": "member"})

    assert (response.status_code, response.json["fields"]) == (422, {"cursor": "cursor_invalid"})


@pytest.mark.parametrize(
    "paged_list",
    ["followers", "following", "blocks", "comments", "notifications", "search"],
    indirect=True,
)
def test_hidden_user_leaves_the_list(ana, paged_list, hide_user):
    member = paged_list.add_item()
    assert len(fetch_ids(ana, paged_list.path, q="member")) == 1

    hide_user(member)

    assert fetch_ids(ana, paged_list.path, q="member") == []


def test_hidden_user_is_not_found(ana, ben, hide_user):
    hide_user(ben)

    assert ana.get(f"/users/{ben.id}").status_code == 404
    assert ana.get(f"/users/{ben.id}/spots").status_code == 404
    assert ana.post(f"/users/{ben.id}/follow").status_code == 404

"""Spots in time order: one user's, and the feed.

A feed page can only hold spots of the `PAGE_SIZE + 1` followees whose latest spots before the
cursor are the newest. Finding those takes one index probe per followee, so the cost depends neither
on the number of spots nor on how long ago the followees posted, and a post writes no feed rows.
"""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Subquery, bindparam, select, true, tuple_

from hereabouts.core.database import db
from hereabouts.core.pagination import (
    PAGE_SIZE,
    TIME_SORT_KEY,
    decode_cursor,
    fetch_newest_first,
    split_page,
)
from hereabouts.relationships.models import Follow
from hereabouts.spots.models import Spot
from hereabouts.spots.queries import build_spot_schema, match_visible_spots, select_spot_details
from hereabouts.spots.schemas import SpotPage
from hereabouts.users.queries import require_visible_user

FIRST_PAGE_CURSOR = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

VIEWER_ID = bindparam("viewer_id", type_=Spot.author_id.type)
CURSOR = tuple_(
    bindparam("cursor_time", type_=Spot.created_at.type), bindparam("cursor_id", type_=Spot.id.type)
)


def select_newest_spots(authors: Subquery, *, limit_per_author: int) -> Subquery:
    """Select the keys of the newest `PAGE_SIZE + 1` spots by the users in `authors.author_id`."""
    timeline = (
        select(Spot.author_id, Spot.created_at, Spot.id)
        .where(
            Spot.author_id == authors.c.author_id,
            tuple_(Spot.created_at, Spot.id) < CURSOR,
            match_visible_spots(VIEWER_ID),
        )
        .order_by(Spot.created_at.desc(), Spot.id.desc())
        .limit(limit_per_author)
        .correlate(authors)
        .lateral()
    )
    return (
        select(timeline)
        .join_from(authors, timeline, true())
        .order_by(timeline.c.created_at.desc(), timeline.c.id.desc())
        .limit(PAGE_SIZE + 1)
        .subquery()
    )


# Built once, because building these subqueries takes as long as running them for a typical feed.
FOLLOWEES = select(Follow.followee_id.label("author_id")).where(Follow.follower_id == VIEWER_ID)
LATEST_SPOT_KEYS = select_newest_spots(FOLLOWEES.subquery(), limit_per_author=1)
FEED_PAGE_KEYS = select_newest_spots(LATEST_SPOT_KEYS, limit_per_author=PAGE_SIZE + 1)


def build_spot_page(rows: Sequence[Any], next_cursor: str | None) -> SpotPage:
    items = [build_spot_schema(row.Spot, row.viewer_reaction) for row in rows]
    return SpotPage(items=items, next_cursor=next_cursor)


def list_feed(viewer_id: UUID, cursor: str | None) -> SpotPage:
    cursor_time, cursor_id = (
        FIRST_PAGE_CURSOR if cursor is None else decode_cursor(cursor, TIME_SORT_KEY)
    )
    rows = db.session.execute(
        select_spot_details(viewer_id)
        .join(FEED_PAGE_KEYS, FEED_PAGE_KEYS.c.id == Spot.id)
        .order_by(Spot.created_at.desc(), Spot.id.desc()),
        {"viewer_id": viewer_id, "cursor_time": cursor_time, "cursor_id": cursor_id},
    ).all()
    return build_spot_page(*split_page(rows, lambda row: (row.Spot.created_at, row.Spot.id)))


def list_user_spots(viewer_id: UUID, user_id: UUID, cursor: str | None) -> SpotPage:
    require_visible_user(viewer_id, user_id)
    statement = select_spot_details(viewer_id).where(
        Spot.author_id == user_id, match_visible_spots(viewer_id)
    )
    return build_spot_page(*fetch_newest_first(statement, Spot.created_at, Spot.id, cursor))

"""Spots in time order: one user's, and the feed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, and_, select, true, tuple_

from hereabouts.core.pagination import PAGE_SIZE, TIME_SORT_KEY, decode_cursor, fetch_newest_first
from hereabouts.reactions.models import ReactionValue
from hereabouts.relationships.models import Follow
from hereabouts.spots.models import Spot
from hereabouts.spots.queries import build_spot_schema, match_visible_spots, select_spot_details
from hereabouts.spots.schemas import SpotPage
from hereabouts.users.queries import require_visible_user


def fetch_spot_page(statement: Select[Spot, ReactionValue], cursor: str | None) -> SpotPage:
    rows, next_cursor = fetch_newest_first(statement, Spot.created_at, Spot.id, cursor)
    items = [build_spot_schema(row.Spot, row.viewer_reaction) for row in rows]
    return SpotPage(items=items, next_cursor=next_cursor)


def list_user_spots(viewer_id: UUID, user_id: UUID, cursor: str | None) -> SpotPage:
    require_visible_user(viewer_id, user_id)
    statement = select_spot_details(viewer_id).where(
        Spot.author_id == user_id, match_visible_spots(viewer_id)
    )
    return fetch_spot_page(statement, cursor)


def list_feed(viewer_id: UUID, cursor: str | None) -> SpotPage:
    """Merge the followees' timelines without reading them whole.

    A page can only hold spots of the `PAGE_SIZE + 1` followees whose latest spots are the newest.
    Finding those takes one index probe per followee, so the cost depends neither on the number
    of spots nor on how long ago the followees posted.
    """
    is_candidate = match_visible_spots(viewer_id)
    if cursor is not None:
        is_older = tuple_(Spot.created_at, Spot.id) < decode_cursor(cursor, TIME_SORT_KEY)
        is_candidate = and_(is_candidate, is_older)

    followees = (
        select(Follow.followee_id.label("author_id")).filter_by(follower_id=viewer_id).subquery()
    )
    latest_spots = select_newest_spots(followees, is_candidate, limit_per_author=1).subquery()
    page_spots = select_newest_spots(
        latest_spots, is_candidate, limit_per_author=PAGE_SIZE + 1
    ).subquery()
    statement = select_spot_details(viewer_id).join(page_spots, page_spots.c.id == Spot.id)
    return fetch_spot_page(statement, cursor=None)


def select_newest_spots(
    authors: Subquery, condition: ColumnElement[bool], *, limit_per_author: int
) -> Select[UUID, datetime, UUID]:
    """Select the keys of the newest `PAGE_SIZE + 1` spots by the users in `authors.author_id`."""
    timeline = (
        select(Spot.author_id, Spot.created_at, Spot.id)
        .where(Spot.author_id == authors.c.author_id, condition)
        .order_by(Spot.created_at.desc(), Spot.id.desc())
        .limit(limit_per_author)
        .correlate(authors)
        .lateral()
    )
    return (
        select(timeline.c.author_id, timeline.c.created_at, timeline.c.id)
        .join_from(authors, timeline, true())
        .order_by(timeline.c.created_at.desc(), timeline.c.id.desc())
        .limit(PAGE_SIZE + 1)
    )

"""Prefix search: the matching handles in order, then the remaining matching names in order.

Each of the two groups is one range of an index, read only as far as the page needs.
"""

import sys
from enum import IntEnum
from typing import Annotated
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, false, func, literal, select, tuple_, union_all

from hereabouts.core.database import db
from hereabouts.core.pagination import PAGE_SIZE, decode_cursor, split_page
from hereabouts.core.schemas import StorableText
from hereabouts.core.text import simplify_characters
from hereabouts.users.models import User, fold_search_text
from hereabouts.users.queries import build_user_page, match_visible_users, select_user_details
from hereabouts.users.schemas import UserPage

SEARCH_MIN_LENGTH = 2
LAST_CODE_POINT = chr(sys.maxunicode)


class MatchGroup(IntEnum):
    HANDLE = 0
    NAME = 1


MATCH_COLUMNS = {MatchGroup.HANDLE: User.handle, MatchGroup.NAME: User.name_lower}

SortKey = tuple[MatchGroup, Annotated[str, StorableText], UUID]
SEARCH_SORT_KEY: TypeAdapter[SortKey] = TypeAdapter(SortKey)


def match_prefix(group: MatchGroup, prefix: str) -> ColumnElement[bool]:
    # Unlike LIKE, a range has no wildcards and uses the index in a prepared statement too.
    column = MATCH_COLUMNS[group]
    return (column >= prefix) & (column < prefix + LAST_CODE_POINT)


def select_matches(
    viewer_id: UUID, group: MatchGroup, prefix: str, last_key: SortKey | None
) -> Select[int, str, UUID]:
    column = MATCH_COLUMNS[group]
    statement = (
        select(literal(group.value).label("match_group"), column.label("match_text"), User.id)
        .where(match_prefix(group, prefix), match_visible_users(viewer_id))
        .order_by(column, User.id)
        .limit(PAGE_SIZE + 1)
    )
    if last_key is None:
        return statement
    last_group, last_text, last_id = last_key
    if last_group is group:
        return statement.where(tuple_(column, User.id) > (last_text, last_id))
    return statement.where(false()) if last_group > group else statement


def search_users(viewer_id: UUID, text: str, cursor: str | None) -> UserPage:
    text = simplify_characters(text).removeprefix("@").strip()
    prefix = fold_search_text(text)
    if len(text) < SEARCH_MIN_LENGTH or not prefix:
        return UserPage(items=[], next_cursor=None)

    last_key = None if cursor is None else decode_cursor(cursor, SEARCH_SORT_KEY)
    handle_matches = select_matches(viewer_id, MatchGroup.HANDLE, prefix, last_key).cte()
    is_page_incomplete = (
        select(func.count()).select_from(handle_matches).scalar_subquery() <= PAGE_SIZE
    )
    name_matches = select_matches(viewer_id, MatchGroup.NAME, prefix, last_key).where(
        is_page_incomplete, ~match_prefix(MatchGroup.HANDLE, prefix)
    )
    matches = union_all(select(handle_matches), name_matches).subquery()
    rows = db.session.execute(
        select_user_details(viewer_id)
        .join(matches, matches.c.id == User.id)
        .add_columns(matches.c.match_group, matches.c.match_text)
        .order_by(*matches.c)
        .limit(PAGE_SIZE + 1)
    ).all()
    return build_user_page(
        *split_page(rows, lambda row: (row.match_group, row.match_text, row.User.id))
    )

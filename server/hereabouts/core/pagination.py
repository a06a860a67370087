"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from itsdangerous import BadData, base64_decode, base64_encode
from pydantic import AwareDatetime, TypeAdapter, ValidationError
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, tuple_

from hereabouts.core.database import db
from hereabouts.core.errors import ApiError
from hereabouts.core.schemas import Schema

PAGE_SIZE = 30

Item = TypeVar("Item")
SortKey = TypeVar("SortKey")

TIME_SORT_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(Schema):
    cursor: str | None = None


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def encode_cursor(sort_key: Sequence[object]) -> str:
    return base64_encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKey]) -> SortKey:
    try:
        return sort_key_type.validate_json(base64_decode(cursor))
    except (BadData, ValidationError) as error:
        raise ApiError(
            422, "invalid_request", "cursor is malformed", fields={"cursor": "cursor_invalid"}
        ) from error


def split_page(
    rows: Sequence[Item], get_sort_key: Callable[[Item], Sequence[object]]
) -> tuple[Sequence[Item], str | None]:
    """Turn up to `PAGE_SIZE + 1` sorted rows into a page and the cursor of the next one."""
    if len(rows) <= PAGE_SIZE:
        return rows, None
    return rows[:PAGE_SIZE], encode_cursor(get_sort_key(rows[PAGE_SIZE - 1]))


def fetch_newest_first(
    statement: Select[*tuple[Any, ...]],
    created_at: SQLColumnExpression[datetime],
    row_id: SQLColumnExpression[UUID],
    cursor: str | None,
) -> tuple[Sequence[Any], str | None]:
    """Return one page of `statement`'s rows, ordered by `(created_at, row_id)` descending."""
    if cursor is not None:
        statement = statement.where(
            tuple_(created_at, row_id) < decode_cursor(cursor, TIME_SORT_KEY)
        )
    rows = db.session.execute(
        statement.add_columns(created_at.label("sort_time"), row_id.label("sort_id"))
        .order_by(created_at.desc(), row_id.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    return split_page(rows, lambda row: (row.sort_time, row.sort_id))

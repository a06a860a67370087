from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, StringConstraints

from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.schemas import Schema, StorableText, constrain_text
from hereabouts.core.text import VisibleText, collapse_whitespace
from hereabouts.users.models import HANDLE_PATTERN


def normalize_handle(value: Any) -> Any:
    return value.strip().removeprefix("@").lower() if isinstance(value, str) else value


Handle = Annotated[
    str, StringConstraints(pattern=HANDLE_PATTERN), BeforeValidator(normalize_handle)
]
DisplayName = Annotated[
    str, constrain_text(1, 40), StorableText, VisibleText, AfterValidator(collapse_whitespace)
]
Bio = Annotated[str, constrain_text(0, 160), StorableText]


class ProfileSetupRequest(Schema):
    handle: Handle
    display_name: DisplayName
    bio: Bio = ""
    photo_media_id: UUID | None = None
    accepted_terms: Literal[True]


class ProfileUpdateRequest(Schema):
    """An omitted field keeps its value. `photoMediaId: null` removes the photo."""

    handle: Handle | None = None
    display_name: DisplayName | None = None
    bio: Bio | None = None
    photo_media_id: UUID | None = None
    notify_enabled: bool | None = None


class HandleRequest(Schema):
    handle: Handle


class UserSearchQuery(PageQuery):
    """A `q` shorter than 2 characters, not counting a leading `@`, matches nobody."""

    q: Annotated[str, constrain_text(0, 100), StorableText]


class HandleAvailabilitySchema(Schema):
    is_available: bool


class UserSchema(Schema):
    id: UUID
    handle: str
    display_name: str
    bio: str
    photo_url: str | None
    spot_count: int
    follower_count: int
    following_count: int
    created_at: datetime
    is_following: bool = False


class OwnUserSchema(UserSchema):
    """The viewer's profile, with the fields that nobody else receives."""

    email: str | None
    notify_enabled: bool
    handle_locked_until: datetime | None


class UserPage(Page[UserSchema]):
    pass

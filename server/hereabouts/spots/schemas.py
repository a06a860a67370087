from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StrictFloat

from hereabouts.core.pagination import Page
from hereabouts.core.schemas import Schema, StorableText, constrain_text
from hereabouts.media.models import MediaType
from hereabouts.reactions.models import ReactionValue
from hereabouts.spots.models import SpotStatus

GPS_MAX_ACCURACY_M = 100


class SpotCreationRequest(Schema):
    idempotency_key: UUID
    media_id: UUID
    caption: Annotated[str, constrain_text(0, 200), StorableText] = ""
    lat: StrictFloat = Field(ge=-90, le=90)
    lng: StrictFloat = Field(ge=-180, le=180)
    accuracy_m: StrictFloat = Field(ge=0, le=GPS_MAX_ACCURACY_M)
    captured_at: AwareDatetime


class SpotSchema(Schema):
    id: UUID
    author_id: UUID
    author_handle: str
    author_display_name: str
    author_photo_url: str | None
    media_type: MediaType
    media_url: str
    thumb_url: str
    width: int
    height: int
    duration_sec: float | None
    caption: str
    lat: float
    lng: float
    accuracy_m: float
    geohash: str
    place_label: str | None
    like_count: int
    dislike_count: int
    comment_count: int
    viewer_reaction: ReactionValue | None
    status: SpotStatus
    share_url: str
    captured_at: datetime
    created_at: datetime


class SpotPage(Page[SpotSchema]):
    pass

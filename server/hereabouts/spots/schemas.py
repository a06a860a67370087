from datetime import datetime
from uuid import UUID

from hereabouts.core.pagination import Page
from hereabouts.core.schemas import Schema
from hereabouts.media.models import MediaType
from hereabouts.reactions.models import ReactionValue
from hereabouts.spots.models import SpotStatus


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

"""Which spots a viewer may see, and their API representation."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    or_,
    select,
)
from sqlalchemy.orm import joinedload

from hereabouts.core.database import db
from hereabouts.core.errors import NotFoundError
from hereabouts.moderation.models import SubjectType, exclude_reported_subjects
from hereabouts.reactions.models import Reaction, ReactionValue
from hereabouts.relationships.models import exclude_blocked_users
from hereabouts.spots.models import Spot, SpotStatus, build_share_url
from hereabouts.spots.schemas import SpotSchema


def match_visible_spots(viewer_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(
        Spot.status == SpotStatus.LIVE,
        exclude_blocked_users(viewer_id, Spot.author_id),
        exclude_reported_subjects(viewer_id, SubjectType.SPOT, Spot.id),
    )


def is_spot_visible(viewer_id: UUID, spot_id: UUID) -> bool:
    is_visible = exists().where(Spot.id == spot_id, match_visible_spots(viewer_id))
    return db.session.scalars(select(is_visible)).one()


def select_spot_details(viewer_id: UUID | SQLColumnExpression[UUID]) -> Select[Spot, ReactionValue]:
    """Select the arguments of `build_spot_schema`. The caller adds the visibility condition."""
    viewer_reaction = select(Reaction.value).where(
        Reaction.spot_id == Spot.id, Reaction.user_id == viewer_id
    )
    return select(Spot, viewer_reaction.scalar_subquery().label("viewer_reaction")).options(
        joinedload(Spot.author, innerjoin=True), joinedload(Spot.media, innerjoin=True)
    )


def build_spot_schema(spot: Spot, viewer_reaction: ReactionValue | None) -> SpotSchema:
    return SpotSchema(
        id=spot.id,
        author_id=spot.author_id,
        author_handle=spot.author.handle,
        author_display_name=spot.author.display_name,
        author_photo_url=spot.author.photo_url,
        media_type=spot.media_type,
        media_url=spot.media.media_url,
        thumb_url=spot.media.thumb_url,
        width=spot.media.width,
        height=spot.media.height,
        duration_sec=spot.duration_sec,
        caption=spot.caption,
        lat=spot.lat,
        lng=spot.lng,
        accuracy_m=spot.accuracy_m,
        geohash=spot.geohash,
        place_label=spot.place_label,
        like_count=spot.like_count,
        dislike_count=spot.dislike_count,
        comment_count=spot.comment_count,
        viewer_reaction=viewer_reaction,
        status=spot.status,
        share_url=build_share_url(spot.id),
        captured_at=spot.captured_at,
        created_at=spot.created_at,
    )


# Building the statement takes longer than running it.
@cache
def build_spot_query() -> Select[Spot, ReactionValue]:
    viewer_id = bindparam("viewer_id", type_=Uuid[UUID]())
    is_own_upload = and_(Spot.author_id == viewer_id, Spot.status == SpotStatus.UPLOADING)
    return select_spot_details(viewer_id).where(
        Spot.id == bindparam("spot_id"), or_(match_visible_spots(viewer_id), is_own_upload)
    )


def get_spot(viewer_id: UUID, spot_id: UUID) -> SpotSchema:
    parameters = {"viewer_id": viewer_id, "spot_id": spot_id}
    row = db.session.execute(build_spot_query(), parameters).one_or_none()
    if row is None:
        raise NotFoundError("spot", spot_id)
    return build_spot_schema(*row)

"""The ZIP archive of a user's data. Rows and files are streamed, never held in memory."""

import shutil
from collections.abc import Iterable, Iterator
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, select

from hereabouts.auth.models import SocialIdentity
from hereabouts.comments.models import Comment
from hereabouts.core.context import get_integrations
from hereabouts.core.database import db
from hereabouts.media.models import Media, MediaStatus, build_storage_key
from hereabouts.moderation.models import Report
from hereabouts.reactions.models import Reaction
from hereabouts.relationships.models import Block, Follow
from hereabouts.spots.models import Spot
from hereabouts.users.models import User
from hereabouts.users.schemas import OwnUserSchema

FETCH_BATCH_SIZE = 200

Statement = Select[*tuple[Any, ...]]


def write_archive(user_id: UUID, output_file: IO[bytes]) -> None:
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("profile.json", to_json(build_profile(user_id), indent=2))
        with archive.open("spots.geojson", "w", force_zip64=True) as entry:
            entry.write(b'{"type":"FeatureCollection","features":')
            write_json_array(entry, stream_spot_features(user_id))
            entry.write(b"}")
        for entry_name, statement in build_activity_statements(user_id).items():
            with archive.open(entry_name, "w", force_zip64=True) as entry:
                write_json_array(entry, stream_records(statement))
        write_media(archive, user_id)


def write_json_array(entry: IO[bytes], items: Iterable[object]) -> None:
    entry.write(b"[")
    for index, item in enumerate(items):
        entry.write((b",\n" if index else b"\n") + to_json(item))
    entry.write(b"\n]")


def stream_records(statement: Statement) -> Iterator[dict[str, Any]]:
    rows = db.session.execute(statement.execution_options(yield_per=FETCH_BATCH_SIZE))
    for row in rows.mappings():
        yield {to_camel(name): value for name, value in row.items()}


def build_media_entry_name(media: Media) -> str:
    return f"media/{media.id}-{media.main_file}"


def build_profile(user_id: UUID) -> dict[str, Any]:
    user = db.session.get_one(User, user_id)
    photo = db.session.get(Media, user.photo_media_id) if user.photo_media_id else None
    identities = select(SocialIdentity.provider, SocialIdentity.subject).filter_by(
        account_id=user_id
    )
    return OwnUserSchema.model_validate(user).model_dump(exclude={"is_following", "photo_url"}) | {
        "photoFile": build_media_entry_name(photo) if photo else None,
        "socialIdentities": list(stream_records(identities)),
    }


def stream_spot_features(user_id: UUID) -> Iterator[dict[str, Any]]:
    statement = (
        select(
            Spot.id,
            Spot.lat,
            Spot.lng,
            Spot.accuracy_m,
            Spot.place_label,
            Spot.caption,
            Spot.media_type,
            Spot.duration_sec,
            Spot.captured_at,
            Spot.created_at,
            Spot.like_count,
            Spot.dislike_count,
            Spot.comment_count,
            Media,
        )
        .join(Spot.media)
        .where(Spot.author_id == user_id)
        .order_by(Spot.created_at)
    )
    for record in stream_records(statement):
        media: Media = record.pop("media")
        is_ready = media.status is MediaStatus.READY
        record["mediaFile"] = build_media_entry_name(media) if is_ready else None
        geometry = {"type": "Point", "coordinates": [record.pop("lng"), record.pop("lat")]}
        yield {
            "type": "Feature",
            "id": record.pop("id"),
            "geometry": geometry,
            "properties": record,
        }


def build_activity_statements(user_id: UUID) -> dict[str, Statement]:
    def select_users(
        relation: type[Follow | Block],
        own_column: SQLColumnExpression[UUID],
        listed_column: SQLColumnExpression[UUID],
    ) -> Statement:
        return (
            select(User.handle, relation.created_at)
            .join(relation, listed_column == User.id)
            .where(own_column == user_id, ~User.is_hidden)
            .order_by(relation.created_at)
        )

    return {
        "comments.json": select(Comment.id, Comment.spot_id, Comment.text, Comment.created_at)
        .where(Comment.author_id == user_id)
        .order_by(Comment.created_at),
        "reactions.json": select(Reaction.spot_id, Reaction.value, Reaction.updated_at)
        .where(Reaction.user_id == user_id)
        .order_by(Reaction.updated_at),
        "following.json": select_users(Follow, Follow.follower_id, Follow.followee_id),
        "followers.json": select_users(Follow, Follow.followee_id, Follow.follower_id),
        "blocks.json": select_users(Block, Block.blocker_id, Block.blocked_id),
        "reports.json": select(
            Report.subject_type, Report.reason_code, Report.note, Report.outcome, Report.created_at
        )
        .where(Report.reporter_id == user_id)
        .order_by(Report.created_at),
    }


def write_media(archive: ZipFile, user_id: UUID) -> None:
    storage = get_integrations().media_storage
    statement = select(Media).filter_by(
        uploader_id=user_id, is_attached=True, status=MediaStatus.READY
    )
    for media in db.session.scalars(statement.execution_options(yield_per=FETCH_BATCH_SIZE)):
        try:
            source = storage.open(build_storage_key(media.id, media.main_file))
        except FileNotFoundError:
            # The user deleted the spot after the query started.
            continue
        # An explicit `ZipInfo` is stored without compression, which JPEG and MP4 do not need.
        entry_info = ZipInfo(build_media_entry_name(media), media.created_at.timetuple()[:6])
        with source, archive.open(entry_info, "w") as entry:
            shutil.copyfileobj(source, entry)

"""The job that removes a deleted account's rows and files.

Unlike other services, this one commits after each batch. A batch corrects the counts of the rows
that it deletes, so the job can stop at any point and a rerun continues with what remains.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, or_, select, update

from hereabouts.account_data.exports import delete_export
from hereabouts.account_data.models import DataExport
from hereabouts.auth.accounts import lock_account
from hereabouts.auth.models import Account
from hereabouts.comments.models import Comment
from hereabouts.comments.service import remove_comment
from hereabouts.core.database import commit_transaction, db
from hereabouts.media.models import Media
from hereabouts.media.purge import purge_media
from hereabouts.moderation.models import ModerationAction, Report
from hereabouts.reactions.models import Reaction
from hereabouts.reactions.service import adjust_reaction_count, replace_reaction
from hereabouts.relationships.follows import remove_follow
from hereabouts.relationships.models import Follow
from hereabouts.spots.deletion import delete_spot
from hereabouts.spots.models import RemovedSpot, Spot
from hereabouts.users.models import User

BATCH_SIZE = 100


def purge_account(account_id: UUID) -> None:
    wait_for_writes_in_flight(account_id)
    batch_functions = [
        purge_spot_batch,
        purge_reaction_batch,
        purge_comment_batch,
        purge_follow_batch,
        purge_media_batch,
        purge_export_batch,
    ]
    for purge_batch in batch_functions:
        # The lock serialises the batches of two runs.
        while lock_account(account_id) and purge_batch(account_id):
            commit_transaction()
    anonymize_surviving_rows(account_id)
    # Foreign keys cascade to blocks and notifications.
    db.session.execute(delete(User).filter_by(id=account_id))
    db.session.execute(delete(Account).filter_by(id=account_id))


def wait_for_writes_in_flight(user_id: UUID) -> None:
    """A writer locks the user's key before it reads `is_hidden`, so later writers are refused."""
    db.session.execute(select(User.id).filter_by(id=user_id).with_for_update())
    commit_transaction()


def lock_spots(spot_ids: Iterable[UUID]) -> list[Spot]:
    return list(
        db.session.scalars(
            select(Spot)
            .where(Spot.id.in_(spot_ids))
            .order_by(Spot.id)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )


def purge_spot_batch(user_id: UUID) -> int:
    """Return the number of rows found, like every batch function."""
    statement = select(Spot.id).filter_by(author_id=user_id)
    spot_ids = db.session.scalars(statement.limit(BATCH_SIZE)).all()
    for spot in lock_spots(spot_ids):
        delete_spot(spot.id)
    return len(spot_ids)


def purge_reaction_batch(user_id: UUID) -> int:
    statement = select(Reaction.spot_id).filter_by(user_id=user_id)
    spot_ids = db.session.scalars(statement.limit(BATCH_SIZE)).all()
    for spot in lock_spots(spot_ids):
        adjust_reaction_count(spot, replace_reaction(user_id, spot.id, None), -1)
    return len(spot_ids)


def purge_comment_batch(user_id: UUID) -> int:
    statement = select(Comment.id, Comment.spot_id).filter_by(author_id=user_id)
    comments = db.session.execute(statement.limit(BATCH_SIZE)).all()
    lock_spots([comment.spot_id for comment in comments])
    for comment in comments:
        remove_comment(comment.id)
    return len(comments)


def purge_follow_batch(user_id: UUID) -> int:
    statement = select(Follow.follower_id, Follow.followee_id).where(
        or_(Follow.follower_id == user_id, Follow.followee_id == user_id)
    )
    follows = db.session.execute(statement.limit(BATCH_SIZE)).all()
    user_ids = {member_id for follow in follows for member_id in follow}
    db.session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    for follower_id, followee_id in follows:
        remove_follow(follower_id, followee_id)
    return len(follows)


def purge_media_batch(account_id: UUID) -> int:
    db.session.execute(update(User).filter_by(id=account_id).values(photo_media_id=None))
    statement = select(Media.id).filter_by(uploader_id=account_id)
    media_ids = db.session.scalars(statement.limit(BATCH_SIZE)).all()
    for media_id in media_ids:
        purge_media(media_id)
    return len(media_ids)


def purge_export_batch(user_id: UUID) -> int:
    statement = select(DataExport.id).filter_by(user_id=user_id)
    export_ids = db.session.scalars(statement.limit(BATCH_SIZE)).all()
    for export_id in export_ids:
        delete_export(export_id)
    return len(export_ids)


def anonymize_surviving_rows(user_id: UUID) -> None:
    """Clear the personal fields. Deleting the user row clears the foreign keys."""
    own_report_ids = select(Report.id).filter_by(reporter_id=user_id)
    for statement in [
        # The note of a resolution can describe the reporter.
        update(ModerationAction)
        .where(ModerationAction.target_id.in_(own_report_ids))
        .values(note=""),
        update(Report).filter_by(reporter_id=user_id).values(note=""),
        update(Report).filter_by(subject_user_id=user_id).values(subject_id=None, note=""),
        update(ModerationAction).filter_by(subject_user_id=user_id).values(target_id=None, note=""),
        update(RemovedSpot).filter_by(author_id=user_id).values(idempotency_key=None),
    ]:
        db.session.execute(statement)

from uuid import UUID

from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.realtime import emit_after_commit
from hereabouts.notifications.models import NotificationType
from hereabouts.notifications.service import notify_spot_owner
from hereabouts.reactions.models import Reaction, ReactionValue
from hereabouts.reactions.schemas import ReactionStateSchema, ReactionUpdateSchema
from hereabouts.spots.locks import lock_visible_spot
from hereabouts.spots.models import Spot
from hereabouts.users.locks import lock_viewer_key


def set_reaction(
    viewer_id: UUID, spot_id: UUID, value: ReactionValue | None
) -> ReactionStateSchema:
    spot = lock_visible_spot(viewer_id, spot_id)
    lock_viewer_key(viewer_id)
    previous_value = replace_reaction(viewer_id, spot_id, value)
    if value is not previous_value:
        adjust_reaction_count(spot, previous_value, -1)
        adjust_reaction_count(spot, value, 1)
        emit_reaction_update(spot, viewer_id)
        if value is ReactionValue.LIKE:
            notify_spot_owner(spot, viewer_id, NotificationType.LIKE)
    return ReactionStateSchema(
        like_count=spot.like_count, dislike_count=spot.dislike_count, viewer_reaction=value
    )


def replace_reaction(
    user_id: UUID, spot_id: UUID, value: ReactionValue | None
) -> ReactionValue | None:
    """Store `value` and return the value that it replaces. The spot must be locked."""
    reaction = db.session.get(Reaction, (spot_id, user_id))
    previous_value = None if reaction is None else reaction.value
    if value is previous_value:
        return previous_value

    reaction = reaction or Reaction(spot_id=spot_id, user_id=user_id)
    if value is None:
        db.session.delete(reaction)
    else:
        reaction.value = value
        reaction.updated_at = get_current_time()
        db.session.add(reaction)
    return previous_value


def adjust_reaction_count(spot: Spot, value: ReactionValue | None, delta: int) -> None:
    if value is ReactionValue.LIKE:
        spot.like_count += delta
    elif value is ReactionValue.DISLIKE:
        spot.dislike_count += delta


def emit_reaction_update(spot: Spot, actor_id: UUID) -> None:
    payload = ReactionUpdateSchema(
        spot_id=spot.id, like_count=spot.like_count, dislike_count=spot.dislike_count
    ).model_dump(mode="json")
    for user_id in {spot.author_id, actor_id}:
        emit_after_commit(user_id, "reaction:update", payload)

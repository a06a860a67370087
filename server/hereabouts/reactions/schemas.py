from uuid import UUID

from hereabouts.core.schemas import Schema
from hereabouts.reactions.models import ReactionValue


class ReactionRequest(Schema):
    """`value: null` removes the viewer's reaction."""

    value: ReactionValue | None


class ReactionStateSchema(Schema):
    like_count: int
    dislike_count: int
    viewer_reaction: ReactionValue | None


class ReactionUpdateSchema(Schema):
    """The payload of the socket event `reaction:update`. It does not reveal who reacted."""

    spot_id: UUID
    like_count: int
    dislike_count: int

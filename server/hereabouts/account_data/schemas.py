from hereabouts.core.schemas import Schema
from hereabouts.users.schemas import Handle


class AccountDeletionRequest(Schema):
    """`handle` confirms the deletion and must be the viewer's own."""

    handle: Handle

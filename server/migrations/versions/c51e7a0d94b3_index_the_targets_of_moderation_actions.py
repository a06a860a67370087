"""Index the targets of moderation actions"""

from alembic import op

revision = "c51e7a0d94b3"
down_revision = "44ccb9dcb1fc"


def upgrade() -> None:
    op.create_index(
        op.f("ix_moderation_actions_target_id"), "moderation_actions", ["target_id"], unique=False
    )

"""Add coordinates to the timeline index"""

from alembic import op

revision = "e83b6f21a7c9"
down_revision = "c51e7a0d94b3"


def upgrade() -> None:
    # Dropping an index blocks reads until the commit, so it follows the slow statement.
    op.create_index(
        "ix_spots_author_timeline",
        "spots",
        ["author_id", "created_at", "id", "lat", "lng"],
        unique=False,
        postgresql_include=["status"],
    )
    op.drop_index("ix_spots_timeline", table_name="spots")

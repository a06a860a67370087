"""Cover the spot's status in the timeline index"""

from alembic import op

revision = "21fb16d5e233"
down_revision = "5f1c0a7be3d4"


def upgrade() -> None:
    op.drop_index(op.f("ix_spots_author_id_created_at_id"), table_name="spots")
    op.create_index(
        "ix_spots_timeline",
        "spots",
        ["author_id", "created_at", "id"],
        unique=False,
        postgresql_include=["status"],
    )

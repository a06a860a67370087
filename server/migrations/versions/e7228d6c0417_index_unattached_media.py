"""Index unattached media"""

import sqlalchemy as sa
from alembic import op

revision = "e7228d6c0417"
down_revision = "ea56209740c2"


def upgrade() -> None:
    op.execute("ALTER TYPE mediastatus ADD VALUE IF NOT EXISTS 'storing'")
    op.execute("ALTER TYPE mediastatus ADD VALUE IF NOT EXISTS 'failed'")
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("sign_in_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sign_in_id"],
            ["sign_ins.id"],
            name=op.f("fk_push_tokens_sign_in_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("sign_in_id", name=op.f("uq_push_tokens_sign_in_id")),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_comments_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_comments_author_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_comments_spot_id_created_at_id"),
        "comments",
        ["spot_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("like", "comment", name="notificationtype"), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(type = 'comment') = (comment_id IS NOT NULL)",
            name=op.f("ck_notifications_comment_reference"),
        ),
        sa.CheckConstraint("actor_id <> recipient_id", name=op.f("ck_notifications_not_self")),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_notifications_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_notifications_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("comment_id", name=op.f("uq_notifications_comment_id")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_notifications_spot_id"), "notifications", ["spot_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["recipient_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        "uq_notifications_like",
        "notifications",
        ["actor_id", "spot_id"],
        unique=True,
        postgresql_where=sa.text("type = 'like'"),
    )
    op.create_table(
        "pending_pushes",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_pending_pushes_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id", name=op.f("pk_pending_pushes")),
    )
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at_blocked_id"),
        "blocks",
        ["blocker_id", "created_at", "blocked_id"],
        unique=False,
    )
    op.create_index(
        "ix_media_unattached",
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_attached"),
    )
    op.create_index(op.f("ix_users_handle_id"), "users", ["handle", "id"], unique=False)
    op.create_index(op.f("ix_users_name_lower_id"), "users", ["name_lower", "id"], unique=False)

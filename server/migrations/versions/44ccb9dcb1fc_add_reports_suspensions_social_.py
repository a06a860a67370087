"""Add reports, suspensions, social identities and exports"""

import sqlalchemy as sa
from alembic import op

revision = "44ccb9dcb1fc"
down_revision = "21fb16d5e233"

REASON_CODE = sa.Enum(
    "home_location",
    "harassment",
    "hate",
    "sexual_content",
    "violence",
    "self_harm",
    "child_safety",
    "impersonation",
    "spam",
    "other",
    name="reasoncode",
)
REPORT_OUTCOME = sa.Enum(
    "pending", "content_removed", "user_suspended", "no_violation", name="reportoutcome"
)


def upgrade() -> None:
    REASON_CODE.create(op.get_bind())
    REPORT_OUTCOME.create(op.get_bind())
    op.create_table(
        "social_identities",
        sa.Column("provider", sa.Enum("apple", "google", name="socialprovider"), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_social_identities_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_social_identities")),
    )
    op.create_index(
        op.f("ix_social_identities_account_id"), "social_identities", ["account_id"], unique=False
    )
    op.create_table(
        "suspensions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("email_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_suspensions_account_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suspensions")),
        sa.UniqueConstraint("account_id", name=op.f("uq_suspensions_account_id")),
        sa.UniqueConstraint("email_hash", name=op.f("uq_suspensions_email_hash")),
    )
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_data_exports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
    )
    op.create_index(
        op.f("ix_data_exports_expires_at"), "data_exports", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_data_exports_user_id"), "data_exports", ["user_id"], unique=False)
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "action_type",
            sa.Enum(
                "resolve_report",
                "remove_spot",
                "remove_comment",
                "suspend_user",
                "restore_user",
                "delete_user",
                name="actiontype",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("moderator", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["subject_user_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_subject_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at"), "moderation_actions", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_subject_user_id"),
        "moderation_actions",
        ["subject_user_id"],
        unique=False,
    )
    op.add_column(
        "accounts", sa.Column("is_deleted", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("reports", sa.Column("subject_user_id", sa.Uuid(), nullable=True))
    op.add_column(
        "reports",
        sa.Column(
            "reason_code",
            REASON_CODE,
            nullable=False,
        ),
    )
    op.add_column("reports", sa.Column("note", sa.Text(), nullable=False))
    op.add_column(
        "reports",
        sa.Column(
            "outcome",
            REPORT_OUTCOME,
            nullable=False,
        ),
    )
    op.add_column("reports", sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True))
    op.drop_constraint(
        op.f("uq_reports_reporter_id_subject_type_subject_id"), "reports", type_="unique"
    )
    op.create_index(
        op.f("ix_reports_outcome_created_at"), "reports", ["outcome", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_reports_reporter_id_created_at_id"),
        "reports",
        ["reporter_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_reporter_id_subject_type_subject_id"),
        "reports",
        ["reporter_id", "subject_type", "subject_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_subject_user_id"), "reports", ["subject_user_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_reports_subject_user_id"),
        "reports",
        "users",
        ["subject_user_id"],
        ["id"],
        ondelete="SET NULL",
    )

"""Add notifications, push tokens and the search indexes"""

revision = "1a523b70b48e"
down_revision = "e7228d6c0417"


def upgrade() -> None:
    pass

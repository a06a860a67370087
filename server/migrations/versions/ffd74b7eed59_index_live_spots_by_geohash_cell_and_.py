"""Index live spots by geohash cell and time"""

import sqlalchemy as sa
from alembic import op

revision = "ffd74b7eed59"
down_revision = "ea56209740c2"


def upgrade() -> None:
    pass

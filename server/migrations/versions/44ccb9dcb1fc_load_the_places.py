"""Load the places

The rows come from `scripts.build_places`. After rebuilding them, add a revision that truncates
the table and loads it again.
"""

import lzma
from typing import cast

from alembic import op
from psycopg import Connection

from hereabouts.geocoding.models import PLACES_PATH

revision = "44ccb9dcb1fc"
down_revision = "9390725eb9c7"

CHUNK_SIZE_BYTES = 256 * 1024


def upgrade() -> None:
    connection = cast(Connection, op.get_bind().connection.driver_connection)
    with (
        lzma.open(PLACES_PATH) as rows,
        connection.cursor() as cursor,
        cursor.copy(
            "COPY places (lat, lng, name, city_name, region_name, country_name, country_code,"
            " population, radius_km) FROM STDIN (FORMAT csv, HEADER, ENCODING 'UTF8')"
        ) as copy,
    ):
        while chunk := rows.read(CHUNK_SIZE_BYTES):
            copy.write(chunk)
    op.execute("ANALYZE places")

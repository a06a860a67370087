"""Load the places

The rows come from `scripts.build_places`. After rebuilding them, add a revision that truncates
the table and loads it again.
"""

import lzma
from typing import cast

from alembic import op
from psycopg import Connection

from hereabouts.geocoding.models import PLACES_PATH

revision = "5f1c0a7be3d4"
down_revision = "1a523b70b48e"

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

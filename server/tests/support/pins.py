"""Fixtures for the map query, which needs more spots than the API can create quickly."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert

from hereabouts.core.database import commit_transaction, db
from hereabouts.media.models import Media
from hereabouts.spots.geohash import encode_geohash
from hereabouts.spots.models import Spot

ALL_CELLS = ",".join("0123456789bcdefghjkmnpqrstuvwxyz")
START_TIME = datetime(2026, 3, 1, tzinfo=UTC)


def build_spot_row(author, index=0, *, lat=41.9214, lng=-87.6513, **columns):
    """Return the columns of a spot that was created `index` minutes after `START_TIME`."""
    return {
        "id": uuid4(),
        "author_id": author.id,
        "idempotency_key": uuid4(),
        "media_id": uuid4(),
        "media_type": "photo",
        "duration_sec": None,
        "caption": "",
        "lat": lat,
        "lng": lng,
        "accuracy_m": 8,
        "geohash": encode_geohash(lat, lng),
        "status": "live",
        "captured_at": START_TIME,
        "created_at": START_TIME + timedelta(minutes=index),
        **columns,
    }


def build_media_row(spot_row):
    return {
        "id": spot_row["media_id"],
        "uploader_id": spot_row["author_id"],
        "media_type": spot_row["media_type"],
        "status": "ready",
        "width": 48,
        "height": 64,
        "created_at": START_TIME,
    }


def get_pins(viewer, **parameters):
    response = viewer.get("/spots", query_string={"geohashes": ALL_CELLS, **parameters})
    assert response.status_code == 200, response.json
    return response.json


def get_pin_ids(viewer, **parameters):
    return [pin["id"] for pin in get_pins(viewer, **parameters)["items"]]


@pytest.fixture
def insert_spots(app):
    """Insert the rows with their media, and return their ids."""

    def insert_rows(*spot_rows):
        with app.app_context():
            db.session.execute(insert(Media), [build_media_row(row) for row in spot_rows])
            db.session.execute(insert(Spot), spot_rows)
            commit_transaction()
        return [str(row["id"]) for row in spot_rows]

    return insert_rows

"""Fixtures for uploaded media and spots, created through the API."""

from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

LINCOLN_PARK = {"lat": 41.9214, "lng": -87.6513}


def upload_file(member, content, file_name="capture"):
    return member.post("/media", data={"file": (BytesIO(content), file_name)})


def get_spot_count(member):
    return member.get("/me").json["spotCount"]


@pytest.fixture
def upload_photo():
    """Upload a small photo as `member` and return the response body."""

    def upload_jpeg(member):
        content = BytesIO()
        Image.new("RGB", (48, 64), "teal").save(content, "JPEG")
        response = upload_file(member, content.getvalue())
        assert response.status_code == 201, response.json
        return response.json

    return upload_jpeg


@pytest.fixture
def build_spot_body(upload_photo, clock):
    """Return a valid body for `POST /spots`, with a new photo unless `mediaId` is given."""

    def build_body(member, **fields):
        return {
            "idempotencyKey": str(uuid4()),
            "mediaId": fields.get("mediaId") or upload_photo(member)["id"],
            "caption": "",
            "accuracyM": 8,
            "capturedAt": clock().isoformat(),
            **LINCOLN_PARK,
            **fields,
        }

    return build_body


@pytest.fixture
def post_spot(build_spot_body):
    """Post a spot as `member` and return the response body. `fields` are in camelCase."""

    def create_spot(member, **fields):
        response = member.post("/spots", json=build_spot_body(member, **fields))
        assert response.status_code == 201, response.json
        return response.json

    return create_spot

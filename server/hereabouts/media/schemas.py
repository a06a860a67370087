from typing import Annotated
from uuid import UUID

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from hereabouts.core.schemas import Schema
from hereabouts.media.models import MediaType


class UploadRequest(Schema):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]


class MediaSchema(Schema):
    id: UUID
    media_type: MediaType
    media_url: str
    thumb_url: str
    width: int
    height: int
    duration_sec: float | None

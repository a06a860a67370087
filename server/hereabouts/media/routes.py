from uuid import UUID

from flask import Blueprint, Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import JSON_BODY_MAX_BYTES, Access, allow_public_access, api_endpoint
from hereabouts.core.database import commit_transaction
from hereabouts.core.errors import ApiError, build_error_response
from hereabouts.core.rate_limits import consume_rate_limit
from hereabouts.media import serving, uploads
from hereabouts.media.limits import UPLOAD_MAX_BYTES, UploadTooLargeError
from hereabouts.media.schemas import MediaSchema, UploadRequest

UPLOAD_MAX_FORM_PARTS = 10

blueprint = Blueprint("media", __name__)


class MissingFileError(ApiError):
    def __init__(self) -> None:
        message = "the body must be multipart/form-data with the field file"
        super().__init__(422, "invalid_request", message, fields={"file": "missing"})


@blueprint.before_request
def admit_upload() -> None:
    """Apply the upload's limits before `api_endpoint` reads the body."""
    if request.method != "POST":
        return
    if request.mimetype != "multipart/form-data":
        raise MissingFileError
    consume_rate_limit("uploads", get_viewer().id)
    request.max_content_length = UPLOAD_MAX_BYTES + JSON_BODY_MAX_BYTES
    request.max_form_parts = UPLOAD_MAX_FORM_PARTS
    # A slow upload must not hold the connection that authenticated it.
    commit_transaction()
    # spectree would serialise the invalid form as JSON, which fails for a file or an unnamed part.
    if "file" not in request.files:
        raise MissingFileError


@blueprint.errorhandler(RequestEntityTooLarge)
def report_large_upload(_error: RequestEntityTooLarge) -> Response:
    return build_error_response(UploadTooLargeError())


@blueprint.post("/media")
@api_endpoint({201: MediaSchema}, access=Access.SIGNED_IN)
def upload_media(form: UploadRequest) -> tuple[MediaSchema, int]:
    """Store a photo or video. It expires after 24 hours unless a spot or profile uses it."""
    media = uploads.accept_upload(get_viewer().id, form.file.stream)
    return MediaSchema.model_validate(media), 201


@blueprint.get("/media/<uuid:media_id>/<file_name>")
@allow_public_access
def get_media_file(media_id: UUID, file_name: str) -> Response:
    return serving.build_file_response(media_id, file_name)

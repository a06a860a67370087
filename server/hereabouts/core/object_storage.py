"""`MediaStorage` on an S3-compatible object store."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import BinaryIO, cast

from boto3.s3.transfer import TransferConfig
from boto3.session import Session
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from flask import Response, abort, request
from werkzeug.wsgi import FileWrapper

from hereabouts.core.circuit_breaker import CircuitBreaker
from hereabouts.settings import ObjectStoreSettings

CLIENT_CONFIG = Config(
    connect_timeout=1,
    read_timeout=3,
    # The app and the job queue retry.
    retries={"mode": "standard", "total_max_attempts": 1},
    s3={"addressing_style": "path"},
    proxies={},
    # Not every self-hosted store accepts the trailing checksums that boto3 adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
    # The mode `auto`, which the environment can select, queries a cloud's metadata service.
    defaults_mode="legacy",  # type: ignore[arg-type]
)
TRANSFER_CONFIG = TransferConfig(use_threads=False)
CHUNK_BYTES = 256 * 1024
# The answer to HEAD has no body, so its code is the status.
ABSENT_KEY_CODES = {"NoSuchKey", "404"}


class ObjectStorage:
    def __init__(self, settings: ObjectStoreSettings) -> None:
        self.bucket = settings.bucket
        self.client = Session(
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            region_name=settings.region,
        ).client("s3", endpoint_url=str(settings.endpoint_url), config=CLIENT_CONFIG)
        self.breaker = CircuitBreaker(
            "the object store", (BotoCoreError, ClientError), open_duration_sec=5
        )

    def save(self, key: str, source: BinaryIO) -> None:
        with self.breaker.guard_call():
            self.client.upload_fileobj(source, self.bucket, key, Config=TRANSFER_CONFIG)

    def open(self, key: str) -> BinaryIO:
        with self.guard_read(key):
            return cast(BinaryIO, self.client.get_object(Bucket=self.bucket, Key=key)["Body"])

    def delete(self, key: str) -> None:
        with self.breaker.guard_call():
            self.client.delete_object(Bucket=self.bucket, Key=key)

    def build_response(self, key: str, mimetype: str) -> Response:
        try:
            with self.guard_read(key):
                if "Range" in request.headers:
                    return self.build_range_response(key, mimetype)
                return self.build_whole_response(key, mimetype)
        except FileNotFoundError:
            abort(404)

    def build_whole_response(self, key: str, mimetype: str) -> Response:
        stored = self.client.get_object(Bucket=self.bucket, Key=key)
        response = build_conditional_response(mimetype, stored["ETag"], stored["ContentLength"])
        response.response = FileWrapper(cast(BinaryIO, stored["Body"]), CHUNK_BYTES)
        return response

    def build_range_response(self, key: str, mimetype: str) -> Response:
        stored = self.client.head_object(Bucket=self.bucket, Key=key)
        response = build_conditional_response(mimetype, stored["ETag"], stored["ContentLength"])
        if response.status_code != 206:
            return self.build_whole_response(key, mimetype)
        start, stop = response.content_range.start, cast(int, response.content_range.stop)
        part = self.client.get_object(
            Bucket=self.bucket, Key=key, Range=f"bytes={start}-{stop - 1}"
        )
        response.response = FileWrapper(cast(BinaryIO, part["Body"]), CHUNK_BYTES)
        return response

    @contextmanager
    def guard_read(self, key: str) -> Iterator[None]:
        with self.breaker.guard_call():
            try:
                yield
            except ClientError as error:
                if error.response["Error"]["Code"] in ABSENT_KEY_CODES:
                    raise FileNotFoundError(key) from error
                raise


def build_conditional_response(mimetype: str, etag: str, byte_count: int) -> Response:
    """Return the status and headers that answer the request's `Range` and `If-…` headers."""
    response = Response(mimetype=mimetype, headers={"ETag": etag, "Accept-Ranges": "bytes"})
    response.content_length = byte_count
    response.make_conditional(request, accept_ranges=True, complete_length=byte_count)
    return response

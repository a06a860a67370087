"""File storage, addressed by keys that the server generates."""

import os
import shutil
from pathlib import Path
from typing import BinaryIO, Protocol
from uuid import uuid4

from flask import Response, send_from_directory


class MediaStorage(Protocol):
    """Each method raises `OSError` or `DependencyError` if the storage is unavailable or full."""

    def save(self, key: str, source: BinaryIO) -> None:
        """Store `source` under `key`. Readers never see a partial file."""

    def open(self, key: str) -> BinaryIO:
        """Return a stream of the file. Raise `FileNotFoundError` if `key` is absent."""

    def delete(self, key: str) -> None:
        """Delete the file. An absent `key` is not an error."""

    def build_response(self, key: str, mimetype: str) -> Response:
        """Answer the current request with the file, honouring `Range`. Abort with 404 if absent."""


class DirectoryStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory.resolve()

    def save(self, key: str, source: BinaryIO) -> None:
        path = self.root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        # The name lets `delete` find what a killed process left.
        staging_path = path.with_name(f"{path.name}.{uuid4().hex}.partial")
        try:
            with staging_path.open("wb") as staging_file:
                shutil.copyfileobj(source, staging_file)
                # The phone deletes its copy once the spot is live.
                staging_file.flush()
                os.fsync(staging_file.fileno())
            staging_path.replace(path)
        finally:
            staging_path.unlink(missing_ok=True)

    def open(self, key: str) -> BinaryIO:
        return (self.root_directory / key).open("rb")

    def delete(self, key: str) -> None:
        path = self.root_directory / key
        for file_path in [path, *path.parent.glob(f"{path.name}.*.partial")]:
            file_path.unlink(missing_ok=True)

    def build_response(self, key: str, mimetype: str) -> Response:
        return send_from_directory(self.root_directory, key, mimetype=mimetype)

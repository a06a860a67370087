"""The stored files of a media row."""

from collections.abc import Iterable, Mapping
from pathlib import Path
from uuid import UUID

from hereabouts.core.context import get_integrations
from hereabouts.media.models import MediaFile, build_storage_key


def save_files(media_id: UUID, paths: Mapping[MediaFile, Path]) -> None:
    for file, path in paths.items():
        with path.open("rb") as source:
            get_integrations().media_storage.save(build_storage_key(media_id, file), source)


def delete_files(media_id: UUID, files: Iterable[MediaFile] = MediaFile) -> None:
    for file in files:
        get_integrations().media_storage.delete(build_storage_key(media_id, file))

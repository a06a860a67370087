from hereabouts.core.object_storage import ObjectStorage
from hereabouts.core.storage import DirectoryStorage, MediaStorage
from hereabouts.settings import Settings


def build_media_storage(settings: Settings) -> MediaStorage:
    if settings.object_store is not None:
        return ObjectStorage(settings.object_store)
    assert settings.media_directory is not None, "Settings requires one of the two"
    return DirectoryStorage(settings.media_directory)

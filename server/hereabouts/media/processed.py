"""What the photo and video pipelines share: their result, output sizes and the thumbnail."""

from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from hereabouts.media.models import MediaFile, MediaType

# The short edge fills a 120 pt grid cell at three pixels per point. It is also a quarter of a
# 2048x1536 photo's, and a whole factor needs no resampling pass.
THUMBNAIL_SHORT_EDGE_PX = 384
THUMBNAIL_LONG_EDGE_PX = 768
THUMBNAIL_QUALITY = 60

Size = tuple[int, int]


@dataclass(frozen=True)
class ProcessedMedia:
    media_type: MediaType
    size: Size
    """The displayed size of the served file."""
    duration_sec: float | None
    paths: dict[MediaFile, Path]


def fit_size(size: Size, max_short_edge: int, max_long_edge: int) -> Size:
    """Scale `size` down to the limits, in either orientation, keeping its aspect ratio."""
    scale = min(1, max_short_edge / min(size), max_long_edge / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def write_thumbnail(image: Image.Image, output_directory: Path) -> Path:
    path = output_directory / MediaFile.THUMBNAIL
    size = fit_size(image.size, THUMBNAIL_SHORT_EDGE_PX, THUMBNAIL_LONG_EDGE_PX)
    thumbnail = image.resize(size, Image.Resampling.HAMMING, reducing_gap=1)
    thumbnail.save(path, quality=THUMBNAIL_QUALITY)
    return path

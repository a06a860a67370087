"""The bundled Natural Earth tiles, written by `scripts.build_tiles`.

The archive has one WKB geometry, in degrees, per tile and layer, named `<column>/<row>/<layer>`.
"""

import math
from collections.abc import Iterator
from functools import cache, lru_cache
from pathlib import Path
from zipfile import ZipFile

import shapely
from shapely.affinity import translate
from shapely.geometry.base import BaseGeometry

from hereabouts.geocoding.geometry import Bounds

TILES_PATH = Path(__file__).parent / "data" / "tiles.zip"
TILE_SIZE_DEGREES = 5
COLUMN_COUNT = 360 // TILE_SIZE_DEGREES


@cache
def open_archive() -> ZipFile:
    return ZipFile(TILES_PATH)


@lru_cache(maxsize=512)
def read_geometry(column: int, row: int, layer: str) -> BaseGeometry | None:
    """Return None if the layer has nothing in the tile."""
    try:
        return shapely.from_wkb(open_archive().read(f"{column}/{row}/{layer}"))
    except KeyError:
        return None


def compute_tile_range(start_degrees: float, end_degrees: float) -> range:
    return range(
        math.floor(start_degrees / TILE_SIZE_DEGREES),
        math.floor(end_degrees / TILE_SIZE_DEGREES) + 1,
    )


def read_layer(bounds: Bounds, layer: str) -> Iterator[BaseGeometry]:
    """Yield the layer's geometry in each tile in `bounds`, shifted by 360° across 180°."""
    for unwrapped_column in compute_tile_range(bounds.west + 180, bounds.east + 180):
        wrap_count, column = divmod(unwrapped_column, COLUMN_COUNT)
        for row in compute_tile_range(bounds.south + 90, bounds.north + 90):
            if (geometry := read_geometry(column, row, layer)) is not None:
                yield translate(geometry, 360 * wrap_count) if wrap_count else geometry

"""The bundled Natural Earth tiles, written by `scripts.build_tiles`.

The archive has one WKB geometry, in degrees, per tile and layer, named `<column>/<row>/<layer>`.
Each country is a layer of its own, `country-<code>`, and together they are the land.
"""

import math
from collections import defaultdict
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
COUNTRY_LAYER_PREFIX = "country-"


@cache
def open_archive() -> ZipFile:
    return ZipFile(TILES_PATH)


@cache
def index_layers_by_tile() -> dict[tuple[int, int], list[str]]:
    layers_by_tile = defaultdict(list)
    for entry_name in open_archive().namelist():
        column, row, layer = entry_name.split("/")
        layers_by_tile[int(column), int(row)].append(layer)
    return dict(layers_by_tile)


@lru_cache(maxsize=512)
def read_geometry(column: int, row: int, layer: str) -> BaseGeometry:
    return shapely.from_wkb(open_archive().read(f"{column}/{row}/{layer}"))


def compute_tile_range(start_degrees: float, end_degrees: float) -> range:
    return range(
        math.floor(start_degrees / TILE_SIZE_DEGREES),
        math.floor(end_degrees / TILE_SIZE_DEGREES) + 1,
    )


def read_layers(bounds: Bounds, layer_prefix: str) -> Iterator[tuple[str, BaseGeometry]]:
    """Yield `(layer, geometry)` for the tiles in `bounds`, shifted by 360° across 180°."""
    for unwrapped_column in compute_tile_range(bounds.west + 180, bounds.east + 180):
        wrap_count, column = divmod(unwrapped_column, COLUMN_COUNT)
        for row in compute_tile_range(bounds.south + 90, bounds.north + 90):
            for layer in index_layers_by_tile().get((column, row), []):
                if layer.startswith(layer_prefix):
                    geometry = read_geometry(column, row, layer)
                    yield layer, translate(geometry, 360 * wrap_count) if wrap_count else geometry

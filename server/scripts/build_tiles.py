"""Cuts Natural Earth into the tiles of `hereabouts.geocoding.tiles`. See docs/credits.md."""

import argparse
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from typing import Any
from zipfile import ZIP_LZMA, ZipFile, ZipInfo

import shapefile
import shapely
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from hereabouts.geocoding.tiles import COLUMN_COUNT, TILE_SIZE_DEGREES, TILES_PATH

# About 110 m. A power of two leaves the low bits of each WKB number zero, which compresses well.
GRID_SIZE_DEGREES = 1 / 1024
SIMPLIFICATION_DEGREES = 0.003

Layers = dict[str, list[BaseGeometry]]


def read_features(directory: Path, name: str) -> Iterator[tuple[dict[str, Any], BaseGeometry]]:
    with shapefile.Reader(str(directory / name), encodingErrors="replace") as reader:
        for feature in reader.iterShapeRecords():
            if feature.shape and feature.record and feature.shape.points:
                geometry = shapely.make_valid(shape(feature.shape), method="structure")
                yield feature.record.as_dict(), geometry


def read_layers(directory: Path) -> Layers:
    layers: Layers = defaultdict(list)
    for _record, geometry in read_features(directory, "cultural/ne_10m_admin_0_countries"):
        layers["land"].extend(shapely.get_parts(geometry))
    for layer, name in {
        "urban": "cultural/ne_10m_urban_areas",
        "lakes": "physical/ne_10m_lakes",
        "rivers": "physical/ne_10m_rivers_lake_centerlines",
        "borders": "cultural/ne_10m_admin_0_boundary_lines_land",
        "roads": "cultural/ne_10m_roads",
    }.items():
        for record, geometry in read_features(directory, name):
            if record.get("featurecla") == "Ferry":
                continue
            is_highway = record.get("type") in ("Major Highway", "Beltway")
            simplified = geometry.simplify(SIMPLIFICATION_DEGREES)
            layers["highways" if is_highway else layer].extend(shapely.get_parts(simplified))
    return layers


def cut_tiles(geometries: list[BaseGeometry]) -> Iterator[tuple[int, int, BaseGeometry]]:
    geometry_index = shapely.STRtree(geometries)
    dimension = shapely.get_dimensions(geometries[0])
    for column in range(COLUMN_COUNT):
        for row in range(COLUMN_COUNT // 2):
            west, south = column * TILE_SIZE_DEGREES - 180, row * TILE_SIZE_DEGREES - 90
            box = shapely.box(west, south, west + TILE_SIZE_DEGREES, south + TILE_SIZE_DEGREES)
            candidates = geometry_index.geometries[geometry_index.query(box)]
            if len(candidates) == 0:
                continue
            clipped = shapely.set_precision(
                shapely.intersection(candidates, box), GRID_SIZE_DEGREES
            )
            parts = [
                part
                for part in shapely.get_parts(clipped)
                if not part.is_empty and shapely.get_dimensions(part) == dimension
            ]
            if parts:
                yield column, row, shapely.GeometryCollection(parts)


def build_tiles(natural_earth_directory: Path) -> None:
    layers = read_layers(natural_earth_directory)
    with ZipFile(TILES_PATH, "w") as archive:
        for layer, geometries in sorted(layers.items()):
            for column, row, geometry in cut_tiles(geometries):
                archive.writestr(ZipInfo(f"{column}/{row}/{layer}"), geometry.wkb, ZIP_LZMA)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("natural_earth_directory", type=Path)
    build_tiles(**vars(parser.parse_args()))

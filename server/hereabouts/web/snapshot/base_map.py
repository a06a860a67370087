"""Draws land, water, roads and borders from the bundled tiles."""

from collections.abc import Iterator

import shapely
from PIL import Image, ImageDraw
from shapely.geometry.base import BaseGeometry

from hereabouts.geocoding.tiles import read_layer
from hereabouts.web.snapshot.palettes import Palette
from hereabouts.web.snapshot.viewport import Viewport

PIXELS_PER_POINT = 3
# Pillow does not antialias shapes, so they are drawn larger and the image is reduced.
SUPERSAMPLING_FACTOR = 2
CANVAS_SCALE = PIXELS_PER_POINT * SUPERSAMPLING_FACTOR


def read_visible_shapes(viewport: Viewport, layer: str) -> Iterator[BaseGeometry]:
    visible_box = shapely.box(*viewport.bounds)
    for geometry in read_layer(viewport.bounds, layer):
        parts = shapely.get_parts(geometry)
        yield from parts[shapely.intersects(shapely.envelope(parts), visible_box)]


def draw_base_map(viewport: Viewport, palette: Palette, line_scale: float = 1) -> Image.Image:
    size = viewport.width * CANVAS_SCALE, viewport.height * CANVAS_SCALE
    image = Image.new("RGB", size, palette.water)
    canvas = ImageDraw.Draw(image)

    def project_path(path: BaseGeometry) -> list[float]:
        pixels = viewport.project_coordinates(shapely.get_coordinates(path)) * CANVAS_SCALE
        return list(pixels.ravel().tolist())

    def fill_layer(layer: str, color: str) -> None:
        for polygon in read_visible_shapes(viewport, layer):
            exterior, *holes = shapely.get_rings(polygon)
            canvas.polygon(project_path(exterior), color)
            for hole in holes:
                canvas.polygon(project_path(hole), palette.land)

    def stroke_layer(layer: str, color: str, width: float) -> None:
        width_px = round(width * line_scale * CANVAS_SCALE)
        for line in read_visible_shapes(viewport, layer):
            canvas.line(project_path(line), color, width_px, joint="curve")

    fill_layer("land", palette.land)
    fill_layer("urban", palette.urban)
    fill_layer("lakes", palette.water)
    stroke_layer("rivers", palette.water, 1.1)
    stroke_layer("roads", palette.road, 0.7)
    stroke_layer("highways", palette.highway, 1)
    stroke_layer("borders", palette.border, 1)
    return image.reduce(SUPERSAMPLING_FACTOR)

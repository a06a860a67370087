"""The map image of a public spot page."""

from functools import lru_cache
from io import BytesIO

from hereabouts.geocoding.queries import list_largest_settlements
from hereabouts.web.snapshot.base_map import draw_base_map
from hereabouts.web.snapshot.labels import Box, Label, draw_labels
from hereabouts.web.snapshot.palettes import PALETTES
from hereabouts.web.snapshot.viewport import Viewport

WIDTH = 360
HEIGHT = 180
WIDTH_KM = 320
REMOTE_AREA_WIDTH_KM = 1600
# The page overlays its pin with the tip at the centre.
PIN_BOX = Box(WIDTH / 2 - 11, HEIGHT / 2 - 27, WIDTH / 2 + 11, HEIGHT / 2 - 1)
# Rounding moves the centre by at most 1 point, far less than the error of the bundled tiles.
GRID_STEPS_PER_DEGREE = 64
LABEL_CANDIDATE_COUNT = 80
LARGE_CITY_POPULATION = 500_000


@lru_cache(maxsize=256)
def render_snapshot(lat: float, lng: float, theme: str) -> bytes:
    viewport = Viewport(lat, lng, WIDTH_KM, WIDTH, HEIGHT)
    if not list_largest_settlements(viewport.bounds, limit=1):
        viewport = Viewport(lat, lng, REMOTE_AREA_WIDTH_KM, WIDTH, HEIGHT)
    labels = [
        Label(
            place.name,
            place.lat,
            place.lng,
            font_size=10.5 if place.population >= LARGE_CITY_POPULATION else 9,
        )
        for place in list_largest_settlements(viewport.bounds, LABEL_CANDIDATE_COUNT)
    ]
    image = draw_base_map(viewport, PALETTES[theme])
    draw_labels(image, viewport, PALETTES[theme], labels, [PIN_BOX])
    content = BytesIO()
    image.save(content, "WEBP", quality=85, method=2)
    return content.getvalue()


def round_to_grid(degrees: float) -> float:
    return round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE


def get_snapshot(lat: float, lng: float, theme: str) -> bytes:
    """Return a WebP map around the coordinate.

    The cache is in memory and keyed by grid cell, so it holds nothing that identifies a spot.
    """
    return render_snapshot(round_to_grid(lat), round_to_grid(lng), theme)

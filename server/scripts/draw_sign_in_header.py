"""Draws the illustration of the sign-in screen and the home page. See docs/credits.md."""

from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFilter, ImageOps

from hereabouts.web.snapshot.base_map import PIXELS_PER_POINT, draw_base_map
from hereabouts.web.snapshot.labels import Box, Label, draw_labels
from hereabouts.web.snapshot.palettes import PALETTES
from hereabouts.web.snapshot.viewport import Viewport

PHOTOS_DIRECTORY = Path(__file__).parents[1] / "dev/photos"
APP_DIRECTORY = Path(__file__).parents[2] / "src/screens/auth/images"
WEB_DIRECTORY = Path(__file__).parents[1] / "hereabouts/web/static"

VIEWPORT = Viewport(lat=47.3, lng=5.0, width_km=1400, width=390, height=420)
SURFACE_COLORS = {"light": "#FFFFFF", "dark": "#101114"}
PHOTO_COLOR = "#FF7A3D"
VIDEO_COLOR = "#8B5CF6"
FADE_HEIGHT = 105
HOME_PAGE_TOP = 35
HOME_PAGE_HEIGHT = 315
PIN_BORDER_WIDTH = 3
PIN_TAIL_HEIGHT = 7
# Pins are drawn at this many pixels per point and then reduced, which antialiases them.
PIN_SCALE = PIXELS_PER_POINT * 3


class Pin(NamedTuple):
    file_name: str
    lat: float
    lng: float
    size: int
    is_video: bool = False


PINS = [
    Pin("eiffel_tower.webp", 48.8556, 2.2986, 84),
    Pin("neuschwanstein_castle.webp", 47.5551, 10.7495, 74),
    Pin("mont_st_michel.webp", 48.63, -1.509, 56),
    Pin("pont_du_gard.webp", 43.9475, 4.535, 66, is_video=True),
]
LABELS = [
    Label("Paris", 48.853, 2.349, 12),
    Label("Cologne", 50.933, 6.95, 11),
    Label("Leipzig", 51.34, 12.371, 11),
    Label("Nantes", 47.217, -1.553, 11),
    Label("Bordeaux", 44.84, -0.581, 11),
    Label("Dijon", 47.317, 5.017, 11),
    Label("Zürich", 47.367, 8.55, 11),
    Label("Milan", 45.464, 9.19, 11),
    Label("Venice", 45.437, 12.333, 11),
]


def compute_pin_box(pin: Pin) -> Box:
    """Return the box of the thumbnail, above the tail whose tip is the coordinate."""
    x, y = VIEWPORT.project_coordinates([pin.lng, pin.lat])[0]
    bottom = y - PIN_TAIL_HEIGHT
    return Box(x - pin.size / 2, bottom - pin.size, x + pin.size / 2, bottom)


def draw_play_badge(canvas: ImageDraw.ImageDraw, x: int, y: int) -> None:
    canvas.circle((x, y), 10 * PIN_SCALE, VIDEO_COLOR)
    canvas.regular_polygon((x, y, 5 * PIN_SCALE), 3, rotation=-90, fill="white")


def draw_pin(layer: Image.Image, pin: Pin) -> None:
    canvas = ImageDraw.Draw(layer)
    color = VIDEO_COLOR if pin.is_video else PHOTO_COLOR
    left, top = (round(value * PIN_SCALE) for value in compute_pin_box(pin)[:2])
    size, border, tail = (
        value * PIN_SCALE for value in (pin.size, PIN_BORDER_WIDTH, PIN_TAIL_HEIGHT)
    )
    center, bottom, radius = left + size // 2, top + size, size * 0.28
    canvas.rounded_rectangle((left, top, left + size, bottom), radius, color)
    canvas.polygon([center - tail, bottom, center + tail, bottom, center, bottom + tail], color)

    photo_size = size - 2 * border
    with Image.open(PHOTOS_DIRECTORY / pin.file_name) as photo:
        thumbnail = ImageOps.fit(photo.convert("RGB"), (photo_size, photo_size))
    mask = Image.new("L", thumbnail.size)
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, photo_size, photo_size), radius - border, 255)
    layer.paste(thumbnail, (left + border, top + border), mask)
    if pin.is_video:
        draw_play_badge(canvas, left + 2 * border, bottom - 2 * border)


def draw_pin_layer() -> Image.Image:
    layer = Image.new("RGBA", (VIEWPORT.width * PIN_SCALE, VIEWPORT.height * PIN_SCALE))
    for pin in PINS:
        draw_pin(layer, pin)
    return layer.reduce(PIN_SCALE // PIXELS_PER_POINT)


def fade_bottom(image: Image.Image, color: str) -> None:
    fade_height = FADE_HEIGHT * PIXELS_PER_POINT
    mask = Image.linear_gradient("L").resize((image.width, fade_height))
    # Smoothstep, so that neither end of the gradient shows as an edge.
    mask = mask.point([round(255 * (3 - 2 * i / 255) * (i / 255) ** 2) for i in range(256)])
    image.paste(color, (0, image.height - fade_height), mask)


def draw_illustration(theme: str, pin_layer: Image.Image) -> Image.Image:
    image = draw_base_map(VIEWPORT, PALETTES[theme], line_scale=0.55)
    draw_labels(image, VIEWPORT, PALETTES[theme], LABELS, [compute_pin_box(pin) for pin in PINS])
    shadow = pin_layer.getchannel("A").filter(ImageFilter.GaussianBlur(7 * PIXELS_PER_POINT))
    image.paste("black", (0, 4 * PIXELS_PER_POINT), shadow.point([i // 4 for i in range(256)]))
    image.paste(pin_layer, mask=pin_layer)
    return image


def write_illustrations() -> None:
    pin_layer = draw_pin_layer()
    for theme in PALETTES:
        image = draw_illustration(theme, pin_layer)
        top, bottom = HOME_PAGE_TOP, HOME_PAGE_TOP + HOME_PAGE_HEIGHT
        home_box = 0, top * PIXELS_PER_POINT, image.width, bottom * PIXELS_PER_POINT
        image.crop(home_box).save(WEB_DIRECTORY / f"home-{theme}.webp", quality=80)
        fade_bottom(image, SURFACE_COLORS[theme])
        image.save(APP_DIRECTORY / f"header-{theme}.jpg", quality=86, subsampling=0)


if __name__ == "__main__":
    write_illustrations()

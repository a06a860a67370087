"""Draws place names on a base map."""

from collections.abc import Iterable
from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFont

from hereabouts.web.snapshot.base_map import PIXELS_PER_POINT
from hereabouts.web.snapshot.palettes import Palette
from hereabouts.web.snapshot.viewport import Viewport

FONT_PATH = Path(__file__).parents[1] / "static/fonts/Inter-SemiBold.woff2"
MAX_LABEL_COUNT = 12
LABEL_SPACING = 7
TEXT_OFFSET = 3.5


class Label(NamedTuple):
    text: str
    lat: float
    lng: float
    font_size: float


class Box(NamedTuple):
    """A rectangle in points."""

    left: float
    top: float
    right: float
    bottom: float

    def is_near(self, other: "Box", distance: float) -> bool:
        x_gap = max(self.left - other.right, other.left - self.right)
        y_gap = max(self.top - other.bottom, other.top - self.bottom)
        return max(x_gap, y_gap) < distance

    def is_inside(self, viewport: Viewport, margin: float) -> bool:
        right_gap, bottom_gap = viewport.width - self.right, viewport.height - self.bottom
        return min(self.left, self.top, right_gap, bottom_gap) >= margin


def list_text_tops(x: float, y: float, font_size: float, pin_boxes: list[Box]) -> list[float]:
    """List the positions to try: below the dot, above it, and below a pin that covers it."""
    dot_box = Box(x, y, x, y)
    covering_pins = [box for box in pin_boxes if box.is_near(dot_box, TEXT_OFFSET)]
    below_pins = [box.bottom + TEXT_OFFSET for box in covering_pins]
    return [y + TEXT_OFFSET, y - TEXT_OFFSET - font_size, *below_pins]


def draw_labels(
    image: Image.Image,
    viewport: Viewport,
    palette: Palette,
    labels: Iterable[Label],
    pin_boxes: list[Box],
) -> None:
    """Draw each label, in order of priority, at its first free position."""
    canvas = ImageDraw.Draw(image)
    label_boxes: list[Box] = []
    fonts: dict[float, ImageFont.FreeTypeFont] = {}

    def is_free(box: Box) -> bool:
        return (
            box.is_inside(viewport, LABEL_SPACING)
            and not any(box.is_near(other, 0) for other in pin_boxes)
            and not any(box.is_near(other, LABEL_SPACING * 2) for other in label_boxes)
        )

    for label in labels:
        if label.font_size not in fonts:
            fonts[label.font_size] = ImageFont.truetype(
                FONT_PATH, label.font_size * PIXELS_PER_POINT
            )
        font = fonts[label.font_size]
        x, y = viewport.project_coordinates([label.lng, label.lat])[0]
        half_width = font.getlength(label.text) / PIXELS_PER_POINT / 2
        positions = [
            Box(x - half_width, top, x + half_width, top + label.font_size)
            for top in list_text_tops(x, y, label.font_size, pin_boxes)
        ]
        box = next(filter(is_free, positions), None)
        if box is None:
            continue
        canvas.text(
            (x * PIXELS_PER_POINT, (box.top + box.bottom) / 2 * PIXELS_PER_POINT),
            label.text,
            palette.label,
            font,
            anchor="mm",
            stroke_width=PIXELS_PER_POINT,
            stroke_fill=palette.land,
        )
        # A glyph is antialiased, unlike an ellipse.
        dot_position = x * PIXELS_PER_POINT, y * PIXELS_PER_POINT
        canvas.text(dot_position, "•", palette.label, font, anchor="mm")
        label_boxes.append(box)
        if len(label_boxes) == MAX_LABEL_COUNT:
            return

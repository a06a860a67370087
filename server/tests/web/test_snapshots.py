from io import BytesIO

import pytest
from PIL import Image, ImageColor

from hereabouts.web.snapshot.base_map import draw_base_map
from hereabouts.web.snapshot.labels import Box, Label, draw_labels
from hereabouts.web.snapshot.palettes import PALETTES
from hereabouts.web.snapshot.service import get_snapshot
from hereabouts.web.snapshot.viewport import Viewport

PALETTE = PALETTES["light"]
OCEAN_VIEWPORT = Viewport(lat=0, lng=-30, width_km=320, width=360, height=180)


def build_snapshot_path(spot, theme="light"):
    return f"/snapshots/{spot['id']}/{theme}.webp"


def draw_ocean_with_labels(labels, pin_boxes=()):
    image = draw_base_map(OCEAN_VIEWPORT, PALETTE)
    draw_labels(image, OCEAN_VIEWPORT, PALETTE, labels, pin_boxes)
    return image


@pytest.mark.parametrize("theme", PALETTES)
def test_snapshot_uses_the_palette_of_its_theme(client, ana, post_spot, theme):
    spot = post_spot(ana, lat=-48.9, lng=-123.4)

    image = Image.open(BytesIO(client.get(build_snapshot_path(spot, theme)).data))

    assert image.getpixel((0, 0)) == pytest.approx(ImageColor.getrgb(PALETTES[theme].water), abs=3)


@pytest.mark.parametrize(("lat", "lng"), [(90, 0), (-90, 180), (-16.8, -180), (66, 180)])
def test_snapshot_is_drawn_at_the_poles_and_the_antimeridian(client, ana, post_spot, lat, lng):
    response = client.get(build_snapshot_path(post_spot(ana, lat=lat, lng=lng)))

    assert Image.open(BytesIO(response.data)).size == (1080, 540)


def test_snapshot_is_revalidated_without_a_body(client, ana, post_spot):
    path = build_snapshot_path(post_spot(ana))
    response = client.get(path)

    assert response.headers["Cache-Control"] == "private, no-cache"
    assert client.get(path, headers={"If-None-Match": response.headers["ETag"]}).status_code == 304


def test_cached_snapshot_of_a_deleted_spot_is_gone(client, ana, post_spot):
    spot = post_spot(ana)
    etag = client.get(build_snapshot_path(spot)).headers["ETag"]

    ana.delete(f"/spots/{spot['id']}")

    assert client.get(build_snapshot_path(spot), headers={"If-None-Match": etag}).status_code == 410


def test_nearby_coordinates_share_one_cached_snapshot(app):
    with app.app_context():
        assert get_snapshot(27.173, 78.042, "light") is get_snapshot(27.174, 78.043, "light")


@pytest.mark.parametrize(
    ("lat", "lng", "expected_color"),
    [(41.6, -88.9, PALETTE.land), (42.2, -87.0, PALETTE.water)],
)
def test_land_and_lake_are_drawn_at_their_coordinates(lat, lng, expected_color):
    chicago = Viewport(lat=41.9, lng=-87.6, width_km=320, width=360, height=180)
    image = draw_base_map(chicago, PALETTE).resize((360, 180), Image.Resampling.NEAREST)

    x, y = chicago.project_coordinates([lng, lat])[0]

    assert image.getpixel((int(x), int(y))) == ImageColor.getrgb(expected_color)


@pytest.mark.parametrize("lng", [179.99, -179.99])
def test_land_continues_across_the_antimeridian(lng):
    chukotka = Viewport(lat=67.5, lng=lng, width_km=100, width=100, height=20)

    image = draw_base_map(chukotka, PALETTE)

    assert ImageColor.getrgb(PALETTE.water) not in [color for _count, color in image.getcolors()]


def test_label_without_a_free_position_is_omitted():
    label = Label("Kraków", 0, -30, font_size=10)

    image = draw_ocean_with_labels([label], pin_boxes=[Box(0, 0, 360, 180)])

    assert image == draw_ocean_with_labels([])


def test_label_under_the_pin_is_drawn_below_it():
    label = Label("Delhi", 0.1, -30, font_size=10)

    image = draw_ocean_with_labels([label], pin_boxes=[Box(169, 63, 191, 89)])

    assert image != draw_ocean_with_labels([])


def test_font_has_glyphs_for_accented_letters():
    images = [draw_ocean_with_labels([Label(letter, 0, -30, 10)]) for letter in "āệłşḨ"]

    assert len({image.tobytes() for image in images}) == 5

import csv
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from hereabouts.core.database import db
from hereabouts.geocoding.geometry import compute_circle_bounds
from hereabouts.geocoding.models import Place
from hereabouts.geocoding.queries import build_distance_expression, match_places_in_bounds
from hereabouts.geocoding.service import find_place_label
from hereabouts.geocoding.zones import find_country_codes, find_time_zone

PHOTOS_PATH = Path(__file__).parents[2] / "dev/photos/photos.tsv"


@pytest.fixture(autouse=True)
def app_context(migrated_app):
    with migrated_app.app_context():
        yield


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        (41.91702, -87.6321, "Lincoln Park, Chicago"),
        (38.7118, -9.1297, "Alfama, Lisbon"),
        (41.4036, 2.1744, "Sagrada Família, Barcelona"),
    ],
)
def test_neighbourhood_is_followed_by_its_city(lat, lng, expected):
    assert find_place_label(lat, lng) == expected


def test_city_is_followed_by_its_country():
    assert find_place_label(27.173, 78.0421) == "Agra, India"


def test_countryside_is_near_a_place_in_its_region():
    assert find_place_label(-25.3444, 131.0369) == "Near Yulara, Northern Territory"


def test_town_is_preferred_to_the_metropolis_beside_it():
    assert find_place_label(40.744, -74.03) == "Hoboken, United States"


def test_qualifier_does_not_repeat_the_name():
    assert find_place_label(1.2897, 103.8501) == "Singapore"


def test_overseas_territory_has_its_own_name():
    assert find_place_label(-20.8823, 55.4504) == "Saint-Denis, Reunion"


@pytest.mark.parametrize(
    ("lat", "lng"), [(0, -30), (23, 12), (90, 0), (-90, 0), (89.9, 180), (0, -180)]
)
def test_label_is_null_beyond_50_km_of_any_place(lat, lng):
    assert find_place_label(lat, lng) is None


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        (41.8919, 12.5113, "Rome, Italy"),
        (48.573, 7.815, "Kehl, Germany"),
        (31.7587, -106.4869, "El Paso, United States"),
        (31.7386, -106.487, "Ciudad Juárez, Mexico"),
        (43.0828, -79.0663, "Niagara Falls, United States"),
        (43.079, -79.0788, "Niagara Falls, Canada"),
        (47.697, 8.69, "Büsingen, Germany"),
        (42.464, 1.981, "Llívia, Spain"),
        (41.9022, 12.4539, "Vatican City"),
    ],
)
def test_border_town_or_enclave_is_in_its_own_country(lat, lng, expected):
    assert find_place_label(lat, lng) == expected


def test_place_in_the_same_country_is_preferred_to_a_closer_foreign_city():
    san_ysidro = (32.552, -117.044)

    assert find_place_label(*san_ysidro) == "Near Imperial Beach, California"


def test_bridge_on_a_border_has_no_country():
    assert find_place_label(48.5737, 7.8015) == "Strasbourg"


def test_disputed_area_has_no_country():
    assert find_place_label(33.2, 35.78) == "Buq\u2018ātā"


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [(22.3402, 103.8442, "Sa Pa, Vietnam"), (42.2139, 20.7397, "Prizren, Kosovo")],
)
def test_country_that_shares_its_time_zone_is_named(lat, lng, expected):
    assert find_place_label(lat, lng) == expected


def test_open_sea_is_near_the_coast():
    assert find_place_label(41.0, 2.3) == "Near Barcelona, Catalonia"


def test_place_is_found_across_the_antimeridian():
    assert find_place_label(63.06, -179.9) == "Near Beringovskiy, Chukotka"


@pytest.mark.parametrize("lng", [179.99, -179.99])
def test_country_is_found_on_both_sides_of_the_antimeridian(lng):
    assert find_country_codes(68, lng) == {"RU"}


def test_only_the_remote_landmarks_have_no_label():
    with PHOTOS_PATH.open(encoding="utf-8") as file:
        landmarks = [row for row in csv.DictReader(file, delimiter="\t") if row["lat"]]

    unlabelled = [
        row["file"]
        for row in landmarks
        if find_place_label(float(row["lat"]), float(row["lng"])) is None
    ]

    assert unlabelled == ["meerkats.webp", "penguin.webp"]


@settings(max_examples=15)
@given(
    lat=st.floats(-90, 90) | st.sampled_from([-17, 64, 85]),
    lng=st.floats(-180, 180) | st.sampled_from([-180, -179, 179, 180]),
)
def test_circle_bounds_contain_every_place_within_the_radius(lat, lng):
    radius_km = 1000
    bounds = compute_circle_bounds(lat, lng, radius_km)

    missed_names = db.session.scalars(
        select(Place.name).where(
            ~match_places_in_bounds(bounds), build_distance_expression(lat, lng) <= radius_km
        )
    )

    assert missed_names.all() == []


def test_time_zone_follows_its_boundary_and_not_the_closest_town():
    arizona_side_of_hoover_dam = (36.012, -114.73)

    assert find_time_zone(*arizona_side_of_hoover_dam).key == "America/Phoenix"


def test_time_zone_is_utc_at_sea():
    assert find_time_zone(0, -30).key == "UTC"

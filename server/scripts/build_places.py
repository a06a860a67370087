"""Writes the rows of the `places` table from GeoNames. See docs/credits.md."""

import argparse
import csv
import lzma
import math
import re
import unicodedata
from pathlib import Path

import shapely

from hereabouts.geocoding.geometry import KM_PER_DEGREE
from hereabouts.geocoding.models import PLACES_PATH, Place
from scripts.geonames import (
    SourcePlace,
    measure_distance_degrees,
    read_country_names,
    read_places,
    read_region_names,
)

INHABITANTS_PER_SQUARE_KM = 7000
MIN_RADIUS_KM = 0.6
NEIGHBOURHOOD_RADIUS_RANGE_KM = (0.8, 2.5)
SECTION_FEATURE_CODE = "PPLX"
UNKNOWN_REGION_CODE = "00"
MIN_CITY_POPULATION = 10_000
MIN_METROPOLIS_POPULATION = 200_000
CITY_SEARCH_DEGREES = 0.7
LATIN_NAME_PATTERN = re.compile(r"[ -\u024f\u0259\u02b0-\u02ff\u1e00-\u1eff\u2010-\u2027]+")


def clean_name(name: str) -> str:
    """Remove qualifiers, and the combining marks that the snapshot's font cannot draw."""
    main_name = unicodedata.normalize("NFC", re.split(r" \(| \[|, ", name)[0])
    return "".join(character for character in main_name if not unicodedata.combining(character))


def estimate_radius_km(place: SourcePlace) -> float:
    return max(math.sqrt(place.population / INHABITANTS_PER_SQUARE_KM / math.pi), MIN_RADIUS_KM)


def measure_distance_in_radii(place: SourcePlace, city: SourcePlace) -> float:
    return measure_distance_degrees(place, city) * KM_PER_DEGREE / estimate_radius_km(city)


def is_in_same_division(place: SourcePlace, city: SourcePlace) -> bool:
    return all(a == b for a, b in zip(place.admin_codes, city.admin_codes, strict=False))


def is_in_same_region(place: SourcePlace, city: SourcePlace) -> bool:
    region_codes = {*place.admin_codes[:1], *city.admin_codes[:1]} - {UNKNOWN_REGION_CODE}
    return place.country_code == city.country_code and len(region_codes) <= 1


def is_part_of_city(place: SourcePlace, city: SourcePlace) -> bool:
    if (
        not is_in_same_region(place, city)
        or city.population < 2 * place.population
        or place.feature_code == "PPLC"
    ):
        return False
    distance_in_radii = measure_distance_in_radii(place, city)
    if place.feature_code == SECTION_FEATURE_CODE:
        return distance_in_radii <= (3 if is_in_same_division(place, city) else 1.5)
    # GeoNames lists many boroughs as settlements, and the newer source has no populations.
    return (
        (city.population >= MIN_METROPOLIS_POPULATION or place.population == 0)
        and is_in_same_division(place, city)
        and distance_in_radii <= 1
    )


def build_point_index(places: list[SourcePlace]) -> shapely.STRtree:
    return shapely.STRtree([shapely.Point(place.lng, place.lat) for place in places])


def find_enclosing_cities(places: list[SourcePlace]) -> list[SourcePlace | None]:
    cities = [
        place
        for place in places
        if place.population >= MIN_CITY_POPULATION and place.feature_code != SECTION_FEATURE_CODE
    ]
    city_index = build_point_index(cities)

    def find_city(place: SourcePlace) -> SourcePlace | None:
        point = shapely.Point(place.lng, place.lat)
        indexes = city_index.query(point, predicate="dwithin", distance=CITY_SEARCH_DEGREES)
        return min(
            (cities[index] for index in indexes if is_part_of_city(place, cities[index])),
            key=lambda city: (
                not is_in_same_division(place, city),
                measure_distance_in_radii(place, city),
            ),
            default=None,
        )

    return [find_city(place) for place in places]


def build_places(packages_directory: Path) -> None:
    region_names = read_region_names(packages_directory)
    country_names = read_country_names(packages_directory)
    places = sorted(read_places(packages_directory), key=lambda place: place.population)
    for place in places:
        place.name = clean_name(place.name)
    places = [place for place in places if LATIN_NAME_PATTERN.fullmatch(place.name)]

    # The coordinate is the primary key. Of several places at one coordinate the largest remains.
    rows = {}
    for place, city in zip(places, find_enclosing_cities(places), strict=True):
        if city and city.name == place.name:
            continue
        radius_km = estimate_radius_km(place)
        if city and place.feature_code in (SECTION_FEATURE_CODE, ""):
            min_radius_km, max_radius_km = NEIGHBOURHOOD_RADIUS_RANGE_KM
            radius_km = min(max(radius_km, min_radius_km), max_radius_km)
        coordinate = round(place.lat, 4), round(place.lng, 4)
        rows[coordinate] = {
            "lat": coordinate[0],
            "lng": coordinate[1],
            "name": place.name,
            "city_name": city.name if city else None,
            "region_name": region_names.get(".".join([place.country_code, *place.admin_codes[:1]])),
            "country_name": country_names[place.country_code],
            "country_code": place.country_code,
            "population": place.population,
            "radius_km": round(radius_km, 1),
        }

    with lzma.open(PLACES_PATH, "wt", encoding="utf-8", newline="") as output:
        writer = csv.DictWriter(output, Place.__table__.columns.keys(), lineterminator="\n")
        writer.writeheader()
        writer.writerows(rows[coordinate] for coordinate in sorted(rows))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("packages_directory", type=Path)
    build_places(**vars(parser.parse_args()))

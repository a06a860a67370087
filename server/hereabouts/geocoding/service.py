"""Reverse geocoding from the bundled GeoNames places."""

from hereabouts.geocoding.models import Place
from hereabouts.geocoding.queries import NearbyPlace, list_nearby_places
from hereabouts.geocoding.zones import find_country_codes, is_beside_border

MAX_DISTANCE_KM = 50
OUTSKIRTS_WIDTH_KM = 1.5
COUNTRY_CONFLICT_RADIUS_KM = 5


def has_country_conflict(nearby_places: list[NearbyPlace]) -> bool:
    """Tell whether GeoNames and the boundaries put a close place in different countries."""
    return any(
        place.country_code not in find_country_codes(place.lat, place.lng)
        for place, distance_km in nearby_places
        if distance_km <= COUNTRY_CONFLICT_RADIUS_KM
    )


def choose_place(candidates: list[NearbyPlace]) -> NearbyPlace:
    """Prefer the closest place that covers the coordinate, else the one whose edge is closest."""
    covering_places = [nearby for nearby in candidates if nearby.edge_distance_km <= 0]
    if covering_places:
        return min(covering_places, key=lambda nearby: nearby.distance_km)
    return min(candidates, key=lambda nearby: nearby.edge_distance_km)


def join_names(place: Place, *qualifiers: str | None) -> str:
    """Append the first qualifier that exists and does not repeat the name of `place`."""
    qualifier = next((name for name in qualifiers if name and name != place.name), None)
    return f"{place.name}, {qualifier}" if qualifier else place.name


def format_label(nearby: NearbyPlace, *, is_country_certain: bool) -> str:
    place = nearby.place
    country_name = place.country_name if is_country_certain else None
    region_name = place.region_name if is_country_certain else None
    if nearby.edge_distance_km > OUTSKIRTS_WIDTH_KM:
        return "Near " + join_names(place, place.city_name, region_name, country_name)
    return join_names(place, place.city_name, country_name)


def find_place_label(lat: float, lng: float) -> str | None:
    """Return a label such as "Alfama, Lisbon", "Agra, India" or "Near Yulara, Northern Territory".

    On a border or in a disputed area the label has no country or region. It is None when no place
    is within `MAX_DISTANCE_KM`.
    """
    nearby_places = list_nearby_places(lat, lng, MAX_DISTANCE_KM)
    if not nearby_places:
        return None
    if has_country_conflict(nearby_places):
        return format_label(choose_place(nearby_places), is_country_certain=False)

    # The open sea is in no country, so every coast qualifies.
    country_codes = find_country_codes(lat, lng) or {
        nearby.place.country_code for nearby in nearby_places
    }
    candidates = [nearby for nearby in nearby_places if nearby.place.country_code in country_codes]
    if not candidates:
        return f"Near {nearby_places[0].place.name}"
    candidate_codes = {nearby.place.country_code for nearby in candidates}
    is_country_certain = len(candidate_codes) == 1 and not is_beside_border(lat, lng)
    return format_label(choose_place(candidates), is_country_certain=is_country_certain)

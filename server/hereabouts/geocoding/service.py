"""Reverse geocoding from the bundled GeoNames places and Natural Earth borders."""

from zoneinfo import ZoneInfo

from hereabouts.geocoding.countries import measure_country_distances
from hereabouts.geocoding.models import Place
from hereabouts.geocoding.queries import NearbyPlace, list_nearby_places

MAX_DISTANCE_KM = 50
OUTSKIRTS_WIDTH_KM = 1.5
# The bundled borders are generalised: within this distance of one, the country is uncertain.
BORDER_TOLERANCE_KM = 5
# Within this distance of its centre, a place is better evidence of the country than a border.
TOWN_CENTER_RADIUS_KM = 1


def choose_country_code(
    nearby_places: list[NearbyPlace], country_distances: dict[str, float]
) -> str:
    closest = min(nearby_places, key=lambda nearby: nearby.distance_km)
    if closest.distance_km <= TOWN_CENTER_RADIUS_KM or not country_distances:
        return closest.place.country_code
    return min(country_distances, key=lambda code: country_distances[code])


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

    Beside a border the label has no country or region. It is None when no place is within
    `MAX_DISTANCE_KM`.
    """
    nearby_places = list_nearby_places(lat, lng, MAX_DISTANCE_KM)
    if not nearby_places:
        return None
    country_distances = measure_country_distances(lat, lng, BORDER_TOLERANCE_KM)
    country_code = choose_country_code(nearby_places, country_distances)
    candidates = [nearby for nearby in nearby_places if nearby.place.country_code == country_code]
    if not candidates:
        return f"Near {nearby_places[0].place.name}"

    # A foreign place reveals an enclave or a disputed area that the borders omit.
    possible_country_codes = {country_code, *country_distances} | {
        nearby.place.country_code
        for nearby in nearby_places
        if nearby.distance_km <= BORDER_TOLERANCE_KM
    }
    return format_label(
        choose_place(candidates), is_country_certain=len(possible_country_codes) == 1
    )


def find_time_zone(lat: float, lng: float) -> ZoneInfo:
    """Return the time zone of the closest place, or UTC beyond `MAX_DISTANCE_KM`."""
    nearby_places = list_nearby_places(lat, lng, MAX_DISTANCE_KM)
    return ZoneInfo(choose_place(nearby_places).place.time_zone if nearby_places else "UTC")

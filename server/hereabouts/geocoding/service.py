from sqlalchemy import select

from hereabouts.core.database import db
from hereabouts.geocoding.geometry import compute_circle_bounds
from hereabouts.geocoding.models import Place
from hereabouts.geocoding.queries import build_distance_expression, match_places_in_bounds

MAX_DISTANCE_KM = 50


def find_place_label(lat: float, lng: float) -> str | None:
    distance_km = build_distance_expression(lat, lng)
    place = db.session.scalar(
        select(Place)
        .where(match_places_in_bounds(compute_circle_bounds(lat, lng, MAX_DISTANCE_KM)))
        .where(distance_km <= MAX_DISTANCE_KM)
        .order_by(distance_km - Place.radius_km)
        .limit(1)
    )
    return f"{place.name}, {place.city_name or place.country_name}" if place else None

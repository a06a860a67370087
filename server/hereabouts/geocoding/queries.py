from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import ColumnElement, Double, and_, func, or_, select

from hereabouts.core.database import db
from hereabouts.geocoding.geometry import EARTH_RADIUS_KM, Bounds, compute_circle_bounds
from hereabouts.geocoding.models import Place

MAX_NEARBY_PLACE_COUNT = 30


class NearbyPlace(NamedTuple):
    place: Place
    distance_km: float

    @property
    def edge_distance_km(self) -> float:
        """The distance to the edge of the built-up area, which is negative inside it."""
        return self.distance_km - self.place.radius_km


def match_places_in_bounds(bounds: Bounds) -> ColumnElement[bool]:
    lng_conditions: list[ColumnElement[bool]] = [Place.lng.between(bounds.west, bounds.east)]
    if bounds.west <= -180:
        lng_conditions.append(Place.lng >= bounds.west + 360)
    if bounds.east >= 180:
        lng_conditions.append(Place.lng <= bounds.east - 360)
    return and_(Place.lat.between(bounds.south, bounds.north), or_(*lng_conditions))


def build_distance_expression(lat: float, lng: float) -> ColumnElement[float]:
    """Build the great-circle distance in kilometres from the coordinate to a place."""
    cosine = func.sind(lat) * func.sind(Place.lat) + (
        func.cosd(lat) * func.cosd(Place.lat) * func.cosd(Place.lng - lng)
    )
    return func.acos(func.least(cosine, 1.0), type_=Double[float]()) * EARTH_RADIUS_KM


def list_nearby_places(lat: float, lng: float, max_distance_km: float) -> list[NearbyPlace]:
    """List the places whose built-up areas are closest, in that order."""
    distance_km = build_distance_expression(lat, lng)
    rows = db.session.execute(
        select(Place, distance_km)
        .where(match_places_in_bounds(compute_circle_bounds(lat, lng, max_distance_km)))
        .order_by(distance_km - Place.radius_km)
        .limit(MAX_NEARBY_PLACE_COUNT)
    )
    return [NearbyPlace(place, distance) for place, distance in rows if distance <= max_distance_km]


def list_largest_settlements(bounds: Bounds, limit: int) -> Sequence[Place]:
    return db.session.scalars(
        select(Place)
        .where(match_places_in_bounds(bounds), Place.city_name.is_(None))
        .order_by(Place.population.desc(), Place.lat, Place.lng)
        .limit(limit)
    ).all()

from sqlalchemy import ColumnElement, and_, func, or_

from hereabouts.geocoding.geometry import EARTH_RADIUS_KM, Bounds
from hereabouts.geocoding.models import Place


def match_places_in_bounds(bounds: Bounds) -> ColumnElement[bool]:
    lng_offset = 360 if bounds.west < -180 else -360
    lng_conditions = [Place.lng.between(bounds.west, bounds.east)]
    if bounds.west < -180 or bounds.east > 180:
        lng_conditions.append(Place.lng.between(bounds.west + lng_offset, bounds.east + lng_offset))
    return and_(Place.lat.between(bounds.south, bounds.north), or_(*lng_conditions))


def build_distance_expression(lat: float, lng: float) -> ColumnElement[float]:
    """The great-circle distance in kilometres from the coordinate to a place."""
    cosine = func.sind(lat) * func.sind(Place.lat) + (
        func.cosd(lat) * func.cosd(Place.lat) * func.cosd(Place.lng - lng)
    )
    distance_km: ColumnElement[float] = func.acos(func.least(cosine, 1.0)) * EARTH_RADIUS_KM
    return distance_km

"""Boxes on the sphere, including those that cross 180° or contain a pole."""

import math
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)


class Bounds(NamedTuple):
    """A box in degrees. Across the antimeridian, `west` is below -180 or `east` above 180."""

    west: float
    south: float
    east: float
    north: float


def compute_circle_bounds(lat: float, lng: float, radius_km: float) -> Bounds:
    lat_span = radius_km / KM_PER_DEGREE
    if abs(lat) + lat_span >= 90:
        lng_span = 180.0
    else:
        ratio = math.sin(math.radians(lat_span)) / math.cos(math.radians(lat))
        lng_span = math.degrees(math.asin(min(ratio, 1)))
    return Bounds(lng - lng_span, max(lat - lat_span, -90), lng + lng_span, min(lat + lat_span, 90))

import math

import shapely
from shapely.affinity import scale

from hereabouts.geocoding.geometry import KM_PER_DEGREE, compute_circle_bounds
from hereabouts.geocoding.tiles import COUNTRY_LAYER_PREFIX, read_layers


def measure_country_distances(lat: float, lng: float, radius_km: float) -> dict[str, float]:
    """Map the code of each country within `radius_km` to its distance, which is 0 inside it."""
    bounds = compute_circle_bounds(lat, lng, radius_km)
    lng_scale = math.cos(math.radians(lat))
    distances_km: dict[str, float] = {}
    for layer, geometry in read_layers(bounds, COUNTRY_LAYER_PREFIX):
        nearby_part = shapely.clip_by_rect(geometry, *bounds)
        if nearby_part.is_empty:
            continue
        scaled_part = scale(nearby_part, xfact=lng_scale, origin=(lng, lat))
        distance_km = scaled_part.distance(shapely.Point(lng, lat)) * KM_PER_DEGREE
        code = layer.removeprefix(COUNTRY_LAYER_PREFIX)
        distances_km[code] = min(distance_km, distances_km.get(code, math.inf))
    return {code: distance for code, distance in distances_km.items() if distance <= radius_km}

import math
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import ArrayLike, NDArray

from hereabouts.geocoding.geometry import EARTH_RADIUS_KM, Bounds

MAX_CENTER_LAT = 85
MAX_PROJECTED_LAT = 89.9


def project_lat(lat: ArrayLike) -> NDArray[np.float64]:
    clipped_lat = np.clip(np.asarray(lat, np.float64), -MAX_PROJECTED_LAT, MAX_PROJECTED_LAT)
    return np.arcsinh(np.tan(np.radians(clipped_lat)))


def unproject_lat(mercator_y: float) -> float:
    return math.degrees(math.atan(math.sinh(mercator_y)))


@dataclass(frozen=True)
class Viewport:
    """A Mercator view around a coordinate. `width` and `height` are in points."""

    lat: float
    lng: float
    width_km: float
    width: int
    height: int

    @cached_property
    def center_lat(self) -> float:
        return min(max(self.lat, -MAX_CENTER_LAT), MAX_CENTER_LAT)

    @cached_property
    def points_per_radian(self) -> float:
        parallel_radius_km = EARTH_RADIUS_KM * math.cos(math.radians(self.center_lat))
        return self.width / self.width_km * parallel_radius_km

    @cached_property
    def bounds(self) -> Bounds:
        lng_span = math.degrees(self.width / 2 / self.points_per_radian)
        center_y = float(project_lat(self.center_lat))
        y_span = self.height / 2 / self.points_per_radian
        return Bounds(
            self.lng - lng_span,
            unproject_lat(center_y - y_span),
            self.lng + lng_span,
            unproject_lat(center_y + y_span),
        )

    def project_coordinates(self, coordinates: ArrayLike) -> NDArray[np.float64]:
        """Convert rows of `(lng, lat)` to rows of `(x, y)` in points."""
        lngs, lats = np.asarray(coordinates, np.float64).reshape(-1, 2).T
        x_radians = np.radians((lngs - self.lng + 180) % 360 - 180)
        y_radians = project_lat(self.center_lat) - project_lat(lats)
        xs = self.width / 2 + x_radians * self.points_per_radian
        ys = self.height / 2 + y_radians * self.points_per_radian
        return np.column_stack([xs, ys])

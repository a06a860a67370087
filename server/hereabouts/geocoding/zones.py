"""Time zones and countries, from OpenStreetMap's time zone boundaries in `tzfpy`."""

from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

import tzfpy

from hereabouts.geocoding.geometry import compute_circle_bounds

# `tzfpy` simplifies each boundary by at most 111 m.
BORDER_TOLERANCE_KM = 0.12
OPEN_SEA_ZONE_PREFIX = "Etc/"
# Northern Vietnam and Kosovo have no zone of their own, and `zone.tab` lists one country per zone.
SECOND_COUNTRY_CODE_BY_ZONE = {"Asia/Bangkok": "VN", "Europe/Belgrade": "XK"}


@cache
def read_country_code_by_zone() -> dict[str, str]:
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return {zone: country_code for country_code, _coordinate, zone, *_comment in rows}


def find_country_codes(lat: float, lng: float) -> set[str]:
    """Return no code on the open sea, and several in a disputed area or a shared zone."""
    return {
        code_by_zone[zone]
        for zone in tzfpy.get_tzs(lng, lat)
        for code_by_zone in (read_country_code_by_zone(), SECOND_COUNTRY_CODE_BY_ZONE)
        if zone in code_by_zone
    }


def is_beside_border(lat: float, lng: float) -> bool:
    country_codes = find_country_codes(lat, lng)
    bounds = compute_circle_bounds(lat, lng, BORDER_TOLERANCE_KM)
    return any(
        find_country_codes(corner_lat, corner_lng) - country_codes
        for corner_lat in (bounds.south, bounds.north)
        for corner_lng in (bounds.west, bounds.east)
    )


def find_time_zone(lat: float, lng: float) -> ZoneInfo:
    """Return UTC on the open sea."""
    zone = tzfpy.get_tz(lng, lat)
    return ZoneInfo(zone if zone and not zone.startswith(OPEN_SEA_ZONE_PREFIX) else "UTC")

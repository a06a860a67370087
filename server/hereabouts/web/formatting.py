from datetime import datetime
from zoneinfo import ZoneInfo


def format_coordinate(lat: float, lng: float) -> str:
    lat_hemisphere = "S" if lat < 0 else "N"
    lng_hemisphere = "W" if lng < 0 else "E"
    return f"{abs(lat):.5f}° {lat_hemisphere}, {abs(lng):.5f}° {lng_hemisphere}"


def format_time(time: datetime, time_zone: ZoneInfo) -> str:
    local_time = time.astimezone(time_zone)
    suffix = "UTC" if time_zone.key == "UTC" else "local time"
    return f"{local_time.day} {local_time:%B %Y, %H:%M} {suffix}"


def format_initials(display_name: str) -> str:
    first_letters = [word[0] for word in display_name.split() if word[0].isalnum()]
    return "".join(first_letters[:2]).upper()

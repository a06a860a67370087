import math

import pygeohash


def encode_geohash(lat: float, lng: float) -> str:
    """Return the 9-character cell that the app's `ngeohash` computes for the coordinate."""
    # A point on a cell boundary belongs to the south-west cell in ngeohash and to the north-east
    # cell in pygeohash. The adjacent lower float is in the same cell for both.
    return pygeohash.encode(math.nextafter(lat, -90), math.nextafter(lng, -180), precision=9)

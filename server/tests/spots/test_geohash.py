import pytest

from hereabouts.spots.geohash import encode_geohash


@pytest.mark.parametrize(
    ("lat", "lng", "ngeohash_result"),
    [
        (41.9214, -87.6513, "dp3wmrw3b"),
        (0, 0, "7zzzzzzzz"),
        (45, 90, "tzzzzzzzz"),
        (42.1875, -87.1875, "dp3zzzzzz"),
        (90, 180, "zzzzzzzzz"),
        (-90, -180, "000000000"),
        (-16.8, 180, "rvpbrvxuz"),
        (-16.8, -180, "2j002j8hb"),
        (-16.8, 179.99, "rvpbrv8sy"),
    ],
)
def test_geohash_equals_that_of_the_app(lat, lng, ngeohash_result):
    assert encode_geohash(lat, lng) == ngeohash_result

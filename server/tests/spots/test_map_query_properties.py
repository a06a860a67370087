import random
from datetime import timedelta

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from tests.support.pins import START_TIME, build_spot_row, get_pins

CENTERS = [(41.92, -87.65), (-16.8, 180), (-16.8, -180), (90, 0), (-90, 120), (0, 0)]
MINUTE_COUNT = 300


def clamp_degrees(value, limit):
    return max(-limit, min(limit, value))


@pytest.fixture
def spot_rows(ana, ben, create_member, insert_spots):
    """Spots around `CENTERS`, many on an edge or at the same time. Ana has blocked one author."""
    blocked_member = create_member("blocked")
    ana.post(f"/users/{blocked_member.id}/block")
    generator = random.Random(1)
    rows = []
    for _ in range(2000):
        lat, lng = generator.choice(CENTERS)
        spread = generator.choice([0, 0.01, 1, 40])
        author = generator.choice([ana, ben, ben, blocked_member])
        row = build_spot_row(
            author,
            generator.randrange(MINUTE_COUNT),
            lat=clamp_degrees(generator.gauss(lat, spread), 90),
            lng=clamp_degrees(generator.gauss(lng, spread), 180),
            status=generator.choice(["live"] * 8 + ["uploading", "deleted"]),
        )
        rows.append(row)
    insert_spots(*rows)
    return [row for row in rows if row["author_id"] != blocked_member.id]


def is_in_box(row, west, south, east, north):
    is_in_longitudes = west <= row["lng"] <= east if west <= east else not east < row["lng"] < west
    return is_in_longitudes and south <= row["lat"] <= north


latitudes = st.sampled_from([-90, 0, 41.92, 90]) | st.floats(-90, 90)
longitudes = st.sampled_from([-180, -179.5, -87.65, 0, 179.5, 180]) | st.floats(-180, 180)
boxes = st.just((-180, -90, 180, 90)) | st.tuples(longitudes, latitudes, longitudes, latitudes).map(
    lambda box: (box[0], min(box[1], box[3]), box[2], max(box[1], box[3]))
)
minute_ranges = st.just([0, MINUTE_COUNT]) | st.lists(
    st.integers(0, MINUTE_COUNT), min_size=2, max_size=2
).map(sorted)


@settings(max_examples=200)
@given(
    precision=st.integers(1, 6),
    row_indexes=st.lists(st.integers(0, 1000), min_size=1, max_size=32),
    box=boxes,
    minute_range=minute_ranges,
    own_spots_only=st.booleans(),
)
@example(
    precision=1,
    row_indexes=list(range(32)),
    box=(-180, -90, 180, 90),
    minute_range=[0, MINUTE_COUNT],
    own_spots_only=False,
)
def test_query_equals_brute_force(
    ana, spot_rows, precision, row_indexes, box, minute_range, own_spots_only
):
    cells = {spot_rows[index]["geohash"][:precision] for index in row_indexes}
    start_time, end_time = (START_TIME + timedelta(minutes=minute) for minute in minute_range)
    matches = [
        row
        for row in spot_rows
        if row["status"] == "live"
        and row["geohash"][:precision] in cells
        and is_in_box(row, *box)
        and start_time <= row["created_at"] < end_time
        and (row["author_id"] == ana.id or not own_spots_only)
    ]
    matches.sort(key=lambda row: (row["created_at"], row["id"]), reverse=True)

    pins = get_pins(
        ana,
        geohashes=",".join(cells),
        bbox=",".join(map(str, box)),
        ownSpotsOnly=own_spots_only,
        **{"from": start_time.isoformat(), "to": end_time.isoformat()},
    )

    assert [pin["id"] for pin in pins["items"]] == [str(row["id"]) for row in matches[:500]]
    assert pins["isCapped"] is (len(matches) > 500)

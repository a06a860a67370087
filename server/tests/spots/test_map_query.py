import pytest
from sqlalchemy import text

from hereabouts.core.database import db
from hereabouts.spots.map_queries import fetch_pin_list_json
from hereabouts.spots.map_schemas import PinListSchema, PinQuery
from tests.support.pins import ALL_CELLS, build_spot_row, get_pin_ids, get_pins


def count_spot_rows_read():
    return db.session.scalar(
        text(
            "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables"
            " WHERE relname = 'spots'"
        )
    )


def test_pin_describes_the_spot(ana, ben, post_spot):
    spot = post_spot(ana, lat=41.92140049, lng=-87.6513)

    assert get_pins(ben) == {
        "items": [
            {
                "id": spot["id"],
                "lat": 41.9214,
                "lng": -87.6513,
                "mediaType": "photo",
                "thumbUrl": spot["thumbUrl"],
                "durationSec": None,
                "createdAt": f"{spot['createdAt'][:19]}+00:00",
            }
        ],
        "isCapped": False,
    }


def test_body_built_by_postgresql_matches_the_declared_schema(ana, post_spot):
    post_spot(ana)

    body = get_pins(ana)

    assert (
        PinListSchema.model_validate(body).model_dump()["items"][0].keys()
        == body["items"][0].keys()
    )


def test_empty_view_has_no_pins(ana):
    assert get_pins(ana) == {"items": [], "isCapped": False}


@pytest.mark.parametrize(("spot_count", "is_capped"), [(500, False), (501, True)])
def test_only_the_newest_500_are_returned(ana, insert_spots, spot_count, is_capped):
    spot_ids = insert_spots(*(build_spot_row(ana, index) for index in range(spot_count)))

    pins = get_pins(ana)

    assert [pin["id"] for pin in pins["items"]] == spot_ids[::-1][:500]
    assert pins["isCapped"] is is_capped


def test_dense_city_outside_the_box_does_not_count_towards_the_cap(ana, insert_spots):
    [visible_id] = insert_spots(build_spot_row(ana, 0, lng=-87.7))
    insert_spots(*(build_spot_row(ana, index, lng=-87.6) for index in range(1, 502)))

    assert get_pin_ids(ana, geohashes="dp3", bbox="-87.8,41.8,-87.65,42") == [visible_id]


def test_box_across_the_antimeridian_contains_both_sides(ana, insert_spots):
    east_id, west_id, _outside_id = insert_spots(
        build_spot_row(ana, 2, lat=-16.8, lng=179.99),
        build_spot_row(ana, 1, lat=-16.8, lng=-179.99),
        build_spot_row(ana, 0, lat=-16.8, lng=170),
    )

    assert get_pin_ids(ana, geohashes="r,2", bbox="177,-20,-178,-14") == [east_id, west_id]


def test_from_is_inclusive_and_to_is_exclusive(ana, insert_spots):
    spot_ids = insert_spots(*(build_spot_row(ana, index) for index in range(3)))
    time_range = {"from": "2026-03-01T00:01:00Z", "to": "2026-03-01T12:02:00+12:00"}

    assert get_pin_ids(ana, **time_range) == [spot_ids[1]]


@pytest.mark.parametrize("status", ["uploading", "deleted"])
def test_spot_that_is_not_live_is_hidden_from_its_author(ana, insert_spots, status):
    insert_spots(build_spot_row(ana, status=status))

    assert get_pin_ids(ana) == get_pin_ids(ana, ownSpotsOnly="true") == []


def test_own_spots_only_omits_other_authors(ana, ben, insert_spots):
    own_id, _other_id = insert_spots(build_spot_row(ana), build_spot_row(ben))

    assert get_pin_ids(ana, ownSpotsOnly="true") == [own_id]


def test_block_hides_spots_in_both_directions(ana, ben, insert_spots):
    ana_spot_id, ben_spot_id = insert_spots(build_spot_row(ana), build_spot_row(ben))

    ana.post(f"/users/{ben.id}/block")

    assert (get_pin_ids(ana), get_pin_ids(ben)) == ([ana_spot_id], [ben_spot_id])


def test_blocked_spots_do_not_count_towards_the_cap(ana, ben, insert_spots):
    [visible_id] = insert_spots(build_spot_row(ana, 0))
    insert_spots(*(build_spot_row(ben, index) for index in range(1, 600)))

    ana.post(f"/users/{ben.id}/block")

    assert get_pin_ids(ana) == [visible_id]


def test_report_hides_the_spot_from_the_reporter_only(ana, ben, insert_spots):
    [spot_id] = insert_spots(build_spot_row(ben))

    ana.post("/reports", json={"subjectType": "spot", "subjectId": spot_id, "reasonCode": "spam"})

    assert (get_pin_ids(ana), get_pin_ids(ben)) == ([], [spot_id])


def test_cells_ignore_case_spaces_and_repeats(ana, insert_spots):
    spot_ids = insert_spots(build_spot_row(ana))

    assert get_pin_ids(ana, geohashes="DP3, dp3 ,dp3") == spot_ids


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("geohashes", None),
        ("geohashes", ""),
        ("geohashes", "dp3,"),
        ("geohashes", "dpa"),
        ("geohashes", "dp3wjzt"),
        ("geohashes", "dp3,dp"),
        ("geohashes", ",".join(str(number) for number in range(10, 43))),
        ("bbox", "1,2,3"),
        ("bbox", "1,2,3,4,5"),
        ("bbox", "west,2,3,4"),
        ("bbox", "nan,2,3,4"),
        ("bbox", "-181,2,3,4"),
        ("bbox", "1,2,3,91"),
        ("bbox", "1,5,3,4"),
        ("from", "yesterday"),
        ("from", "2026-03-01T00:00:00"),
        ("to", "2026-02-30T00:00:00Z"),
        ("to", "2025-12-31T00:00:00Z"),
        ("ownSpotsOnly", "maybe"),
    ],
)
def test_malformed_parameter_is_refused_by_name(ana, name, value):
    parameters = {"geohashes": "dp3", "from": "2026-01-01T00:00:00Z", name: value}

    response = ana.get("/spots", query_string=parameters)

    assert response.status_code == 422
    assert {field.split(".")[0] for field in response.json["fields"]} == {name}


@pytest.mark.parametrize("time", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
def test_extreme_time_is_not_a_server_error(ana, time):
    response = ana.get("/spots", query_string={"geohashes": "d", "from": time})

    assert response.status_code in (200, 422)


def test_pins_require_a_token(client):
    assert client.get("/spots?geohashes=d").status_code == 401


def test_own_spots_outside_the_box_are_not_read(app, ana, insert_spots):
    insert_spots(*(build_spot_row(ana, index, lat=-30) for index in range(2000)))
    query = PinQuery(geohashes="dp3", bbox="-87.8,41.8,-87.65,42", own_spots_only=True)
    with app.app_context():
        db.session.execute(text("ANALYZE spots"))
        initial_count = count_spot_rows_read()

        fetch_pin_list_json(ana.id, query)

        assert count_spot_rows_read() == initial_count


def test_query_stops_reading_at_the_cap(app, ana, insert_spots):
    insert_spots(*(build_spot_row(ana, index, lng=index % 360 - 180) for index in range(2000)))
    with app.app_context():
        db.session.execute(text("ANALYZE spots"))
        initial_count = count_spot_rows_read()

        fetch_pin_list_json(ana.id, PinQuery(geohashes=ALL_CELLS))

        # The merge reads one row ahead in each cell.
        assert count_spot_rows_read() - initial_count <= 501 + 32

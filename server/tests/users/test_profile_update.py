def test_update_changes_only_the_given_fields(ana):
    user = ana.patch("/me", json={"bio": "Early light."}).json

    assert (user["bio"], user["displayName"]) == ("Early light.", "Ana")


def test_setup_does_not_start_the_handle_interval(ana):
    assert ana.patch("/me", json={"handle": "ana_walks"}).json["handle"] == "ana_walks"


def test_handle_cannot_change_twice_within_30_days(ana, clock):
    ana.patch("/me", json={"handle": "ana_walks"})
    clock.advance(days=29)

    assert ana.patch("/me", json={"handle": "ana_runs"}).json["code"] == "handle_locked"


def test_handle_can_change_again_after_30_days(ana, clock):
    ana.patch("/me", json={"handle": "ana_walks"})
    clock.advance(days=30)

    assert ana.patch("/me", json={"handle": "ana_runs"}).status_code == 200


def test_resending_the_current_handle_is_not_a_change(ana):
    assert ana.patch("/me", json={"handle": "Trail_Ana"}).json["handleLockedUntil"] is None


def test_change_frees_the_previous_handle(ana, ben):
    ana.patch("/me", json={"handle": "ana_walks"})

    assert ben.get("/handles/trail_ana").json["isAvailable"]


def test_refused_change_keeps_the_current_reservation(ana, ben):
    ana.patch("/me", json={"handle": "birdlines"})

    assert not ben.get("/handles/trail_ana").json["isAvailable"]

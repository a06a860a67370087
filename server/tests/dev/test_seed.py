import csv
from random import Random

import pytest

from dev.seed import run
from dev.seed.captures import PHOTO_DIRECTORY
from dev.seed.spots import plan_spots, read_content

GRID_COLUMN_COUNT = 3


def test_every_photo_with_a_coordinate_is_a_landmark():
    with (PHOTO_DIRECTORY / "photos.tsv").open(encoding="utf-8") as file:
        file_names = {row["file"] for row in csv.DictReader(file, delimiter="\t") if row["lat"]}

    landmarks = read_content().landmarks

    assert {f"{name}.webp" for name in landmarks} == file_names


@pytest.mark.parametrize(
    "get_list_key",
    [lambda plan: plan.author_handle, lambda plan: (plan.lat, plan.lng)],
    ids=["profile", "coordinate"],
)
def test_photo_does_not_repeat_within_a_grid_row_or_directly_below(get_list_key):
    plans = plan_spots(read_content(), Random(1))

    for key in set(map(get_list_key, plans)):
        photos = [plan.capture.photo_name for plan in plans if get_list_key(plan) == key]
        for index, photo in enumerate(photos):
            assert photo not in photos[index + 1 : index + 1 + GRID_COLUMN_COUNT]


@pytest.mark.usefixtures("ana")
def test_database_with_an_account_is_not_seeded(settings, count_stored_media):
    run.seed_empty_database(settings)

    assert count_stored_media() == (0, 0)


def test_interrupted_seed_commits_nothing(settings, monkeypatch, count_stored_media):
    def exit_process(*_arguments):
        raise SystemExit

    monkeypatch.setattr(run, "seed_spots", exit_process)

    with pytest.raises(SystemExit):
        run.seed_empty_database(settings)

    row_count, _ = count_stored_media()
    assert row_count == 0

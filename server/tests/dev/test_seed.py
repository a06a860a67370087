import csv
import tomllib

import pytest

from dev.seed import run
from dev.seed.captures import PHOTO_DIRECTORY
from dev.seed.spots import CONTENT_PATH


def test_every_photo_with_a_coordinate_is_a_landmark():
    with (PHOTO_DIRECTORY / "photos.tsv").open(encoding="utf-8") as file:
        file_names = {row["file"] for row in csv.DictReader(file, delimiter="\t") if row["lat"]}

    landmarks = tomllib.loads(CONTENT_PATH.read_text(encoding="utf-8"))["landmarks"]

    assert {f"{name}.webp" for name in landmarks} == file_names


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

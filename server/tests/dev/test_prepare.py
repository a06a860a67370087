import pytest

from dev.prepare import require_media_directory


def test_spots_without_their_media_directory_are_reported(app, settings, ana, post_spot, tmp_path):
    post_spot(ana)
    other_clone = settings.model_copy(update={"media_directory": tmp_path / "absent"})

    with app.app_context(), pytest.raises(SystemExit, match="absent does not exist"):
        require_media_directory(other_clone)

import pytest

from dev.demo.photos import map_picture_paths
from dev.demo.venue_files import read_demo_venues


def test_every_picture_of_a_demo_venue_has_a_path():
    used_names = {name for venue in read_demo_venues() for name in venue.pictures}

    assert used_names <= set(map_picture_paths(None))


def test_photo_directory_replaces_every_picture(tmp_path):
    for file_name in ("first.jpg", "second.PNG", "credits.csv"):
        (tmp_path / file_name).touch()

    assert {path.name for path in map_picture_paths(tmp_path).values()} == {"first.jpg", "second.PNG"}


def test_photo_directory_without_photos_is_refused_by_name(tmp_path):
    with pytest.raises(SystemExit, match="DEMO_PHOTO_DIRECTORY"):
        map_picture_paths(tmp_path)

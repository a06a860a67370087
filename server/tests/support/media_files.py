"""Generation and inspection of media files."""

import json
import struct
import subprocess
from io import BytesIO
from pathlib import Path
from tempfile import NamedTemporaryFile

import pytest
from PIL import Image
from sqlalchemy import func, select

from hereabouts.core.database import db
from hereabouts.media.models import Media

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "media/samples"
RED, GREEN, BLUE, YELLOW = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 0)
UPRIGHT_COLORS = [RED, GREEN, BLUE, YELLOW]


def read_sample(file_name):
    return (SAMPLE_DIRECTORY / file_name).read_bytes()


def draw_quadrants(size=(64, 48), colors=UPRIGHT_COLORS):
    image = Image.new("RGB", (2, 2))
    image.putdata(colors)
    return image.resize(size, Image.Resampling.NEAREST)


def encode_image(image, image_format, **options):
    content = BytesIO()
    image.save(content, image_format, **options)
    return content.getvalue()


def assert_quadrants(image, expected_colors=UPRIGHT_COLORS, tolerance=45):
    image = image.convert("RGB")
    centers = [(image.width * x // 4, image.height * y // 4) for y in (1, 3) for x in (1, 3)]
    assert [image.getpixel(center) for center in centers] == [
        pytest.approx(color, abs=tolerance) for color in expected_colors
    ]


def generate_video(options="", size=(320, 240), duration_sec=1, frame_rate=30, inputs=""):
    """Encode the quadrants as H.264 MP4 unless `options` say otherwise."""
    with NamedTemporaryFile(suffix=".png") as picture, NamedTemporaryFile(suffix=".mp4") as video:
        draw_quadrants(size).save(picture.name)
        command = (
            f"ffmpeg -v error -y -loop 1 -framerate {frame_rate} -t {duration_sec}"
            f" -i {picture.name} {inputs} -pix_fmt yuv420p -preset ultrafast {options} {video.name}"
        )
        subprocess.run(command.split(), check=True, capture_output=True)
        return Path(video.name).read_bytes()


def set_display_matrix(content, a, b, c, d):
    """Overwrite the matrix of the first track of an MP4."""
    matrix = struct.pack(">9i", a << 16, b << 16, 0, c << 16, d << 16, 0, 0, 0, 1 << 30)
    offset = content.index(b"tkhd") + 44
    return content[:offset] + matrix + content[offset + len(matrix) :]


def run_on_content(command, content):
    with NamedTemporaryFile() as file:
        Path(file.name).write_bytes(content)
        arguments = command.format(path=file.name).split()
        return subprocess.run(arguments, check=True, capture_output=True).stdout


def probe_content(content):
    return json.loads(run_on_content("ffprobe -of json -show_format -show_streams {path}", content))


def decode_first_frame(content):
    command = "ffmpeg -i {path} -frames:v 1 -c:v ppm -pix_fmt rgb24 -f image2pipe -"
    return Image.open(BytesIO(run_on_content(command, content)))


@pytest.fixture
def download_image(client):
    def fetch_image(url):
        response = client.get(url)
        assert (response.status_code, response.mimetype) == (200, "image/jpeg")
        return Image.open(BytesIO(response.data))

    return fetch_image


@pytest.fixture
def count_stored_media(app, list_stored_files):
    """Return the number of media rows and the number of stored files."""

    def count_rows_and_files():
        with app.app_context():
            row_count = db.session.scalar(select(func.count(Media.id)))
        return row_count, len(list_stored_files())

    return count_rows_and_files


@pytest.fixture
def list_stored_files(settings):
    return lambda: sorted(path for path in settings.media_directory.rglob("*") if path.is_file())

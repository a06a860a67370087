import errno
from io import BytesIO

import pytest
from PIL import Image

from hereabouts.media import probe, videos
from hereabouts.media.limits import UPLOAD_MAX_BYTES
from tests.support.media_files import (
    SAMPLE_DIRECTORY,
    draw_quadrants,
    encode_image,
    generate_video,
    read_sample,
)
from tests.support.spots import upload_file


@pytest.fixture
def assert_refused(ana, count_stored_media):
    def check_refusal(content, code, status=422):
        response = upload_file(ana, content)
        assert (response.status_code, response.json.get("code")) == (status, code), response.json
        assert count_stored_media() == (0, 0)

    return check_refusal


@pytest.mark.parametrize(
    ("file_name", "code"),
    [
        ("photo_truncated.jpg", "media_unreadable"),
        ("photo_empty.jpg", "media_unreadable"),
        ("photo_text.jpg", "media_unreadable"),
        ("video_truncated_no_moov.mp4", "media_unreadable"),
        ("video_duration_15_5s.mp4", "video_too_long"),
        ("video_duration_20s.mp4", "video_too_long"),
    ],
)
def test_invalid_sample_is_refused(assert_refused, file_name, code):
    assert_refused(read_sample(file_name), code)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "HEIF", "AVIF"])
def test_truncated_photo_is_refused(assert_refused, image_format):
    content = encode_image(Image.effect_noise((128, 128), 50).convert("RGB"), image_format)

    assert_refused(content[: len(content) * 6 // 10], "media_unreadable")


@pytest.mark.parametrize(
    "container_options", ["-movflags faststart", "-movflags empty_moov", "-f matroska"]
)
def test_truncated_video_with_intact_headers_is_refused(assert_refused, container_options):
    content = generate_video(f"-vf noise=alls=20:allf=t {container_options}")

    assert_refused(content[: len(content) * 6 // 10], "media_unreadable")


def test_video_without_a_decodable_frame_is_refused(assert_refused):
    content = generate_video("-movflags faststart")
    header_size = content.index(b"mdat") + 4

    assert_refused(content[:header_size].ljust(len(content), b"\xff"), "media_unreadable")


def test_audio_file_is_refused(assert_refused):
    assert_refused(generate_video("-vn", inputs="-f lavfi -i sine=duration=1"), "media_unreadable")


def test_playlist_is_refused_without_reading_the_file_that_it_names(assert_refused):
    video_path = SAMPLE_DIRECTORY / "video_no_audio.mp4"
    playlist = f"#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n{video_path}\n#EXT-X-ENDLIST\n"

    assert_refused(playlist.encode(), "media_unreadable")


def test_one_frame_past_15_seconds_is_refused(assert_refused):
    assert_refused(generate_video(size=(64, 48), duration_sec=15.033), "video_too_long")


def test_video_with_more_packets_than_the_probe_reads_is_refused(assert_refused, monkeypatch):
    monkeypatch.setattr(probe, "PROBE_MAX_PACKET_COUNT", 20)

    assert_refused(read_sample("video_duration_20s.mp4"), "video_too_long")


def test_audio_overhang_above_100_ms_is_refused(assert_refused):
    content = generate_video(inputs="-f lavfi -i sine=duration=15.2")

    assert_refused(content, "video_too_long")


@pytest.mark.parametrize("size", [(4098, 16), (7680, 4320)])
def test_video_above_4096_px_is_refused(assert_refused, size):
    content = generate_video(f"-s {size[0]}x{size[1]} -frames:v 2")

    assert_refused(content, "media_resolution_too_high")


def test_video_above_120_fps_is_refused(assert_refused):
    assert_refused(generate_video(frame_rate=240), "video_frame_rate_too_high")


@pytest.mark.parametrize("edge_px", [7072, 60_000])
def test_photo_above_50_megapixels_is_refused_by_its_header(assert_refused, edge_px):
    content = encode_image(draw_quadrants(), "JPEG")
    size_offset = content.index(b"\xff\xc0") + 5
    content = content[:size_offset] + edge_px.to_bytes(2) * 2 + content[size_offset + 4 :]

    assert_refused(content, "media_resolution_too_high")


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_above_25_mb_is_refused(assert_refused, excess_bytes):
    content = read_sample("photo_progressive.jpg").ljust(UPLOAD_MAX_BYTES + excess_bytes, b"\0")

    assert_refused(content, "media_too_large", status=413)


def test_file_of_25_mb_is_accepted(ana):
    content = read_sample("photo_progressive.jpg").ljust(UPLOAD_MAX_BYTES, b"\0")

    assert upload_file(ana, content).status_code == 201


def test_other_routes_keep_the_small_body_limit(ana):
    assert ana.post("/spots", json={"caption": "a" * 70_000}).status_code == 413


def test_video_is_refused_when_ffmpeg_times_out(assert_refused, monkeypatch):
    monkeypatch.setattr(videos, "REMUX_TIMEOUT_SEC", 0)

    assert_refused(read_sample("video_no_audio.mp4"), "media_unreadable")


@pytest.mark.parametrize(
    "options",
    [
        {"json": {"file": "text"}},
        {"data": {"file": "text"}, "content_type": "multipart/form-data"},
        {"data": b"no parts", "content_type": "multipart/form-data; boundary=x"},
    ],
)
def test_request_without_a_file_names_the_field(ana, options):
    response = ana.post("/media", **options)

    assert (response.status_code, list(response.json["fields"])) == (422, ["file"])


def test_upload_needs_a_token(client):
    assert client.post("/media", data={"file": (BytesIO(b"x"), "a.jpg")}).status_code == 401


def test_uploads_are_rate_limited(ana, upload_photo, settings):
    settings.rate_limit.uploads = "1/hour"
    upload_photo(ana)

    response = upload_file(ana, read_sample("photo_progressive.jpg"))

    assert (response.status_code, response.json["fields"]) == (429, {"limit": "uploads"})


def test_full_disk_answers_503_and_leaves_no_file(
    ana, integrations, monkeypatch, run_pending_jobs, count_stored_media
):
    save = integrations.media_storage.save

    def fail_on_thumbnail(key, source):
        if "thumb" in key:
            raise OSError(errno.ENOSPC, "No space left on device")
        save(key, source)

    monkeypatch.setattr(integrations.media_storage, "save", fail_on_thumbnail)

    response = upload_file(ana, read_sample("photo_progressive.jpg"))
    run_pending_jobs()

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
    assert count_stored_media() == (0, 0)


@pytest.mark.parametrize(
    "disposition", ['name="photo"; filename="a.jpg"', 'name="file"', 'filename="a.jpg"', ""]
)
def test_form_without_a_file_part_names_the_field(ana, disposition):
    body = f"--b\r\nContent-Disposition: form-data; {disposition}\r\n\r\nabc\r\n--b--\r\n"

    response = ana.post("/media", data=body, content_type="multipart/form-data; boundary=b")

    assert (response.status_code, response.json["fields"]) == (422, {"file": "missing"})

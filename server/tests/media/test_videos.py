from fractions import Fraction

import pytest

from tests.support.media_files import (
    BLUE,
    GREEN,
    RED,
    YELLOW,
    assert_quadrants,
    decode_first_frame,
    generate_video,
    probe_content,
    read_sample,
    set_display_matrix,
)
from tests.support.spots import upload_file

HEVC = "-c:v libx265 -tag:v hvc1"
TONE = "-f lavfi -i sine=duration=1"


class ServedVideo:
    def __init__(self, media, content, thumbnail, is_transcoded):
        self.media = media
        self.content = content
        self.thumbnail = thumbnail
        self.is_transcoded = is_transcoded
        probe = probe_content(content)
        self.container = probe["format"]
        self.streams = probe["streams"]
        self.codecs = [stream.get("codec_name") for stream in self.streams]


@pytest.fixture
def convert_video(ana, client, download_image, run_pending_jobs):
    """Upload `content`, run the jobs, and check what holds for every served video."""

    def upload_and_download(content):
        response = upload_file(ana, content)
        media = response.json
        assert (response.status_code, media.get("mediaType")) == (201, "video"), media
        is_transcoded = client.head(media["mediaUrl"]).status_code == 404
        run_pending_jobs()
        served = client.get(media["mediaUrl"])
        assert (served.status_code, served.mimetype) == (200, "video/mp4")

        video = ServedVideo(media, served.data, download_image(media["thumbUrl"]), is_transcoded)
        assert video.codecs in (["h264"], ["h264", "aac"])
        assert video.streams[0]["pix_fmt"] == "yuv420p"
        assert video.content.index(b"moov") < video.content.index(b"mdat")
        assert float(video.container["duration"]) <= 15
        return video

    return upload_and_download


def assert_displayed(video, size, colors=(RED, GREEN, BLUE, YELLOW)):
    frame = decode_first_frame(video.content)
    assert frame.size == (video.media["width"], video.media["height"]) == size
    assert_quadrants(frame, colors)
    assert_quadrants(video.thumbnail, colors)


def test_conforming_video_is_served_at_once_with_its_index_first(convert_video):
    video = convert_video(read_sample("video_moov_at_end.mp4"))

    assert not video.is_transcoded
    assert video.codecs == ["h264", "aac"]
    assert_displayed(video, (1280, 720))


def test_portrait_video_is_upright_and_not_scaled(convert_video):
    video = convert_video(read_sample("video_portrait_rotation_90.mp4"))

    assert not video.is_transcoded
    assert_displayed(video, (720, 1280))


def test_hevc_is_transcoded(convert_video):
    video = convert_video(read_sample("video_hevc.mov"))

    assert video.is_transcoded
    assert video.codecs == ["h264", "aac"]
    assert_displayed(video, (1280, 720))


def test_silent_video_is_accepted(convert_video):
    video = convert_video(read_sample("video_no_audio.mp4"))

    assert (video.codecs, video.media["durationSec"]) == (["h264"], 2.0)


def test_remuxed_video_has_no_metadata(convert_video):
    content = read_sample("video_location_metadata.mp4")
    markers = (b"Sample", b"\xa9xyz", b"com.apple.quicktime")
    assert all(marker in content for marker in markers)

    video = convert_video(content)

    assert not any(marker in video.content for marker in markers)


def test_transcoded_video_has_no_metadata(convert_video):
    tags = "-metadata location=+41.9-087.6/ -metadata title=Sample -metadata:s handler_name=Sample"

    video = convert_video(generate_video(f"{HEVC} {tags}"))

    assert b"Sample" not in video.content
    assert b"loci" not in video.content


def test_user_data_inside_the_video_track_is_removed(convert_video):
    user_data = "sei_user_data=086f3693-b7b3-4f2c-9653-21492feee5b8+Sample"
    content = generate_video(f"-bsf:v h264_metadata={user_data}")
    assert b"Sample" in content

    assert b"Sample" not in convert_video(content).content


@pytest.mark.parametrize("name", ["video_duration_15_0s", "video_duration_15_0s_aac_padding"])
def test_video_of_exactly_15_seconds_is_accepted(convert_video, name):
    video = convert_video(read_sample(f"{name}.mp4"))

    assert not video.is_transcoded
    assert video.media["durationSec"] == float(video.streams[0]["duration"]) == 15.0


def test_audio_overhang_is_trimmed_when_transcoding(convert_video):
    content = generate_video(
        "-c:v mpeg4", size=(64, 48), duration_sec=15, inputs="-f lavfi -i sine=duration=15.05"
    )

    video = convert_video(content)

    assert float(video.streams[1]["duration"]) == pytest.approx(14.95, abs=0.05)


def test_1080p_at_8_mbps_becomes_720p_at_about_2_mbps(convert_video):
    content = generate_video(
        "-vf scale=480:270,noise=alls=30:allf=t,scale=1920:1080 -b:v 8M",
        duration_sec=3,
        frame_rate=24,
    )

    video = convert_video(content)

    assert video.media["width"] == video.streams[0]["width"] == 1280
    assert video.media["height"] == video.streams[0]["height"] == 720
    assert 1_500_000 < int(video.container["bit_rate"]) < 2_700_000
    assert len(video.content) < len(content)


@pytest.mark.parametrize("transfer", ["arib-std-b67", "smpte2084"])
def test_10_bit_hdr_is_tone_mapped(convert_video, transfer):
    to_hdr = f"zscale=tin=bt709:pin=bt709:t={transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203"
    tags = f"-color_trc {transfer} -color_primaries bt2020 -colorspace bt2020nc"

    options = f"{HEVC} -vf {to_hdr} -pix_fmt yuv420p10le {tags}"

    video = convert_video(generate_video(options, size=(1920, 1080), duration_sec=0.1))

    assert video.streams[0]["color_transfer"] == "bt709"
    assert_displayed(video, (1280, 720))


def test_hdr_that_is_tagged_only_with_its_transfer_function_is_accepted(convert_video):
    options = f"{HEVC} -pix_fmt yuv420p10le -color_trc arib-std-b67"

    video = convert_video(generate_video(options, duration_sec=0.1))

    assert video.streams[0]["color_transfer"] == "bt709"


@pytest.mark.parametrize(
    ("matrix", "size", "colors"),
    [
        ((0, 1, -1, 0), (240, 320), (BLUE, RED, YELLOW, GREEN)),
        ((-1, 0, 0, -1), (320, 240), (YELLOW, BLUE, GREEN, RED)),
        ((-1, 0, 0, 1), (320, 240), (GREEN, RED, YELLOW, BLUE)),
        ((0, 1, 1, 0), (240, 320), (RED, BLUE, GREEN, YELLOW)),
    ],
)
def test_transcoding_applies_the_display_matrix(convert_video, matrix, size, colors):
    video = convert_video(set_display_matrix(generate_video(HEVC), *matrix))

    assert "side_data_list" not in video.streams[0]
    assert_displayed(video, size, colors)


def test_mirrored_video_is_transcoded_because_players_ignore_the_flip(convert_video):
    assert convert_video(set_display_matrix(generate_video(), -1, 0, 0, 1)).is_transcoded


@pytest.mark.parametrize(
    ("options", "input_size", "expected_size"),
    [
        ("-pix_fmt yuv444p", (321, 241), (320, 240)),
        ("-pix_fmt yuvj420p", (320, 240), (320, 240)),
        ("-vf setsar=3/2", (320, 240), (480, 240)),
        ("-t 0.2", (1080, 1080), (720, 720)),
        ("-t 0.2", (1080, 2400), (576, 1280)),
        ("-c:v mpeg4 -f 3gp", (176, 144), (176, 144)),
        ("-frames:v 1", (320, 240), (320, 240)),
    ],
)
def test_unusual_picture_is_normalized(convert_video, options, input_size, expected_size):
    assert_displayed(convert_video(generate_video(options, size=input_size)), expected_size)


def test_120_fps_becomes_30_fps(convert_video):
    video = convert_video(generate_video(frame_rate=120))

    assert Fraction(video.streams[0]["avg_frame_rate"]) == 30


@pytest.mark.parametrize("codec_options", ["", HEVC])
def test_variable_frame_rate_keeps_its_duration(convert_video, codec_options):
    drop_frames = r"-vf select=lt(n\,20)+not(mod(n+1\,6)) -fps_mode vfr"

    video = convert_video(generate_video(f"{drop_frames} {codec_options}", duration_sec=2))

    assert video.media["durationSec"] == pytest.approx(2, abs=0.2)
    assert float(video.container["duration"]) == pytest.approx(2, abs=0.2)


@pytest.mark.parametrize("audio_options", ["-c:a pcm_s16le -f mov", "-c:a mp3", "-c:a aac -ac 6"])
def test_other_audio_becomes_stereo_aac(convert_video, audio_options):
    video = convert_video(generate_video(audio_options, inputs=TONE))

    assert (video.streams[1]["codec_name"], video.streams[1]["channels"]) == ("aac", 2)


def test_data_track_and_second_audio_track_are_dropped(convert_video):
    content = generate_video("-map 1 -map 1 -map 0 -timecode 01:00:00:00 -f mov", inputs=TONE)
    assert len(probe_content(content)["streams"]) == 4

    assert convert_video(content).codecs == ["h264", "aac"]


def test_frames_that_an_edit_list_hides_are_not_served(convert_video):
    video = convert_video(generate_video("-output_ts_offset -1", duration_sec=2))

    assert (video.media["durationSec"], video.streams[0]["nb_frames"]) == (1.0, "30")


@pytest.mark.parametrize("extension", ["mp4", "webm"])
def test_browser_recording_is_accepted(convert_video, extension):
    video = convert_video(read_sample(f"video_media_recorder.{extension}"))

    assert video.codecs == ["h264", "aac"]
    assert float(video.container["duration"]) == pytest.approx(video.media["durationSec"], abs=0.1)
    assert_displayed(video, (320, 240))


def test_bytes_after_the_last_box_are_ignored(convert_video):
    video = convert_video(read_sample("video_no_audio.mp4") + b"vendor trailer data")

    assert video.media["durationSec"] == 2.0

"""Acceptance of a video: its limits, its thumbnail, and the remux of one that conforms."""

import logging
from pathlib import Path

from PIL import Image

from hereabouts.core.errors import ApiError
from hereabouts.media import limits
from hereabouts.media.ffmpeg_commands import FfmpegError, run_ffmpeg
from hereabouts.media.models import MediaFile, MediaType
from hereabouts.media.probe import VideoFile, probe_video
from hereabouts.media.processed import ProcessedMedia, write_thumbnail
from hereabouts.media.video_outputs import build_poster_output, build_remux_output, fit_video_size

logger = logging.getLogger(__name__)

REMUX_TIMEOUT_SEC = 20
# Encoders that are asked for 2 Mbps overshoot it.
CONFORMING_MAX_BIT_RATE = 2_500_000
CONFORMING_MAX_FRAME_RATE = 60
# The average of a variable frame rate can slightly exceed the nominal one.
FRAME_RATE_TOLERANCE = 1.02


def process_video(input_path: Path, output_directory: Path) -> ProcessedMedia:
    """The result has `MediaFile.ORIGINAL` instead of `MediaFile.VIDEO` if it needs transcoding."""
    try:
        source = probe_video(input_path)
        check_limits(source)
        return write_files(source, output_directory)
    except FfmpegError as error:
        logger.info("upload refused: %s", error)
        raise limits.UnreadableMediaError("its format is unknown or it is damaged") from error


def check_limits(source: VideoFile) -> None:
    video = source.video
    max_duration_sec = limits.VIDEO_MAX_DURATION_SEC
    if video.duration_sec > max_duration_sec:
        raise limits.VideoTooLongError(f"video track of {video.duration_sec} s")

    max_audio_duration_sec = max_duration_sec + limits.VIDEO_MAX_AUDIO_OVERHANG_SEC
    if source.audio and source.audio.duration_sec > max_audio_duration_sec:
        raise limits.VideoTooLongError(f"audio track of {source.audio.duration_sec} s")

    limits.check_video_edge(max(video.stream.width, video.stream.height))

    max_frame_rate = limits.VIDEO_MAX_INPUT_FRAME_RATE
    if video.packet_rate > max_frame_rate * FRAME_RATE_TOLERANCE:
        message = f"video frame rate of {video.packet_rate:.0f} fps exceeds {max_frame_rate} fps"
        raise ApiError(422, "video_frame_rate_too_high", message)


def is_conforming(source: VideoFile) -> bool:
    """Tell whether every player shows the tracks correctly when they are copied unchanged."""
    video, stream = source.video, source.video.stream
    is_audio_conforming = source.audio is None or (
        source.audio.stream.codec_name == "aac" and source.audio.stream.channels <= 2
    )
    return (
        is_audio_conforming
        and (stream.codec_name, stream.pix_fmt) == ("h264", "yuv420p")
        and (stream.sample_aspect_ratio, stream.field_order) == ("1:1", "progressive")
        and not (stream.is_hdr or stream.is_mirrored or video.has_hidden_packets)
        and stream.display_size == fit_video_size(stream)
        and video.packet_rate <= CONFORMING_MAX_FRAME_RATE * FRAME_RATE_TOLERANCE
        and video.byte_count * 8 / video.duration_sec <= CONFORMING_MAX_BIT_RATE
        and video.start_sec + video.duration_sec <= limits.VIDEO_MAX_DURATION_SEC
    )


def write_files(source: VideoFile, output_directory: Path) -> ProcessedMedia:
    poster_path = output_directory / "poster.ppm"
    outputs = [build_poster_output(source, poster_path)]
    if is_conforming(source):
        paths = {MediaFile.VIDEO: output_directory / MediaFile.VIDEO}
        outputs.append(build_remux_output(source, paths[MediaFile.VIDEO]))
    else:
        paths = {MediaFile.ORIGINAL: source.path}
    run_ffmpeg(*outputs, timeout_sec=REMUX_TIMEOUT_SEC)

    if not poster_path.exists():
        raise FfmpegError("ffmpeg decoded no frame")
    with Image.open(poster_path) as poster:
        paths[MediaFile.THUMBNAIL] = write_thumbnail(poster, output_directory)
    size = fit_video_size(source.video.stream)
    return ProcessedMedia(MediaType.VIDEO, size, source.video.duration_sec, paths)

"""The ffmpeg outputs that turn a probed video into served files."""

from pathlib import Path

import ffmpeg
from ffmpeg.nodes import FilterableStream, OutputStream

from hereabouts.media.ffmpeg_commands import open_input
from hereabouts.media.limits import (
    VIDEO_MAX_DURATION_SEC,
    VIDEO_MAX_LONG_EDGE_PX,
    VIDEO_MAX_SHORT_EDGE_PX,
)
from hereabouts.media.probe import VideoFile
from hereabouts.media.probe_output import Stream
from hereabouts.media.processed import Size, fit_size

AAC_MAX_SAMPLES_PER_PACKET = 2048
AUDIO_SAMPLE_RATE = 48_000
MIN_FRAME_RATE = 24
MAX_FRAME_RATE = 30

MP4_OPTIONS = {
    "format": "mp4",
    "movflags": "+faststart",
    "map_metadata": -1,
    "map_chapters": -1,
    "fflags": "+bitexact",
    # NAL type 6 (SEI) can carry device and location data inside the video track.
    "bsf:v": "filter_units=remove_types=6",
}

ENCODER_OPTIONS = {
    "vcodec": "libx264",
    "preset": "veryfast",
    "video_bitrate": "2M",
    "maxrate": "2M",
    "bufsize": "2M",
    "pix_fmt": "yuv420p",
    "acodec": "aac",
    "audio_bitrate": "96k",
    "ac": 2,
    "ar": AUDIO_SAMPLE_RATE,
}


def fit_video_size(stream: Stream) -> Size:
    """Return the size of the transcoded video. 4:2:0 chroma needs even dimensions."""
    width, height = fit_size(stream.display_size, VIDEO_MAX_SHORT_EDGE_PX, VIDEO_MAX_LONG_EDGE_PX)
    return max(2, width - width % 2), max(2, height - height % 2)


def compute_audio_duration(source: VideoFile, sample_rate: int) -> float:
    """End the audio with the video, and early enough that its last packet is within the limit."""
    packet_duration_sec = AAC_MAX_SAMPLES_PER_PACKET / sample_rate
    return round(min(source.video.duration_sec, VIDEO_MAX_DURATION_SEC - packet_duration_sec), 3)


def normalize_frames(frames: FilterableStream, stream: Stream) -> FilterableStream:
    """Convert to the served size and to SDR. ffmpeg has already applied the display matrix."""
    frames = frames.filter("scale", *fit_video_size(stream), out_range="tv").filter("setsar", 1)
    if not stream.is_hdr:
        return frames
    return (
        # HDR video uses BT.2020 (ITU-R BT.2100). zscale fails if a re-encoder dropped those tags.
        frames.filter("setparams", color_primaries="bt2020", colorspace="bt2020nc")
        # 203 cd/m² is the reference white of HDR video (ITU-R BT.2408).
        .filter("zscale", transfer="linear", npl=203)
        .filter("format", "gbrpf32le")
        .filter("zscale", primaries="bt709")
        .filter("tonemap", "mobius", param=0.6, desat=0)
        .filter("zscale", transfer="bt709", matrix="bt709", range="tv")
        .filter("format", "yuv420p")
    )


def build_poster_output(source: VideoFile, path: Path) -> OutputStream:
    stream = source.video.stream
    # A separate input stops decoding after one frame while another output reads the whole file.
    # The search for stream information would decode several frames first.
    frames = open_input(source.path, threads=1, nofind_stream_info=None)[str(stream.index)]
    poster = normalize_frames(frames, stream)
    return poster.output(str(path), vframes=1, pix_fmt="rgb24", fps_mode="vfr")


def build_remux_output(source: VideoFile, path: Path) -> OutputStream:
    streams = [open_input(source.path)[str(source.video.stream.index)]]
    if audio := source.audio:
        duration_sec = compute_audio_duration(source, audio.stream.sample_rate)
        streams.append(open_input(source.path, t=duration_sec)[str(audio.stream.index)])
    return ffmpeg.output(*streams, str(path), codec="copy", **MP4_OPTIONS)


def build_transcode_output(source: VideoFile, path: Path) -> OutputStream:
    video = source.video
    input_file = open_input(source.path)
    frame_rate = min(MAX_FRAME_RATE, max(MIN_FRAME_RATE, round(video.packet_rate)))
    frames = (
        input_file[str(video.stream.index)]
        .setpts("PTS-STARTPTS")
        .filter("fps", frame_rate)
        .trim(end_frame=max(1, round(video.duration_sec * frame_rate)))
    )
    streams = [normalize_frames(frames, video.stream)]
    if audio := source.audio:
        streams.append(
            input_file[str(audio.stream.index)]
            .filter("asetpts", f"PTS-{video.start_sec}/TB")
            .filter("atrim", start=0, end=compute_audio_duration(source, AUDIO_SAMPLE_RATE))
        )
    return ffmpeg.output(*streams, str(path), r=frame_rate, **ENCODER_OPTIONS, **MP4_OPTIONS)

"""Inspection of a video. Durations come from its packets, since headers can be absent or wrong."""

import json
import os
from dataclasses import dataclass
from pathlib import Path

from pydantic import ValidationError

from hereabouts.media.ffmpeg_commands import DECODER_MAX_PIXELS, FfmpegError, run_ffprobe
from hereabouts.media.limits import UnreadableMediaError, VideoTooLongError, check_video_edge
from hereabouts.media.probe_output import ProbeOutput, Stream

PROBE_TIMEOUT_SEC = 20
# A video within the limits has at most 1,800 frames and about 700 packets per other track.
PROBE_MAX_PACKET_COUNT = 20_000
MP4_CONTENT_BOX_TYPES = (b"moov", b"moof", b"mdat")


@dataclass(frozen=True)
class Track:
    stream: Stream
    start_sec: float
    """Relative to the start of the container."""
    duration_sec: float
    packet_count: int
    byte_count: int
    has_hidden_packets: bool
    """An edit list excludes some packets from playback."""

    @property
    def packet_rate(self) -> float:
        return self.packet_count / self.duration_sec


@dataclass(frozen=True)
class VideoFile:
    path: Path
    video: Track
    audio: Track | None


def probe_video(path: Path) -> VideoFile:
    try:
        result = run_ffprobe(
            path,
            *("-max_pixels", str(DECODER_MAX_PIXELS), "-show_format", "-show_streams"),
            *("-read_intervals", f"%+#{PROBE_MAX_PACKET_COUNT}"),
            *("-show_entries", "packet=stream_index,pts,duration,size,flags"),
            timeout_sec=PROBE_TIMEOUT_SEC,
        )
    except FfmpegError:
        check_declared_size(path)
        raise
    try:
        output = ProbeOutput.model_validate_json(result.stdout)
    except ValidationError as error:
        raise UnreadableMediaError("its headers are invalid") from error

    if len(output.packets) >= PROBE_MAX_PACKET_COUNT:
        raise VideoTooLongError(f"video of {PROBE_MAX_PACKET_COUNT} packets or more")
    # ffprobe succeeds on a truncated file. It reports one in WebM, but not always in MP4.
    is_mp4 = "mp4" in output.format.format_name
    if has_truncated_box(path) if is_mp4 else result.stderr:
        raise UnreadableMediaError("the video is truncated")

    tracks = [track for stream in output.streams if (track := measure_track(stream, output))]
    video = next((track for track in tracks if is_video_stream(track.stream)), None)
    if video is None:
        raise UnreadableMediaError("it has no video track")
    audio = next((track for track in tracks if is_audio_stream(track.stream)), None)
    return VideoFile(path, video, audio)


def check_declared_size(path: Path) -> None:
    """Name the limit if a frame above `DECODER_MAX_PIXELS` is the reason for a failed probe."""
    arguments = ("-skip_frame", "all", "-show_entries", "stream=width,height")
    result = run_ffprobe(path, *arguments, timeout_sec=PROBE_TIMEOUT_SEC)
    for stream in json.loads(result.stdout)["streams"]:
        check_video_edge(max(stream.get("width", 0), stream.get("height", 0)))


def is_video_stream(stream: Stream) -> bool:
    has_size = stream.width > 0 and stream.height > 0
    return stream.codec_type == "video" and has_size and not stream.disposition.attached_pic


def is_audio_stream(stream: Stream) -> bool:
    # An iPhone adds a spatial audio track in a codec that ffprobe does not name.
    return stream.codec_type == "audio" and bool(stream.codec_name) and stream.sample_rate > 0


def measure_track(stream: Stream, output: ProbeOutput) -> Track | None:
    """Return None for a stream without content."""
    packets = [packet for packet in output.packets if packet.stream_index == stream.index]
    intervals = [
        (packet.pts, packet.pts + packet.duration)
        for packet in packets
        if packet.pts is not None and "D" not in packet.flags
    ]
    if not intervals:
        return None
    start_sec = float(min(start for start, _ in intervals) * stream.time_base)
    end_sec = float(max(end for _, end in intervals) * stream.time_base)
    duration_sec = round(end_sec - start_sec, 3)
    if duration_sec <= 0:
        return None
    return Track(
        stream=stream,
        start_sec=max(0, round(start_sec - output.format.start_time, 3)),
        duration_sec=duration_sec,
        packet_count=len(intervals),
        byte_count=sum(packet.size for packet in packets),
        has_hidden_packets=len(intervals) < len(packets),
    )


def has_truncated_box(path: Path) -> bool:
    """Tell whether a top-level MP4 box declares more bytes than the file has."""
    file_size = path.stat().st_size
    offset = 0
    with path.open("rb") as file:
        while len(header := os.pread(file.fileno(), 16, offset)) >= 8:
            box_size = int.from_bytes(header[:4])
            if box_size == 1:
                box_size = int.from_bytes(header[8:])
            if box_size < 8:
                # Size 0 means that the box extends to the end of the file.
                return False
            offset += box_size
            if offset > file_size:
                # Some phones append bytes that are not a box.
                return header[4:8] in MP4_CONTENT_BOX_TYPES
    return False

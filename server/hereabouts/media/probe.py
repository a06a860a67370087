"""Inspection of a video. Durations come from its packets, since headers can be absent or wrong."""

import os
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path

from pydantic import BaseModel, ValidationError

from hereabouts.media.ffmpeg_commands import run_ffprobe
from hereabouts.media.limits import UnreadableMediaError, VideoTooLongError
from hereabouts.media.processed import Size

PROBE_TIMEOUT_SEC = 20
# A video within the limits has at most 1,800 frames and about 700 packets per other track.
PROBE_MAX_PACKET_COUNT = 20_000
HDR_TRANSFER_FUNCTIONS = ("smpte2084", "arib-std-b67")
MP4_CONTENT_BOX_TYPES = (b"moov", b"moof", b"mdat")


class SideData(BaseModel):
    displaymatrix: str | None = None
    rotation: float = 0


class Disposition(BaseModel):
    attached_pic: bool


class Stream(BaseModel):
    index: int
    codec_type: str = ""
    codec_name: str = ""
    time_base: Fraction
    disposition: Disposition
    width: int = 0
    height: int = 0
    pix_fmt: str = ""
    sample_aspect_ratio: str = "1:1"
    field_order: str = "progressive"
    color_transfer: str = ""
    sample_rate: int = 0
    channels: int = 0
    side_data_list: list[SideData] = []

    @property
    def is_hdr(self) -> bool:
        return self.color_transfer in HDR_TRANSFER_FUNCTIONS

    @property
    def display_matrix(self) -> SideData:
        return next((entry for entry in self.side_data_list if entry.displaymatrix), SideData())

    @property
    def is_mirrored(self) -> bool:
        if self.display_matrix.displaymatrix is None:
            return False
        # Each row is an offset followed by three coefficients.
        rows = [row.split() for row in self.display_matrix.displaymatrix.strip().splitlines()]
        return int(rows[0][1]) * int(rows[1][2]) < int(rows[0][2]) * int(rows[1][1])

    @property
    def display_size(self) -> Size:
        width = max(1, round(self.width * Fraction(self.sample_aspect_ratio.replace(":", "/"))))
        is_sideways = round(self.display_matrix.rotation) % 180 == 90
        return (self.height, width) if is_sideways else (width, self.height)


class Packet(BaseModel):
    stream_index: int
    pts: int | None = None
    duration: int = 0
    size: int
    flags: str


class Container(BaseModel):
    format_name: str
    start_time: float = 0


class ProbeOutput(BaseModel):
    format: Container
    streams: list[Stream]
    packets: list[Packet] = []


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
    result = run_ffprobe(
        path,
        *("-show_format", "-show_streams", "-read_intervals", f"%+#{PROBE_MAX_PACKET_COUNT}"),
        *("-show_entries", "packet=stream_index,pts,duration,size,flags"),
        timeout_sec=PROBE_TIMEOUT_SEC,
    )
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

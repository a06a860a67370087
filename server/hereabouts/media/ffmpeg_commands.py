"""Execution of ffmpeg and ffprobe on untrusted files."""

import errno
import os
import subprocess
from pathlib import Path

import ffmpeg
from ffmpeg.nodes import FilterableStream, OutputStream

from hereabouts.media.limits import VIDEO_MAX_INPUT_EDGE_PX

# Other demuxers, such as those of playlists, open the files or URLs that their input names.
INPUT_RESTRICTIONS = {"format_whitelist": "mov,matroska", "protocol_whitelist": "file"}
# The decoder refuses a larger frame before allocating it, also in the middle of a track.
DECODER_MAX_PIXELS = VIDEO_MAX_INPUT_EDGE_PX**2


class FfmpegError(Exception):
    """The command rejected its input or exceeded its timeout."""


def open_input(path: Path, **options: object) -> FilterableStream:
    return ffmpeg.input(str(path), max_pixels=DECODER_MAX_PIXELS, **INPUT_RESTRICTIONS, **options)


def run_ffmpeg(*outputs: OutputStream, timeout_sec: float) -> None:
    run_command(ffmpeg.merge_outputs(*outputs).compile(["ffmpeg", "-v", "error"]), timeout_sec)


def run_ffprobe(
    path: Path, *arguments: str, timeout_sec: float
) -> subprocess.CompletedProcess[bytes]:
    # `ffmpeg.probe` has no timeout.
    restrictions = [
        part for name, value in INPUT_RESTRICTIONS.items() for part in (f"-{name}", value)
    ]
    command = ["ffprobe", "-v", "error", "-of", "json", *restrictions, *arguments, str(path)]
    return run_command(command, timeout_sec)


def run_command(command: list[str], timeout_sec: float) -> subprocess.CompletedProcess[bytes]:
    try:
        result = subprocess.run(
            command, stdin=subprocess.DEVNULL, capture_output=True, timeout=timeout_sec
        )
    except subprocess.TimeoutExpired:
        raise FfmpegError(f"{command[0]} exceeded its timeout of {timeout_sec} s") from None

    error_output = result.stderr.decode(errors="replace")
    # The exit status does not distinguish a full disk from a damaged file.
    if os.strerror(errno.ENOSPC) in error_output:
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
    if result.returncode != 0:
        raise FfmpegError(f"{command[0]} exited with {result.returncode}: {error_output[-500:]}")
    return result

"""Limits of accepted and served media, and the errors that name them."""

from hereabouts.core.errors import ApiError

UPLOAD_MAX_BYTES = 25_000_000
PHOTO_MAX_INPUT_PIXELS = 50_000_000
PHOTO_MAX_EDGE_PX = 2048
VIDEO_MAX_DURATION_SEC = 15.0
VIDEO_MAX_AUDIO_OVERHANG_SEC = 0.1
VIDEO_MAX_INPUT_EDGE_PX = 4096
VIDEO_MAX_INPUT_FRAME_RATE = 120
VIDEO_MAX_SHORT_EDGE_PX = 720
VIDEO_MAX_LONG_EDGE_PX = 1280


class UploadTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "media_too_large", f"file exceeds {UPLOAD_MAX_BYTES} bytes")


class UnreadableMediaError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(422, "media_unreadable", f"file is not a usable photo or video: {reason}")


class VideoTooLongError(ApiError):
    def __init__(self, measurement: str) -> None:
        message = f"{measurement} exceeds the duration limit of {VIDEO_MAX_DURATION_SEC} s"
        super().__init__(422, "video_too_long", message)


def check_video_edge(edge_px: int) -> None:
    if edge_px > VIDEO_MAX_INPUT_EDGE_PX:
        message = f"video edge of {edge_px} px exceeds {VIDEO_MAX_INPUT_EDGE_PX} px"
        raise ApiError(422, "media_resolution_too_high", message)

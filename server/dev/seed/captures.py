"""Photos from `dev/photos`, and videos that zoom slowly into them."""

from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import mkdtemp
from uuid import UUID

import ffmpeg

from hereabouts.media.processed import ProcessedMedia
from hereabouts.media.uploads import create_media, process_file, store_media

PHOTO_DIRECTORY = Path(__file__).parents[1] / "photos"
VIDEO_DURATION_SEC = 5
VIDEO_FRAME_RATE = 24


@dataclass(frozen=True)
class Capture:
    photo_name: str
    is_video: bool = False


def write_zoom_video(photo_path: Path, video_path: Path) -> None:
    frame_count = VIDEO_DURATION_SEC * VIDEO_FRAME_RATE
    (
        ffmpeg.input(str(photo_path))
        # zoompan crops at whole pixels, so a small input would shake.
        .filter("scale", 1440, 1080, force_original_aspect_ratio="increase")
        .crop("(iw-ow)/2", "(ih-oh)/2", 1440, 1080)
        .zoompan(
            z=f"1+0.2*on/{frame_count}",
            x="(iw-iw/zoom)/2",
            y="(ih-ih/zoom)/2",
            d=frame_count,
            s="720x540",
            fps=VIDEO_FRAME_RATE,
        )
        .filter("setsar", 1)
        .output(
            str(video_path), pix_fmt="yuv420p", preset="superfast", maxrate="1.5M", bufsize="2M"
        )
        .global_args("-nostdin", "-v", "error")
        .run()
    )


class CaptureLibrary:
    """Runs each capture through the media pipeline once, however many spots use it."""

    def __init__(self, work_directory: Path) -> None:
        self.work_directory = work_directory
        self.processed_by_capture: dict[Capture, ProcessedMedia] = {}

    def process_concurrently(self, captures: Iterable[Capture]) -> None:
        with ThreadPoolExecutor(4) as executor:
            list(executor.map(self.process, set(captures)))

    def process(self, capture: Capture) -> ProcessedMedia:
        if capture not in self.processed_by_capture:
            output_directory = Path(mkdtemp(dir=self.work_directory))
            input_path = PHOTO_DIRECTORY / f"{capture.photo_name}.webp"
            if capture.is_video:
                photo_path, input_path = input_path, output_directory / "zoom.mp4"
                write_zoom_video(photo_path, input_path)
            self.processed_by_capture[capture] = process_file(input_path, output_directory)
        return self.processed_by_capture[capture]

    def upload(self, uploader_id: UUID, capture: Capture) -> UUID:
        processed = self.process(capture)
        media = create_media(uploader_id, processed)
        store_media(media, processed)
        return media.id

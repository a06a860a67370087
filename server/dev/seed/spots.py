"""Spots at landmarks around the world, and a dense set in Chicago."""

import csv
import math
import tomllib
from collections import defaultdict
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from uuid import UUID, uuid4

from pydantic import BaseModel

from dev.seed.captures import PHOTO_DIRECTORY, Capture, CaptureLibrary
from hereabouts.spots.creation import create_spot
from hereabouts.spots.schemas import SpotCreationRequest

CONTENT_PATH = Path(__file__).with_name("spots.toml")
METRES_PER_DEGREE = 111_320
MAX_AGE = timedelta(days=240)
VIDEO_SHARE = 0.4
OFFLINE_SHARE = 0.15


class Landmark(BaseModel):
    author: str
    caption: str
    is_video: bool = False


class Area(BaseModel):
    lat: float
    lng: float
    radius_m: float
    spot_count: int
    photos: str


class Content(BaseModel):
    chicago_authors: list[str]
    chicago_video_photos: list[str]
    landmarks: dict[str, Landmark]
    areas: dict[str, Area]
    photo_groups: dict[str, list[str]]
    captions: dict[str, list[str]]


@dataclass(frozen=True)
class PlannedSpot:
    author_handle: str
    capture: Capture
    caption: str
    lat: float
    lng: float


def plan_landmark_spots(content: Content) -> Iterator[PlannedSpot]:
    with (PHOTO_DIRECTORY / "photos.tsv").open(encoding="utf-8") as file:
        rows = {Path(row["file"]).stem: row for row in csv.DictReader(file, delimiter="\t")}
    for photo_name, landmark in content.landmarks.items():
        capture, row = Capture(photo_name, landmark.is_video), rows[photo_name]
        yield PlannedSpot(
            landmark.author, capture, landmark.caption, float(row["lat"]), float(row["lng"])
        )


def plan_area_spot(
    content: Content, area: Area, author_handle: str, photo_name: str, random: Random
) -> PlannedSpot:
    is_video = photo_name in content.chicago_video_photos and random.random() < VIDEO_SHARE
    offset_degrees = area.radius_m * math.sqrt(random.random()) / METRES_PER_DEGREE
    bearing = random.uniform(0, math.tau)
    lng_offset = offset_degrees * math.sin(bearing) / math.cos(math.radians(area.lat))
    return PlannedSpot(
        author_handle=author_handle,
        capture=Capture(photo_name, is_video),
        caption=random.choice([*content.captions[photo_name], ""]),
        lat=round(area.lat + offset_degrees * math.cos(bearing), 6),
        lng=round(area.lng + lng_offset, 6),
    )


def choose_photo(photo_names: list[str], timelines: list[list[str]]) -> str:
    """Return the photo whose latest use in any of `timelines` is the furthest back."""

    def count_spots_since_use(photo_name: str) -> float:
        distances = [
            timeline[::-1].index(photo_name) for timeline in timelines if photo_name in timeline
        ]
        return min(distances, default=math.inf)

    return max(photo_names, key=count_spots_since_use)


def plan_spots(content: Content, random: Random) -> list[PlannedSpot]:
    """Return the spots newest first, with equal photos apart in profiles, areas and the feed."""
    sources: list[PlannedSpot | str] = list(plan_landmark_spots(content))
    sources += [name for name, area in content.areas.items() for _ in range(area.spot_count)]
    random.shuffle(sources)

    plans = []
    all_photos: list[str] = []
    photos_by_author: dict[str, list[str]] = defaultdict(list)
    photos_by_area: dict[str, list[str]] = defaultdict(list)
    for source in sources:
        if isinstance(source, PlannedSpot):
            plan = source
        else:
            area, author_handle = content.areas[source], random.choice(content.chicago_authors)
            timelines = [all_photos, photos_by_author[author_handle], photos_by_area[source]]
            photo_name = choose_photo(content.photo_groups[area.photos], timelines)
            photos_by_area[source].append(photo_name)
            plan = plan_area_spot(content, area, author_handle, photo_name, random)
        plans.append(plan)
        all_photos.append(plan.capture.photo_name)
        photos_by_author[plan.author_handle].append(plan.capture.photo_name)
    return plans


def read_content() -> Content:
    return Content.model_validate(tomllib.loads(CONTENT_PATH.read_text(encoding="utf-8")))


def seed_spots(
    user_ids: Mapping[str, UUID],
    library: CaptureLibrary,
    now: datetime,
    set_time: Callable[[datetime], None],
) -> None:
    random = Random(1)
    plans = plan_spots(read_content(), random)
    library.process_concurrently(plan.capture for plan in plans)

    for index, plan in enumerate(plans):
        # The cube concentrates spots in recent days, so that each time filter differs.
        created_at = now - timedelta(minutes=4 * (index + 1)) - MAX_AGE * (index / len(plans)) ** 3
        offline_hours = random.uniform(2, 30) if random.random() < OFFLINE_SHARE else 0
        set_time(created_at)
        author_id = user_ids[plan.author_handle]
        request = SpotCreationRequest(
            idempotency_key=uuid4(),
            media_id=library.upload(author_id, plan.capture),
            caption=plan.caption,
            lat=plan.lat,
            lng=plan.lng,
            accuracy_m=random.randint(4, 24),
            captured_at=created_at - timedelta(hours=offline_hours, seconds=20),
        )
        create_spot(author_id, request)

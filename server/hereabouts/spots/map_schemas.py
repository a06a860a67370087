from datetime import datetime
from typing import Annotated, Any, NamedTuple
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    StringConstraints,
    ValidationInfo,
    WithJsonSchema,
    field_validator,
)

from hereabouts.core.schemas import Schema
from hereabouts.media.models import MediaType
from hereabouts.spots.models import MAX_CELL_PRECISION

MAX_CELL_COUNT = 32
MAX_PIN_COUNT = 500


class BoundingBox(NamedTuple):
    """The edges are inclusive. `west > east` means that the box crosses the antimeridian."""

    west: Annotated[float, Field(ge=-180, le=180)]
    south: Annotated[float, Field(ge=-90, le=90)]
    east: Annotated[float, Field(ge=-180, le=180)]
    north: Annotated[float, Field(ge=-90, le=90)]


WORLD = BoundingBox(west=-180, south=-90, east=180, north=90)


def split_list(value: Any) -> Any:
    return [item.strip() for item in value.lower().split(",")] if isinstance(value, str) else value


def validate_cells(cells: frozenset[str]) -> frozenset[str]:
    if len({len(cell) for cell in cells}) > 1:
        raise ValueError("all geohashes must have the same length")
    return cells


def validate_box(box: BoundingBox) -> BoundingBox:
    if box.south > box.north:
        raise ValueError(f"south ({box.south}) must not exceed north ({box.north})")
    return box


Cell = Annotated[str, StringConstraints(pattern=f"^[0-9b-hjkmnp-z]{{1,{MAX_CELL_PRECISION}}}$")]
CommaSeparated = BeforeValidator(split_list)
StringInOpenApi = WithJsonSchema({"type": "string"})


class PinQuery(Schema):
    geohashes: Annotated[
        frozenset[Cell],
        Field(min_length=1, max_length=MAX_CELL_COUNT),
        CommaSeparated,
        AfterValidator(validate_cells),
        StringInOpenApi,
    ] = Field(description="Up to 32 comma-separated geohashes of one length, 1 to 6.")
    bbox: Annotated[BoundingBox, CommaSeparated, AfterValidator(validate_box), StringInOpenApi] = (
        Field(
            default_factory=lambda: WORLD,
            description="`west,south,east,north`. `west > east` crosses the antimeridian.",
        )
    )
    start_time: AwareDatetime | None = Field(None, alias="from", description="Inclusive.")
    end_time: AwareDatetime | None = Field(None, alias="to", description="Exclusive.")
    own_spots_only: bool = False

    @field_validator("end_time")
    @classmethod
    def validate_time_order(
        cls, end_time: datetime | None, info: ValidationInfo
    ) -> datetime | None:
        start_time = info.data.get("start_time")
        if start_time and end_time and start_time > end_time:
            raise ValueError(f"to ({end_time}) must not precede from ({start_time})")
        return end_time

    @property
    def precision(self) -> int:
        return len(next(iter(self.geohashes)))

    @property
    def crosses_antimeridian(self) -> bool:
        return self.bbox.west > self.bbox.east


class PinSchema(Schema):
    """The coordinate is rounded to six decimals, and `createdAt` is truncated to the second."""

    id: UUID
    lat: float
    lng: float
    media_type: MediaType
    thumb_url: str
    duration_sec: float | None
    created_at: datetime


class PinListSchema(Schema):
    items: list[PinSchema]
    is_capped: bool = Field(description="More spots match than the 500 in `items`.")

"""The parts of ffprobe's JSON output that the pipeline reads."""

from fractions import Fraction

from pydantic import BaseModel

from hereabouts.media.processed import Size

HDR_TRANSFER_FUNCTIONS = ("smpte2084", "arib-std-b67")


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

from dataclasses import dataclass


@dataclass(frozen=True)
class Palette:
    water: str
    land: str
    urban: str
    road: str
    highway: str
    border: str
    label: str


PALETTES = {
    "light": Palette(
        water="#B3D8F0",
        land="#F4F1E7",
        urban="#E7DFD0",
        road="#EDDFC4",
        highway="#F5D09B",
        border="#A79FB8",
        label="#3A4150",
    ),
    "dark": Palette(
        water="#0F1C2E",
        land="#24272E",
        urban="#2F333C",
        road="#353943",
        highway="#4A4F5C",
        border="#6F7488",
        label="#C3C8D2",
    ),
}

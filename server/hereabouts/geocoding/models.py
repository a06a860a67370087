from pathlib import Path

from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.database import Base

PLACES_PATH = Path(__file__).parent / "data" / "places.csv.xz"


class Place(Base):
    """A settlement or neighbourhood from GeoNames. The primary key is the spatial index."""

    __tablename__ = "places"
    __table_args__ = ({"info": {"is_reference_data": True}},)

    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)
    name: Mapped[str]
    city_name: Mapped[str | None]
    """The enclosing city of a neighbourhood, or None for a settlement."""
    region_name: Mapped[str | None]
    country_name: Mapped[str]
    country_code: Mapped[str]
    population: Mapped[int]
    radius_km: Mapped[float]
    """The estimated extent of the built-up area."""

import unicodedata
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from hereabouts.auth.models import Account
from hereabouts.core.context import get_current_time
from hereabouts.core.database import Base
from hereabouts.core.text import collapse_whitespace, simplify_characters
from hereabouts.media.models import build_thumb_url

HANDLE_PATTERN = r"^[a-z0-9_.]{3,20}$"
HANDLE_CHANGE_INTERVAL = timedelta(days=30)

# Letters with a stroke or without a dot have no Unicode decomposition.
UNDECOMPOSED_FORMS = str.maketrans("øłđħ\u0131", "oldhi")


def fold_search_text(text: str) -> str:
    """Remove case, accents and repeated spaces, so that "José" and "jose" compare equal."""
    decomposed = unicodedata.normalize("NFD", simplify_characters(text)).casefold()
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    return collapse_whitespace(unaccented.translate(UNDECOMPOSED_FORMS))


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(f"handle ~ '{HANDLE_PATTERN}'", name="handle_format"),
        CheckConstraint(
            "spot_count >= 0 AND follower_count >= 0 AND following_count >= 0",
            name="counts_not_negative",
        ),
        Index(None, "handle", "id"),
        Index(None, "name_lower", "id"),
    )

    id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    handle: Mapped[str] = mapped_column(Text(collation="C"))
    handle_changed_at: Mapped[datetime | None]
    display_name: Mapped[str]
    name_lower: Mapped[str] = mapped_column(Text(collation="C"))
    bio: Mapped[str]
    photo_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), unique=True)
    spot_count: Mapped[int] = mapped_column(default=0)
    follower_count: Mapped[int] = mapped_column(default=0)
    following_count: Mapped[int] = mapped_column(default=0)
    notify_enabled: Mapped[bool] = mapped_column(default=True)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    """True while the account is suspended or its deletion is in progress."""
    created_at: Mapped[datetime]

    account: Mapped[Account] = relationship()

    @validates("display_name")
    def update_name_lower(self, _key: str, display_name: str) -> str:
        self.name_lower = fold_search_text(display_name)
        return display_name

    @property
    def email(self) -> str | None:
        return self.account.email

    @property
    def photo_url(self) -> str | None:
        return build_thumb_url(self.photo_media_id) if self.photo_media_id else None

    @property
    def handle_locked_until(self) -> datetime | None:
        if self.handle_changed_at is None:
            return None
        unlock_time = self.handle_changed_at + HANDLE_CHANGE_INTERVAL
        return unlock_time if unlock_time > get_current_time() else None


class HandleReservation(Base):
    """The primary key makes handles unique. Deleting the row frees the handle."""

    __tablename__ = "handle_reservations"

    handle: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), unique=True
    )

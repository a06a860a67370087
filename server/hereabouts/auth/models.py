from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.database import Base


class Account(Base):
    """An identity that can sign in. Profile setup adds a `User` with the same id."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    is_deleted: Mapped[bool] = mapped_column(server_default="false")
    """True from the deletion request until the deletion job removes the row."""
    created_at: Mapped[datetime]


class SocialProvider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class SocialIdentity(Base):
    __tablename__ = "social_identities"

    provider: Mapped[SocialProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    encrypted_refresh_token: Mapped[str | None]
    """Apple's token, kept only so that the account's deletion can revoke it."""


class Suspension(Base):
    """Refuses sign-in. After the account's deletion, `email_hash` still refuses its address."""

    __tablename__ = "suspensions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), unique=True
    )
    email_hash: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]


class SignIn(Base):
    """The record that a token names. Deleting it revokes the token."""

    __tablename__ = "sign_ins"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SocketConnection(Base):
    """An open socket, recorded so that revoking its sign-in can disconnect it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    sign_in_id: Mapped[UUID] = mapped_column(
        ForeignKey("sign_ins.id", ondelete="CASCADE"), index=True
    )


class EmailCode(Base):
    """The latest code sent to an address. Both are stored as keyed hashes."""

    __tablename__ = "email_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)

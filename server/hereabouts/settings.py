"""Settings, read from environment variables and validated at start-up."""

from pathlib import Path
from typing import Annotated, Literal

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from limits import parse
from pydantic import (
    AfterValidator,
    AnyUrl,
    BaseModel,
    EmailStr,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}
FINGERPRINT_LIST_PATTERN = r"^(\s*([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}\s*(,|$))+$"


def validate_rate_limit(notation: str) -> str:
    parse(notation)
    return notation


def validate_private_key(key: SecretStr) -> SecretStr:
    """Accept a key on one line, with `\\n` for its line breaks, as environment files hold it."""
    pem = key.get_secret_value().replace("\\n", "\n")
    if not isinstance(load_pem_private_key(pem.encode(), None), EllipticCurvePrivateKey):
        raise ValueError("must be an elliptic-curve private key in PEM format")
    return SecretStr(pem)


PrivateKey = Annotated[SecretStr, AfterValidator(validate_private_key)]
RateLimitNotation = Annotated[str, AfterValidator(validate_rate_limit)]
DatabaseUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["postgresql", "postgres"])]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class RateLimits(BaseModel):
    """Each field is set by a variable such as `RATE_LIMIT__UPLOADS="120/hour"`."""

    codes_per_address: RateLimitNotation = "5/30 minutes"
    codes_per_ip: RateLimitNotation = "60/5 minutes"
    wrong_codes: RateLimitNotation = "10/hour"
    requests: RateLimitNotation = "1500/5 minutes"
    uploads: RateLimitNotation = "120/hour"
    spots: RateLimitNotation = "120/hour"
    comments: RateLimitNotation = "30/minute"
    follows: RateLimitNotation = "400/day"
    reports: RateLimitNotation = "400/day"
    exports: RateLimitNotation = "1/day"


class ObjectStoreSettings(BaseModel):
    """Each field is set by a variable such as `OBJECT_STORE__BUCKET`."""

    endpoint_url: HttpUrl
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr
    region: str = "us-east-1"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_nested_delimiter="__", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: DatabaseUrl
    redis_url: RedisDsn
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: HttpUrl
    object_store: ObjectStoreSettings | None = None
    media_directory: Path | None = None
    smtp_url: SmtpUrl
    contact_email: EmailStr

    redis_key_prefix: str = "hereabouts"
    rate_limit: RateLimits = RateLimits()
    log_level: Literal["INFO", "WARNING"] = "INFO"
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []
    # They publish the association files, with which share links open the installed app.
    apple_team_id: str | None = Field(None, pattern=r"^[A-Z0-9]{10}$")
    android_certificate_fingerprints: str | None = Field(None, pattern=FINGERPRINT_LIST_PATTERN)
    # They enable sign-in with Google and with Apple, which also needs `apple_team_id`.
    google_web_client_id: str | None = None
    apple_client_id: str = "app.hereabouts"
    apple_key_id: str | None = Field(None, pattern=r"^[A-Z0-9]{10}$")
    apple_private_key: PrivateKey | None = None

    @field_validator("media_directory")
    @classmethod
    def require_media_storage(cls, directory: Path | None, info: ValidationInfo) -> Path | None:
        # An invalid `object_store` is absent from `info.data` and has its own error.
        if directory is None and info.data.get("object_store", "invalid") is None:
            raise ValueError("required unless the OBJECT_STORE__ variables are set")
        return directory

    @field_validator("apple_private_key")
    @classmethod
    def require_apple_settings(
        cls, key: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        values = [key, info.data.get("apple_key_id"), info.data.get("apple_team_id")]
        if (key or info.data.get("apple_key_id")) and not all(values):
            raise ValueError("APPLE_PRIVATE_KEY, APPLE_KEY_ID and APPLE_TEAM_ID must all be set")
        return key

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_networks(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @property
    def public_origin(self) -> str:
        return str(self.public_base_url).rstrip("/")

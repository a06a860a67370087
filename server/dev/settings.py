"""Local defaults for every setting. Environment variables override them."""

import os
from pathlib import Path

from pydantic import AnyUrl, EmailStr, HttpUrl, RedisDsn, SecretStr

from hereabouts.settings import DatabaseUrl, Settings, SmtpUrl

API_PORT = int(os.environ.get("API_PORT", "8000"))
SMTP_PORT = int(os.environ.get("SMTP_PORT", "8025"))
STATE_DIRECTORY = Path(os.environ.get("STATE_DIRECTORY", Path(__file__).parents[2] / ".local/dev"))


class DevelopmentSettings(Settings):
    database_url: DatabaseUrl = AnyUrl("postgresql://localhost/hereabouts_dev")
    redis_url: RedisDsn = RedisDsn("redis://localhost:6379/0")
    secret_key: SecretStr = SecretStr("development-secret-key-that-protects-nothing")
    public_base_url: HttpUrl = HttpUrl(f"http://localhost:{API_PORT}")
    media_directory: Path = STATE_DIRECTORY / "media"
    smtp_url: SmtpUrl = AnyUrl(f"smtp://127.0.0.1:{SMTP_PORT}")
    contact_email: EmailStr = "team@hereabouts.example"
    redis_key_prefix: str = "hereabouts-dev"

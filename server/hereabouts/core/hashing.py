import hmac

from hereabouts.core.context import get_settings


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Return an HMAC of `value` that cannot be reversed by guessing without `SECRET_KEY`."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()


def compute_email_hash(email: str) -> str:
    return compute_keyed_hash("email", email)

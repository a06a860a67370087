"""Six-digit codes that prove control of an e-mail address."""

import hmac
import secrets
from datetime import timedelta
from enum import StrEnum

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from hereabouts.auth.models import EmailCode
from hereabouts.core.context import get_current_time
from hereabouts.core.database import commit_transaction, db
from hereabouts.core.errors import ApiError
from hereabouts.core.hashing import compute_email_hash, compute_keyed_hash
from hereabouts.core.mail import send_mail
from hereabouts.core.rate_limits import RateLimit

CODE_LIFETIME_MINUTES = 10
CODE_MAX_ATTEMPTS = 5


class CodePurpose(StrEnum):
    """Each value completes the sentence "Enter this code to …" in the message."""

    SIGN_IN = "sign in to Hereabouts"
    DELETE_ACCOUNT = "permanently delete your Hereabouts account"


def send_code(email: str, purpose: CodePurpose, ip_address: str | None) -> None:
    email_hash = compute_email_hash(email)
    RateLimit("codes_per_ip", compute_keyed_hash("ip", str(ip_address))).consume()

    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": compute_keyed_hash(purpose.name, email + code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    # The upsert locks the address's row, so concurrent requests cannot pass the check together.
    db.session.execute(
        insert(EmailCode)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email_hash], set_=values)
    )
    address_limit = RateLimit("codes_per_address", email_hash)
    address_limit.check()
    send_mail(
        email,
        f"{code} is your Hereabouts code",
        f"Enter this code to {purpose}:\n\n{code}\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.\n"
        "If you didn't ask for it, you can ignore this message.\n",
    )
    # Counted last, so that an SMTP outage does not lock the address out.
    address_limit.consume()


def redeem_code(email: str, code: str, purpose: CodePurpose) -> None:
    """Consume the address's code, or raise 422 if `code` is not valid."""
    email_hash = compute_email_hash(email)
    stored_code = db.session.get(EmailCode, email_hash, with_for_update=True)
    wrong_code_limit = RateLimit("wrong_codes", email_hash)
    wrong_code_limit.check()

    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= CODE_MAX_ATTEMPTS
    ):
        raise ApiError(422, "code_expired", "email has no valid code; request a new one")

    if not hmac.compare_digest(
        stored_code.code_hash, compute_keyed_hash(purpose.name, email + code)
    ):
        wrong_code_limit.consume()
        stored_code.attempt_count += 1
        # The attempt must be stored although the request fails.
        commit_transaction()
        raise ApiError(422, "code_incorrect", "code does not match the latest code sent to email")

    db.session.delete(stored_code)


def discard_code(email: str) -> None:
    """Skip a locked code, because its holder may be waiting for the caller's account lock."""
    unlocked_code = (
        select(EmailCode.email_hash)
        .filter_by(email_hash=compute_email_hash(email))
        .with_for_update(skip_locked=True)
    )
    db.session.execute(delete(EmailCode).where(EmailCode.email_hash.in_(unlocked_code)))


def delete_expired_codes() -> None:
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time()))

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import cast
from urllib.parse import unquote

from flask import Flask, current_app
from pydantic import AnyUrl

from hereabouts.core.circuit_breaker import CircuitBreaker, DependencyError
from hereabouts.core.context import get_settings
from hereabouts.core.errors import ApiError
from hereabouts.settings import LOOPBACK_HOSTS

SMTP_TIMEOUT_SEC = 5


class RefusedRecipientError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(422, "email_refused", f"the SMTP server refused the recipient: {reason}")


def connect_smtp(url: AnyUrl) -> smtplib.SMTP:
    host = (url.host or "").strip("[]")
    if url.scheme == "smtps":
        return smtplib.SMTP_SSL(
            host, url.port or 465, timeout=SMTP_TIMEOUT_SEC, context=ssl.create_default_context()
        )
    return smtplib.SMTP(host, url.port or 587, timeout=SMTP_TIMEOUT_SEC)


def send_mail(recipient: str, subject: str, body: str) -> None:
    settings = get_settings()
    message = EmailMessage()
    message["From"] = formataddr(("Hereabouts", settings.contact_email))
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_base_url.host)
    message.set_content(body)

    url = settings.smtp_url
    breaker = cast(CircuitBreaker, current_app.extensions["smtp_breaker"])
    with breaker.guard_call(), connect_smtp(url) as connection:
        if url.scheme == "smtp" and url.host not in LOOPBACK_HOSTS:
            connection.starttls(context=ssl.create_default_context())
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        submit_message(connection, message, recipient)


def submit_message(connection: smtplib.SMTP, message: EmailMessage, recipient: str) -> None:
    """The refusal of one message is not an `OSError` here, so it does not open the breaker.

    Each cause is dropped because its text can contain the address.
    """
    try:
        connection.send_message(message, to_addrs=[recipient])
    except smtplib.SMTPNotSupportedError:
        raise RefusedRecipientError("it is not ASCII") from None
    except smtplib.SMTPRecipientsRefused as error:
        [(status, _reply)] = error.recipients.values()
        # A 4xx reply, such as 452 for a full disk, is temporary.
        if status < 500:
            raise DependencyError(f"SMTP deferred the recipient with status {status}") from None
        raise RefusedRecipientError(f"the reply has status {status}") from None
    except smtplib.SMTPDataError as error:
        raise DependencyError(f"SMTP refused the message with status {error.smtp_code}") from None


def configure_mail(app: Flask) -> None:
    app.extensions["smtp_breaker"] = CircuitBreaker("SMTP", (OSError,), open_duration_sec=5)

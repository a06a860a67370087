import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import cast
from urllib.parse import unquote

from flask import Flask, current_app
from pydantic import AnyUrl

from hereabouts.core.circuit_breaker import CircuitBreaker
from hereabouts.core.context import get_settings
from hereabouts.core.errors import ApiError
from hereabouts.settings import LOOPBACK_HOSTS

SMTP_TIMEOUT_SEC = 5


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

    with cast(CircuitBreaker, current_app.extensions["smtp_breaker"]).guard_call():
        deliver_message(settings.smtp_url, message, recipient)


def deliver_message(url: AnyUrl, message: EmailMessage, recipient: str) -> None:
    try:
        with connect_smtp(url) as connection:
            if url.scheme == "smtp" and url.host not in LOOPBACK_HOSTS:
                connection.starttls(context=ssl.create_default_context())
            if url.username:
                connection.login(unquote(url.username), unquote(url.password or ""))
            connection.send_message(message, to_addrs=[recipient])
    except smtplib.SMTPRecipientsRefused as error:
        # A 4xx reply, such as 452 for a full disk, is temporary.
        if all(status < 500 for status, _reply in error.recipients.values()):
            raise
        # The cause is dropped because its text contains the address.
        raise ApiError(422, "email_refused", "the SMTP server refused the recipient") from None


def configure_mail(app: Flask) -> None:
    app.extensions["smtp_breaker"] = CircuitBreaker("SMTP", (OSError,), open_duration_sec=5)

"""A local SMTP server that prints each message and appends it to `inbox.jsonl`."""

import signal
from collections.abc import Callable
from email import message_from_bytes, policy
from typing import TypedDict

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import SMTP_PORT, STATE_DIRECTORY
from dev.stand_ins import append_json_line


class Mail(TypedDict):
    to: str
    subject: str
    body: str


class InboxHandler:
    def __init__(self, store_mail: Callable[[Mail], None]) -> None:
        self.store_mail = store_mail

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.store_mail(
            Mail(to=envelope.rcpt_tos[0], subject=message["Subject"], body=message.get_content())
        )
        return "250 OK"


def print_and_record_mail(mail: Mail) -> None:
    print(f"To {mail['to']}: {mail['subject']}\n{mail['body']}", flush=True)
    append_json_line(STATE_DIRECTORY / "inbox.jsonl", mail)


if __name__ == "__main__":
    Controller(InboxHandler(print_and_record_mail), hostname="127.0.0.1", port=SMTP_PORT).start()
    signal.sigwait({signal.SIGINT, signal.SIGTERM})

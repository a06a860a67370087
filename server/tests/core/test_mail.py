import pytest

from hereabouts.core import circuit_breaker, mail

REFUSED_ADDRESS = "refused@example.com"


@pytest.fixture
def refuse_address(smtp_server, monkeypatch):
    """Make the server answer the SMTP `command` with `reply` for `REFUSED_ADDRESS`."""

    def install_handlers(command, reply):
        accept_data = smtp_server.handler.handle_DATA

        async def answer_recipient(_server, _session, envelope, address, _options):
            if (command, address) == ("RCPT", REFUSED_ADDRESS):
                return reply
            envelope.rcpt_tos.append(address)
            return "250 OK"

        async def answer_data(server, session, envelope):
            if envelope.rcpt_tos == [REFUSED_ADDRESS]:
                return reply
            return await accept_data(server, session, envelope)

        monkeypatch.setattr(smtp_server.handler, "handle_RCPT", answer_recipient, raising=False)
        monkeypatch.setattr(smtp_server.handler, "handle_DATA", answer_data)

    return install_handlers


def request_code(client, email):
    return client.post("/auth/code", json={"email": email})


@pytest.mark.parametrize(
    ("command", "reply", "expected_code"),
    [
        ("RCPT", "550 No such user", "email_refused"),
        ("RCPT", "450 Try later", "service_unavailable"),
        ("DATA", "451 Try later", "service_unavailable"),
    ],
)
def test_only_a_permanent_refusal_answers_email_refused(
    client, refuse_address, command, reply, expected_code
):
    refuse_address(command, reply)

    assert request_code(client, REFUSED_ADDRESS).json["code"] == expected_code


@pytest.mark.parametrize(("command", "reply"), [("RCPT", "450 Try later"), ("DATA", "554 Refused")])
def test_slow_refusal_of_one_message_does_not_stop_other_mail(
    client, refuse_address, monkeypatch, command, reply
):
    monkeypatch.setattr(circuit_breaker, "SLOW_FAILURE_SEC", 0)
    refuse_address(command, reply)
    request_code(client, REFUSED_ADDRESS)

    assert request_code(client, "cara@example.com").status_code == 204


def test_non_ascii_address_is_refused_by_a_server_without_smtputf8(
    client, smtp_server, monkeypatch
):
    monkeypatch.setitem(smtp_server.SMTP_kwargs, "enable_SMTPUTF8", False)

    assert request_code(client, "josé@example.com").json["code"] == "email_refused"


def test_remote_server_without_tls_receives_no_mail(client, inbox, monkeypatch):
    monkeypatch.setattr(mail, "LOOPBACK_HOSTS", ())

    assert request_code(client, "cara@example.com").status_code == 503
    assert list(inbox) == []

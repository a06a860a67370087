import errno
import os
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import text

from hereabouts.core import connections, mail
from hereabouts.core.api import allow_public_access
from hereabouts.core.database import db
from tests.support.spots import upload_file

CODE_REQUEST = {"email": "cara@example.com"}


def test_health_passes_when_postgresql_and_redis_answer(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


@pytest.mark.parametrize("dependency_name", ["database", "redis"])
def test_health_fails_without_a_dependency(client, proxies, dependency_name):
    getattr(proxies, dependency_name).state = "down"

    assert (client.get("/health").status_code, client.get("/ping").status_code) == (503, 204)


def test_request_gets_503_until_postgresql_returns(proxies, ana):
    proxies.database.state = "down"
    response = ana.get("/me")
    proxies.database.state = "up"

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
    assert ana.get("/me").status_code == 200


def test_connecting_to_a_hanging_postgresql_times_out(proxies, client):
    proxies.database.state = "hanging"

    assert client.get("/health").status_code == 503


def test_open_connection_to_a_hanging_postgresql_times_out(proxies, client, monkeypatch):
    client.get("/health")
    proxies.database.state = "hanging"
    with monkeypatch.context() as patch:
        patch.setattr(connections, "REPLY_TIMEOUT_SEC", 0.2)
        response = client.get("/health")
    proxies.database.state = "up"

    assert (response.status_code, client.get("/health").status_code) == (503, 200)


@pytest.mark.parametrize("condition_name", ["disk_full", "read_only_sql_transaction"])
def test_postgresql_that_cannot_write_gives_503(app, client, condition_name):
    statement = text(f"DO $$ BEGIN RAISE {condition_name}; END $$")
    app.view_functions["core.answer_ping"] = allow_public_access(
        lambda: db.session.execute(statement)
    )

    assert client.get("/ping").status_code == 503


def test_statements_of_a_request_have_a_timeout(app):
    with app.test_request_context():
        assert db.session.scalar(text("SHOW statement_timeout")) == "10s"


def test_code_request_gets_503_until_smtp_returns(proxies, client):
    proxies.smtp.state = "down"
    response = client.post("/auth/code", json=CODE_REQUEST)
    proxies.smtp.state = "up"

    assert response.status_code == 503
    assert client.post("/auth/code", json=CODE_REQUEST).status_code == 204


def test_requests_stop_waiting_for_a_hanging_smtp_server(proxies, client, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SEC", 0.5)
    proxies.smtp.state = "hanging"

    statuses = [client.post("/auth/code", json=CODE_REQUEST).status_code for _ in range(3)]

    assert (statuses, proxies.smtp.connection_count) == ([503] * 3, 1)


def test_upload_gets_503_while_the_disk_is_full(ana, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", raise_disk_full)
    photo = BytesIO()
    Image.new("RGB", (48, 64)).save(photo, "JPEG")

    assert upload_file(ana, photo.getvalue()).status_code == 503


def test_file_streams_without_a_database_connection(app, ana, client, upload_photo):
    url = upload_photo(ana)["mediaUrl"]

    with client.get(url, buffered=False) as response, app.app_context():
        assert (response.status_code, db.engine.pool.checkedout()) == (200, 0)

"""Helpers and fixtures for reports and the moderation commands."""

import pytest


def send_report(member, subject_type, subject_id, **fields):
    body = {"subjectType": subject_type, "subjectId": subject_id, "reasonCode": "spam", **fields}
    return member.post("/reports", json=body)


def report_subject(member, subject_type, subject_id):
    response = send_report(member, subject_type, subject_id)
    assert response.status_code == 201, response.json


@pytest.fixture
def run_moderation(app):
    """Run `flask moderation` with `arguments`, check the exit code and return the output."""

    def run_command(*arguments, exit_code=0, answer=None):
        result = app.test_cli_runner().invoke(
            args=["moderation", *arguments],
            input=answer,
            env={"MODERATOR": "mo"},
            catch_exceptions=False,
            color=True,
        )
        assert result.exit_code == exit_code, result.output
        return result.output

    return run_command

import subprocess
import sys

import pytest

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/hereabouts",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_BASE_URL": "https://hereabouts.example",
    "MEDIA_DIRECTORY": "media",
    "SMTP_URL": "smtp://localhost:587",
    "CONTACT_EMAIL": "team@hereabouts.example",
}


def import_entry_point(environment):
    script = "import sys, hereabouts.wsgi; print(*sys.modules)"
    return subprocess.run(
        [sys.executable, "-c", script], env=environment, capture_output=True, text=True
    )


def test_entry_point_imports_no_development_code():
    module_names = import_entry_point(ENVIRONMENT).stdout.split()

    assert "hereabouts.wsgi" in module_names
    assert "dev" not in module_names


def test_entry_point_names_every_missing_variable():
    result = import_entry_point({})

    assert result.returncode == 1
    assert [name for name in ENVIRONMENT if name not in result.stderr] == []


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", "short"), ("PUBLIC_BASE_URL", "http://hereabouts.example")]
)
def test_entry_point_refuses_an_unsafe_value(name, value):
    result = import_entry_point({**ENVIRONMENT, name: value})

    assert result.returncode == 1
    assert name in result.stderr

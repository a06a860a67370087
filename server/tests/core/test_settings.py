from pathlib import Path

from dev.settings import DevelopmentSettings
from hereabouts.core.object_storage import ObjectStorage
from hereabouts.core.storage_factory import build_media_storage
from hereabouts.settings import ObjectStoreSettings, RateLimits, Settings

OPERATIONS_PATH = Path(__file__).parents[3] / "docs/operations.md"
NESTED_MODELS = {"object_store": ObjectStoreSettings, "rate_limit": RateLimits}


def test_every_setting_is_documented():
    names = [name for name in Settings.model_fields if name not in NESTED_MODELS] + [
        f"{prefix}__{name}"
        for prefix, model in NESTED_MODELS.items()
        for name in model.model_fields
    ]

    assert [
        name for name in names if f"| `{name.upper()}` |" not in OPERATIONS_PATH.read_text()
    ] == []


def test_object_store_variables_replace_the_media_directory(settings, monkeypatch):
    for name in ("BUCKET", "ACCESS_KEY_ID", "SECRET_ACCESS_KEY"):
        monkeypatch.setenv(f"OBJECT_STORE__{name}", "value")
    monkeypatch.setenv("OBJECT_STORE__ENDPOINT_URL", "http://127.0.0.1:8333")

    values = settings.model_dump(exclude={"media_directory", "object_store"})

    assert isinstance(build_media_storage(Settings(**values)), ObjectStorage)


def test_trusted_proxies_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/24")

    assert list(map(str, DevelopmentSettings().trusted_proxies)) == ["127.0.0.1/32", "10.0.0.0/24"]

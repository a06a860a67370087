from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

pytest_plugins = [
    "tests.support.application",
    "tests.support.members",
    "tests.support.object_store",
    "tests.support.media_files",
    "tests.support.social",
    "tests.support.sockets",
    "tests.support.pins",
    "tests.support.spots",
    "tests.support.database",
    "tests.support.moderation",
    "tests.support.social_providers",
]

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")

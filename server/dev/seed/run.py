"""Sample data for development, created through the real services in one transaction."""

from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import exists, select

from dev.app import create_app
from dev.seed.accounts import seed_accounts
from dev.seed.captures import CaptureLibrary
from dev.seed.moderation import seed_moderation
from dev.seed.social import seed_social_activity
from dev.seed.spots import seed_spots
from hereabouts.auth.models import Account
from hereabouts.core.database import commit_transaction, db
from hereabouts.core.integrations import read_system_clock
from hereabouts.settings import RateLimits, Settings

ACCOUNT_AGE = timedelta(days=300)
SEED_RATE_LIMITS = RateLimits(**dict.fromkeys(RateLimits.model_fields, "100000/second"))


class SeedClock:
    """The services take every timestamp from this clock, so the seed can write the past."""

    def __init__(self) -> None:
        self.time = read_system_clock()

    def __call__(self) -> datetime:
        return self.time

    def set_time(self, time: datetime) -> None:
        self.time = time


def seed_empty_database(settings: Settings) -> None:
    """Do nothing if an account exists. An interrupted run commits nothing and starts again."""
    clock = SeedClock()
    app = create_app(settings.model_copy(update={"rate_limit": SEED_RATE_LIMITS}), clock)
    with app.app_context(), TemporaryDirectory(prefix="hereabouts-") as directory_name:
        if db.session.scalar(select(exists(Account))):
            return
        print("Seeding the development database…", flush=True)
        seed_database(clock, CaptureLibrary(Path(directory_name)))
        commit_transaction()


def seed_database(clock: SeedClock, library: CaptureLibrary) -> None:
    now = clock()
    clock.set_time(now - ACCOUNT_AGE)
    user_ids = seed_accounts(library)
    seed_spots(user_ids, library, now, clock.set_time)
    seed_social_activity(user_ids, now, clock.set_time)
    seed_moderation(user_ids, now, clock.set_time)
    clock.set_time(now)

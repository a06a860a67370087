from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """The system clock plus an offset that a test controls."""

    def __init__(self):
        self.offset = timedelta()

    def __call__(self):
        return datetime.now(UTC) + self.offset

    def advance(self, **duration):
        self.offset += timedelta(**duration)

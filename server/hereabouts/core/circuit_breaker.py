"""Keeps a dependency that has stopped answering from occupying every request thread."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

# A refused connection fails sooner. It delays nobody, so it leaves the breaker closed.
SLOW_FAILURE_SEC = 0.4


class DependencyError(Exception):
    """A service that the server depends on failed. The same call can succeed later."""


class CircuitBreaker:
    """After a slow failure, refuses all calls except one probe every `open_duration_sec`."""

    def __init__(
        self, dependency_name: str, errors: tuple[type[Exception], ...], open_duration_sec: float
    ) -> None:
        self.dependency_name = dependency_name
        self.errors = errors
        self.open_duration_sec = open_duration_sec
        self.next_probe_time: float | None = None

    @contextmanager
    def guard_call(self) -> Iterator[None]:
        """Raise `DependencyError` if the breaker is open or the block raises one of `errors`."""
        start_time = time.monotonic()
        next_probe_time = self.next_probe_time
        if next_probe_time is not None:
            if start_time < next_probe_time:
                raise DependencyError(f"the circuit breaker of {self.dependency_name} is open")
            self.next_probe_time = start_time + self.open_duration_sec

        is_slow_failure = False
        try:
            yield
        except self.errors as error:
            is_slow_failure = time.monotonic() - start_time >= SLOW_FAILURE_SEC
            message = f"{self.dependency_name} failed with {type(error).__name__}"
            raise DependencyError(message) from error
        finally:
            if is_slow_failure:
                self.next_probe_time = time.monotonic() + self.open_duration_sec
            elif next_probe_time is not None:
                self.next_probe_time = None

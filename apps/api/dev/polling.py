import time
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.02


def wait_until(
    predicate: Callable[[], object], *, description: str, timeout_seconds: float = 120
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)

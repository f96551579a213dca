from datetime import timedelta

from roostdesk.core.clock import get_now

# Below the SMTP and marketplace timeouts, so that one call that times out ends the run.
MAX_RUN_DURATION = timedelta(seconds=8)


class RunDeadline:
    """Limits one run of a job that calls another server. The next scheduled run continues.

    Unlimited runs against a server that times out would overlap until they occupied every worker.
    """

    def __init__(self) -> None:
        self._expires_at = get_now() + MAX_RUN_DURATION

    def has_expired(self) -> bool:
        return get_now() >= self._expires_at

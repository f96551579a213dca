"""A fault is a context manager. It yields its description, and recovers at exit."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from random import Random

from dev.databases import open_connection
from dev.fake_marketplace import FakeMarketplaceServer, MarketplaceMode
from dev.faults.cluster import ChildProcess, Cluster

Fault = AbstractContextManager[str]

# current_database() is the run's temporary database, so no other client of PostgreSQL is affected.
TERMINATE_CONNECTIONS_QUERY = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
      AND usename = current_user AND pid <> pg_backend_pid()
"""


@contextmanager
def kill_process(process: ChildProcess, *, name: str) -> Iterator[str]:
    process.require_running()
    process.kill()
    yield f"killed {name}"
    process.start()


@contextmanager
def terminate_connections(database_url: str) -> Iterator[str]:
    with open_connection(database_url) as connection:
        connection_count = connection.execute(TERMINATE_CONNECTIONS_QUERY).rowcount
    yield f"terminated {connection_count} database connections"


@contextmanager
def fail_marketplace(marketplace: FakeMarketplaceServer) -> Iterator[str]:
    marketplace.state.set_mode(MarketplaceMode.FAILING)
    yield "the marketplace is failing"
    marketplace.state.set_mode(MarketplaceMode.WORKING)


def plan_faults(cluster: Cluster, random: Random, *, round_count: int) -> list[Fault]:
    """Return each kind of fault `round_count` times, in random order within each round."""
    environment = cluster.environment
    faults: list[Fault] = []
    for _ in range(round_count):
        round_faults = [
            kill_process(random.choice(cluster.api_processes), name="an API process"),
            kill_process(random.choice(cluster.workers), name="a worker"),
            kill_process(cluster.redis, name="Redis"),
            terminate_connections(environment.database_url),
            fail_marketplace(environment.marketplace),
        ]
        random.shuffle(round_faults)
        faults += round_faults
    # Ending in an outage leaves deliveries that only the workers, on the restarted Redis, can make.
    return [*faults, fail_marketplace(environment.marketplace)]

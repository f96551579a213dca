"""Writes to the API while its parts fail, then checks that nothing was lost or duplicated."""

import argparse
import signal
import sys
from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import dataclass
from random import Random

from dev.config import DATA_DIRECTORY
from dev.errors import exit_on_setup_error
from dev.faults.client import RetryingClient, open_owner_session
from dev.faults.cluster import Cluster, start_cluster
from dev.faults.injection import plan_faults
from dev.faults.scenarios import create_properties, run_scenarios
from dev.faults.verification import find_violations, wait_for_deliveries
from dev.faults.write_log import WriteLog
from dev.isolated_environment import create_isolated_environment
from dev.polling import wait_until

LOG_PATH = DATA_DIRECTORY / "faults.log"
CLIENTS_PER_PROPERTY = 10


@dataclass(frozen=True)
class RunSize:
    client_count: int
    write_count: int
    fault_round_count: int


FULL_SIZE = RunSize(client_count=50, write_count=10_000, fault_round_count=5)
SHORT_SIZE = RunSize(client_count=10, write_count=600, fault_round_count=1)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run test:faults --", description=__doc__)
    parser.add_argument("--short", action="store_true", help="make fewer writes and faults")
    parser.add_argument("--seed", type=int, default=1, help="selects the writes and the faults")
    return parser.parse_args()


def wait_for_writes(write_log: WriteLog, futures: list[Future[None]], *, write_count: int) -> None:
    def has_reached_count() -> bool:
        for future in filter(Future.done, futures):
            # Raises the error of a client that failed.
            future.result()
        return write_log.answered_count >= write_count

    wait_until(has_reached_count, description=f"{write_count} writes", timeout_seconds=300)


def run_workload(cluster: Cluster, size: RunSize, *, seed: int) -> WriteLog:
    write_log = WriteLog()
    faults = plan_faults(cluster, Random(seed), round_count=size.fault_round_count)
    # The session closes first, which ends the clients' threads if this block raises.
    with ThreadPoolExecutor(size.client_count) as executor, open_owner_session(cluster) as session:
        properties = create_properties(session, count=size.client_count // CLIENTS_PER_PROPERTY)
        futures = []
        for index in range(size.client_count):
            client = RetryingClient(
                session,
                cluster,
                write_log,
                name=f"seed{seed}-client{index}",
                write_limit=size.write_count // size.client_count,
            )
            property_ = properties[index % len(properties)]
            futures.append(executor.submit(run_scenarios, client, property_))

        # The run is divided into equal intervals of writes. The first one has no fault.
        interval_count = len(faults) + 1
        wait_for_writes(write_log, futures, write_count=size.write_count // interval_count)
        for interval_number, fault in enumerate(faults, start=2):
            with fault as description:
                print(f"After {write_log.answered_count} writes: {description}", flush=True)
                end_count = size.write_count * interval_number // interval_count
                wait_for_writes(write_log, futures, write_count=end_count)
    return write_log


def main() -> None:
    arguments = parse_arguments()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    size = SHORT_SIZE if arguments.short else FULL_SIZE
    print(f"Seed {arguments.seed}. The servers log to {LOG_PATH}.", flush=True)

    with (
        create_isolated_environment(purpose="faults") as environment,
        start_cluster(environment, log_path=LOG_PATH) as cluster,
    ):
        write_log = run_workload(cluster, size, seed=arguments.seed)
        print(write_log.format_summary(), flush=True)
        wait_for_deliveries(environment)
        cluster.require_all_running()
        violations = find_violations(environment, write_log)

    if violations:
        sys.exit("\n".join([f"Found {len(violations)} violations:", *violations]))
    print("Each acknowledged write exists once, the ledger is consistent and the beds match.")


if __name__ == "__main__":
    with exit_on_setup_error():
        main()

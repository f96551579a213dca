"""A scenario is a short sequence of dependent writes, as one user would make them."""

from collections.abc import Callable
from contextlib import suppress

from dev.faults.client import BedConflictError, RetryingClient, WriteLimitError
from dev.faults.scenarios.inventory import SharedProperty, add_room, block_bed, create_properties
from dev.faults.scenarios.operations import complete_task, discuss_ticket, host_visit
from dev.faults.scenarios.stays import cancel_stay, complete_stay

__all__ = ["create_properties", "run_scenarios"]

SCENARIO_WEIGHTS: dict[Callable[[RetryingClient, SharedProperty], None], int] = {
    add_room: 2,
    block_bed: 1,
    complete_stay: 4,
    cancel_stay: 3,
    host_visit: 2,
    complete_task: 2,
    discuss_ticket: 2,
}


def run_scenarios(client: RetryingClient, property_: SharedProperty) -> None:
    scenarios, weights = list(SCENARIO_WEIGHTS), list(SCENARIO_WEIGHTS.values())
    with suppress(WriteLimitError):
        while True:
            [run_scenario] = client.random.choices(scenarios, weights)
            with suppress(BedConflictError):
                run_scenario(client, property_)

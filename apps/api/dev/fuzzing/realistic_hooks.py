"""Loaded by the passes that use realistic values. It adds to the hooks in dev.fuzzing.hooks."""

import os
from uuid import uuid4

import schemathesis

from dev.fuzzing.hooks import AUTH
from dev.fuzzing.preconditions import PRECONDITIONS, Case
from dev.fuzzing.records import RecordFactory

# The other requests stay as generated, and reach the rules that refuse them.
PREPARED_REQUEST_RATIO = 0.8

FACTORY = RecordFactory(
    api_base_url=os.environ["FUZZED_API_URL"],
    auth=AUTH,
    property_id=os.environ["FUZZED_PROPERTY_ID"],
    seed=int(os.environ["FUZZING_SEED"]),
)


@schemathesis.hook("map_case")
def prepare_request(_context: object, case: Case) -> Case:
    # Generated keys repeat, and a repeated key is refused before the service runs.
    if "Idempotency-Key" in case.headers:
        case.headers["Idempotency-Key"] = str(uuid4())
    apply_precondition = PRECONDITIONS.get(case.operation.label)
    if apply_precondition and FACTORY.random.random() < PREPARED_REQUEST_RATIO:
        apply_precondition(FACTORY, case)
    return case

"""Runs Schemathesis against a temporary API with demo data, and fails on any 5xx response."""

import argparse
import json
import math
import os
import signal
import subprocess
import sys
from contextlib import closing
from dataclasses import dataclass
from typing import Any

from dev.config import API_DIRECTORY, REPOSITORY_DIRECTORY
from dev.demo_data import load_demo_data_once
from dev.errors import exit_on_setup_error
from dev.fuzzing.preconditions import MONEY_PRECONDITIONS
from dev.fuzzing.realistic_values import RecordIds, build_realistic_document, load_record_ids
from dev.isolated_environment import IsolatedEnvironment, create_isolated_environment
from dev.ports import LOOPBACK_HOST, find_free_port
from dev.stack import parse_server_environment, start_api
from roostdesk.resources import Resources

OPENAPI_PATH = REPOSITORY_DIRECTORY / "packages" / "contracts" / "openapi.json"


@dataclass(frozen=True)
class FuzzingPass:
    document: dict[str, Any]
    hooks_module: str
    options: list[str]
    time_ratio: float


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run test:fuzz --", description=__doc__)
    parser.add_argument("--seed", type=int, default=1, help="selects the generated requests")
    parser.add_argument("--seconds", type=int, default=110, help="the time for all passes")
    return parser.parse_args()


def list_passes(record_ids: RecordIds) -> list[FuzzingPass]:
    document = json.loads(OPENAPI_PATH.read_text())
    realistic_document = build_realistic_document(document, record_ids)
    return [
        # Nearly all of these requests end in 404 or 422, which is no cause for a warning.
        FuzzingPass(document, "dev.fuzzing.hooks", ["--warnings=off"], time_ratio=0.25),
        FuzzingPass(
            realistic_document,
            "dev.fuzzing.realistic_hooks",
            ["--mode=positive", *(f"--include-name={name}" for name in MONEY_PRECONDITIONS)],
            time_ratio=0.4,
        ),
        FuzzingPass(
            realistic_document,
            "dev.fuzzing.realistic_hooks",
            ["--mode=positive", *(f"--exclude-name={name}" for name in MONEY_PRECONDITIONS)],
            time_ratio=0.35,
        ),
    ]


def run_schemathesis(
    fuzzing_pass: FuzzingPass, environment: IsolatedEnvironment, *, total_seconds: int
) -> int:
    document_path = environment.data_directory / "openapi.json"
    document_path.write_text(json.dumps(fuzzing_pass.document))
    return subprocess.call(
        [
            sys.executable,
            "-m",
            "schemathesis.cli",
            "run",
            document_path,
            "--checks=not_a_server_error",
            "--phases=fuzzing",
            "--generation-database=none",
            "--generation-with-security-parameters=false",
            "--suppress-health-check=all",
            "--no-shrink",
            f"--url={environment.variables['FUZZED_API_URL']}",
            f"--seed={environment.variables['FUZZING_SEED']}",
            f"--max-time={math.ceil(total_seconds * fuzzing_pass.time_ratio)}",
            *fuzzing_pass.options,
        ],
        cwd=environment.data_directory,
        env={
            **os.environ,
            **environment.variables,
            "NO_PROXY": LOOPBACK_HOST,
            "PYTHONPATH": str(API_DIRECTORY),
            "SCHEMATHESIS_HOOKS": fuzzing_pass.hooks_module,
        },
    )


def main() -> None:
    arguments = parse_arguments()
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    with create_isolated_environment(purpose="fuzzing") as environment:
        with closing(Resources(parse_server_environment(environment.variables))) as resources:
            load_demo_data_once(resources)
            record_ids = load_record_ids(resources, seed=arguments.seed)
        port = find_free_port()
        environment.variables.update(
            FUZZED_API_URL=f"http://{LOOPBACK_HOST}:{port}",
            FUZZED_PROPERTY_ID=record_ids.property_id,
            FUZZING_SEED=str(arguments.seed),
        )
        with start_api("roostdesk.main:create_app", environment.variables, port=port):
            exit_statuses = [
                run_schemathesis(fuzzing_pass, environment, total_seconds=arguments.seconds)
                for fuzzing_pass in list_passes(record_ids)
            ]
    sys.exit(any(exit_statuses))


if __name__ == "__main__":
    with exit_on_setup_error():
        main()

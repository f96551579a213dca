"""Runs Schemathesis against a temporary API with demo data, and fails on any 5xx response."""

import argparse
import json
import os
import signal
import subprocess
import sys
from contextlib import closing
from typing import Any

from dev.config import API_DIRECTORY, REPOSITORY_DIRECTORY
from dev.demo_data import load_demo_data_once
from dev.errors import exit_on_setup_error
from dev.fuzzing.realistic_values import build_realistic_document, load_record_ids
from dev.isolated_environment import IsolatedEnvironment, create_isolated_environment
from dev.ports import LOOPBACK_HOST, find_free_port
from dev.stack import parse_server_environment, start_api
from roostdesk.resources import Resources

OPENAPI_PATH = REPOSITORY_DIRECTORY / "packages" / "contracts" / "openapi.json"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run test:fuzz --", description=__doc__)
    parser.add_argument("--seed", type=int, default=1, help="selects the generated requests")
    parser.add_argument("--seconds", type=int, default=105, help="the time for both passes")
    return parser.parse_args()


def run_schemathesis(
    document: dict[str, Any], environment: IsolatedEnvironment, *options: str
) -> int:
    document_path = environment.data_directory / "openapi.json"
    document_path.write_text(json.dumps(document))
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
            *options,
        ],
        cwd=environment.data_directory,
        env={
            **os.environ,
            **environment.variables,
            "NO_PROXY": LOOPBACK_HOST,
            "PYTHONPATH": str(API_DIRECTORY),
            "SCHEMATHESIS_HOOKS": "dev.fuzzing.hooks",
        },
    )


def main() -> None:
    arguments = parse_arguments()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    document = json.loads(OPENAPI_PATH.read_text())

    with create_isolated_environment(purpose="fuzzing") as environment:
        with closing(Resources(parse_server_environment(environment.variables))) as resources:
            load_demo_data_once(resources)
            record_ids = load_record_ids(resources, seed=arguments.seed)
        environment.variables["FUZZED_PROPERTY_ID"] = record_ids.property_id

        port = find_free_port()
        options = [f"--url=http://{LOOPBACK_HOST}:{port}", f"--seed={arguments.seed}"]
        with start_api("roostdesk.main:create_app", environment.variables, port=port):
            exit_statuses = [
                # Nearly all of these requests end in 404 or 422, which is no cause for a warning.
                run_schemathesis(
                    document,
                    environment,
                    *options,
                    f"--max-time={arguments.seconds // 3}",
                    "--warnings=off",
                ),
                run_schemathesis(
                    build_realistic_document(document, record_ids),
                    environment,
                    *options,
                    f"--max-time={arguments.seconds * 2 // 3}",
                    "--mode=positive",
                ),
            ]
    sys.exit(any(exit_statuses))


if __name__ == "__main__":
    with exit_on_setup_error():
        main()

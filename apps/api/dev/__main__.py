"""Runs the API, the worker and the fake mail and marketplace servers on demo data."""

import argparse
import signal
import sys
import time
from collections.abc import Sequence
from contextlib import ExitStack, closing
from dataclasses import astuple
from functools import partial

from dev.config import DevSettings, load_or_create_secrets
from dev.databases import migrate_database
from dev.demo_data import load_demo_data_once
from dev.demo_data.portfolio import DEMO_MEMBERS
from dev.errors import exit_on_setup_error
from dev.fake_mail import FakeMailServer, MailMessage
from dev.fake_marketplace import FakeMarketplaceServer
from dev.marketplace_data import load_labels, restore_listing
from dev.ports import LOOPBACK_HOST, Ports, derive_ports, require_free_ports
from dev.processes import require_running
from dev.stack import build_server_environment, parse_server_environment, start_api, start_worker
from dev.storage import Storage, create_persistent_storage, create_temporary_storage
from roostdesk.resources import Resources

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
PROCESS_POLL_INTERVAL_SECONDS = 0.5
# The API listens on every interface so that a phone on the same network reaches it.
DEVELOPMENT_API_OPTIONS = ("--host=0.0.0.0", "--reload", "--reload-dir=src")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    modes = parser.add_mutually_exclusive_group()
    modes.add_argument(
        "--check", action="store_true", help="check every port, create the databases and exit"
    )
    modes.add_argument(
        "--temporary", action="store_true", help="use loopback and databases dropped at exit"
    )
    return parser.parse_args()


def handle_stop_signal(_signal_number: int, _frame: object) -> None:
    # The terminal and the parent process both signal. A second signal must not abort the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def print_sign_in_code(message: MailMessage) -> None:
    if message.sign_in_code:
        print(f"Sign-in code for {message.recipient}: {message.sign_in_code}", flush=True)


def print_summary(*, api_base_url: str, marketplace_url: str) -> None:
    print("\nThe server is ready.\n")
    print(f"  API                    {api_base_url}")
    print(f"  Marketplace and mail   {marketplace_url}\n")
    print("Demo logins. Each sign-in code is printed here.\n")
    for member in DEMO_MEMBERS:
        print(f"  {member.email:<23}{member.name}, {member.role}")
    print(flush=True)


def run_server(storage: Storage, ports: Ports, *, api_options: Sequence[str] = ()) -> None:
    require_free_ports([ports.api, ports.marketplace, ports.inbox, ports.smtp])
    migrate_database(storage.database_url)
    secrets = load_or_create_secrets(storage.data_directory)
    api_base_url = f"http://{LOOPBACK_HOST}:{ports.api}"

    with ExitStack() as stack:
        mail_server = stack.enter_context(
            FakeMailServer(
                smtp_port=ports.smtp, http_port=ports.inbox, on_message=print_sign_in_code
            )
        )
        marketplace = stack.enter_context(
            FakeMarketplaceServer(
                secret=secrets.marketplace_secret,
                port=ports.marketplace,
                api_base_url=api_base_url,
                mail_server=mail_server,
                load_labels=partial(load_labels, storage.database_url),
            )
        )
        environment = build_server_environment(
            database_url=storage.database_url,
            jwt_secret=secrets.jwt_secret,
            data_directory=storage.data_directory,
            mail_server=mail_server,
            marketplace=marketplace,
        )
        with closing(Resources(parse_server_environment(environment))) as resources:
            load_demo_data_once(resources)
        restore_listing(storage.database_url, marketplace)
        worker = stack.enter_context(
            start_worker(
                environment,
                broker_database_url=storage.broker_database_url,
                schedule_path=storage.data_directory / "beat-schedule",
            )
        )
        api = stack.enter_context(
            start_api(
                "dev.api:create_app_with_cors", environment, port=ports.api, options=api_options
            )
        )
        print_summary(api_base_url=api_base_url, marketplace_url=marketplace.url)
        while True:
            require_running(api, name="The API")
            require_running(worker, name="The Celery worker")
            time.sleep(PROCESS_POLL_INTERVAL_SECONDS)


def main() -> None:
    arguments = parse_arguments()
    settings = DevSettings()
    ports = derive_ports(settings.port_base)
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)

    if arguments.check:
        require_free_ports(astuple(ports))
        create_persistent_storage(settings.database_url)
    elif arguments.temporary:
        with create_temporary_storage(settings.database_url) as storage:
            run_server(storage, ports)
    else:
        storage = create_persistent_storage(settings.database_url)
        run_server(storage, ports, api_options=DEVELOPMENT_API_OPTIONS)


if __name__ == "__main__":
    with exit_on_setup_error():
        main()

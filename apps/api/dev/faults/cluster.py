"""The production topology on loopback: Redis, two API processes, two workers and one beat."""

import os
import shutil
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from dev.errors import SetupError
from dev.isolated_environment import IsolatedEnvironment
from dev.polling import wait_until
from dev.ports import LOOPBACK_HOST, find_free_port, is_port_listening

API_PROCESS_COUNT = 2
WORKER_COUNT = 2

API_COMMAND = [sys.executable, "-m", "uvicorn", "--factory", "roostdesk.main:create_app"]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app=roostdesk.worker"]
# Without persistence, a restart loses every queued task.
REDIS_COMMAND = ["redis-server", "--bind", LOOPBACK_HOST, "--save", "", "--appendonly", "no"]


class ChildProcess:
    """A command that can be killed and started again. Signals go only to its own process id."""

    def __init__(
        self, command: Sequence[str], environment: IsolatedEnvironment, log_file: BinaryIO
    ) -> None:
        self._command = command
        self._environment = environment
        self._log_file = log_file
        self.start()

    def start(self) -> None:
        self._process = subprocess.Popen(
            self._command,
            cwd=self._environment.data_directory,
            env={**os.environ, **self._environment.variables},
            stdin=subprocess.DEVNULL,
            stdout=self._log_file,
            stderr=subprocess.STDOUT,
        )

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    def require_running(self) -> None:
        if self._process.poll() is not None:
            raise SetupError(
                f"`{' '.join(self._command)}` exited with status {self._process.returncode}: "
                f"see {self._log_file.name}."
            )


@dataclass(frozen=True)
class Cluster:
    environment: IsolatedEnvironment
    api_ports: list[int]
    api_processes: list[ChildProcess]
    workers: list[ChildProcess]
    beat: ChildProcess
    redis: ChildProcess

    @property
    def api_base_urls(self) -> list[str]:
        return [f"http://{LOOPBACK_HOST}:{port}" for port in self.api_ports]

    def require_all_running(self) -> None:
        for process in [*self.api_processes, *self.workers, self.beat, self.redis]:
            process.require_running()

    def is_accepting_requests(self) -> bool:
        self.require_all_running()
        return all(map(is_port_listening, self.api_ports))


@contextmanager
def start_cluster(environment: IsolatedEnvironment, *, log_path: Path) -> Iterator[Cluster]:
    if shutil.which("redis-server") is None:
        raise SetupError("The fault test starts its own Redis: install redis-server.")
    redis_port = find_free_port()
    api_ports = [find_free_port() for _ in range(API_PROCESS_COUNT)]
    environment.variables["CELERY_BROKER_URL"] = f"redis://{LOOPBACK_HOST}:{redis_port}"
    log_path.parent.mkdir(parents=True, exist_ok=True)

    with log_path.open("wb") as log_file, ExitStack() as stack:

        def start_process(*command: str) -> ChildProcess:
            process = ChildProcess(command, environment, log_file)
            stack.callback(process.kill)
            return process

        cluster = Cluster(
            environment=environment,
            redis=start_process(*REDIS_COMMAND, "--port", str(redis_port)),
            api_ports=api_ports,
            api_processes=[
                start_process(
                    *API_COMMAND, f"--host={LOOPBACK_HOST}", f"--port={port}", "--no-access-log"
                )
                for port in api_ports
            ],
            # The solo pool forks no child that a kill would leave behind.
            workers=[
                start_process(*CELERY_COMMAND, "worker", "--pool=solo", f"--hostname=worker{index}")
                for index in range(WORKER_COUNT)
            ],
            beat=start_process(*CELERY_COMMAND, "beat"),
        )
        wait_until(cluster.is_accepting_requests, description="the API processes to start")
        yield cluster

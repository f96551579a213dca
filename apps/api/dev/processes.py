"""Runs `python -m <arguments>` in the server's directory."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager

from dev.config import API_DIRECTORY
from dev.errors import SetupError

STOP_TIMEOUT_SECONDS = 10

Process = subprocess.Popen[bytes]


@contextmanager
def start_module(arguments: Sequence[str], environment: Mapping[str, str]) -> Iterator[Process]:
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=API_DIRECTORY,
        env={**os.environ, **environment},
        stdin=subprocess.DEVNULL,
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def require_running(process: Process, *, name: str) -> None:
    if process.poll() is not None:
        raise SetupError(f"{name} exited with status {process.returncode}: see its output above.")

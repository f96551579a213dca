"""Port numbers derived from PORT_BASE. The TypeScript tooling reads the same ports.json."""

import json
import socket
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from dev.errors import SetupError

LOOPBACK_HOST = "127.0.0.1"

_PORT_LAYOUT = json.loads(Path(__file__).with_name("ports.json").read_text())
DEFAULT_PORT_BASE: int = _PORT_LAYOUT["defaultBase"]


@dataclass(frozen=True)
class Ports:
    api: int
    preview: int
    marketplace: int
    inbox: int
    smtp: int
    metro: int


def derive_ports(port_base: int) -> Ports:
    return Ports(**{name: port_base + offset for name, offset in _PORT_LAYOUT["offsets"].items()})


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


def require_free_ports(ports: Iterable[int]) -> None:
    for port in ports:
        if is_port_listening(port):
            raise SetupError(
                f"Port {port} is in use: stop the program that listens on it, "
                "or set another PORT_BASE in .env."
            )

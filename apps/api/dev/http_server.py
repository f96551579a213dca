import socket
import threading
from typing import Self

import uvicorn
from starlette.types import ASGIApp

from dev.polling import wait_until
from dev.ports import LOOPBACK_HOST


class BackgroundHttpServer:
    """Context manager that serves `app` on loopback from a thread. Port 0 is ephemeral."""

    def __init__(self, app: ASGIApp, *, port: int) -> None:
        listener = socket.create_server((LOOPBACK_HOST, port))
        self.url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        self._server = uvicorn.Server(uvicorn.Config(app, log_config=None, log_level="warning"))
        self._thread = threading.Thread(target=self._server.run, args=([listener],), daemon=True)

    def __enter__(self) -> Self:
        self._thread.start()
        wait_until(lambda: self._server.started, description=f"{self.url} to start")
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self._server.should_exit = True
        self._thread.join()

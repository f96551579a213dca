from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from roostdesk.main import create_app


def create_app_with_cors() -> ASGIApp:
    """Admit the browser preview. Wrapping the whole app puts the headers on 500 responses too."""
    return CORSMiddleware(
        create_app(),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

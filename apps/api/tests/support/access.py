"""The rows of the role × operation test. Each module of tests/access/rows exports `ROWS`."""

from collections.abc import Callable
from dataclasses import dataclass
from importlib import import_module
from pathlib import Path

from roostdesk.models import Role

ROWS_DIRECTORY = Path(__file__).parents[1] / "access" / "rows"
# The minimum_role of an operation that needs a token but no membership.
ANY_USER = None


@dataclass(frozen=True)
class AccessRow:
    """The lowest role that may call an operation on the `property_` fixture.

    The parameters of `build_request` are fixture names. It returns the options of a request that
    succeeds (`json`, `params`, `data`, `files`), and under `id` the path parameter.
    """

    operation_id: str
    minimum_role: Role | None
    build_request: Callable[..., dict] = lambda: {}


def build_property_query(property_):
    return {"params": {"propertyId": property_["id"]}}


def load_access_rows():
    return [
        row
        for path in sorted(ROWS_DIRECTORY.glob("*.py"))
        for row in import_module(f"tests.access.rows.{path.stem}").ROWS
    ]

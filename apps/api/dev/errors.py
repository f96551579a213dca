import sys
from collections.abc import Iterator
from contextlib import contextmanager


class SetupError(Exception):
    """A fault in the local setup. The message is one line that states the remedy."""


@contextmanager
def exit_on_setup_error() -> Iterator[None]:
    try:
        yield
    except SetupError as error:
        sys.exit(str(error))

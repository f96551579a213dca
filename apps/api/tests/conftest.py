"""Loads each module of tests/support as a plugin, so that its fixtures need no import."""

from pathlib import Path

import pytest

pytest_plugins = [
    f"tests.support.{path.stem}"
    for path in sorted(Path(__file__).with_name("support").glob("*.py"))
]
pytest.register_assert_rewrite(*pytest_plugins)

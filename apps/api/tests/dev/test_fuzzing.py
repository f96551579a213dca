from dev.fuzzing.preconditions import PRECONDITIONS
from roostdesk.main import build_api


def test_each_precondition_names_an_operation():
    paths = build_api().openapi()["paths"]

    operation_names = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert PRECONDITIONS.keys() - operation_names == set()

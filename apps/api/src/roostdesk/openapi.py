"""Prints the OpenAPI document: python -m roostdesk.openapi"""

import json

from roostdesk.main import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))

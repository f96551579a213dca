"""Prints the OpenAPI document: python -m roostdesk.openapi"""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from roostdesk.core.errors import list_error_classes
from roostdesk.main import build_api
from roostdesk.modules.events.schemas import AuthenticationMessage, EventMessage


def build_error_code_schema() -> dict[str, Any]:
    """The app's translations are checked against these codes and their reason templates."""
    error_classes = sorted(list_error_classes(), key=lambda error_class: error_class.code)
    return {
        "type": "string",
        "title": "ErrorCode",
        "description": "The values of an error's code. A later server version may add more.",
        "enum": [error_class.code for error_class in error_classes],
        "x-enum-descriptions": [error_class.reason for error_class in error_classes],
    }


def build_document() -> dict[str, Any]:
    """Add the schemas that no path refers to: the WebSocket's messages and the error codes."""
    document = build_api().openapi()
    _, message_schemas = models_json_schema(
        [(AuthenticationMessage, "validation"), (EventMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = message_schemas["$defs"] | document["components"]["schemas"]
    schemas["ErrorCode"] = build_error_code_schema()
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2))

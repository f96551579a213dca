"""Prints the OpenAPI document: python -m roostdesk.openapi"""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from roostdesk.main import build_api
from roostdesk.modules.events.schemas import AuthenticationMessage, EventMessage


def build_document() -> dict[str, Any]:
    """Add the WebSocket's messages, which no path refers to, so that the app gets their types."""
    document = build_api().openapi()
    _, message_schemas = models_json_schema(
        [(AuthenticationMessage, "validation"), (EventMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = message_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2))

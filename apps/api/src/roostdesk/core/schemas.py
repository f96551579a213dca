"""Base class of request and response bodies: snake_case in Python, camelCase in JSON."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """Response fields have no defaults, so that the OpenAPI file marks each as required."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(Schema):
    code: str
    reason: str
    params: dict[str, str]
    field_name: str | None = None

"""Responses that carry an .xlsx file."""

from typing import Any

from fastapi import Response

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

# The `responses` argument of a route that returns build_workbook_response.
WORKBOOK_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


def build_workbook_response(content: bytes, *, file_stem: str) -> Response:
    """`file_stem` is written into a header, so it must not hold text from a user."""
    headers = {"Content-Disposition": f'attachment; filename="{file_stem}.xlsx"'}
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers=headers)

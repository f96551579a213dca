import csv
from io import BytesIO, StringIO

from openpyxl import Workbook

from tests.support.http import parse_response

HEADER_BY_FIELD = {
    "room": "Room",
    "floor": "Floor",
    "bed": "Bed",
    "name": "Tenant name",
    "phone": "Phone",
    "check_in": "Check-in date",
    "rent": "Rent",
    "advance": "Advance held",
    "outstanding": "Outstanding",
}
HEADER = list(HEADER_BY_FIELD.values())
TENANT_CELLS = ["101", "1", "A", "Rohan Iyer", "9000000001", "2026-03-02", "9000", "18000", "4500"]


def build_row(**overrides):
    return list((dict(zip(HEADER_BY_FIELD, TENANT_CELLS, strict=True)) | overrides).values())


def build_vacant_row(**overrides):
    empty_cells = dict.fromkeys(["name", "phone", "check_in", "advance", "outstanding"], "")
    return build_row(**empty_cells | overrides)


def build_tenant_rows(row_count):
    """Return rows for distinct tenants, four to a room."""
    return [
        build_row(room=f"R{index // 4}", bed="ABCD"[index % 4], phone=str(9_100_000_000 + index))
        for index in range(row_count)
    ]


def build_csv(rows, *, delimiter=",", encoding="utf-8"):
    buffer = StringIO()
    csv.writer(buffer, delimiter=delimiter).writerows(rows)
    return buffer.getvalue().encode(encoding)


def build_xlsx(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_import_request(property_, content, **overrides):
    fields = {"propertyId": property_["id"], "firstBillingPeriod": "2027-02"}
    return {"data": fields | overrides, "files": {"file": ("register", content)}}


def post_import(client, property_, content, **overrides):
    return client.post("/imports/tenants", **build_import_request(property_, content, **overrides))


def import_rows(client, property_, rows, **overrides):
    return parse_response(post_import(client, property_, build_csv([HEADER, *rows]), **overrides))

"""The empty register that an owner fills in."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font

from roostdesk.modules.imports.columns import Column

TEXT_FORMAT = "@"
COLUMN_WIDTH = 18
GUIDE_WIDTH = 80

# The text format stops a spreadsheet from shortening a phone number or reading "1-2" as a date.
NUMBER_FORMAT_BY_COLUMN = {
    Column.ROOM: TEXT_FORMAT,
    Column.BED: TEXT_FORMAT,
    Column.PHONE: TEXT_FORMAT,
    # As text, 03/04/2026 stays day first in a spreadsheet that is set to US dates.
    Column.CHECK_IN_DATE: TEXT_FORMAT,
}

GUIDE_ROWS = [
    (Column.ROOM, "101", "Write one row for each bed. Missing rooms and beds are created."),
    (Column.FLOOR, "1", "Optional. 0 is the ground floor."),
    (Column.BED, "A", "Optional for a tenant. For a vacant bed, fill in Room, Bed and Rent only."),
    (Column.TENANT_NAME, "Rohan Iyer", "Leave it empty for a vacant bed."),
    (Column.PHONE, "90000 00001", "10 digits."),
    (Column.CHECK_IN_DATE, "25/11/2026", "The day comes first."),
    (Column.RENT, "9,000", "The monthly rent."),
    (Column.ADVANCE_HELD, "18,000", "The deposit that you hold. Leave it empty if there is none."),
    (Column.OUTSTANDING, "4,500", "What the tenant owes today. Leave it empty if all is paid."),
]


def build_template() -> bytes:
    """The examples are on a second sheet, so that none is imported as a tenant."""
    workbook = Workbook()
    register_sheet = workbook.worksheets[0]
    register_sheet.title = "Register"
    register_sheet.append([column.value for column in Column])
    register_sheet.freeze_panes = "A2"
    for letter, column in zip("ABCDEFGHI", Column, strict=True):
        dimension = register_sheet.column_dimensions[letter]
        dimension.width = COLUMN_WIDTH
        dimension.number_format = NUMBER_FORMAT_BY_COLUMN.get(column, "General")

    guide_sheet = workbook.create_sheet("How to fill it in")
    guide_sheet.append(["Column", "Example", "Note"])
    for column, example, note in GUIDE_ROWS:
        guide_sheet.append([column.value, example, note])
    for letter, width in {"A": COLUMN_WIDTH, "B": COLUMN_WIDTH, "C": GUIDE_WIDTH}.items():
        guide_sheet.column_dimensions[letter].width = width

    for cell in (*register_sheet[1], *guide_sheet[1]):
        cell.font = Font(bold=True)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()

"""Parses a table into the rows of a register, without the database."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any

from openpyxl.cell.cell import ERROR_CODES

from roostdesk.core.errors import ApiError, TextTooLongError
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.modules.existing_tenants.rows import ExistingTenant
from roostdesk.modules.existing_tenants.service import validate_check_in_date
from roostdesk.modules.imports import cells, errors
from roostdesk.modules.imports.columns import REQUIRED_COLUMNS, Column, find_column
from roostdesk.modules.imports.dates import parse_date
from roostdesk.modules.imports.errors import RowError
from roostdesk.modules.imports.tables import Table, TableRow

BLANK_PATTERN = re.compile(r"(?:₹ ?)?[-–—]*|nil|null|none|n/a|n\.?a\.?", re.IGNORECASE)
VACANT_PATTERN = re.compile(r"\(?(?:vacant|empty|available|खाली)\)?", re.IGNORECASE)
TOTAL_PATTERN = re.compile(r"(?:(?:grand |sub ?)?totals?|कुल) ?:?", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class RegisterRow:
    """One bed. `tenant` is None if it is vacant."""

    number: int
    room_number: str
    floor: int | None
    bed_label: str | None
    rent: Decimal
    tenant: ExistingTenant | None

    @property
    def room_key(self) -> str:
        return self.room_number.lower()


@dataclass
class Register:
    header: TableRow
    index_by_column: dict[Column, int] = field(default_factory=dict)
    unused_column_names: list[str] = field(default_factory=list)
    rows: list[RegisterRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)

    def get_column_name(self, column: Column) -> str:
        """Return the file's own header for `column`, or the template's if the file has none."""
        index = self.index_by_column.get(column)
        return column.value if index is None else self.header.cells[index]

    def add_error(self, row_number: int, column: Column, cause: ApiError) -> None:
        self.errors.append(RowError(row_number, self.get_column_name(column), cause))


def parse_check_in_date(text: str) -> date:
    check_in_date = parse_date(text)
    validate_check_in_date(check_in_date)
    return check_in_date


PARSER_BY_COLUMN: dict[Column, Callable[[str], object]] = {
    Column.ROOM: cells.parse_room_number,
    Column.FLOOR: cells.parse_floor,
    Column.BED: cells.parse_bed_label,
    Column.TENANT_NAME: str,
    Column.PHONE: cells.parse_phone,
    Column.CHECK_IN_DATE: parse_check_in_date,
    Column.RENT: cells.parse_rent,
    Column.ADVANCE_HELD: cells.parse_balance,
    Column.OUTSTANDING: cells.parse_balance,
}
IDENTITY_COLUMNS = (Column.TENANT_NAME, Column.PHONE, Column.CHECK_IN_DATE)
BALANCE_COLUMNS = (Column.ADVANCE_HELD, Column.OUTSTANDING)
# Without a label, a repeated import could not tell whether the vacant bed already exists.
VACANT_BED_COLUMNS = (Column.ROOM, Column.BED, Column.RENT)
# The limit of the longest field, the tenant's name.
MAX_CELL_LENGTH = 80


def parse_register(table: Table) -> Register:
    register = _parse_header(table.header)
    if register.errors:
        return register
    for row in table.rows:
        if len(row.cells) > len(table.header.cells):
            last_column = max(register.index_by_column, key=register.index_by_column.__getitem__)
            register.add_error(row.number, last_column, errors.ExtraCellsError())
        elif row.cells != table.header.cells:
            _parse_row(register, row)
    return register


def _parse_header(header: TableRow) -> Register:
    register = Register(header)
    for index, name in enumerate(header.cells):
        column = find_column(name)
        if column is None:
            if name:
                register.unused_column_names.append(name[:MAX_CELL_LENGTH])
        elif column in register.index_by_column:
            cause = errors.DuplicateColumnError(other=register.get_column_name(column))
            register.errors.append(RowError(header.number, name, cause))
        else:
            register.index_by_column[column] = index
    for column in REQUIRED_COLUMNS:
        if column not in register.index_by_column:
            register.add_error(header.number, column, errors.MissingColumnError())
    return register


def _parse_row(register: Register, row: TableRow) -> None:
    """Append `row` to register.rows, or one error per invalid cell to register.errors."""
    text_by_column = _get_filled_cells(register, row)
    if not text_by_column or (Column.PHONE not in text_by_column and _has_total_label(row)):
        return

    values: dict[Column, Any] = {}
    error_by_column: dict[Column, ApiError] = {}
    for column, text in text_by_column.items():
        try:
            values[column] = _parse_cell(column, text)
        except ApiError as error:
            error_by_column[column] = error.with_traceback(None)

    has_identity = any(column in text_by_column for column in IDENTITY_COLUMNS)
    has_tenant = has_identity or any(values.get(column) for column in BALANCE_COLUMNS)
    for column in REQUIRED_COLUMNS if has_tenant else VACANT_BED_COLUMNS:
        if column not in text_by_column:
            error_by_column[column] = errors.EmptyCellError()

    for column, cause in error_by_column.items():
        register.add_error(row.number, column, cause)
    if not error_by_column:
        register.rows.append(
            RegisterRow(
                number=row.number,
                room_number=values[Column.ROOM],
                floor=values.get(Column.FLOOR),
                bed_label=values.get(Column.BED),
                rent=values[Column.RENT],
                tenant=_build_tenant(values) if has_tenant else None,
            )
        )


def _get_filled_cells(register: Register, row: TableRow) -> dict[Column, str]:
    text_by_column = {
        column: row.cells[index]
        for column, index in register.index_by_column.items()
        if index < len(row.cells) and not BLANK_PATTERN.fullmatch(row.cells[index])
    }
    if VACANT_PATTERN.fullmatch(text_by_column.get(Column.TENANT_NAME, "")):
        del text_by_column[Column.TENANT_NAME]
    return text_by_column


def _has_total_label(row: TableRow) -> bool:
    return any(TOTAL_PATTERN.fullmatch(cell) for cell in row.cells)


def _parse_cell(column: Column, text: str) -> object:
    if text in ERROR_CODES:
        raise errors.FormulaError
    if len(text) > MAX_CELL_LENGTH:
        raise TextTooLongError(maximum=MAX_CELL_LENGTH)
    return PARSER_BY_COLUMN[column](text)


def _build_tenant(values: dict[Column, Any]) -> ExistingTenant:
    return ExistingTenant(
        name=values[Column.TENANT_NAME],
        phone=values[Column.PHONE],
        check_in_date=values[Column.CHECK_IN_DATE],
        rent=values[Column.RENT],
        advance_held=values.get(Column.ADVANCE_HELD, ZERO_AMOUNT),
        outstanding_amount=values.get(Column.OUTSTANDING, ZERO_AMOUNT),
    )

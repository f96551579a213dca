"""Writes the rows of a statement to a workbook, in memory that does not grow with their count."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import SQLColumnExpression
from sqlalchemy.orm import Session

from roostdesk.core.database import RowSelect
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.modules.exports.errors import ExportTooLargeError

# The app waits 60 seconds for a file. This many rows leave time for a busy server and the download.
MAX_ROW_COUNT = 30_000
FETCH_ROW_COUNT = 2000
XML_ILLEGAL_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
TOTALS_COLUMN_WIDTH = 22


class CellFormat(Enum):
    TEXT = "@"
    INTEGER = "0"
    DATE = "dd mmm yyyy"
    # Indian digit grouping, whatever the locale of the spreadsheet.
    AMOUNT = r"[>=10000000]##\,##\,##\,##0.00;[>=100000]##\,##\,##0.00;#,##0.00"


@dataclass(frozen=True)
class ExportColumn:
    header: str
    expression: SQLColumnExpression[Any]
    cell_format: CellFormat = CellFormat.TEXT
    width: int = 15
    has_total: bool = False


@dataclass(frozen=True)
class Export:
    """`statement` has the joins, conditions and order. `columns` replaces its select list."""

    title: str
    columns: Sequence[ExportColumn]
    statement: RowSelect


def build_workbook(session: Session, export: Export) -> Workbook:
    """Totals are on a second sheet, so that the first can be sorted, filtered and summed."""
    _validate_row_count(session, export.statement)
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(export.title)
    columns = export.columns
    for number, column in enumerate(columns, start=1):
        sheet.column_dimensions[get_column_letter(number)].width = column.width
    sheet.freeze_panes = "A2"
    sheet.append([_build_header_cell(sheet, column.header) for column in columns])

    # append writes a row at once, so all rows can share one styled cell per column.
    cells = [_build_cell(sheet, column.cell_format) for column in columns]
    totals = {index: ZERO_AMOUNT for index, column in enumerate(columns) if column.has_total}
    statement = export.statement.with_only_columns(*(column.expression for column in columns))
    row_count = 0
    for row in session.execute(statement, execution_options={"yield_per": FETCH_ROW_COUNT}):
        sheet.append([_fill_cell(cell, value) for cell, value in zip(cells, row, strict=True)])
        row_count += 1
        for index in totals:
            totals[index] += row[index]
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(columns))}{row_count + 1}"

    totals_sheet = workbook.create_sheet("Totals")
    for letter in "AB":
        totals_sheet.column_dimensions[letter].width = TOTALS_COLUMN_WIDTH
    total_cell = _build_cell(totals_sheet, CellFormat.AMOUNT)
    for index, total in totals.items():
        header_cell = _build_header_cell(totals_sheet, columns[index].header)
        totals_sheet.append([header_cell, _fill_cell(total_cell, total)])
    return workbook


def _validate_row_count(session: Session, statement: RowSelect) -> None:
    first_excess_row = statement.order_by(None).offset(MAX_ROW_COUNT).limit(1)
    if session.execute(first_excess_row).first():
        raise ExportTooLargeError(maximum=f"{MAX_ROW_COUNT:,}")


def _build_header_cell(sheet: Any, text: str) -> Cell:
    cell = WriteOnlyCell(sheet, text)
    cell.font = Font(bold=True)
    return cell


def _build_cell(sheet: Any, cell_format: CellFormat) -> Cell:
    cell = WriteOnlyCell(sheet)
    cell.number_format = cell_format.value
    return cell


def _fill_cell(cell: Cell, value: Any) -> Cell | None:
    if value is None:
        return None
    if isinstance(value, str):
        cell.value = XML_ILLEGAL_PATTERN.sub("", value)
        # openpyxl would store "=1+1" as a formula and "#N/A" as an error.
        cell.data_type = "s"
    else:
        cell.value = value
    return cell

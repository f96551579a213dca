"""Writes the rows of a statement to a workbook, without holding them all in memory."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import Enum
from io import BytesIO
from tempfile import TemporaryDirectory
from typing import Any

from sqlalchemy import SQLColumnExpression
from sqlalchemy.orm import Session
from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from roostdesk.core.database import RowSelect
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.modules.exports.errors import ExportTooLargeError

# The app waits 60 seconds for a file. This many rows leave time for a busy server and the download.
MAX_ROW_COUNT = 120_000
FETCH_ROW_COUNT = 1000
XML_ILLEGAL_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
TOTALS_COLUMN_WIDTH = 22
HEADER_STYLE = {"bold": True}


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


def build_workbook(session: Session, export: Export) -> bytes:
    """Totals are on a second sheet, so that the first can be sorted, filtered and summed."""
    _validate_row_count(session, export.statement)
    output = BytesIO()
    # In constant_memory mode, each finished row goes to a file in tmpdir.
    with (
        TemporaryDirectory() as row_directory,
        Workbook(output, {"constant_memory": True, "tmpdir": row_directory}) as workbook,
    ):
        total_by_header = _add_row_sheet(workbook, export, _stream_rows(session, export))
        _add_totals_sheet(workbook, total_by_header)
    return output.getvalue()


def _validate_row_count(session: Session, statement: RowSelect) -> None:
    first_excess_row = statement.order_by(None).offset(MAX_ROW_COUNT).limit(1)
    if session.execute(first_excess_row).first():
        raise ExportTooLargeError(maximum=f"{MAX_ROW_COUNT:,}")


def _stream_rows(session: Session, export: Export) -> Iterable[Sequence[Any]]:
    statement = export.statement.with_only_columns(
        *(column.expression for column in export.columns)
    )
    return session.execute(statement, execution_options={"yield_per": FETCH_ROW_COUNT})


def _add_row_sheet(
    workbook: Workbook, export: Export, rows: Iterable[Sequence[Any]]
) -> dict[str, Decimal]:
    """Return the sum of each column that has a total, by header."""
    columns = export.columns
    sheet = workbook.add_worksheet(export.title)
    header_format = workbook.add_format(HEADER_STYLE)
    for index, column in enumerate(columns):
        sheet.set_column(index, index, column.width)
        sheet.write_string(0, index, column.header, header_format)
    sheet.freeze_panes(1, 0)

    formats = [workbook.add_format({"num_format": column.cell_format.value}) for column in columns]
    totals = {index: ZERO_AMOUNT for index, column in enumerate(columns) if column.has_total}
    row_index = 0
    for row_index, row in enumerate(rows, start=1):
        _write_row(sheet, row_index, row, formats)
        for index in totals:
            totals[index] += row[index]
    sheet.autofilter(0, 0, row_index, len(columns) - 1)
    return {columns[index].header: total for index, total in totals.items()}


def _write_row(
    sheet: Worksheet, row_index: int, row: Sequence[Any], formats: Sequence[Format]
) -> None:
    for index, value in enumerate(row):
        if isinstance(value, str):
            # Worksheet.write would store "=1+1" as a formula and a URL as a link.
            sheet.write_string(row_index, index, XML_ILLEGAL_PATTERN.sub("", value), formats[index])
        elif isinstance(value, date):
            sheet.write_datetime(row_index, index, value, formats[index])
        elif value is not None:
            sheet.write_number(row_index, index, value, formats[index])


def _add_totals_sheet(workbook: Workbook, total_by_header: Mapping[str, Decimal]) -> None:
    sheet = workbook.add_worksheet("Totals")
    sheet.set_column(0, 1, TOTALS_COLUMN_WIDTH)
    formats = [
        workbook.add_format(HEADER_STYLE),
        workbook.add_format({"num_format": CellFormat.AMOUNT.value}),
    ]
    for row_index, row in enumerate(total_by_header.items()):
        _write_row(sheet, row_index, row, formats)

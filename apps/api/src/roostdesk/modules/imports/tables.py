"""Finds the register in a .csv or .xlsx file, and returns its cells as text."""

import csv
import math
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing, suppress
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from charset_normalizer import from_bytes
from openpyxl import Workbook, load_workbook
from openpyxl.cell import Cell, MergedCell
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import ARC_STYLE, MAX_ROW

from roostdesk.modules.imports import errors
from roostdesk.modules.imports.cells import format_cell
from roostdesk.modules.imports.columns import find_column

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 5 * MEGABYTE
MAX_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 64
# MAX_ROW_COUNT rows of 30 columns expand to about 7 MB.
MAX_EXPANDED_BYTES = 12 * MEGABYTE
# openpyxl streams a sheet, but loads the styles whole.
MAX_STYLES_BYTES = MEGABYTE
MAX_TITLE_ROW_COUNT = 20
MIN_HEADER_MATCH_COUNT = 3

ZIP_SIGNATURE = b"PK\x03\x04"
CSV_DELIMITERS = ",;\t|"
# In order of preference. The library's own ranking can read a UTF-8 "₹" as three cp1252 letters.
CSV_ENCODINGS = ["utf_8", "utf_32", "utf_16", "cp1252"]


@dataclass(frozen=True, slots=True)
class TableRow:
    """`number` is the one that a spreadsheet shows: it counts title rows and empty rows."""

    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    header: TableRow
    rows: list[TableRow]


def read_table(content: bytes) -> Table:
    """The content decides the format, since phones report file names and types unreliably."""
    if len(content) > MAX_FILE_BYTES:
        raise errors.FileTooLargeError(maximum=MAX_FILE_BYTES // MEGABYTE)
    table = _read_workbook(content) if content.startswith(ZIP_SIGNATURE) else _read_csv(content)
    if not table.rows:
        raise errors.EmptyRegisterError
    return table


def _read_csv(content: bytes) -> Table:
    matches = from_bytes(content, cp_isolation=CSV_ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda match: CSV_ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise errors.FileError
    text = str(match)
    # The delimiter is the one that splits some row into known column names.
    for delimiter in CSV_DELIMITERS:
        with suppress(csv.Error):
            records = csv.reader(StringIO(text, newline=""), delimiter=delimiter)
            if _find_header(_iterate_rows(records)) and (
                table := _find_table(_iterate_csv_records(text, delimiter))
            ):
                return table
    raise errors.HeaderNotFoundError


def _iterate_csv_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without strict, an unclosed quotation mark would absorb all later rows into one cell.
    records = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    record_count = 0
    try:
        for record in records:
            record_count += 1
            yield record
    except csv.Error:
        raise errors.MalformedQuotesError(row=record_count + 1) from None


def _read_workbook(content: bytes) -> Table:
    try:
        _validate_expanded_size(content)
        table_by_sheet_name = _read_sheets(content)
    except errors.FileError:
        raise
    except Exception as error:
        # A damaged file raises whatever zipfile, zlib, the XML parser or openpyxl meets first.
        raise errors.FileError from error

    filled_tables = {name: table for name, table in table_by_sheet_name.items() if table.rows}
    if len(filled_tables) > 1:
        raise errors.MultipleRegistersError(names=", ".join(filled_tables))
    if not table_by_sheet_name:
        raise errors.HeaderNotFoundError
    return next(iter((filled_tables or table_by_sheet_name).values()))


def _validate_expanded_size(content: bytes) -> None:
    """zipfile never yields more than a member's declared size, so the declared sizes suffice."""
    with ZipFile(BytesIO(content)) as archive:
        size_by_name = {member.filename: member.file_size for member in archive.infolist()}
    if (
        sum(size_by_name.values()) > MAX_EXPANDED_BYTES
        or size_by_name.get(ARC_STYLE, 0) > MAX_STYLES_BYTES
    ):
        raise errors.WorkbookTooLargeError


def _read_sheets(content: bytes) -> dict[str, Table]:
    # openpyxl reads either formulas or their results, and an absent result looks like no cell.
    with (
        _open_workbook(content, data_only=False) as formula_workbook,
        _open_workbook(content, data_only=True) as result_workbook,
    ):
        return {
            sheet.title: table
            for sheet in formula_workbook.worksheets
            if sheet.sheet_state == "visible"
            and (table := _find_table(_iterate_sheet_records(sheet, result_workbook[sheet.title])))
        }


def _open_workbook(content: bytes, *, data_only: bool) -> closing[Workbook]:
    return closing(
        load_workbook(BytesIO(content), read_only=True, data_only=data_only, keep_links=False)
    )


def _iterate_sheet_records(
    formula_sheet: Worksheet, result_sheet: Worksheet
) -> Iterator[list[object]]:
    # Explicit bounds override the sheet's declared size, which some programs get wrong.
    bounds = (1, MAX_ROW, 1, MAX_COLUMN_COUNT)
    formula_rows = formula_sheet.iter_rows(*bounds, values_only=True)
    for formulas, cells in zip(formula_rows, result_sheet.iter_rows(*bounds), strict=True):
        yield list(map(_get_result, formulas, cells)) if any(formulas) else []


def _get_result(formula: object, cell: Cell | MergedCell) -> object:
    """Return an error code for a formula that was never calculated, so it is not read as 0."""
    is_uncalculated = formula and cell.value is None and cell.data_type == "n"
    return "#N/A" if is_uncalculated else cell.value


def _find_table(records: Iterable[Sequence[object]]) -> Table | None:
    rows = _iterate_rows(records)
    header = _find_header(rows)
    if header is None:
        return None
    body_rows = list(islice(rows, MAX_ROW_COUNT + 1))
    if len(body_rows) > MAX_ROW_COUNT:
        raise errors.TooManyRowsError(maximum=f"{MAX_ROW_COUNT:,}")
    return Table(header, body_rows)


def _find_header(rows: Iterator[TableRow]) -> TableRow | None:
    """Consume `rows` up to and including the header."""
    for row in islice(rows, MAX_TITLE_ROW_COUNT + 1):
        if len({find_column(cell) for cell in row.cells} - {None}) >= MIN_HEADER_MATCH_COUNT:
            return row
    return None


def _iterate_rows(records: Iterable[Sequence[object]]) -> Iterator[TableRow]:
    """Yield the records that are not empty."""
    for number, values in enumerate(records, start=1):
        if any(values):
            yield TableRow(number, [format_cell(value) for value in values[:MAX_COLUMN_COUNT]])

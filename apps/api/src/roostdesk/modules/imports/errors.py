"""An error about the whole file fails the request. The others are listed per row, as RowErrors."""

from dataclasses import dataclass

from roostdesk.core.errors import ApiError


@dataclass(frozen=True, slots=True)
class RowError:
    row_number: int
    column_name: str
    cause: ApiError


class FileError(ApiError):
    code = "register_unreadable"
    reason = "We could not read this file. Save it as .xlsx or .csv, without a password."
    field_name = "file"


class FileTooLargeError(FileError):
    status_code = 413
    code = "register_too_large"
    reason = "This file is larger than {maximum} MB"


class WorkbookTooLargeError(FileError):
    code = "register_workbook_too_large"
    reason = "This workbook holds too much. Copy the register into a new file, or save it as .csv."


class TooManyRowsError(FileError):
    code = "register_too_many_rows"
    reason = "This file has more than {maximum} rows. Split it into smaller files."


class HeaderNotFoundError(FileError):
    code = "register_header_not_found"
    reason = (
        "We could not find column names such as Room, Tenant name and Phone."
        " Use an .xlsx or .csv file with the template's columns."
    )


class MultipleRegistersError(FileError):
    code = "register_multiple_sheets"
    reason = "The sheets {names} each hold a register. Keep one sheet in a file."


class EmptyRegisterError(FileError):
    code = "register_empty"
    reason = "This file has no rows below the column names"


class MalformedQuotesError(FileError):
    code = "register_malformed_quotes"
    reason = 'Row {row} has a quotation mark (") that is misplaced or not closed'


class MissingColumnError(ApiError):
    code = "register_missing_column"
    reason = "This column is missing. Add it, or give this name to the column that holds it."


class DuplicateColumnError(ApiError):
    code = "register_duplicate_column"
    reason = "This column and “{other}” mean the same. Rename or remove one of them."


class ExtraCellsError(ApiError):
    code = "register_extra_cells"
    reason = "This row has more cells than there are columns. Look for a comma in a name or amount."


class EmptyCellError(ApiError):
    code = "register_empty_cell"
    reason = "This cell is empty. Fill it in."


class FormulaError(ApiError):
    code = "register_formula_error"
    reason = "The formula in this cell has no result. Type the value instead."


class LabelIsDateError(ApiError):
    code = "register_label_is_date"
    reason = "The spreadsheet turned this into a date. Format the column as text and type it again."


class InvalidFloorError(ApiError):
    code = "register_invalid_floor"
    reason = "“{value}” is not a floor. Write a number, with 0 for the ground floor."


class InvalidPhoneError(ApiError):
    code = "register_invalid_phone"
    reason = "“{value}” is not a 10-digit phone number"


class TruncatedPhoneError(ApiError):
    code = "register_truncated_phone"
    reason = (
        "The spreadsheet shortened this phone number to {value}."
        " Format the column as text and type it again."
    )


class InvalidDateError(ApiError):
    code = "register_invalid_date"
    reason = "“{value}” is not a date. Write the day, month and year, like 25/11/2026."


class NonexistentDateError(ApiError):
    code = "register_nonexistent_date"
    reason = "There is no such date as {value}"


class MonthFirstDateError(ApiError):
    code = "register_month_first_date"
    reason = "{value} has the month first. Write every date in this file with the day first."


class InvalidAmountError(ApiError):
    code = "register_invalid_amount"
    reason = "“{value}” is not an amount. Write it like 9,000 or 9000.50."


class NegativeAmountError(ApiError):
    code = "register_negative_amount"
    reason = "{value} is below zero. Add money that was paid ahead to the advance held."


class DuplicateBedError(ApiError):
    code = "register_duplicate_bed"
    reason = "Bed {bed} is listed twice. It is also in row {row}."


class DuplicateTenantError(ApiError):
    code = "register_duplicate_tenant"
    reason = "Row {row} has the same phone number and check-in date"


class FloorMismatchError(ApiError):
    code = "register_floor_mismatch"
    reason = "Row {row} puts room {room} on another floor"


class BedTakenError(ApiError):
    code = "register_bed_not_available"
    reason = "Bed {bed} is already booked or blocked in Roostdesk"

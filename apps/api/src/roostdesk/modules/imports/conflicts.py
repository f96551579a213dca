"""Reports the rows of a register that contradict an earlier row."""

from datetime import date

from roostdesk.modules.imports import errors
from roostdesk.modules.imports.columns import Column
from roostdesk.modules.imports.register import Register, RegisterRow


def remove_conflicting_rows(register: Register) -> None:
    """Move each conflicting row from register.rows to register.errors."""
    _report_duplicate_beds(register)
    _report_duplicate_tenants(register)
    _report_floor_mismatches(register)
    invalid_row_numbers = {error.row_number for error in register.errors}
    register.rows = [row for row in register.rows if row.number not in invalid_row_numbers]


def _report_duplicate_beds(register: Register) -> None:
    first_row_by_bed: dict[tuple[str, str], RegisterRow] = {}
    for row in register.rows:
        if row.bed_label is None:
            continue
        first_row = first_row_by_bed.setdefault((row.room_key, row.bed_label.lower()), row)
        if first_row is not row:
            bed_name = f"{row.room_number} {row.bed_label}"
            cause = errors.DuplicateBedError(bed=bed_name, row=first_row.number)
            register.add_error(row.number, Column.BED, cause)


def _report_duplicate_tenants(register: Register) -> None:
    first_row_by_stay: dict[tuple[str, date], RegisterRow] = {}
    for row in register.rows:
        if row.tenant is None:
            continue
        first_row = first_row_by_stay.setdefault((row.tenant.phone, row.tenant.check_in_date), row)
        if first_row is not row:
            cause = errors.DuplicateTenantError(row=first_row.number)
            register.add_error(row.number, Column.PHONE, cause)


def _report_floor_mismatches(register: Register) -> None:
    first_row_by_room: dict[str, RegisterRow] = {}
    for row in register.rows:
        if row.floor is None:
            continue
        first_row = first_row_by_room.setdefault(row.room_key, row)
        if first_row.floor != row.floor:
            cause = errors.FloorMismatchError(room=row.room_number, row=first_row.number)
            register.add_error(row.number, Column.FLOOR, cause)

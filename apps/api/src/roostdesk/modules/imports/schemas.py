from datetime import date
from uuid import UUID

from fastapi import UploadFile

from roostdesk.core.fields import Amount, Period
from roostdesk.core.schemas import Schema


class TenantImportForm(Schema):
    """With dryRun, the response describes the import and nothing is saved."""

    file: UploadFile
    property_id: UUID
    first_billing_period: Period
    dry_run: bool = False


class ImportRowErrorResponse(Schema):
    """rowNumber and columnName are those that the user sees in the spreadsheet."""

    row_number: int
    column_name: str
    code: str
    reason: str
    params: dict[str, str]


class ImportedTenantResponse(Schema):
    tenant_name: str
    room_number: str
    bed_label: str
    check_in_date: date
    rent: Amount


class TenantImportResponse(Schema):
    """A file with an error saves nothing, so its counts and amounts are 0.

    errors holds the first 200 of errorCount errors. sampleTenants holds the first few tenants.
    """

    created_booking_count: int
    created_room_count: int
    created_bed_count: int
    skipped_row_count: int
    monthly_rent_amount: Amount
    advance_held_amount: Amount
    outstanding_amount: Amount
    sample_tenants: list[ImportedTenantResponse]
    unused_column_names: list[str]
    error_count: int
    errors: list[ImportRowErrorResponse]

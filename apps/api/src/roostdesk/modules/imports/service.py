"""Imports a tenant register: all of its rows, or none."""

from itertools import islice
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.database import discard_cached_plans
from roostdesk.core.money import add_amounts
from roostdesk.models import Bed, Booking, BookingStatus, Property, Room
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.existing_tenants.service import (
    add_existing_tenants,
    occupy_beds,
    validate_first_billing_period,
)
from roostdesk.modules.imports.conflicts import remove_conflicting_rows
from roostdesk.modules.imports.plan import ImportPlan, plan_import
from roostdesk.modules.imports.register import Register, parse_register
from roostdesk.modules.imports.schemas import (
    ImportedTenantResponse,
    ImportRowErrorResponse,
    TenantImportResponse,
)
from roostdesk.modules.imports.tables import read_table
from roostdesk.modules.inventory.batch import insert_rooms_and_beds

MAX_REPORTED_ERROR_COUNT = 200
SAMPLE_TENANT_COUNT = 3


def import_register(
    session: Session,
    *,
    actor: Actor,
    property_id: UUID,
    content: bytes,
    first_billing_period: str,
    is_dry_run: bool,
) -> TenantImportResponse:
    validate_first_billing_period(first_billing_period)
    register = parse_register(read_table(content))
    remove_conflicting_rows(register)

    # The lock serializes imports, so the second of two identical ones skips every tenant.
    property_ = get_record(session, Property, property_id, for_update=not is_dry_run)
    plan = _build_plan(session, register, property_id=property_id, for_update=not is_dry_run)
    if register.errors:
        return _build_response(register, ImportPlan())

    if not is_dry_run:
        discard_cached_plans(session)
        occupy_beds(session, beds=plan.tenant_by_bed.keys())
        insert_rooms_and_beds(session, rooms=plan.new_rooms, beds=plan.new_beds)
        add_existing_tenants(
            session,
            actor=actor,
            property_=property_,
            tenant_by_bed=plan.tenant_by_bed,
            first_billing_period=first_billing_period,
        )
    return _build_response(register, plan)


def _build_plan(
    session: Session, register: Register, *, property_id: UUID, for_update: bool
) -> ImportPlan:
    room_select = select(Room).where(Room.property_id == property_id, Room.archived_at.is_(None))
    bed_select = select(Bed).where(Bed.property_id == property_id, Bed.archived_at.is_(None))
    if for_update:
        room_select = room_select.order_by(Room.id).with_for_update(key_share=True)
        bed_select = bed_select.order_by(Bed.id).with_for_update(key_share=True)
    stay_select = select(Booking.tenant_phone, Booking.check_in_date).where(
        Booking.property_id == property_id, Booking.status != BookingStatus.CANCELLED
    )
    return plan_import(
        register,
        property_id=property_id,
        rooms=session.scalars(room_select).all(),
        beds=session.scalars(bed_select).all(),
        existing_stays={(phone, day) for phone, day in session.execute(stay_select)},
    )


def _build_response(register: Register, plan: ImportPlan) -> TenantImportResponse:
    tenants = plan.tenant_by_bed.values()
    row_errors = sorted(register.errors, key=lambda error: error.row_number)
    return TenantImportResponse(
        created_booking_count=len(tenants),
        created_room_count=len(plan.new_rooms),
        created_bed_count=len(plan.new_beds),
        skipped_row_count=plan.skipped_row_count,
        monthly_rent_amount=add_amounts(tenant.rent for tenant in tenants),
        advance_held_amount=add_amounts(tenant.advance_held for tenant in tenants),
        outstanding_amount=add_amounts(tenant.outstanding_amount for tenant in tenants),
        sample_tenants=[
            ImportedTenantResponse(
                tenant_name=tenant.name,
                room_number=plan.room_number_by_id[bed.room_id],
                bed_label=bed.label,
                check_in_date=tenant.check_in_date,
                rent=tenant.rent,
            )
            for bed, tenant in islice(plan.tenant_by_bed.items(), SAMPLE_TENANT_COUNT)
        ],
        unused_column_names=register.unused_column_names,
        error_count=len(row_errors),
        errors=[
            ImportRowErrorResponse(
                row_number=error.row_number,
                column_name=error.column_name,
                code=error.cause.code,
                reason=str(error.cause),
                params=error.cause.params,
            )
            for error in row_errors[:MAX_REPORTED_ERROR_COUNT]
        ],
    )

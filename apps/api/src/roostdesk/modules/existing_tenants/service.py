"""Adds tenants who already live in a property, with their balances and no past rent dues."""

from collections.abc import Iterable, Mapping
from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Session

from roostdesk.core.bulk_insert import insert_rows
from roostdesk.core.clock import format_period, get_today
from roostdesk.models import AuditEvent, Bed, BedStatus, Booking, Due, Payment, Property
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.billing.rent import generate_rent_dues
from roostdesk.modules.bookings.errors import BedNotAvailableError
from roostdesk.modules.existing_tenants import errors
from roostdesk.modules.existing_tenants.rows import ExistingTenant, Stay, TenantRows
from roostdesk.modules.inventory.beds import set_bed_status


def occupy_beds(session: Session, *, beds: Iterable[Bed]) -> None:
    """Each of `beds` is locked by the caller, or is not inserted yet."""
    for bed in beds:
        if bed.status is not BedStatus.VACANT:
            raise BedNotAvailableError
        set_bed_status(session, bed=bed, status=BedStatus.OCCUPIED)


def add_existing_tenants(
    session: Session,
    *,
    actor: Actor,
    property_: Property,
    tenant_by_bed: Mapping[Bed, ExistingTenant],
    first_billing_period: str,
) -> list[UUID]:
    """Create one active booking per bed, with one statement per table, and return their ids.

    The caller has passed each bed to occupy_beds.
    """
    validate_first_billing_period(first_billing_period)
    for tenant in tenant_by_bed.values():
        validate_check_in_date(tenant.check_in_date)

    stays = [Stay(tenant, bed_id=bed.id) for bed, tenant in tenant_by_bed.items()]
    rows = TenantRows(stays, property_, actor.user_id, first_billing_period)
    insert_rows(session, Booking, rows.iterate_bookings())
    insert_rows(session, Due, rows.iterate_dues())
    insert_rows(session, Payment, rows.iterate_payments())
    insert_rows(session, AuditEvent, rows.iterate_audit_events())

    booking_ids = [stay.booking_id for stay in stays]
    generate_rent_dues(session, booking_ids=booking_ids)
    return booking_ids


def validate_first_billing_period(period: str) -> None:
    today = get_today()
    if period not in (format_period(today), format_period(today + relativedelta(months=1))):
        raise errors.InvalidFirstBillingPeriodError


def validate_check_in_date(check_in_date: date) -> None:
    if check_in_date > get_today():
        raise errors.CheckInInFutureError

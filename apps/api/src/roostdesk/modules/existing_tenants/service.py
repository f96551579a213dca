"""Adds tenants who already live in a property, with their balances and no past rent dues."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Session

from roostdesk.core.bulk_insert import insert_rows
from roostdesk.core.clock import format_period, get_today
from roostdesk.models import (
    Bed,
    BedStatus,
    Property,
)
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.billing.rent import generate_rent_dues
from roostdesk.modules.bookings.errors import BedNotAvailableError
from roostdesk.modules.existing_tenants import errors
from roostdesk.modules.existing_tenants.rows import ExistingTenant, TenantRows
from roostdesk.modules.inventory.beds import set_bed_status


def add_existing_tenants(
    session: Session,
    *,
    actor: Actor,
    property_: Property,
    tenant_by_bed: Mapping[Bed, ExistingTenant],
    first_billing_period: str,
) -> list[UUID]:
    """Create one active booking per bed, with one statement per table, and return their ids.

    The caller has locked or has just added each bed.
    """
    validate_first_billing_period(first_billing_period)
    for bed, tenant in tenant_by_bed.items():
        validate_check_in_date(tenant.check_in_date)
        if bed.status is not BedStatus.VACANT:
            raise BedNotAvailableError
        set_bed_status(session, bed=bed, status=BedStatus.OCCUPIED)
    session.flush()

    rows = TenantRows(property_, user_id=actor.user_id, first_billing_period=first_billing_period)
    booking_ids = [rows.add_tenant(tenant, bed_id=bed.id) for bed, tenant in tenant_by_bed.items()]
    for model, model_rows in rows.rows_by_model.items():
        insert_rows(session, model, model_rows)
    generate_rent_dues(session, booking_ids=booking_ids)
    return booking_ids


def validate_first_billing_period(period: str) -> None:
    today = get_today()
    if period not in (format_period(today), format_period(today + relativedelta(months=1))):
        raise errors.InvalidFirstBillingPeriodError


def validate_check_in_date(check_in_date: date) -> None:
    if check_in_date > get_today():
        raise errors.CheckInInFutureError

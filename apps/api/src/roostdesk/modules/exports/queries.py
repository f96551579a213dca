"""The rows and columns of each export."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, case, func, or_, select

from roostdesk.core.database import RowSelect
from roostdesk.models import Bed, Booking, Due, DueKind, Payment, PaymentMode, Property, Room, User
from roostdesk.models.billing import SYSTEM_PAYMENT_MODES
from roostdesk.modules.billing.totals import sum_amounts
from roostdesk.modules.bookings.queries import ADVANCE_HELD
from roostdesk.modules.exports.workbook import CellFormat, Export, ExportColumn

NAME_WIDTH = 28


@dataclass(frozen=True)
class ExportScope:
    property_ids: Sequence[UUID]
    first_day: date
    last_day: date


def format_enum(
    column: SQLColumnExpression[Any], labels: Mapping[str, str] | None = None
) -> ColumnElement[str]:
    """Convert "on_notice" to "On Notice", unless `labels` has the value."""
    title = func.initcap(func.replace(column, "_", " "), type_=Text)
    return case(labels, value=column, else_=title) if labels else title


def build_total_column(header: str, amount: SQLColumnExpression[Decimal]) -> ExportColumn:
    return ExportColumn(header, amount, CellFormat.AMOUNT, width=18, has_total=True)


def join_tenant_columns(statement: RowSelect) -> RowSelect:
    """Join what TENANT_COLUMNS needs to a `statement` that has Booking."""
    return (
        statement.join(Property, Property.id == Booking.property_id)
        .join(Bed, Bed.id == Booking.bed_id)
        .join(Room, Room.id == Bed.room_id)
    )


TENANT_COLUMNS = [
    ExportColumn("Property", Property.name, width=NAME_WIDTH),
    ExportColumn("Room", Room.number, width=9),
    ExportColumn("Bed", Bed.label, width=7),
    ExportColumn("Tenant name", Booking.tenant_name, width=NAME_WIDTH),
]
DUE_DESCRIPTION = case(
    (Due.kind == DueKind.RENT, func.to_char(func.to_date(Due.period, "YYYY-MM"), "FMMonth YYYY")),
    (Due.kind == DueKind.OTHER, func.coalesce(Due.description, "Earlier dues")),
)
DUE_COLUMNS = [
    ExportColumn("Kind", format_enum(Due.kind), width=10),
    ExportColumn("Description", DUE_DESCRIPTION, width=NAME_WIDTH),
]


def build_due_export(scope: ExportScope) -> Export:
    statement = (
        join_tenant_columns(select(Due.id).select_from(Due).join(Booking))
        .where(
            Due.property_id.in_(scope.property_ids),
            Due.due_date.between(scope.first_day, scope.last_day),
        )
        .order_by(Due.due_date, Property.name, Room.number, Bed.label, Due.kind, Due.id)
    )
    columns = [
        ExportColumn("Due date", Due.due_date, CellFormat.DATE),
        *TENANT_COLUMNS,
        *DUE_COLUMNS,
        build_total_column("Amount", Due.amount),
        build_total_column("Paid", Due.paid_amount),
        build_total_column("Waived", Due.waived_amount),
        build_total_column("Balance", Due.balance),
        ExportColumn("Status", format_enum(Due.status)),
    ]
    return Export("Dues", columns, statement)


def build_payment_export(scope: ExportScope) -> Export:
    """Each payment's amount is repeated in exactly one of the four columns that have a total."""
    payments = select(Payment.id).select_from(Payment).join(Booking)
    statement = (
        join_tenant_columns(payments)
        .join(Due, Due.id == Payment.due_id)
        .outerjoin(User, User.id == Payment.recorded_by)
        .where(
            Payment.property_id.in_(scope.property_ids),
            Payment.paid_on.between(scope.first_day, scope.last_day),
        )
        .order_by(Payment.paid_on, Property.name, Payment.receipt_number, Payment.id)
    )

    def build_amount_column(header: str, *conditions: ColumnElement[bool]) -> ExportColumn:
        return build_total_column(header, case((and_(*conditions), Payment.amount), else_=0))

    is_voided = Payment.voided_at.is_not(None)
    is_system = Payment.mode.in_(SYSTEM_PAYMENT_MODES)
    is_advance = Payment.due_kind == DueKind.ADVANCE
    columns = [
        ExportColumn("Paid on", Payment.paid_on, CellFormat.DATE),
        ExportColumn("Receipt", Payment.receipt_number, CellFormat.INTEGER, width=10),
        *TENANT_COLUMNS,
        *DUE_COLUMNS,
        ExportColumn("Mode", format_enum(Payment.mode, {PaymentMode.UPI.value: "UPI"}), width=20),
        ExportColumn("Amount", Payment.amount, CellFormat.AMOUNT),
        build_amount_column("Received", ~is_voided, ~is_system, ~is_advance),
        build_amount_column("Advance received", ~is_voided, ~is_system, is_advance),
        build_amount_column("Book entry", ~is_voided, is_system),
        build_amount_column("Voided", is_voided),
        ExportColumn("Reference", Payment.reference, width=NAME_WIDTH),
        ExportColumn("Recorded by", User.display_name, width=NAME_WIDTH),
        ExportColumn("Void reason", Payment.void_reason, width=NAME_WIDTH),
    ]
    return Export("Payments", columns, statement)


def build_tenant_export(scope: ExportScope) -> Export:
    """List the bookings whose stay overlaps the scope's days, with today's balances."""
    statement = (
        join_tenant_columns(select(Booking.id).select_from(Booking))
        .where(
            Booking.property_id.in_(scope.property_ids),
            Booking.check_in_date <= scope.last_day,
            or_(
                Booking.is_current,
                func.coalesce(Booking.exited_on, Booking.check_in_date) >= scope.first_day,
            ),
        )
        .order_by(Property.name, Room.floor, Room.number, Bed.label, Booking.check_in_date)
    )
    outstanding_amount = (
        select(sum_amounts(Due.balance))
        .where(Due.booking_id == Booking.id, Due.is_unpaid)
        .scalar_subquery()
    )
    columns = [
        *TENANT_COLUMNS,
        ExportColumn("Phone", Booking.tenant_phone),
        ExportColumn("Status", format_enum(Booking.status)),
        ExportColumn("Source", format_enum(Booking.source)),
        ExportColumn("Check-in date", Booking.check_in_date, CellFormat.DATE),
        ExportColumn("Exit date", Booking.exited_on, CellFormat.DATE),
        ExportColumn("Rent", Booking.rent, CellFormat.AMOUNT),
        build_total_column("Advance held", func.coalesce(ADVANCE_HELD, 0)),
        build_total_column("Outstanding", outstanding_amount),
    ]
    return Export("Tenants", columns, statement)

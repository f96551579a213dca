from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, Record, build_enum_check

DEFAULT_NOTICE_DAYS = 30
DEFAULT_RENT_DUE_DAY = 5


class PropertyType(StrEnum):
    PG = auto()
    HOSTEL = auto()
    COLIVING = auto()


class GenderPolicy(StrEnum):
    MALE = auto()
    FEMALE = auto()
    ANY = auto()


class Role(StrEnum):
    """Ordered from the highest role to the lowest."""

    OWNER = auto()
    HEAD = auto()
    MANAGER = auto()
    STAFF = auto()


class MembershipStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class Property(Record):
    __tablename__ = "properties"
    __table_args__ = (
        build_enum_check("type", PropertyType),
        build_enum_check("gender_policy", GenderPolicy),
        CheckConstraint("notice_days >= 0", name="notice_days"),
        CheckConstraint("rent_due_day BETWEEN 1 AND 28", name="rent_due_day"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    type: Mapped[PropertyType]
    city: Mapped[str]
    gender_policy: Mapped[GenderPolicy]
    notice_days: Mapped[int] = mapped_column(default=DEFAULT_NOTICE_DAYS)
    rent_due_day: Mapped[int] = mapped_column(default=DEFAULT_RENT_DUE_DAY)
    manager_can_complete_exit: Mapped[bool] = mapped_column(server_default=false())
    upi_id: Mapped[str | None]
    archived_at: Mapped[datetime | None]


class Membership(PropertyRecord):
    """A role in one property. `user_id` is null until `invite_email` has an account."""

    __tablename__ = "memberships"
    __table_args__ = (
        build_enum_check("role", Role),
        build_enum_check("status", MembershipStatus),
        CheckConstraint("status <> 'active' OR user_id IS NOT NULL", name="active_has_user"),
        Index(
            "uq_memberships_current_email",
            "property_id",
            "invite_email",
            unique=True,
            postgresql_where="status <> 'removed'",
        ),
        Index(
            "uq_memberships_owner",
            "property_id",
            unique=True,
            postgresql_where="role = 'owner' AND status <> 'removed'",
        ),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    invite_email: Mapped[str] = mapped_column(index=True)

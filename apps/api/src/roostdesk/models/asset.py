from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, build_enum_check


class AssetCategory(StrEnum):
    LIFT = auto()
    GENERATOR = auto()
    FURNITURE = auto()
    APPLIANCE = auto()
    OTHER = auto()


class AssetCondition(StrEnum):
    GOOD = auto()
    FAIR = auto()
    POOR = auto()
    OUT_OF_SERVICE = auto()


class Asset(PropertyRecord):
    __tablename__ = "assets"
    __table_args__ = (
        build_enum_check("category", AssetCategory),
        build_enum_check("condition", AssetCondition),
        Index(None, "property_id"),
        Index(None, "photo_id", postgresql_where="photo_id IS NOT NULL"),
    )

    name: Mapped[str]
    category: Mapped[AssetCategory]
    location: Mapped[str]
    purchase_date: Mapped[date | None]
    condition: Mapped[AssetCondition]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"))
    archived_at: Mapped[datetime | None]


class AssetConditionChange(PropertyRecord):
    __tablename__ = "asset_condition_changes"
    __table_args__ = (
        build_enum_check("condition", AssetCondition),
        Index(None, "asset_id", "created_at"),
    )

    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"))
    condition: Mapped[AssetCondition]
    changed_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

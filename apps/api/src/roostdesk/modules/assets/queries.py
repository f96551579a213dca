from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, case, func, select
from sqlalchemy.orm import Session

from roostdesk.core.database import RowSelect
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Asset, AssetCategory, AssetCondition, Property
from roostdesk.modules.assets.schemas import AssetPage, AssetResponse
from roostdesk.modules.photos.queries import select_photo_url

CATEGORY_INDEX = case(
    {category.value: index for index, category in enumerate(AssetCategory)}, value=Asset.category
)
ASSET_SELECT = (
    select(Asset.__table__, Property.name.label("property_name"), select_photo_url(Asset.photo_id))
    .select_from(Asset)
    .join(Property, Property.id == Asset.property_id)
    .where(Asset.archived_at.is_(None))
)


def list_assets(
    session: Session, *, property_ids: Sequence[UUID], page_params: PageParams
) -> AssetPage:
    page = fetch_page(
        session,
        ASSET_SELECT.where(Asset.property_id.in_(property_ids)),
        page_params=page_params,
        sort_keys=[CATEGORY_INDEX, func.lower(Asset.name, type_=Text), Asset.id],
    )
    return AssetPage.model_validate(page)


def get_asset(session: Session, *, asset_id: UUID) -> AssetResponse:
    row = session.execute(ASSET_SELECT.where(Asset.id == asset_id)).one()
    return AssetResponse.model_validate(row._asdict())


def select_asset_counts() -> RowSelect:
    is_out_of_service = Asset.condition == AssetCondition.OUT_OF_SERVICE
    return select(
        func.count().label("asset_count"),
        func.count().filter(is_out_of_service).label("out_of_service_asset_count"),
    ).where(Asset.archived_at.is_(None))

from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.models import Asset, AssetCondition, AssetConditionChange
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.assets.schemas import AssetCreate, AssetUpdate
from roostdesk.modules.photos.service import attach_photo, detach_photo
from roostdesk.modules.tasks.removal import cancel_asset_tasks


def create_asset(session: Session, *, actor: Actor, payload: AssetCreate) -> Asset:
    attach_photo(session, actor=actor, property_id=payload.property_id, photo_id=payload.photo_id)
    asset = Asset(**payload.model_dump())
    session.add(asset)
    session.flush()
    return asset


def update_asset(session: Session, *, actor: Actor, asset: Asset, payload: AssetUpdate) -> None:
    changes = payload.model_dump(include={"name", "category", "location"}, exclude_none=True)
    for name, value in changes.items():
        setattr(asset, name, value)
    if "purchase_date" in payload.model_fields_set:
        asset.purchase_date = payload.purchase_date
    if "photo_id" in payload.model_fields_set and payload.photo_id != asset.photo_id:
        attach_photo(session, actor=actor, property_id=asset.property_id, photo_id=payload.photo_id)
        detach_photo(session, photo_id=asset.photo_id)
        asset.photo_id = payload.photo_id
    if payload.condition is not None:
        set_asset_condition(session, actor=actor, asset=asset, condition=payload.condition)
    session.flush()


def set_asset_condition(
    session: Session, *, actor: Actor, asset: Asset, condition: AssetCondition
) -> None:
    """Set the condition of the locked `asset`, and add a change to its history."""
    if condition is asset.condition:
        return
    asset.condition = condition
    session.add(
        AssetConditionChange(
            property_id=asset.property_id,
            asset_id=asset.id,
            condition=condition,
            changed_by=actor.user_id,
        )
    )


def remove_asset(session: Session, *, asset: Asset) -> None:
    """Archive `asset`, so that its finished tasks and its tickets keep its name."""
    cancel_asset_tasks(session, property_id=asset.property_id, asset_id=asset.id)
    detach_photo(session, photo_id=asset.photo_id)
    asset.photo_id = None
    asset.archived_at = get_now()

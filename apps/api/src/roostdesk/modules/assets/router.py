from fastapi import APIRouter

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Asset
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.assets import history, queries, service
from roostdesk.modules.assets.schemas import (
    AssetCreate,
    AssetHistoryPage,
    AssetPage,
    AssetResponse,
    AssetUpdate,
)
from roostdesk.modules.idempotency.route import IdempotentRoute

PERMISSION = Permission.MANAGE_INVENTORY

router = APIRouter(tags=["assets"], route_class=IdempotentRoute)


@router.get("/assets")
def list_assets(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
) -> AssetPage:
    """List assets by category, then by name."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return queries.list_assets(session, property_ids=property_ids, page_params=page_params)


@router.post("/assets", status_code=201)
def create_asset(actor: ActorDep, session: SessionDep, payload: AssetCreate) -> AssetResponse:
    actor.require_permission(PERMISSION, payload.property_id)
    asset = service.create_asset(session, actor=actor, payload=payload)
    return queries.get_asset(session, asset_id=asset.id)


@router.get("/assets/{id}")
def get_asset(actor: ActorDep, session: SessionDep, asset_id: IdPath) -> AssetResponse:
    get_authorized_record(session, Asset, asset_id, actor, PERMISSION)
    return queries.get_asset(session, asset_id=asset_id)


@router.patch("/assets/{id}")
def update_asset(
    actor: ActorDep, session: SessionDep, asset_id: IdPath, payload: AssetUpdate
) -> AssetResponse:
    asset = get_authorized_record(session, Asset, asset_id, actor, PERMISSION, for_update=True)
    service.update_asset(session, actor=actor, asset=asset, payload=payload)
    return queries.get_asset(session, asset_id=asset_id)


@router.delete("/assets/{id}", status_code=204)
def delete_asset(actor: ActorDep, session: SessionDep, asset_id: IdPath) -> None:
    asset = get_authorized_record(session, Asset, asset_id, actor, PERMISSION, for_update=True)
    service.remove_asset(session, asset=asset)


@router.get("/assets/{id}/history")
def list_asset_history(
    actor: ActorDep, session: SessionDep, asset_id: IdPath, page_params: PageParamsDep
) -> AssetHistoryPage:
    """List the asset's maintenance tasks, tickets and condition changes, newest first."""
    get_authorized_record(session, Asset, asset_id, actor, PERMISSION)
    return history.list_asset_history(session, asset_id=asset_id, page_params=page_params)

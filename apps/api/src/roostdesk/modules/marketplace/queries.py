from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, literal_column, select
from sqlalchemy.orm import Session

from roostdesk.models import Bed, SyncState
from roostdesk.modules.marketplace.schemas import SyncStatusResponse

IS_FAILED = Bed.sync_state == SyncState.FAILED
SYNC_STATUS_SELECT = select(
    func.count().filter(IS_FAILED).label("failed_count"),
    func.count().filter(Bed.sync_state == SyncState.PENDING).label("pending_count"),
    func.max(Bed.synced_at).label("last_synced_at"),
    func.coalesce(
        func.array_agg(Bed.property_id.distinct()).filter(IS_FAILED), literal_column("'{}'")
    ).label("failed_property_ids"),
)


def get_sync_status(session: Session, *, property_ids: Sequence[UUID]) -> SyncStatusResponse:
    row = session.execute(SYNC_STATUS_SELECT.where(Bed.property_id.in_(property_ids))).one()
    return SyncStatusResponse.model_validate(row._asdict())

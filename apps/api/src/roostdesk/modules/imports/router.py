from typing import Annotated

from fastapi import APIRouter, Form, Response

from roostdesk.core.workbooks import WORKBOOK_RESPONSES, build_workbook_response
from roostdesk.dependencies import PropertyIdQuery, SessionDep
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.imports.schemas import TenantImportForm, TenantImportResponse
from roostdesk.modules.imports.service import import_register
from roostdesk.modules.imports.tables import MAX_FILE_BYTES
from roostdesk.modules.imports.template import build_template

PERMISSION = Permission.IMPORT_TENANTS
MULTIPART_OVERHEAD_BYTES = 16 * 1024

router = APIRouter(tags=["imports"])


@router.get("/imports/tenants/template", response_class=Response, responses=WORKBOOK_RESPONSES)
def get_import_template(actor: ActorDep, property_id: PropertyIdQuery = None) -> Response:
    """Return an empty register as an .xlsx file."""
    actor.require_property_ids(PERMISSION, property_id)
    return build_workbook_response(build_template(), file_stem="tenant-register")


@router.post("/imports/tenants", max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
def import_tenants(
    actor: ActorDep,
    session: SessionDep,
    form: Annotated[TenantImportForm, Form(media_type="multipart/form-data")],
) -> TenantImportResponse:
    """Import an .xlsx or .csv register of at most 5 MB and 5,000 rows. A repeat adds nobody."""
    actor.require_permission(PERMISSION, form.property_id)
    return import_register(
        session,
        actor=actor,
        property_id=form.property_id,
        content=form.file.file.read(),
        first_billing_period=form.first_billing_period,
        is_dry_run=form.dry_run,
    )

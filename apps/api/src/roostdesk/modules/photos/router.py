from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from roostdesk.core.errors import ForbiddenError
from roostdesk.dependencies import IdPath, ResourcesDep, SessionDep
from roostdesk.models import Photo
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.photos import service
from roostdesk.modules.photos.access import can_read_photo
from roostdesk.modules.photos.images import MAX_PHOTO_BYTES
from roostdesk.modules.photos.queries import PHOTO_URL_PREFIX
from roostdesk.modules.photos.schemas import PhotoResponse

# Above the photo limit, so that a large camera file gets the error that names that limit.
MAX_UPLOAD_BODY_BYTES = 2 * MAX_PHOTO_BYTES

router = APIRouter(tags=["photos"])


class JpegResponse(FileResponse):
    media_type = "image/jpeg"


@router.post("/photos", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
def upload_photo(
    actor: ActorDep,
    session: SessionDep,
    resources: ResourcesDep,
    file: UploadFile,
    property_id: Annotated[UUID, Form(alias="propertyId")],
    photo_id: Annotated[UUID | None, Form(alias="id")] = None,
) -> PhotoResponse:
    """Store an image without its metadata. A client-generated `id` makes a retry safe."""
    actor.require_permission(Permission.DO_OWN_WORK, property_id)
    photo = service.store_photo(
        session,
        resources.photo_storage,
        actor=actor,
        photo_id=photo_id or uuid4(),
        property_id=property_id,
        content=file.file.read(MAX_PHOTO_BYTES + 1),
    )
    return PhotoResponse(
        id=photo.id, property_id=property_id, photo_url=f"{PHOTO_URL_PREFIX}{photo.id}"
    )


@router.get("/photos/{id}", response_class=JpegResponse)
def download_photo(
    actor: ActorDep, session: SessionDep, resources: ResourcesDep, photo_id: IdPath
) -> JpegResponse:
    """Return the image to a member who can read the record that has it."""
    photo = get_authorized_record(session, Photo, photo_id, actor, Permission.DO_OWN_WORK)
    if not can_read_photo(session, actor=actor, photo=photo):
        raise ForbiddenError
    return JpegResponse(resources.photo_storage.get_path(photo_id))

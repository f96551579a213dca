from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from roostdesk.core.errors import ForbiddenError
from roostdesk.models import Role
from roostdesk.modules.access.permissions import Permission


@dataclass(frozen=True)
class Actor:
    """The signed-in user, with the memberships that are active at the time of the request."""

    user_id: UUID
    email: str
    name: str | None
    created_at: datetime
    disabled_notification_switches: list[str]
    role_by_property_id: Mapping[UUID, Role]
    permissions_by_property_id: Mapping[UUID, frozenset[Permission]]

    def has_permission(self, permission: Permission, property_id: UUID) -> bool:
        return permission in self.permissions_by_property_id.get(property_id, ())

    def require_permission(self, permission: Permission, property_id: UUID) -> None:
        if not self.has_permission(permission, property_id):
            raise ForbiddenError

    def require_property_ids(self, permission: Permission, property_id: UUID | None) -> list[UUID]:
        """Return the scope of a list: `property_id`, or every property with `permission`.

        Raises ForbiddenError if that scope is empty.
        """
        candidate_ids = [property_id] if property_id else list(self.permissions_by_property_id)
        property_ids = [id_ for id_ in candidate_ids if self.has_permission(permission, id_)]
        if not property_ids:
            raise ForbiddenError
        return property_ids

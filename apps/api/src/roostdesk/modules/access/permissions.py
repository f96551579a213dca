"""The permission table: what each role may do in a property."""

from enum import StrEnum, auto

from roostdesk.models import Role


class Permission(StrEnum):
    # Own tasks and tickets, raising tenant and reactive tickets, room numbers and asset names.
    DO_OWN_WORK = auto()
    MANAGE_VISITS = auto()
    MANAGE_BOOKINGS = auto()
    MANAGE_INVENTORY = auto()
    # All tasks and tickets, and scheduling.
    MANAGE_WORK = auto()
    # Dues, payments and expenses.
    MANAGE_PAYMENTS = auto()
    MANAGE_NOTICES = auto()
    VIEW_REPORTS = auto()
    # Also covers cancelling a checked-in booking that has payments.
    COMPLETE_EXIT = auto()
    # Voiding a payment and waiving a due.
    CORRECT_LEDGER = auto()
    IMPORT_TENANTS = auto()
    MANAGE_TEAM = auto()
    EDIT_PROPERTY = auto()
    VIEW_PORTFOLIO = auto()
    # Deleting the property, transferring it and setting manager_can_complete_exit.
    OWN_PROPERTY = auto()


STAFF_PERMISSIONS = frozenset({Permission.DO_OWN_WORK})
MANAGER_PERMISSIONS = STAFF_PERMISSIONS | {
    Permission.MANAGE_VISITS,
    Permission.MANAGE_BOOKINGS,
    Permission.MANAGE_INVENTORY,
    Permission.MANAGE_WORK,
    Permission.MANAGE_PAYMENTS,
    Permission.MANAGE_NOTICES,
    Permission.VIEW_REPORTS,
}
HEAD_PERMISSIONS = MANAGER_PERMISSIONS | {
    Permission.COMPLETE_EXIT,
    Permission.CORRECT_LEDGER,
    Permission.IMPORT_TENANTS,
    Permission.MANAGE_TEAM,
    Permission.EDIT_PROPERTY,
    Permission.VIEW_PORTFOLIO,
}
OWNER_PERMISSIONS = HEAD_PERMISSIONS | {Permission.OWN_PROPERTY}

PERMISSIONS_BY_ROLE = {
    Role.STAFF: STAFF_PERMISSIONS,
    Role.MANAGER: MANAGER_PERMISSIONS,
    Role.HEAD: HEAD_PERMISSIONS,
    Role.OWNER: OWNER_PERMISSIONS,
}


def get_permissions(role: Role, *, manager_can_complete_exit: bool) -> frozenset[Permission]:
    if role is Role.MANAGER and manager_can_complete_exit:
        return MANAGER_PERMISSIONS | {Permission.COMPLETE_EXIT}
    return PERMISSIONS_BY_ROLE[role]


def list_roles_with_permission(permission: Permission) -> list[Role]:
    return [role for role, permissions in PERMISSIONS_BY_ROLE.items() if permission in permissions]

from roostdesk.models import Role
from tests.support.access import AccessRow

ROWS = [AccessRow("record_reminder", Role.MANAGER, lambda booking: {"id": booking["id"]})]

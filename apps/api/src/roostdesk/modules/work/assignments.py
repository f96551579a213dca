from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from roostdesk.models import Task, TaskSeries, Ticket


def unassign_open_work(session: Session, *, property_id: UUID, user_id: UUID) -> None:
    """Unassign the series, open tasks and open tickets of `user_id` in `property_id`."""
    statements = [
        # This one waits for a concurrent completion, so the next sees the task that it created.
        update(TaskSeries),
        update(Task).where(Task.is_open),
        update(Ticket).where(Ticket.is_current),
    ]
    criteria = {"property_id": property_id, "assignee_id": user_id}
    for statement in statements:
        session.execute(statement.filter_by(**criteria).values(assignee_id=None))

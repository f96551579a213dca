"""The schedule of background jobs, and the Celery application that runs it."""

from datetime import timedelta
from functools import cache

from celery import Celery

from roostdesk.core.settings import Settings
from roostdesk.modules.auth.jobs import delete_expired_credentials
from roostdesk.modules.billing.jobs import bill_monthly_rent
from roostdesk.modules.bookings.jobs import check_in_due_bookings
from roostdesk.modules.idempotency.jobs import delete_expired_idempotency_keys
from roostdesk.modules.marketplace.jobs import retry_bed_syncs, retry_ticket_deliveries
from roostdesk.modules.memberships.jobs import retry_invite_mails
from roostdesk.modules.notifications.jobs import delete_old_notifications, send_notification_mail
from roostdesk.modules.photos.jobs import delete_unattached_photos
from roostdesk.resources import Job, Resources

# Celery can lose or repeat a task, so each job is idempotent and finds its work in PostgreSQL.
JOB_INTERVALS: dict[Job, timedelta] = {
    bill_monthly_rent: timedelta(minutes=5),
    check_in_due_bookings: timedelta(minutes=1),
    delete_expired_credentials: timedelta(hours=1),
    delete_expired_idempotency_keys: timedelta(hours=1),
    delete_old_notifications: timedelta(hours=6),
    delete_unattached_photos: timedelta(hours=1),
    retry_bed_syncs: timedelta(seconds=10),
    retry_ticket_deliveries: timedelta(seconds=10),
    retry_invite_mails: timedelta(minutes=1),
    send_notification_mail: timedelta(seconds=10),
}


def create_celery_app(settings: Settings, *, broker_url: str) -> Celery:
    """Register each job as a periodic task that has the name of its function."""
    app = Celery("roostdesk", broker=broker_url)
    app.conf.update(task_ignore_result=True, broker_connection_max_retries=None)

    # Created on first use, so that forked worker processes share no connection.
    @cache
    def get_resources() -> Resources:
        return Resources(settings)

    def register_job(job: Job, interval: timedelta) -> None:
        @app.task(name=job.__name__, shared=False)
        def run_job() -> None:
            job(get_resources())

        # expires drops the triggers that accumulate while no worker is running.
        seconds = interval.total_seconds()
        app.add_periodic_task(seconds, run_job.s(), name=job.__name__, expires=seconds)

    for job, interval in JOB_INTERVALS.items():
        register_job(job, interval)
    return app

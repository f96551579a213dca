"""Worker entry point: celery -A roostdesk.worker worker, and one celery -A roostdesk.worker beat"""

from roostdesk.core.settings import WorkerSettings, load_settings
from roostdesk.jobs import create_celery_app

settings = load_settings(WorkerSettings)
app = create_celery_app(settings, broker_url=settings.celery_broker_url)

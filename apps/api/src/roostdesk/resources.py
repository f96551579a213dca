"""The connections that one API or worker process shares between its requests and jobs."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from enum import Enum, auto

from anyio import CancelScope, CapacityLimiter, Semaphore, to_thread
from sqlalchemy.orm import Session, sessionmaker

from roostdesk.core.database import create_database_engine
from roostdesk.core.settings import Settings
from roostdesk.integrations.mailer import Mailer
from roostdesk.integrations.marketplace import MarketplaceClient
from roostdesk.integrations.photo_storage import PhotoStorage


class JobQueue(Enum):
    """The server that an after-commit job calls. Each has threads of its own."""

    MARKETPLACE = auto()
    MAIL = auto()


THREAD_COUNT_BY_QUEUE = {JobQueue.MARKETPLACE: 4, JobQueue.MAIL: 1}
SIGN_IN_MAIL_THREAD_COUNT = 10
AFTER_COMMIT_JOBS_KEY = "after_commit_jobs"


class Resources:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.mailer = Mailer(settings)
        self.marketplace = MarketplaceClient(settings)
        self.photo_storage = PhotoStorage(settings.photo_directory)
        # Each admitted request and each job thread has a connection, so none waits on the pool.
        self.engine = create_database_engine(
            settings.database_url,
            pool_size=settings.database_pool_size + sum(THREAD_COUNT_BY_QUEUE.values()),
        )
        self.session_factory = sessionmaker(self.engine, expire_on_commit=False)
        self._request_semaphore = Semaphore(settings.database_pool_size, fast_acquire=True)
        # Separate limiters keep a slow SMTP server or marketplace off the request threads.
        self.sign_in_mail_limiter = CapacityLimiter(SIGN_IN_MAIL_THREAD_COUNT)
        self._limiter_by_queue = {
            queue: CapacityLimiter(count) for queue, count in THREAD_COUNT_BY_QUEUE.items()
        }

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Session]:
        """Yield a session for use in worker threads, and commit unless the block raises.

        Excess requests wait here, on the event loop. Waiting on the pool instead would occupy
        the threads that the admitted requests need in order to finish.
        """
        async with self._request_semaphore:
            session = self.session_factory()
            try:
                yield session
                # An idempotent route has already committed, in its endpoint's thread.
                if session.in_transaction():
                    await to_thread.run_sync(session.commit)
            except BaseException:
                with CancelScope(shield=True):
                    await to_thread.run_sync(session.close)
                raise
            # The commit released the connection, so this call does no I/O.
            session.close()

    async def run_after_commit_jobs(self, session: Session) -> None:
        for queue, job in session.info.pop(AFTER_COMMIT_JOBS_KEY, []):
            await to_thread.run_sync(job, self, limiter=self._limiter_by_queue[queue])

    def close(self) -> None:
        self.marketplace.close()
        self.engine.dispose()


# A job opens its own transactions, one at a time, with `resources.session_factory.begin()`.
Job = Callable[[Resources], None]


def add_after_commit_job(session: Session, queue: JobQueue, job: Job) -> None:
    """Run `job` in the API process after the request has committed and responded.

    This only makes a first attempt early. The job is dropped outside a request and lost on a
    crash, so its work must also be stored in a row that a scheduled job finds.
    """
    session.info.setdefault(AFTER_COMMIT_JOBS_KEY, []).append((queue, job))

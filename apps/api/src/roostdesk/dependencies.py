"""Route parameters that every module uses. They are async to avoid a thread-pool dispatch."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Path, Query
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from roostdesk.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    """Other dependencies call this directly, since FastAPI walks their tree again at each use."""
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def open_session(
    connection: HTTPConnection, background_tasks: BackgroundTasks
) -> AsyncIterator[Session]:
    resources = await get_resources(connection)
    async with resources.begin_transaction() as session:
        background_tasks.add_task(resources.run_after_commit_jobs, session)
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
SessionDep = Annotated[Session, Depends(open_session, scope="function")]

IdPath = Annotated[UUID, Path(alias="id")]
PropertyIdQuery = Annotated[UUID | None, Query(alias="propertyId")]

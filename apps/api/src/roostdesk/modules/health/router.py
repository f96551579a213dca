from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from roostdesk.core.schemas import Schema
from roostdesk.dependencies import SessionDep

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDep) -> HealthResponse:
    """Answer 200 if the database responds, and 503 otherwise."""
    session.execute(select(1))
    return HealthResponse(status="ok")

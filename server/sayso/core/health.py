"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sayso.core.runtime import CurrentRuntime
from sayso.core.schemas import ApiModel

public_router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@public_router.get("/health")
def get_health(runtime: CurrentRuntime) -> Health:
    """Answer 200 when the database does."""
    with runtime.transaction() as session:
        session.execute(select(1))
    return Health()

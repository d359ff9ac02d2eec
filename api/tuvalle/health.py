from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from tuvalle.dependencies import DatabaseSession
from tuvalle.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answers 200 when the database does, and 503 otherwise."""
    session.execute(select(1))
    return Health()


@router.head("/health", status_code=204)
async def probe_reachability() -> Response:
    """The app's reachability probe. It does not use the database."""
    return Response(status_code=204)

"""The background tasks that each worker runs for shares."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from anyio import create_task_group, to_thread
from fastapi import FastAPI
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from tuvalle.shares.broadcaster import ShareBroadcaster
from tuvalle.shares.service import purge_shares

PURGE_INTERVAL_S = 30.0

logger = structlog.get_logger()


def run_purge(engine: Engine) -> None:
    try:
        with Session(engine) as session, session.begin():
            purge_shares(session)
    except SQLAlchemyError as error:
        logger.warning("share_purge_failed", error_type=type(error).__name__)


async def purge_periodically(engine: Engine) -> None:
    while True:
        await asyncio.sleep(PURGE_INTERVAL_S)
        await to_thread.run_sync(run_purge, engine)


@asynccontextmanager
async def run_share_tasks(app: FastAPI) -> AsyncIterator[None]:
    broadcaster = ShareBroadcaster(app.state.engine)
    app.state.share_broadcaster = broadcaster
    async with create_task_group() as tasks:
        tasks.start_soon(broadcaster.listen_for_changes)
        tasks.start_soon(broadcaster.publish_changes)
        tasks.start_soon(purge_periodically, app.state.engine)
        yield
        tasks.cancel_scope.cancel()

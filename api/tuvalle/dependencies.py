"""FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from anyio import CancelScope, to_thread
from fastapi import Depends
from sqlalchemy import Engine
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from tuvalle.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_engine(connection: HTTPConnection) -> Engine:
    return cast(Engine, connection.app.state.engine)


AppSettings = Annotated[Settings, Depends(get_settings)]
DatabaseEngine = Annotated[Engine, Depends(get_engine)]


async def open_transaction(
    connection: HTTPConnection, engine: DatabaseEngine
) -> AsyncIterator[Session]:
    """Commit when the endpoint returns, and roll back when it raises."""
    # Requests queue on the semaphore, not on the pool: a thread blocked on the pool would starve
    # the requests that hold a connection and need a thread to release it.
    async with connection.app.state.transaction_semaphore:
        session = Session(engine, expire_on_commit=False)
        try:
            yield session
            await to_thread.run_sync(session.commit)
        finally:
            with CancelScope(shield=True):
                await to_thread.run_sync(session.close)


# The function scope commits before the response is sent, so an acknowledged write is stored.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]

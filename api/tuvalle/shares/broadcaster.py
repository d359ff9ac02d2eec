"""Delivers changes of shares to the viewers that are connected to this worker.

A trigger notifies the token of each changed share. The worker listens on one connection, and
reads the changed shares that it has viewers for in one query. A viewer costs no connection.
"""

import asyncio
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from typing import NamedTuple

import psycopg
import structlog
from anyio import to_thread
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from tuvalle.database import CONNECT_TIMEOUT_S
from tuvalle.shares.schemas import ShareView
from tuvalle.shares.service import load_share_views

RETRY_DELAY_S = 0.5

logger = structlog.get_logger()


class ShareMessage(NamedTuple):
    """A view with its JSON, which is encoded once for all viewers."""

    view: ShareView
    text: str


def build_message(view: ShareView) -> ShareMessage:
    return ShareMessage(view, view.model_dump_json(by_alias=True))


class Subscription:
    """The messages of one viewer. A slow viewer skips to the newest."""

    def __init__(self) -> None:
        self.queue = asyncio.Queue[ShareMessage](maxsize=1)
        self.latest_text = ""

    def enqueue_if_changed(self, message: ShareMessage) -> None:
        # Each new viewer causes a read of the share, which must not be sent to the others again.
        if message.text == self.latest_text:
            return
        self.latest_text = message.text
        if self.queue.full():
            self.queue.get_nowait()
        self.queue.put_nowait(message)


async def open_listener_connection(engine: Engine) -> psycopg.AsyncConnection:
    _, parameters = engine.dialect.create_connect_args(engine.url)
    options = dict(
        parameters,
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_S,
        # The connection sends nothing, so only keepalives reveal a server that has vanished.
        keepalives_idle=10,
        keepalives_interval=5,
        keepalives_count=3,
    )
    return await psycopg.AsyncConnection.connect(**options)


class ShareBroadcaster:
    def __init__(self, engine: Engine) -> None:
        self.engine = engine
        self.subscriptions: dict[str, set[Subscription]] = {}
        self.changed_tokens: set[str] = set()
        self.has_changes = asyncio.Event()

    def count_subscriptions(self, token: str) -> int:
        return len(self.subscriptions.get(token, ()))

    @contextmanager
    def subscribe(self, token: str) -> Iterator[Subscription]:
        """Yield a subscription that receives the share's current view, and then each change."""
        subscription = Subscription()
        self.subscriptions.setdefault(token, set()).add(subscription)
        self.mark_changed([token])
        try:
            yield subscription
        finally:
            self.subscriptions[token].remove(subscription)
            if not self.subscriptions[token]:
                del self.subscriptions[token]

    def mark_changed(self, tokens: Collection[str]) -> None:
        self.changed_tokens.update(token for token in tokens if token in self.subscriptions)
        if self.changed_tokens:
            self.has_changes.set()

    async def listen_for_changes(self) -> None:
        while True:
            try:
                async with await open_listener_connection(self.engine) as connection:
                    await connection.execute("LISTEN share_changes")
                    # PostgreSQL does not keep notifications for a listener that was disconnected.
                    self.mark_changed(self.subscriptions)
                    async for notification in connection.notifies():
                        self.mark_changed([notification.payload])
            except psycopg.Error as error:
                logger.warning("share_listener_disconnected", error_type=type(error).__name__)
                await asyncio.sleep(RETRY_DELAY_S)

    async def publish_changes(self) -> None:
        while True:
            await self.has_changes.wait()
            self.has_changes.clear()
            tokens, self.changed_tokens = self.changed_tokens, set()
            try:
                views = await to_thread.run_sync(self.load_views, tokens)
            except SQLAlchemyError as error:
                logger.warning("share_read_failed", error_type=type(error).__name__)
                self.mark_changed(tokens)
                await asyncio.sleep(RETRY_DELAY_S)
            else:
                for token, view in views.items():
                    self.publish_view(token, view)

    def load_views(self, tokens: Collection[str]) -> dict[str, ShareView]:
        with Session(self.engine) as session, session.begin():
            return load_share_views(session, tokens)

    def publish_view(self, token: str, view: ShareView) -> None:
        message = build_message(view)
        for subscription in self.subscriptions.get(token, ()):
            subscription.enqueue_if_changed(message)

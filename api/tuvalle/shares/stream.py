"""Streams one share over one WebSocket."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from anyio import create_task_group
from fastapi import WebSocket, WebSocketDisconnect, status

from tuvalle.shares.broadcaster import ShareBroadcaster, ShareMessage, Subscription, build_message
from tuvalle.shares.models import ShareState
from tuvalle.shares.schemas import ShareView

# Browsers hide ping frames from scripts, so the viewer detects a dead connection by this repeat.
HEARTBEAT_INTERVAL_S = 25.0
MAX_VIEWERS_PER_SHARE = 1000
EXPIRED_MESSAGE = build_message(ShareView(state=ShareState.EXPIRED))


def get_remaining_seconds(view: ShareView) -> float:
    if view.expires_at is None:
        return float("inf")
    return (view.expires_at - datetime.now(UTC)).total_seconds()


async def wait_for_next_message(subscription: Subscription, message: ShareMessage) -> ShareMessage:
    """Return the next change, the expiry, or `message` again as a heartbeat."""
    with suppress(TimeoutError):
        async with asyncio.timeout(min(HEARTBEAT_INTERVAL_S, get_remaining_seconds(message.view))):
            message = await subscription.queue.get()
    # Expiry does not wait for the database, which may be unavailable.
    return message if get_remaining_seconds(message.view) > 0 else EXPIRED_MESSAGE


async def send_views(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        message = await subscription.queue.get()
        await websocket.send_text(message.text)
        while message.view.state == ShareState.ACTIVE:
            message = await wait_for_next_message(subscription, message)
            await websocket.send_text(message.text)
        await websocket.close()


async def stream_share(websocket: WebSocket, broadcaster: ShareBroadcaster, token: str) -> None:
    """Return when the share has ended or the viewer has left."""
    await websocket.accept()
    if broadcaster.count_subscriptions(token) >= MAX_VIEWERS_PER_SHARE:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return
    with broadcaster.subscribe(token) as subscription:
        async with create_task_group() as tasks:
            tasks.start_soon(send_views, websocket, subscription)
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass  # The link allows reading only, so messages from a viewer are discarded.
            tasks.cancel_scope.cancel()

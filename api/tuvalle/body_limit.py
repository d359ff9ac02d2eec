"""Refuses an oversized request body before it is read whole."""

import re
from collections.abc import Mapping
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tuvalle.errors import ApiError

DEFAULT_MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_bytes_by_path_pattern: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path_pattern = max_bytes_by_path_pattern

    def get_max_bytes(self, path: str) -> int:
        for pattern, max_bytes in self.max_bytes_by_path_pattern.items():
            if re.fullmatch(pattern, path):
                return max_bytes
        return DEFAULT_MAX_BODY_BYTES

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self.get_max_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def require_within_limit(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise ApiError(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    "body_too_large",
                    f"The request body exceeds {max_bytes} bytes",
                )

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            require_within_limit(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            require_within_limit(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

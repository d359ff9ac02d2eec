"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hmac
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from ipaddress import ip_network
from typing import Annotated

from fastapi import Depends
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from starlette.requests import HTTPConnection

from tuvalle.dependencies import AppSettings, DatabaseEngine
from tuvalle.errors import ApiError
from tuvalle.rate_limits.models import RateLimitCounter

# A dual-stack socket reports an IPv4 client in this form.
IPV4_MAPPED_PREFIX = "::ffff:"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


class RateLimiter:
    def __init__(
        self, connection: HTTPConnection, engine: DatabaseEngine, settings: AppSettings
    ) -> None:
        self.client_host = connection.client.host if connection.client else ""
        self.engine = engine
        self.secret = settings.jwt_secret.get_secret_value().encode()

    def count_client_request(self, limit: RateLimit) -> None:
        """Count a request against the client's IPv4 address or IPv6 /64 network."""
        host = self.client_host.removeprefix(IPV4_MAPPED_PREFIX)
        self.count_request(limit, str(ip_network((host, 64), False)) if ":" in host else host)

    def count_request(self, limit: RateLimit, subject: str) -> None:
        """Count a request against `subject`, and raise a 429 when it exceeds `limit`."""
        now = datetime.now(UTC)
        # Subjects are e-mail and network addresses, so only a keyed hash of them is stored.
        key = hmac.new(self.secret, f"{limit.name}:{subject}".encode(), "sha256").hexdigest()
        increment = (
            insert(RateLimitCounter)
            .values(key=key, request_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={"request_count": RateLimitCounter.request_count + 1},
            )
            .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
        )
        # Autocommit on its own connection keeps the count when the request rolls back.
        with self.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            connection.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
            request_count, expires_at = connection.execute(increment).one()
        if request_count > limit.max_requests:
            raise ApiError(
                HTTPStatus.TOO_MANY_REQUESTS,
                "rate_limited",
                f"{limit.name} allows {limit.max_requests} requests "
                f"per {limit.window.total_seconds():.0f} s",
                {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
            )


RequestRateLimiter = Annotated[RateLimiter, Depends()]

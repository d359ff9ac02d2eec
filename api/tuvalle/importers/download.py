"""Fetches JSON from a provider, retrying with exponential backoff."""

import time
from collections.abc import Callable, Mapping
from typing import Any

import httpx
import orjson
from tenacity import RetryCallState, Retrying, retry_if_exception, stop_after_attempt

from tuvalle.importers.errors import ImportFailedError

MAX_ATTEMPTS = 5
FIRST_DELAY_S = 0.5
MAX_DELAY_S = 60
TIMEOUT_S = 120


def create_http_client() -> httpx.Client:
    return httpx.Client(
        timeout=httpx.Timeout(TIMEOUT_S, connect=15),
        follow_redirects=True,
        headers={"User-Agent": "tuvalle-importer", "Accept": "application/json"},
    )


def is_transient(error: BaseException) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.is_server_error or error.response.status_code in (408, 429)
    if isinstance(error, httpx.UnsupportedProtocol):
        return False
    return isinstance(error, httpx.RequestError | orjson.JSONDecodeError)


def compute_delay_s(state: RetryCallState) -> float:
    delay_s: float = FIRST_DELAY_S * 2 ** (state.attempt_number - 1)
    error = state.outcome.exception() if state.outcome else None
    if isinstance(error, httpx.HTTPStatusError):
        retry_after = error.response.headers.get("Retry-After", "")
        if retry_after.isdecimal():
            delay_s = max(delay_s, int(retry_after))
    return min(delay_s, MAX_DELAY_S)


class Downloader:
    def __init__(self, client: httpx.Client, sleep: Callable[[float], None] = time.sleep) -> None:
        self.client = client
        self.retrying = Retrying(
            retry=retry_if_exception(is_transient),
            stop=stop_after_attempt(MAX_ATTEMPTS),
            wait=compute_delay_s,
            sleep=sleep,
            reraise=True,
        )

    def fetch_json(self, url: str, parameters: Mapping[str, str | int] | None = None) -> Any:
        try:
            address = httpx.URL(url).copy_merge_params(parameters or {})
        except httpx.InvalidURL as error:
            raise ImportFailedError(f"invalid address {url!r}: {error}") from error
        try:
            return self.retrying(
                lambda: orjson.loads(self.client.get(address).raise_for_status().content)
            )
        except httpx.HTTPStatusError as error:
            status_code = error.response.status_code
            raise ImportFailedError(f"GET {address} returned HTTP {status_code}") from error
        except httpx.RequestError as error:
            raise ImportFailedError(f"GET {address} failed: {error!r}") from error
        except orjson.JSONDecodeError as error:
            raise ImportFailedError(f"GET {address} returned invalid JSON: {error}") from error

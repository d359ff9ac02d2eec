import httpx
import pytest

from tuvalle.importers.download import Downloader
from tuvalle.importers.errors import ImportFailedError

URL = "http://provider.test/items"


@pytest.fixture
def delays():
    return []


@pytest.fixture
def downloader(delays):
    with httpx.Client() as client:
        yield Downloader(client, sleep=delays.append)


def test_retries_transient_failures_with_growing_delays(downloader, delays, respx_mock):
    respx_mock.get(URL).side_effect = [
        httpx.Response(503),
        httpx.ReadTimeout("slow"),
        httpx.Response(200, text='{"items": ['),
        httpx.Response(200, json={"items": []}),
    ]

    assert downloader.fetch_json(URL) == {"items": []}
    assert delays == [0.5, 1, 2]


@pytest.mark.parametrize(("retry_after", "expected_delay_s"), [("7", 7), ("86400", 60)])
def test_honours_retry_after(downloader, delays, respx_mock, retry_after, expected_delay_s):
    respx_mock.get(URL).side_effect = [
        httpx.Response(429, headers={"Retry-After": retry_after}),
        httpx.Response(200, json={}),
    ]

    downloader.fetch_json(URL)

    assert delays == [expected_delay_s]


def test_gives_up_after_five_attempts(downloader, respx_mock):
    route = respx_mock.get(URL).respond(500)

    with pytest.raises(ImportFailedError, match=r"items\?page=3 returned HTTP 500"):
        downloader.fetch_json(URL, {"page": 3})

    assert route.call_count == 5


def test_does_not_retry_a_client_error(downloader, delays, respx_mock):
    respx_mock.get(URL).respond(400)

    with pytest.raises(ImportFailedError, match="HTTP 400"):
        downloader.fetch_json(URL)

    assert delays == []

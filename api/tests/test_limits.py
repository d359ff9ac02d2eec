from datetime import timedelta
from types import SimpleNamespace

import pytest
import time_machine

from tuvalle.errors import ApiError
from tuvalle.rate_limits.service import RateLimit, RateLimiter

ONE_PER_MINUTE = RateLimit("test", 1, timedelta(minutes=1))


@pytest.fixture
def count_request(engine, settings):
    def count(host):
        connection = SimpleNamespace(client=SimpleNamespace(host=host))
        RateLimiter(connection, engine, settings).count_client_request(ONE_PER_MINUTE)

    return count


def is_refused(count_request, host):
    try:
        count_request(host)
    except ApiError as error:
        return error.code == "rate_limited"
    return False


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_refusal"),
    [
        ("192.0.2.1", "192.0.2.1", True),
        ("192.0.2.1", "192.0.2.2", False),
        ("2001:db8::1", "2001:db8::2", True),
        ("2001:db8::1", "2001:db8:0:1::1", False),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
    ],
)
def test_clients_are_told_apart_by_network(
    count_request, first_host, second_host, expected_refusal
):
    count_request(first_host)

    assert is_refused(count_request, second_host) is expected_refusal


def test_limit_resets_after_its_window(count_request):
    count_request("192.0.2.1")

    with time_machine.travel(timedelta(seconds=61)):
        assert not is_refused(count_request, "192.0.2.1")


@pytest.mark.parametrize("content", [b" " * 70_000, [b" " * 35_000] * 2], ids=["sized", "chunked"])
def test_oversized_body_is_refused(client, content):
    response = client.post(
        "/auth/codes", content=content, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_only_the_upload_path_has_the_limit_of_a_photo(client):
    assert client.patch("/lists/photos", json=" " * 70_000).status_code == 413

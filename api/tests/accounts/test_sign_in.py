import re
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from threading import Event

import pytest
import time_machine
from anyio import to_thread
from sqlalchemy import text

from tests.support.accounts import sign_in

EMAIL = "hiker@example.com"


@pytest.fixture
def request_code(client, mailer):
    def request(email=EMAIL, **fields):
        assert client.post("/auth/codes", json={"email": email, **fields}).status_code == 204
        return re.search(r"\d{6}", mailer.messages[-1].get_content()).group()

    return request


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/sessions", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_code_opens_a_session_of_a_new_account_without_a_display_name(client, request_code):
    token = submit_code(client, request_code(language="sv")).json()["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (profile["email"], profile["displayName"], profile["language"]) == (EMAIL, None, "sv")


def test_address_ignores_case_and_surrounding_spaces(client, request_code):
    account = sign_in(client, EMAIL)

    response = submit_code(client, request_code(" Hiker@Example.COM "), "HIKER@example.com ")

    assert response.json()["user"]["uid"] == str(account.id)


@pytest.mark.parametrize(
    ("language", "expected_word"),
    [("fi", "kirjautumiskoodisi"), ("sv", "inloggningskod"), ("en", "sign-in code")],
)
def test_email_is_in_the_requested_language(mailer, request_code, language, expected_word):
    request_code(language=language)

    assert expected_word in mailer.messages[0]["Subject"]


def test_email_defaults_to_the_language_of_the_account(client, mailer, request_code):
    sign_in(client, EMAIL)

    request_code()

    assert mailer.messages[0]["Content-Language"] == "en"


@pytest.mark.parametrize("email", ["", "hiker", "a@b@example.com", "a@example.com\r\nBcc: b@c.fi"])
def test_malformed_address_is_refused(client, mailer, email):
    assert client.post("/auth/codes", json={"email": email}).status_code == 422
    assert mailer.messages == []


def test_neither_code_nor_address_is_stored_in_clear(session, request_code):
    code = request_code()

    row = session.execute(text("SELECT email_hash, code_hash FROM sign_in_codes")).one()

    assert all(re.fullmatch("[0-9a-f]{64}", value) for value in row)
    assert code not in row


def test_code_is_single_use_under_concurrent_requests(client, request_code):
    code = request_code()

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: submit_code(client, code), range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 7


def test_code_belongs_to_one_address(client, request_code):
    assert submit_code(client, request_code(), "other@example.com").status_code == 401


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (11, 401)])
def test_code_is_valid_for_ten_minutes(client, request_code, minutes, expected_status):
    code = request_code()

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes)):
        assert submit_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_refused_after_five_wrong_tries(client, request_code, wrong_count, expected_status):
    code = request_code()
    for _ in range(wrong_count):
        submit_code(client, build_wrong_code(code))

    assert submit_code(client, code).status_code == expected_status


def test_only_five_of_concurrent_guesses_are_compared(client, request_code):
    wrong_code = build_wrong_code(request_code())

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: submit_code(client, wrong_code), range(20)))

    assert [response.json()["code"] for response in responses].count("code_wrong") == 5


def test_new_code_works_after_the_previous_one_was_refused(client, request_code):
    wrong_code = build_wrong_code(request_code())
    for _ in range(5):
        submit_code(client, wrong_code)

    assert submit_code(client, request_code()).status_code == 200


def test_responses_do_not_reveal_whether_an_account_exists(client, request_code):
    sign_in(client, EMAIL)

    known, unknown = (
        submit_code(client, build_wrong_code(request_code(email)), email)
        for email in (EMAIL, "unknown@example.com")
    )

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_sixth_code_for_an_address_is_rate_limited(client, request_code):
    for _ in range(5):
        request_code()

    assert client.post("/auth/codes", json={"email": EMAIL.upper()}).status_code == 429


def test_thirty_first_code_for_a_client_is_rate_limited(client, request_code):
    for index in range(30):
        request_code(f"hiker{index}@example.com")

    assert client.post("/auth/codes", json={"email": EMAIL}).status_code == 429


def test_stalled_mail_server_does_not_block_other_requests(client, mailer):
    client.portal.call(to_thread.current_default_thread_limiter).total_tokens = 1
    is_sending, is_released = Event(), Event()

    def block_delivery(message):
        is_sending.set()
        is_released.wait()

    mailer.send_message = block_delivery
    with ThreadPoolExecutor(2) as executor:
        executor.submit(client.post, "/auth/codes", json={"email": EMAIL})
        is_sending.wait(timeout=30)
        try:
            assert executor.submit(client.get, "/health").result(timeout=10).status_code == 200
        finally:
            is_released.set()

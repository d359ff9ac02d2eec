import pytest

from tests.support.accounts import sign_in
from tests.support.records import insert_place


@pytest.fixture
def account(client):
    return sign_in(client)


@pytest.fixture
def place(session):
    return insert_place(session)

import pytest

from tests.support.accounts import sign_in


@pytest.fixture
def account(client):
    return sign_in(client)

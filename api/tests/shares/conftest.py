import pytest

from tests.shares.share_client import create_share
from tests.support.accounts import sign_in


@pytest.fixture
def account(client):
    return sign_in(client)


@pytest.fixture
def share(client, account):
    """A share of one hour that has no position yet."""
    return create_share(client, account.headers, label="Mum")

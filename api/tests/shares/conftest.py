import pytest

from tests.shares.share_client import create_share


@pytest.fixture
def share(client, account):
    """A share of one hour that has no position yet."""
    return create_share(client, account.headers, label="Mum")

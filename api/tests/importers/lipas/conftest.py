import pytest

from tests.importers.lipas.registry import BASE_URL, Registry


@pytest.fixture
def registry(respx_mock):
    registry = Registry()
    respx_mock.get(url__startswith=BASE_URL).side_effect = registry.respond
    return registry

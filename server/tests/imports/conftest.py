import pytest
from fastapi.testclient import TestClient

from caskline.catalog.models import Distributor
from caskline.orgs.models import Market
from tests.imports.support import Importer
from tests.support.factory import Factory


@pytest.fixture
def market(factory: Factory) -> Market:
    return factory.market


@pytest.fixture
def distributor(factory: Factory) -> Distributor:
    return factory.create_distributor(name="Prairie Beverage")


@pytest.fixture
def importer(admin_client: TestClient, market: Market, distributor: Distributor) -> Importer:
    """The org has one market and one distributor, so both are the suggested defaults."""
    return Importer(admin_client)

import pytest
from fastapi.testclient import TestClient

from caskline.accounts.models import Account
from tests.support.factory import Factory


@pytest.fixture
def client(executive_client: TestClient) -> TestClient:
    return executive_client


@pytest.fixture
def account(factory: Factory) -> Account:
    """An account of `factory.market`, which is in Chicago's time zone."""
    return factory.create_account(name="Corner Store")

import pytest

from caskline.core.scope import Role
from caskline.users.models import User
from tests.support.factory import Factory


@pytest.fixture
def caller(factory: Factory) -> User:
    """Owns the factory's records and has every right, so that no route stops at authorization."""
    factory.update(factory.rep, role=Role.EXECUTIVE, is_admin=True)
    return factory.rep

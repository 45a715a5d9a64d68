from fastapi.testclient import TestClient

from caskline.auth.models import ClientType
from caskline.auth.sessions import IssuedTokens, start_session
from caskline.core.database import begin_transaction
from caskline.main import app
from caskline.users.models import User


def sign_in(user: User) -> IssuedTokens:
    with begin_transaction() as session:
        return start_session(session, session.get_one(User, user.id), ClientType.PHONE)


def build_bearer_header(access_token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {access_token}"}


def create_client(user: User | None = None) -> TestClient:
    """Return an in-process API client, signed in with a new session if `user` is given."""
    headers = build_bearer_header(sign_in(user).access_token) if user else None
    return TestClient(app, headers=headers)

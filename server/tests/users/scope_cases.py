from caskline.users.models import UserStatus
from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def list_users(factory: Factory) -> ScopeRequest:
    factory.create_user()
    return ScopeRequest(is_org_wide=True)


def invite_user(factory: Factory) -> ScopeRequest:
    user = {"email": "marta@example.com", "name": "Marta Ortiz", "role": "field"}
    return ScopeRequest(json={**user, "marketIds": [factory.market.id]})


def update_user(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"user_id": factory.rep.id}, json={"role": "inside"})


def resend_invitation(factory: Factory) -> ScopeRequest:
    user = factory.create_user(status=UserStatus.INVITED, password_hash=None)
    return ScopeRequest(path={"user_id": user.id})


def transfer_accounts(factory: Factory) -> ScopeRequest:
    factory.create_account(owner_user_id=factory.rep.id)
    new_owner = factory.create_user()
    return ScopeRequest(path={"user_id": factory.rep.id}, json={"toUserId": new_owner.id})


def assign_accounts(factory: Factory) -> ScopeRequest:
    factory.create_account()
    return ScopeRequest(path={"market_id": factory.market.id}, json={"toUserId": factory.rep.id})

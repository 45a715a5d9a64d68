from datetime import timedelta
from functools import partial

from caskline.auth.suspension import suspend_inactive_users
from caskline.core.scope import Role
from caskline.users.administration import transfer_accounts
from caskline.users.service import create_user
from caskline_dev.demo.context import Demo
from caskline_dev.demo.team import ADMIN_NAME, hash_demo_password

TRANSFERRED_ACCOUNT_COUNT = 6


def seed_admin(demo: Demo) -> None:
    """Add an open invitation, and a rep who left: suspended, with their accounts reassigned."""
    successor = demo.users["Dana Whitlock"]
    create_rep = partial(
        create_user, demo.session, demo.org.id, role=Role.FIELD, market_ids=successor.market_ids
    )
    create_rep(name="Jonah Pruitt", email="jonah@example.com")
    former_rep = create_rep(
        name="Walter Kim", email="walter@example.com", password_hash=hash_demo_password()
    )
    former_rep.last_active_at = demo.now - timedelta(days=demo.org.suspend_after_days + 1)
    accounts = [account for account in demo.accounts if account.owner_user_id == successor.id]
    for account in accounts[:TRANSFERRED_ACCOUNT_COUNT]:
        account.owner_user_id = former_rep.id
    demo.session.flush()

    suspend_inactive_users(demo.session, demo.org.id)
    admin_scope = demo.users[ADMIN_NAME].build_scope()
    transfer_accounts(demo.session, admin_scope, former_rep.id, successor.id)

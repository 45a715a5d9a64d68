from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import func, or_, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from caskline.accounts.location import locate_address
from caskline.accounts.models import Account, LocationPrecision
from caskline.accounts.schemas import AccountCreate, AccountUpdate, OptionalPosition
from caskline.accounts.visibility import filter_visible_accounts, get_account
from caskline.catalog.service import require_distributors
from caskline.core.errors import ConflictError
from caskline.core.scope import Scope
from caskline.core.sql import acquire_lock
from caskline.orgs.service import get_market
from caskline.users.service import get_user

MAX_ACCOUNTS_PER_ORG = 100_000
CAPACITY_LOCK_TIMEOUT = "3s"
DUPLICATE_CONSTRAINT_NAME = "uq_accounts_org_id_duplicate_key"


def create_account(session: Session, scope: Scope, body: AccountCreate) -> Account:
    require_references(session, scope, body)
    # An import holds the capacity lock until it commits. The timeout answers 503, which the app
    # retries, instead of occupying a pool connection for that long.
    session.execute(select(func.set_config("lock_timeout", CAPACITY_LOCK_TIMEOUT, True)))
    require_account_capacity(session, scope.org_id, additional_count=1)
    account = Account(org_id=scope.org_id, **body.model_dump())
    if "owner_user_id" not in body.model_fields_set and not scope.is_manager:
        account.owner_user_id = scope.user_id
    set_location(session, scope, account, body)
    with reject_duplicate(session, scope, body.name, body.address):
        session.add(account)
    return account


def update_account(session: Session, scope: Scope, account_id: UUID, body: AccountUpdate) -> None:
    account = get_account(session, scope, account_id, for_update=True)
    require_references(session, scope, body)
    needs_location = (
        bool({"lat", "lng"} & body.model_fields_set)
        or body.address not in (None, account.address)
        or (body.market_id is not None and account.location_precision is LocationPrecision.MARKET)
    )
    name, address = body.name or account.name, body.address or account.address
    with reject_duplicate(session, scope, name, address), session.no_autoflush:
        body.apply_to(account)
        if needs_location:
            set_location(session, scope, account, body)


def advance_last_visit(session: Session, account_id: UUID, visited_at: datetime) -> None:
    """Move `last_visit_at` forward to `visited_at`, never backward."""
    session.execute(
        update(Account)
        .where(
            Account.id == account_id,
            or_(Account.last_visit_at.is_(None), Account.last_visit_at < visited_at),
        )
        .values(last_visit_at=visited_at)
    )


def transfer_ownership(session: Session, from_user_id: UUID, to_user_id: UUID) -> set[UUID]:
    """Return the markets of the accounts that changed owner."""
    return set(
        session.scalars(
            update(Account)
            .where(Account.owner_user_id == from_user_id)
            .values(owner_user_id=to_user_id)
            .returning(Account.market_id)
        )
    )


def assign_unowned_accounts(session: Session, market_id: UUID, user_id: UUID) -> int:
    """Make `user_id` the owner of the market's active accounts without one. Return their count."""
    account_ids = session.scalars(
        update(Account)
        .where(Account.market_id == market_id, Account.owner_user_id.is_(None), ~Account.archived)
        .values(owner_user_id=user_id)
        .returning(Account.id)
    )
    return len(account_ids.all())


def require_account_capacity(session: Session, org_id: UUID, additional_count: int) -> None:
    """Holds a lock until the transaction ends, so that concurrent writers cannot both pass."""
    if additional_count == 0:
        return
    acquire_lock(session, f"account-capacity:{org_id}")
    account_count = session.execute(
        select(func.count()).where(Account.org_id == org_id)
    ).scalar_one()
    if account_count + additional_count > MAX_ACCOUNTS_PER_ORG:
        raise ConflictError(
            f"An org can have at most {MAX_ACCOUNTS_PER_ORG} accounts", code="account_limit_reached"
        )


def require_references(session: Session, scope: Scope, body: AccountCreate | AccountUpdate) -> None:
    if body.market_id is not None:
        get_market(session, scope, body.market_id)
    if body.owner_user_id is not None:
        get_user(session, scope, body.owner_user_id)
    require_distributors(session, scope, body.distributor_ids or [])


def set_location(
    session: Session, scope: Scope, account: Account, position: OptionalPosition
) -> None:
    if position.lat is not None:
        account.location_precision = LocationPrecision.EXACT
        return
    market = get_market(session, scope, account.market_id)
    location = locate_address(session, market, account.address)
    account.lat, account.lng = location.lat, location.lng
    account.location_precision = location.precision


@contextmanager
def reject_duplicate(session: Session, scope: Scope, name: str, address: str) -> Iterator[None]:
    """Flush the block's writes, and name the existing account if they duplicate a visible one."""
    try:
        with session.begin_nested():
            yield
    except IntegrityError as error:
        violation = error.orig
        if not (
            isinstance(violation, UniqueViolation)
            and violation.diag.constraint_name == DUPLICATE_CONSTRAINT_NAME
        ):
            raise
        existing_id = session.scalar(
            select(Account.id).where(
                filter_visible_accounts(scope),
                Account.duplicate_key == func.build_account_key(name, address),
            )
        )
        raise ConflictError(
            "An account with this name and address exists",
            code="duplicate_account",
            fields={"name": "duplicate_account"},
            existing_id=existing_id,
        ) from None

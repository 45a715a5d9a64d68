from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.core.pagination import Page, PageQuery, fetch_page
from caskline.core.scope import Scope, get_scoped_record, require_scoped_ids
from caskline.core.settings import get_settings
from caskline.orgs.models import Market, Org
from caskline.orgs.schemas import AppConfigRead, MarketRead


def create_org(session: Session, name: str) -> Org:
    org = Org(name=name)
    session.add(org)
    session.flush()
    return org


def get_org(session: Session, org_id: UUID) -> Org:
    return session.get_one(Org, org_id)


def list_org_ids(session: Session) -> list[UUID]:
    return list(session.scalars(select(Org.id).order_by(Org.created_at)))


def get_market(session: Session, scope: Scope, market_id: UUID) -> Market:
    return get_scoped_record(session, scope, Market, market_id, scope.filter_market(Market.id))


def require_markets(session: Session, scope: Scope, market_ids: Collection[UUID]) -> None:
    require_scoped_ids(session, scope, Market, market_ids, scope.filter_market(Market.id))


def list_markets(session: Session, scope: Scope, page_query: PageQuery) -> Page[MarketRead]:
    query = select(Market).where(Market.org_id == scope.org_id, scope.filter_market(Market.id))
    return fetch_page(session, query, page_query, MarketRead, order_by=[Market.name, Market.id])


def parse_version(version: str) -> tuple[int, ...]:
    """A missing part counts as 0, so that 1.4 equals 1.4.0."""
    return (*map(int, version.split(".")), 0, 0)[:3]


def get_app_config(session: Session, scope: Scope | None) -> AppConfigRead:
    """Return the deployment's versions, raised to the org's for a signed-in user."""
    config = AppConfigRead.model_validate(get_settings())
    if scope is not None:
        org = get_org(session, scope.org_id)
        config.min_supported_version = max(
            org.min_supported_version, config.min_supported_version, key=parse_version
        )
        config.latest_version = max(org.latest_version, config.latest_version, key=parse_version)
    return config

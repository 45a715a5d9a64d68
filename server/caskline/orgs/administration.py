"""What an admin changes about the org: its settings and its markets."""

from uuid import UUID

from sqlalchemy.orm import Session

from caskline.core.errors import InvalidInputError
from caskline.core.names import require_unused_name
from caskline.core.scope import Scope
from caskline.orgs.models import Market, Org
from caskline.orgs.schemas import MarketCreate, MarketUpdate, OrgUpdate
from caskline.orgs.service import get_market, parse_version


def update_org(session: Session, scope: Scope, body: OrgUpdate) -> None:
    org = session.get_one(Org, scope.org_id, with_for_update={"key_share": True})
    body.apply_to(org)
    if parse_version(org.min_supported_version) > parse_version(org.latest_version):
        raise InvalidInputError(
            "latestVersion must not be below minSupportedVersion",
            code="version_order",
            fields={"latestVersion": "version_order"},
        )


def create_market(session: Session, scope: Scope, body: MarketCreate) -> Market:
    require_unused_name(session, Market.name, scope.org_id, body.name)
    market = Market(org_id=scope.org_id, **body.model_dump())
    session.add(market)
    return market


def update_market(session: Session, scope: Scope, market_id: UUID, body: MarketUpdate) -> None:
    market = get_market(session, scope, market_id)
    require_unused_name(session, Market.name, scope.org_id, body.name, market_id)
    body.apply_to(market)

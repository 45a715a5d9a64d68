from caskline.core.collection import Collection
from caskline.orgs.models import Market, Org
from caskline.orgs.schemas import MarketRead, OrgRead

collections = [
    Collection(Org, OrgRead),
    Collection(Market, MarketRead, lambda scope: scope.filter_market(Market.id)),
]

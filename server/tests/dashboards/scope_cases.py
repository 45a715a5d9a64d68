from dataclasses import replace
from datetime import timedelta

from caskline.core.clock import get_current_time
from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def request_market_report(factory: Factory) -> ScopeRequest:
    yesterday = get_current_time() - timedelta(days=1)
    account = factory.create_account(owner_user_id=factory.rep.id, last_visit_at=yesterday)
    factory.create_visit(account, check_in_at=yesterday)
    period = {"startDate": yesterday.date() - timedelta(days=7), "endDate": yesterday.date()}
    return ScopeRequest(params={"marketId": factory.market.id, **period})


get_overview_report = request_market_report
get_sales_report = request_market_report
get_shelf_report = request_market_report
get_execution_report = request_market_report
get_team_report = request_market_report


def export_report(factory: Factory) -> ScopeRequest:
    request = request_market_report(factory)
    return replace(request, params={**request.params, "report": "team", "format": "csv"})

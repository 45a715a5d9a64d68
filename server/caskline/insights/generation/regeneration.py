"""Replaces the open insights of a market or an account with the current best candidates."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.core.clock import get_current_time
from caskline.core.events import EventType, publish_event
from caskline.core.sql import acquire_lock, match_any_id
from caskline.insights.facts import Facts
from caskline.insights.generation.activity_candidates import AccountBatch, find_activity_candidates
from caskline.insights.generation.candidates import Candidate, select_best
from caskline.insights.generation.market_sales import load_market_sales
from caskline.insights.generation.sales_candidates import SALES_CODES, find_sales_candidates
from caskline.insights.models import Insight, InsightStatus
from caskline.orgs.models import Market

FACTS_ADAPTER: TypeAdapter[Facts] = TypeAdapter(Facts)
REFRESHED_COLUMNS = ("user_id", "params", "action", "reason", "score")


def regenerate_market_insights(session: Session, market: Market) -> None:
    """Train the models on the market's sales and regenerate every account's insights."""
    _lock_market(session, market.id)
    accounts = session.scalars(
        select(Account).where(Account.market_id == market.id).order_by(Account.id)
    ).all()
    # Archived accounts get no insights, but their history shows the models what a lapse is like.
    sales = load_market_sales(session, market, [account.id for account in accounts])
    batch = AccountBatch(market, accounts, get_current_time())
    _store_best(session, batch, find_sales_candidates(sales) if sales else [])


def regenerate_account_insights(session: Session, account: Account) -> None:
    """Regenerate from field activity. Insights from sales stay, since no sales have changed."""
    _lock_market(session, account.market_id)
    sales_insights = session.scalars(
        select(Insight).where(
            Insight.account_id == account.id,
            Insight.status == InsightStatus.NEW,
            Insight.code.in_(SALES_CODES),
        )
    )
    sales_candidates = [
        Candidate(account.id, FACTS_ADAPTER.validate_python(insight.params), insight.score)
        for insight in sales_insights
    ]
    market = session.get_one(Market, account.market_id)
    _store_best(session, AccountBatch(market, [account], get_current_time()), sales_candidates)


def _lock_market(session: Session, market_id: UUID) -> None:
    acquire_lock(session, f"insights/{market_id}")


def _store_best(
    session: Session, batch: AccountBatch, sales_candidates: Iterable[Candidate]
) -> None:
    market = batch.market
    owner_ids = {
        account.id: account.owner_user_id
        for account in batch.accounts
        if market.active and not account.archived
    }
    candidates = [
        candidate
        for candidate in (*sales_candidates, *find_activity_candidates(session, batch))
        if candidate.account_id in owner_ids
    ]
    open_ids, resolved_keys = {}, set()
    for insight_id, account_id, code, fingerprint, status in session.execute(
        select(
            Insight.id, Insight.account_id, Insight.code, Insight.fingerprint, Insight.status
        ).where(batch.filter_account(Insight.account_id))
    ):
        if status is InsightStatus.NEW:
            open_ids[account_id, code, fingerprint] = insight_id
        else:
            resolved_keys.add((account_id, code, fingerprint))

    best = select_best(candidates, resolved_keys)
    stale_ids = [open_ids[key] for key in open_ids.keys() - {candidate.key for candidate in best}]
    # Both statements test the status again: a user may have resolved a row since it was read.
    session.execute(
        delete(Insight).where(
            match_any_id(Insight.id, stale_ids), Insight.status == InsightStatus.NEW
        ),
        execution_options={"synchronize_session": False},
    )
    _upsert_insights(session, market.org_id, best, owner_ids)
    publish_event(session, EventType.INSIGHT_UPDATED, market.org_id, market_id=market.id)


def _upsert_insights(
    session: Session,
    org_id: UUID,
    candidates: Sequence[Candidate],
    owner_ids: dict[UUID, UUID | None],
) -> None:
    if not candidates:
        return
    statement = insert(Insight)
    statement = statement.on_conflict_do_update(
        index_elements=["account_id", "code", "fingerprint"],
        set_={name: statement.excluded[name] for name in REFRESHED_COLUMNS},
        where=Insight.status == InsightStatus.NEW,
    )
    rows = [
        {
            "org_id": org_id,
            "account_id": candidate.account_id,
            "user_id": owner_ids[candidate.account_id],
            "code": candidate.code,
            "fingerprint": candidate.facts.get_fingerprint(),
            "params": candidate.facts.model_dump(mode="json", by_alias=True),
            "action": candidate.facts.format_action(),
            "reason": candidate.facts.format_reason(),
            "score": candidate.score,
        }
        for candidate in candidates
    ]
    session.connection().execute(statement, rows)

"""Insights from field activity: overdue visits, ending objectives and falling shelf share."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import InstrumentedAttribute, Session, aliased

from caskline.accounts.models import Account, Tier
from caskline.catalog.models import Product, Supplier
from caskline.core.clock import get_local_date
from caskline.core.sql import match_any_id
from caskline.insights.facts import (
    Facts,
    ObjectiveEndingFacts,
    ShelfShareFallingFacts,
    VisitOverdueFacts,
)
from caskline.insights.generation.candidates import Candidate, compute_score
from caskline.objectives.models import ExecutionStatus, Objective, ObjectiveExecution
from caskline.orgs.models import Market
from caskline.sales.measures import convert_to_cases, get_sales_through_date
from caskline.sales.models import Depletion
from caskline.shelves.models import Detection, PhotoStatus, ShelfPhoto
from caskline.visits.intervals import get_visit_intervals

VOLUME_PERIOD_DAYS = 90
# Stands in for the volume of an account without recent sales.
DEFAULT_MONTHLY_CASES = {Tier.A: 6.0, Tier.B: 3.0, Tier.C: 1.5}
OBJECTIVE_WARNING_DAYS = 7
MAX_PHOTO_AGE_DAYS = 60
MIN_FACING_LOSS = 2
MIN_SHARE_LOSS = 0.05
# Assumed fractions of an account's volume that depend on each action, at its most urgent.
VISIT_LIKELIHOOD = 0.08
OBJECTIVE_LIKELIHOOD = 0.05
SHELF_LIKELIHOOD = 0.15

Finding = tuple[Account, Facts, float]


@dataclass(frozen=True)
class AccountBatch:
    """Accounts of one market, at one instant."""

    market: Market
    accounts: Sequence[Account]
    now: datetime

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.market.time_zone)

    def filter_account(self, account_id: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
        return match_any_id(account_id, [account.id for account in self.accounts])


def find_activity_candidates(session: Session, batch: AccountBatch) -> Iterator[Candidate]:
    monthly_cases = _get_monthly_cases(session, batch)
    for account, facts, likelihood in (
        *_find_overdue_visits(session, batch),
        *_find_ending_objectives(session, batch),
        *_find_falling_shelf_shares(session, batch),
    ):
        cases = monthly_cases.get(account.id, DEFAULT_MONTHLY_CASES[account.tier])
        yield Candidate(account.id, facts, compute_score(likelihood, cases))


def _get_monthly_cases(session: Session, batch: AccountBatch) -> dict[UUID, float]:
    through_date = get_sales_through_date(session, batch.market.org_id) or batch.today
    volume_ml = func.sum(Depletion.units * Product.size_ml.cast(Depletion.amount_cents.type))
    rows = session.execute(
        select(Depletion.account_id, volume_ml)
        .join(Product, Product.id == Depletion.product_id)
        .where(
            batch.filter_account(Depletion.account_id),
            Depletion.date > through_date - timedelta(days=VOLUME_PERIOD_DAYS),
            Depletion.date <= through_date,
        )
        .group_by(Depletion.account_id)
        .having(volume_ml > 0)
    )
    return {
        account_id: convert_to_cases(float(volume)) * 30 / VOLUME_PERIOD_DAYS
        for account_id, volume in rows
    }


def _find_overdue_visits(session: Session, batch: AccountBatch) -> Iterator[Finding]:
    intervals = get_visit_intervals(session, batch.market.org_id)
    for account in batch.accounts:
        if account.last_visit_at is None:
            continue
        last_visit_date = get_local_date(account.last_visit_at, batch.market.time_zone)
        idle_days, interval_days = (batch.today - last_visit_date).days, intervals[account.tier]
        if idle_days > interval_days:
            facts = VisitOverdueFacts(
                tier=account.tier,
                interval_days=interval_days,
                idle_days=idle_days,
                last_visit_date=last_visit_date,
            )
            yield account, facts, VISIT_LIKELIHOOD * min(idle_days / (3 * interval_days), 1)


def _find_ending_objectives(session: Session, batch: AccountBatch) -> Iterator[Finding]:
    objectives = session.scalars(
        select(Objective).where(
            Objective.org_id == batch.market.org_id,
            Objective.start_date <= batch.today,
            Objective.end_date.between(
                batch.today, batch.today + timedelta(days=OBJECTIVE_WARNING_DAYS)
            ),
            or_(
                func.cardinality(Objective.market_ids) == 0,
                Objective.market_ids.contains([batch.market.id]),
            ),
        )
    )
    for objective in objectives.all():
        latest_executions = session.execute(
            select(ObjectiveExecution.account_id, ObjectiveExecution.status)
            .where(
                ObjectiveExecution.objective_id == objective.id,
                batch.filter_account(ObjectiveExecution.account_id),
            )
            .ext(distinct_on(ObjectiveExecution.account_id))
            .order_by(ObjectiveExecution.account_id, ObjectiveExecution.executed_at.desc())
        )
        done_account_ids = {
            account_id for account_id, status in latest_executions if status is ExecutionStatus.DONE
        }
        facts = ObjectiveEndingFacts(
            objective_id=objective.id, objective_title=objective.title, end_date=objective.end_date
        )
        urgency = 1 - (objective.end_date - batch.today).days / (2 * OBJECTIVE_WARNING_DAYS)
        for account in batch.accounts:
            if account.id not in done_account_ids:
                yield account, facts, OBJECTIVE_LIKELIHOOD * urgency


def _find_falling_shelf_shares(session: Session, batch: AccountBatch) -> Iterator[Finding]:
    accounts = {account.id: account for account in batch.accounts}
    photo_pairs = _list_photo_pairs(session, batch)
    photo_ids = [photo.id for pair in photo_pairs for photo in pair]
    own_facings, total_facings = _count_facings(session, photo_ids)
    for photo, previous_photo in photo_pairs:
        if total_facings[photo.id] == 0:
            continue
        for brand, previous_facings in own_facings[previous_photo.id].items():
            facings = own_facings[photo.id][brand]
            if previous_facings - facings < MIN_FACING_LOSS:
                continue
            share = facings / total_facings[photo.id]
            previous_share = previous_facings / total_facings[previous_photo.id]
            if previous_share - share < MIN_SHARE_LOSS:
                continue
            facts = ShelfShareFallingFacts(
                photo_id=photo.id,
                brand=brand,
                facings=facings,
                previous_facings=previous_facings,
                share=round(share, 2),
                previous_share=round(previous_share, 2),
                previous_date=get_local_date(previous_photo.taken_at, batch.market.time_zone),
            )
            likelihood = SHELF_LIKELIHOOD * (1 - share / previous_share)
            yield accounts[photo.account_id], facts, likelihood


def _list_photo_pairs(session: Session, batch: AccountBatch) -> list[tuple[ShelfPhoto, ShelfPhoto]]:
    """Return each section's latest recent photo with its latest one from an earlier visit."""
    previous = aliased(ShelfPhoto)
    latest_ids = (
        select(ShelfPhoto.id)
        .where(
            batch.filter_account(ShelfPhoto.account_id),
            ShelfPhoto.status == PhotoStatus.DONE,
            ShelfPhoto.taken_at > batch.now - timedelta(days=MAX_PHOTO_AGE_DAYS),
        )
        .ext(distinct_on(ShelfPhoto.account_id, ShelfPhoto.section))
        .order_by(ShelfPhoto.account_id, ShelfPhoto.section, ShelfPhoto.taken_at.desc())
    )
    rows = session.execute(
        select(ShelfPhoto, previous)
        .join(
            previous,
            (previous.account_id == ShelfPhoto.account_id)
            & (previous.section == ShelfPhoto.section)
            & (previous.status == PhotoStatus.DONE)
            & (previous.visit_id != ShelfPhoto.visit_id)
            & (previous.taken_at < ShelfPhoto.taken_at),
        )
        .where(ShelfPhoto.id.in_(latest_ids.correlate(None)))
        .ext(distinct_on(ShelfPhoto.id))
        .order_by(ShelfPhoto.id, previous.taken_at.desc())
    )
    return [(photo, previous_photo) for photo, previous_photo in rows]


def _count_facings(
    session: Session, photo_ids: list[UUID]
) -> tuple[dict[UUID, Counter[str]], Counter[UUID]]:
    """Return per photo the facings of each of the org's own brands, and all facings."""
    own_facings: dict[UUID, Counter[str]] = defaultdict(Counter)
    total_facings: Counter[UUID] = Counter()
    for photo_id, brand, is_competitor, facings in session.execute(
        select(Detection.photo_id, Product.brand, Supplier.is_competitor, Detection.facings)
        .outerjoin(Product, Product.id == Detection.product_id)
        .outerjoin(Supplier, Supplier.id == Product.supplier_id)
        .where(match_any_id(Detection.photo_id, photo_ids))
    ):
        total_facings[photo_id] += facings
        if is_competitor is False:
            own_facings[photo_id][brand] += facings
    return own_facings, total_facings

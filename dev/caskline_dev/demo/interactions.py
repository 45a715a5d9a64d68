"""The demo's visits and answered calls, in the form that executions and responses need."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from caskline.calls.models import CallOutcome, PhoneCall
from caskline_dev.demo.context import Demo

# This stop of the demo day keeps its objectives open and its surveys due.
UNTOUCHED_ACCOUNT_NAME = "Riverside Wine & Spirits"


@dataclass(frozen=True)
class Interaction:
    account_id: UUID
    user_id: UUID
    started_at: datetime
    visit_id: UUID | None = None
    call_id: UUID | None = None


def list_interactions(demo: Demo, market_ids: list[UUID]) -> list[Interaction]:
    """Return them oldest first. Empty `market_ids` means every market."""
    account_ids = {
        account.id
        for account in demo.accounts
        if account.name != UNTOUCHED_ACCOUNT_NAME
        and (not market_ids or account.market_id in market_ids)
    }
    calls = demo.session.scalars(
        select(PhoneCall).where(
            PhoneCall.org_id == demo.org.id,
            PhoneCall.outcome.in_([CallOutcome.CONNECTED, CallOutcome.ORDER_PLACED]),
        )
    )
    interactions = [
        *(
            Interaction(each.account_id, each.user_id, each.called_at, call_id=each.id)
            for each in calls
        ),
        *(
            Interaction(each.account_id, each.user_id, each.check_in_at, each.id)
            for each in demo.visits
        ),
    ]
    matches = (each for each in interactions if each.account_id in account_ids)
    return sorted(matches, key=lambda each: each.started_at)

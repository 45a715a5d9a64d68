from datetime import timedelta
from typing import Any

from caskline.accounts.models import Account
from caskline.core.clock import get_current_time
from caskline.media.models import EvidencePhoto
from caskline.objectives.models import EvidenceType, ExecutionStatus, Objective, ObjectiveExecution
from tests.support.factory import Factory


def add_objective(factory: Factory, **values: Any) -> Objective:
    """A yes/no objective that runs in `factory.market`, unless overridden."""
    today = get_current_time().date()
    defaults = {
        "title": "Build a floor display",
        "market_ids": [factory.market.id],
        "evidence": EvidenceType.YES_NO,
        "start_date": today - timedelta(days=10),
        "end_date": today + timedelta(days=10),
    }
    return factory.create(Objective, **defaults | values)


def add_execution(
    factory: Factory, objective: Objective, account: Account, **values: Any
) -> ObjectiveExecution:
    defaults = {
        "objective_id": objective.id,
        "account_id": account.id,
        "user_id": factory.rep.id,
        "visit_id": factory.create_visit(account).id,
        "status": ExecutionStatus.DONE,
        "executed_at": get_current_time(),
    }
    return factory.create(ObjectiveExecution, **defaults | values)


def add_photo(factory: Factory, account: Account) -> EvidencePhoto:
    return factory.create(
        EvidencePhoto,
        account_id=account.id,
        user_id=factory.rep.id,
        image_path="photo.jpg",
        width=4,
        height=3,
    )

"""Running, scheduled and ended objectives, executed during the demo's visits and calls."""

from dataclasses import asdict, dataclass
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from caskline.core.clock import get_local_date
from caskline.core.scope import Role
from caskline.media.files import StoredPhoto
from caskline.notifications.models import Notification
from caskline.objectives.models import EvidenceType, ExecutionStatus, Objective, ObjectiveExecution
from caskline.objectives.notifications import describe_ending_objective, describe_started_objective
from caskline_dev.demo.context import TIME_ZONE, Demo
from caskline_dev.demo.evidence_art import add_evidence_photo, store_display_photos
from caskline_dev.demo.interactions import Interaction, list_interactions

ATTEMPT_RATE = 0.85
SUCCESS_RATE = 0.84
FAILURE_REASONS = [
    "The buyer declined. Try again after inventory.",
    "No space until the next reset.",
    "Out of stock at the distributor.",
    "The decision maker was away.",
]


@dataclass(frozen=True)
class ObjectivePlan:
    title: str
    description: str
    supplier_name: str
    evidence: EvidenceType
    # Start and end, in days from today.
    day_offsets: tuple[int, int]
    target: int | None = None
    market_names: tuple[str, ...] = ()


PLANS = [
    ObjectivePlan(
        "Build a Solano floor display",
        "At least six cases near the entrance or the register, with the winter header card.",
        "Solano Spirits",
        EvidenceType.PHOTO,
        (-38, 20),
    ),
    ObjectivePlan(
        "Reach four Old Anvil facings",
        "Count Bourbon, Rye and Single Barrel together, on the main shelf or the back bar.",
        "Old Anvil Distilling",
        EvidenceType.NUMBER,
        (-45, 3),
        target=4,
    ),
    ObjectivePlan(
        "Book a Norrland Dry Gin tasting",
        "Agree a date with the buyer. We supply the staff and the samples.",
        "Norrland Spirits",
        EvidenceType.YES_NO,
        (-21, 35),
        market_names=("Des Moines", "Ames", "Iowa City"),
    ),
    ObjectivePlan(
        "Place Larkfield Rosé for spring",
        "A first order of at least one case.",
        "Larkfield Cellars",
        EvidenceType.YES_NO,
        (21, 80),
    ),
    ObjectivePlan(
        "Sell in Ridgeback Zero",
        "Cases ordered during the campaign.",
        "Tallgrass Ridge Brewing",
        EvidenceType.NUMBER,
        (-130, -50),
        target=3,
    ),
]


def build_objective(demo: Demo, plan: ObjectivePlan) -> Objective:
    start_date, end_date = (demo.today + timedelta(days=offset) for offset in plan.day_offsets)
    return Objective(
        org_id=demo.org.id,
        title=plan.title,
        description=plan.description,
        supplier_id=demo.suppliers[plan.supplier_name].id,
        market_ids=[demo.markets[name].id for name in plan.market_names],
        evidence=plan.evidence,
        target=plan.target,
        start_date=start_date,
        end_date=end_date,
    )


def build_execution(
    demo: Demo, objective: Objective, interaction: Interaction, photos: list[StoredPhoto]
) -> ObjectiveExecution:
    is_done = demo.random.random() < SUCCESS_RATE
    execution = ObjectiveExecution(
        org_id=demo.org.id,
        objective_id=objective.id,
        account_id=interaction.account_id,
        user_id=interaction.user_id,
        visit_id=interaction.visit_id,
        call_id=interaction.call_id,
        status=ExecutionStatus.DONE if is_done else ExecutionStatus.FAILED,
        reason=None if is_done else demo.random.choice(FAILURE_REASONS),
        executed_at=interaction.started_at + timedelta(minutes=6),
    )
    if objective.target is not None:
        difference = demo.random.randint(0, 3) if is_done else -demo.random.randint(1, 2)
        execution.value = str(int(objective.target) + difference)
    elif objective.evidence is EvidenceType.YES_NO:
        execution.value = "yes" if is_done else "no"
    elif is_done:
        execution.photo_id = add_evidence_photo(demo, interaction, photos)
    return execution


def seed_executions(demo: Demo, objective: Objective, photos: list[StoredPhoto]) -> None:
    done_account_ids = set()
    for interaction in list_interactions(demo, objective.market_ids):
        day = get_local_date(interaction.started_at, TIME_ZONE)
        is_open = interaction.account_id not in done_account_ids
        is_running = objective.start_date <= day <= objective.end_date
        can_record = interaction.call_id is None or objective.evidence is not EvidenceType.PHOTO
        if is_open and is_running and can_record and demo.random.random() < ATTEMPT_RATE:
            execution = build_execution(demo, objective, interaction, photos)
            demo.session.add(execution)
            if execution.status is ExecutionStatus.DONE:
                done_account_ids.add(interaction.account_id)


def seed_objectives(demo: Demo) -> None:
    objectives = [build_objective(demo, plan) for plan in PLANS]
    demo.save(objectives)
    photos = store_display_photos(demo, "Solano", "#1F4E8C")
    for objective in objectives:
        seed_executions(demo, objective, photos)

    started, ending = objectives[:2]
    started_at = datetime.combine(started.start_date, time(7), ZoneInfo(TIME_ZONE))
    notices = [
        (describe_started_objective(started), started_at, True),
        (describe_ending_objective(ending), demo.now - timedelta(hours=2), False),
    ]
    demo.save(
        Notification(
            org_id=demo.org.id, user_id=user.id, created_at=at, read=is_read, **asdict(content)
        )
        for user in demo.users.values()
        for content, at, is_read in notices
        if user.role is not Role.EXECUTIVE
    )

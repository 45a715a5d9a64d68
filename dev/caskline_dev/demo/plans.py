"""Each field rep's plan: the past weeks as they were visited, and the next few days."""

from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID

from caskline.accounts.models import Account
from caskline.core.clock import get_local_date
from caskline.core.scope import Role
from caskline.plans.models import DayNote, PlannedVisit
from caskline.users.models import User
from caskline_dev.demo.context import TIME_ZONE, Demo

STOPS_PER_DAY = 5
PLANNED_DAY_COUNT = 6
FIRST_STOP_NAMES = ["Riverside Wine & Spirits", "The Copper Still", "Beaver Avenue Liquor"]
STOP_NOTES = [
    "Ask about the spring end cap",
    "Bring the new cocktail menu inserts",
    "Check the cooler reset",
    "Drop off tasting cups",
]


def build_day(demo: Demo, user_id: UUID, day: date, account_ids: list[UUID]) -> list[PlannedVisit]:
    return [
        PlannedVisit(
            org_id=demo.org.id, user_id=user_id, account_id=account_id, date=day, order=order
        )
        for order, account_id in enumerate(dict.fromkeys(account_ids))
    ]


def build_past_stops(demo: Demo, rep: User, accounts: list[Account]) -> list[PlannedVisit]:
    """Most visits were planned, and some planned stops were missed."""
    account_ids_by_day: defaultdict[date, list[UUID]] = defaultdict(list)
    for visit in sorted(demo.visits, key=lambda each: each.check_in_at):
        if visit.user_id == rep.id and demo.random.random() < 0.92:
            account_ids_by_day[get_local_date(visit.check_in_at, TIME_ZONE)].append(
                visit.account_id
            )
    stops = []
    for day, account_ids in account_ids_by_day.items():
        if demo.random.random() < 0.3:
            account_ids.append(demo.random.choice(accounts).id)
        stops += build_day(demo, rep.id, day, account_ids)
    return stops


def build_upcoming_stops(demo: Demo, rep: User, accounts: list[Account]) -> list[PlannedVisit]:
    """Today always has stops, on a weekend too, so that Home is never empty."""
    featured = [each for name in FIRST_STOP_NAMES for each in accounts if each.name == name]
    others = [each for each in accounts if each not in featured]
    queue = featured + sorted(others, key=lambda each: each.last_visit_at or demo.now)
    later_days = [demo.today + timedelta(days=offset) for offset in range(1, PLANNED_DAY_COUNT)]
    days = [demo.today, *(day for day in later_days if day.weekday() < 5)]
    stops = []
    for index, day in enumerate(days):
        day_accounts = queue[index * STOPS_PER_DAY : (index + 1) * STOPS_PER_DAY]
        day_stops = build_day(demo, rep.id, day, [account.id for account in day_accounts])
        for stop in day_stops[:1]:
            stop.note = STOP_NOTES[index % len(STOP_NOTES)]
        stops += day_stops
    return stops


def seed_plans(demo: Demo) -> None:
    for rep in demo.users.values():
        if rep.role is not Role.FIELD:
            continue
        accounts = [
            each for each in demo.accounts if each.owner_user_id == rep.id and not each.archived
        ]
        demo.save(build_past_stops(demo, rep, accounts))
        demo.save(build_upcoming_stops(demo, rep, accounts))
        text = "Ride-along with Prairie Beverage. Bring rye samples."
        demo.save([DayNote(org_id=demo.org.id, user_id=rep.id, date=demo.today, text=text)])

"""Six months of completed visits up to yesterday, on weekdays, with notes."""

from collections import Counter
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from caskline.accounts.models import Account, Channel, Tier
from caskline.core.geo import compute_distance_m
from caskline.notes.models import Note, NoteSource
from caskline.visits.models import Visit, VisitStatus
from caskline_dev.demo.context import TIME_ZONE, Demo

HISTORY_DAYS = 183
INTERVAL_DAYS = {Tier.A: 14, Tier.B: 30, Tier.C: 60}
# None is never visited.
DAYS_SINCE_LAST_VISIT = {
    "Riverside Wine & Spirits": 12,
    "The Copper Still": 41,
    "Ingersoll Market": 3,
    "Lantern Taproom": 26,
    "Beaver Avenue Liquor": None,
}
NOTE_TEXTS = {
    Channel.OFF_PREMISE: [
        "Moved {product} up to eye level and added a shelf talker.",
        "Down to two bottles of {product}. Asked the distributor to add a case to the next drop.",
        "Buyer is open to an end cap for {product} next month if we fund a tasting.",
        "Price tag on {product} was out of date. Fixed it with the manager.",
        "Blue Heron has a floor stack by the register. Offered a {product} display to replace it.",
        "Ran a two-hour tasting and sold nine bottles of {product}.",
        "Shelf reset is coming. Asked for a second facing of {product}.",
    ],
    Channel.ON_PREMISE: [
        "{product} is going on the new menu. Bring table tents next time.",
        "Trained four bartenders on {product}. They asked for recipe cards.",
        "Happy hour feature on {product} is working. Manager wants to extend it.",
        "Kingsgate took the well. Follow up with pricing on {product}.",
        "Left a sample of {product} for the owner. Decision expected in two weeks.",
    ],
}


def choose_visit_dates(demo: Demo, account: Account) -> list[date]:
    random, interval = demo.random, INTERVAL_DAYS[account.tier]
    is_skipped = account.tier is Tier.C and random.random() < 0.12
    usual_days_ago = None if is_skipped else random.randint(1, round(interval * 1.25))
    days_ago = DAYS_SINCE_LAST_VISIT.get(account.name, usual_days_ago)
    dates = []
    while days_ago is not None and days_ago <= HISTORY_DAYS:
        day = demo.today - timedelta(days=days_ago)
        if day.weekday() >= 5:
            day -= timedelta(days=day.weekday() - random.randint(0, 4))
        dates.append(day)
        days_ago = (demo.today - day).days + round(interval * random.uniform(0.6, 1.15))
    return dates


def build_visit(demo: Demo, account: Account, user_id: UUID, check_in_at: datetime) -> Visit:
    random = demo.random
    error_degrees = 0.008 if random.random() < 0.04 else 0.0003
    lat, lng = random.gauss(account.lat, error_degrees), random.gauss(account.lng, error_degrees)
    return Visit(
        org_id=demo.org.id,
        account_id=account.id,
        user_id=user_id,
        status=VisitStatus.COMPLETED,
        check_in_at=check_in_at,
        check_out_at=check_in_at + timedelta(minutes=random.randint(12, 42)),
        check_in_lat=lat,
        check_in_lng=lng,
        check_in_accuracy_m=random.randint(5, 40),
        distance_m=round(compute_distance_m(lat, lng, account.lat, account.lng)),
    )


def build_note(demo: Demo, account: Account, visit: Visit) -> Note:
    competitor_ids = {each.id for each in demo.suppliers.values() if each.is_competitor}
    products = [each for each in demo.products if each.supplier_id not in competitor_ids]
    template = demo.random.choice(NOTE_TEXTS[account.channel])
    return Note(
        org_id=demo.org.id,
        account_id=account.id,
        visit_id=visit.id,
        user_id=visit.user_id,
        text=template.format(product=demo.random.choice(products).name),
        source=demo.random.choice(list(NoteSource)),
        created_at=visit.check_in_at + timedelta(minutes=10),
    )


def seed_visits(demo: Demo) -> None:
    inside_rep_id = demo.users["Priya Raman"].id
    stop_counts: Counter[tuple[UUID, date]] = Counter()
    visits_with_notes = []
    for account in demo.accounts:
        user_id = account.owner_user_id
        if user_id is None or user_id == inside_rep_id:
            continue
        for day in choose_visit_dates(demo, account):
            check_in_at = datetime.combine(day, time(8, 30), ZoneInfo(TIME_ZONE)) + timedelta(
                minutes=60 * stop_counts[user_id, day] + demo.random.randint(0, 15)
            )
            stop_counts[user_id, day] += 1
            visit = build_visit(demo, account, user_id, check_in_at)
            demo.visits.append(visit)
            account.last_visit_at = account.last_visit_at or check_in_at
            if demo.random.random() < 0.55:
                visits_with_notes.append((account, visit))
    demo.save(demo.visits)
    demo.save(build_note(demo, account, visit) for account, visit in visits_with_notes)

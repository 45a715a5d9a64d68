"""The inside rep's calls of the last months, and follow-ups for her and for a field rep."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from caskline.accounts.models import Account
from caskline.calls.models import CallOutcome, FollowUp, PhoneCall
from caskline.users.models import User
from caskline_dev.demo.context import TIME_ZONE, Demo

HISTORY_DAYS = 183
OUTCOME_WEIGHTS = {
    CallOutcome.CONNECTED: 5,
    CallOutcome.ORDER_PLACED: 3,
    CallOutcome.VOICEMAIL: 2,
    CallOutcome.NO_ANSWER: 1,
}
NOTES_BY_OUTCOME = {
    CallOutcome.CONNECTED: [
        "Stock is fine for now. Interested in the next seasonal release.",
        "Asked for the updated price list before deciding on the rye.",
        "New buyer starts next month. Call back to introduce the range.",
        "Slow week. Will reorder after the weekend count.",
        "Last delivery came a day late. Passed it on to the distributor.",
    ],
    CallOutcome.ORDER_PLACED: [
        "Took three cases for the next delivery.",
        "Repeated the last order and added a case of rosé.",
        "Ordered five cases ahead of a private event.",
        "Trial order of two cases. Check the sell-through in a month.",
    ],
}
# Days from today, and the reminder.
FOLLOW_UPS = [
    (-2, "Send the new price list"),
    (0, "Confirm the tasting date"),
    (3, "Check that the display arrived"),
]


def build_calls(demo: Demo, rep: User, account: Account) -> list[PhoneCall]:
    random = demo.random
    contact = next((each for each in demo.contacts if each.account_id == account.id), None)
    calls = []
    for days_ago in range(random.randint(1, 45), HISTORY_DAYS, random.randint(16, 30)):
        [outcome] = random.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))
        notes = NOTES_BY_OUTCOME.get(outcome)
        note = notes[days_ago % len(notes)] if notes else None
        local_time = time(random.randint(9, 16), random.randint(0, 59), tzinfo=ZoneInfo(TIME_ZONE))
        calls.append(
            PhoneCall(
                org_id=demo.org.id,
                account_id=account.id,
                user_id=rep.id,
                contact_id=contact.id if contact else None,
                outcome=outcome,
                called_at=datetime.combine(demo.today - timedelta(days=days_ago), local_time),
                duration_seconds=random.randint(90, 600) if note else None,
                note=note,
            )
        )
    return calls


def list_owned_accounts(demo: Demo, rep: User) -> list[Account]:
    return [each for each in demo.accounts if each.owner_user_id == rep.id and not each.archived]


def seed_calls(demo: Demo) -> None:
    inside_rep = demo.users["Priya Raman"]
    for account in list_owned_accounts(demo, inside_rep):
        demo.save(build_calls(demo, inside_rep, account))
    for rep, follow_ups in [
        (inside_rep, FOLLOW_UPS),
        (demo.users["Dana Whitlock"], FOLLOW_UPS[1:]),
    ]:
        accounts = demo.random.sample(list_owned_accounts(demo, rep), len(follow_ups))
        demo.save(
            FollowUp(
                org_id=demo.org.id,
                account_id=account.id,
                user_id=rep.id,
                due_date=demo.today + timedelta(days=day_offset),
                text=text,
            )
            for account, (day_offset, text) in zip(accounts, follow_ups, strict=True)
        )

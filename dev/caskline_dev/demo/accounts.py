"""300 accounts with contacts, scattered around real city centres."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import product

from caskline.accounts.models import Account, Channel, Contact, LocationPrecision, Tier
from caskline.core.scope import Role
from caskline.users.models import User
from caskline_dev.demo.context import Demo


@dataclass(frozen=True)
class Territory:
    market_name: str
    city: str
    area_code: int
    account_count: int
    # The standard deviation of an account's offset from the market's centre.
    spread_degrees: float
    distributor_name: str
    streets: list[str]


TERRITORIES = [
    Territory("Des Moines", "Des Moines", 515, 120, 0.032, "Prairie Beverage",
              ["Locust St", "Grand Ave", "Ingersoll Ave", "University Ave", "Fleur Dr",
               "Hickman Rd", "Euclid Ave", "Beaver Ave", "SW 9th St", "Douglas Ave"]),
    Territory("Cedar Rapids", "Cedar Rapids", 319, 58, 0.024, "Two Rivers Distributing",
              ["1st Ave NE", "Edgewood Rd", "Blairs Ferry Rd", "16th Ave SW", "3rd St SE"]),
    Territory("Iowa City", "Iowa City", 319, 42, 0.014, "Two Rivers Distributing",
              ["S Dubuque St", "E Burlington St", "S Gilbert St", "Muscatine Ave", "N Linn St"]),
    Territory("Quad Cities", "Davenport", 563, 48, 0.016, "Two Rivers Distributing",
              ["Brady St", "E Kimberly Rd", "W Locust St", "Harrison St", "Elmore Ave"]),
    Territory("Ames", "Ames", 515, 32, 0.012, "Prairie Beverage",
              ["Main St", "Lincoln Way", "S Duff Ave", "Welch Ave", "Stange Rd"]),
]  # fmt: skip

# Dana Whitlock's first accounts: name, street address, channel, tier, latitude, longitude.
FEATURED_ACCOUNTS = [
    ("Riverside Wine & Spirits", "410 Locust St", Channel.OFF_PREMISE, Tier.A, 41.5871, -93.6238),
    ("The Copper Still", "88 Court Ave", Channel.ON_PREMISE, Tier.A, 41.5853, -93.6196),
    ("Ingersoll Market", "3500 Ingersoll Ave", Channel.OFF_PREMISE, Tier.B, 41.5861, -93.6639),
    ("Lantern Taproom", "19 E Grand Ave", Channel.ON_PREMISE, Tier.B, 41.5899, -93.6166),
    ("Beaver Avenue Liquor", "2701 Beaver Ave", Channel.OFF_PREMISE, Tier.C, 41.6157, -93.6741),
    ("Café Münster", "1220 Walnut St", Channel.ON_PREMISE, Tier.B, 41.5837, -93.6331),
]
NAME_STEMS = [
    "Alder", "Blackbird", "Bluestem", "Brickyard", "Burr Oak", "Cardinal", "Cornerstone",
    "Crossroads", "Depot", "Eastgate", "Fairview", "Foundry", "Goldfinch", "Granary", "Harvest",
    "Highland", "Ironwood", "Juniper", "Lakeside", "Limestone", "Meridian", "Millrace", "Northside",
    "Orchard", "Parkway", "Quarry", "Red Barn", "Silo", "Southridge", "Sycamore", "Trestle",
    "Union", "Westgate", "Wild Rose", "Windmill",
]  # fmt: skip
NAME_SUFFIXES = {
    Channel.OFF_PREMISE: [
        "Wine & Spirits", "Liquor", "Market", "Bottle Shop", "Grocery", "Beverage Co.", "Cellars",
    ],
    Channel.ON_PREMISE: ["Tavern", "Bar & Grill", "Kitchen", "Public House", "Cantina"],
}  # fmt: skip
CONTACT_TITLES = {
    Channel.OFF_PREMISE: ["Spirits buyer", "Store manager", "Owner"],
    Channel.ON_PREMISE: ["Bar manager", "General manager", "Owner"],
}
FIRST_NAMES = [
    "Marta", "Jon", "Aisha", "Ben", "Carla", "Dev", "Erin", "Felix", "Gina", "Hank", "Iris", "José",
    "Kim", "Luis", "Maya", "Nate", "Olivia", "Pete", "Rosa", "Sam", "Tess", "Victor", "Wendy",
]  # fmt: skip
LAST_NAMES = [
    "Ortiz", "Lindqvist", "Baker", "Chen", "Dvorak", "Ellis", "Fischer", "Gómez", "Hansen",
    "Jensen", "Kowalski", "Larson", "Meyer", "Nguyen", "Olsen", "Patel", "Reyes", "Schultz", "Tran",
]  # fmt: skip


def list_field_reps(demo: Demo, market_name: str) -> list[User]:
    market_id = demo.markets[market_name].id
    return [
        user
        for user in demo.users.values()
        if user.role is Role.FIELD and market_id in user.market_ids
    ]


def choose_owner(demo: Demo, territory: Territory, tier: Tier) -> User:
    """The inside rep owns some of the smallest accounts in her markets."""
    inside_rep = demo.users["Priya Raman"]
    is_covered = demo.markets[territory.market_name].id in inside_rep.market_ids
    if is_covered and tier is Tier.C and demo.random.random() < 0.45:
        return inside_rep
    reps = list_field_reps(demo, territory.market_name)
    return reps[0] if demo.random.random() < 0.7 else reps[-1]


def build_account(demo: Demo, territory: Territory, name: str, channel: Channel) -> Account:
    random, market = demo.random, demo.markets[territory.market_name]
    tier = random.choices(list(Tier), weights=[2, 4, 4])[0]
    distributor_names = [territory.distributor_name]
    if random.random() < 0.3:
        distributor_names.append("Bluffside Wine & Beer")
    street = f"{random.randint(100, 4900)} {random.choice(territory.streets)}"
    return Account(
        org_id=demo.org.id,
        name=name,
        channel=channel,
        tier=tier,
        address=f"{street}, {territory.city}, IA",
        lat=round(random.gauss(market.center_lat, territory.spread_degrees), 5),
        lng=round(random.gauss(market.center_lng, territory.spread_degrees * 1.35), 5),
        location_precision=LocationPrecision.EXACT,
        market_id=market.id,
        distributor_ids=[demo.distributors[each].id for each in distributor_names],
        owner_user_id=choose_owner(demo, territory, tier).id,
        external_id=str(2100 + len(demo.accounts)),
        license_number=f"LC{random.randint(10_000, 99_999):07d}",
        created_at=demo.now - timedelta(days=800),
    )


def build_contacts(demo: Demo, account: Account, area_code: int) -> list[Contact]:
    random, contacts = demo.random, []
    for title in CONTACT_TITLES[account.channel][: 1 if account.tier is Tier.C else 2]:
        first_name, last_name = random.choice(FIRST_NAMES), random.choice(LAST_NAMES)
        mailbox = f"{first_name[0]}{last_name}".lower().replace("ó", "o")
        contacts.append(
            Contact(
                org_id=demo.org.id,
                account_id=account.id,
                name=f"{first_name} {last_name}",
                title=title,
                # 555-0100 to 555-0199 are reserved for fiction.
                phone=f"({area_code}) 555-01{random.randint(0, 99):02d}",
                email=f"{mailbox}@example.com" if random.random() < 0.7 else None,
            )
        )
    return contacts


def seed_accounts(demo: Demo) -> None:
    names = [
        (f"{stem} {suffix}", channel)
        for channel, suffixes in NAME_SUFFIXES.items()
        for stem, suffix in product(NAME_STEMS, suffixes)
    ]
    demo.random.shuffle(names)
    area_codes = []
    for territory in TERRITORIES:
        for _ in range(territory.account_count):
            demo.accounts.append(build_account(demo, territory, *names.pop()))
            area_codes.append(territory.area_code)
    for account, featured in zip(demo.accounts, FEATURED_ACCOUNTS, strict=False):
        account.name, street, account.channel, account.tier, account.lat, account.lng = featured
        account.address = f"{street}, Des Moines, IA"
        account.owner_user_id = demo.users["Dana Whitlock"].id
    demo.save(demo.accounts)

    for account, area_code in zip(demo.accounts, area_codes, strict=True):
        demo.contacts += build_contacts(demo, account, area_code)
    demo.save(demo.contacts)

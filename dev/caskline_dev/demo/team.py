"""Markets and users. `dev/testLogins.json` lists the users that the app offers at sign-in."""

import json
from functools import cache

from sqlalchemy.orm import Session

from caskline.auth.passwords import hash_password
from caskline.core.scope import Role
from caskline.orgs.models import Market
from caskline.orgs.service import create_org
from caskline.users.service import create_user
from caskline_dev.demo.context import TIME_ZONE, Demo
from caskline_dev.environment import REPOSITORY_DIRECTORY

MARKET_CENTERS = {
    "Des Moines": (41.5868, -93.6250),
    "Cedar Rapids": (41.9779, -91.6656),
    "Iowa City": (41.6611, -91.5302),
    "Quad Cities": (41.5436, -90.5776),
    "Ames": (42.0308, -93.6319),
}
ADMIN_NAME = "Alex Morgan"
USERS = [
    ("Dana Whitlock", Role.FIELD, ["Des Moines"]),
    ("Marcus Bell", Role.FIELD, ["Des Moines", "Ames"]),
    ("Sofía Navarro", Role.FIELD, ["Cedar Rapids"]),
    ("Theo Lindgren", Role.FIELD, ["Iowa City"]),
    ("Grace Okafor", Role.FIELD, ["Quad Cities"]),
    ("Priya Raman", Role.INSIDE, ["Des Moines", "Cedar Rapids", "Ames"]),
    ("Elena Brandt", Role.EXECUTIVE, list(MARKET_CENTERS)),
    (ADMIN_NAME, Role.EXECUTIVE, list(MARKET_CENTERS)),
]


@cache
def hash_demo_password() -> str:
    logins = json.loads((REPOSITORY_DIRECTORY / "dev" / "testLogins.json").read_text())
    return hash_password(logins[0]["password"])


def build_email(name: str) -> str:
    first_name = name.split()[0].lower().replace("í", "i")
    return f"{first_name}@example.com"


def seed_team(demo: Demo) -> None:
    demo.markets = {
        name: Market(
            org_id=demo.org.id, name=name, time_zone=TIME_ZONE, center_lat=lat, center_lng=lng
        )
        for name, (lat, lng) in MARKET_CENTERS.items()
    }
    demo.save(demo.markets.values())
    for name, role, market_names in USERS:
        demo.users[name] = create_user(
            demo.session,
            demo.org.id,
            email=build_email(name),
            name=name,
            role=role,
            is_admin=name == ADMIN_NAME,
            market_ids=[demo.markets[market_name].id for market_name in market_names],
            password_hash=hash_demo_password(),
        )


def seed_empty_org(session: Session) -> None:
    name = "Noor Haddad"
    create_user(
        session,
        create_org(session, "Northfield Imports").id,
        email=build_email(name),
        name=name,
        role=Role.EXECUTIVE,
        is_admin=True,
        password_hash=hash_demo_password(),
    )

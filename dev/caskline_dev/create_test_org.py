"""Creates an isolated org for one end-to-end test and prints it as JSON."""

import json
import secrets
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from caskline.auth.passwords import password_context
from caskline.catalog.models import Distributor, Supplier
from caskline.core.database import begin_transaction
from caskline.core.scope import Role
from caskline.domains import import_models
from caskline.orgs.models import Market, Org
from caskline.orgs.service import create_org
from caskline.users.service import create_user
from caskline_dev.environment import apply_dev_defaults

PASSWORD = "caskline-test"
MARKETS = [("Des Moines", 41.5868, -93.625), ("Cedar Rapids", 41.9779, -91.6656)]
USER_NAMES = {
    "field": "Fran Fielding",
    "inside": "Ines Ibarra",
    "executive": "Eli Everett",
    "admin": "Ada Adler",
}


def add_user(session: Session, org: Org, key: str, markets: list[Market]) -> dict[str, object]:
    user = create_user(
        session,
        org.id,
        email=f"{key}.{secrets.token_hex(5)}@example.com",
        name=USER_NAMES[key],
        role=Role.EXECUTIVE if key == "admin" else Role(key),
        is_admin=key == "admin",
        market_ids=[market.id for market in markets],
        # The minimum bcrypt cost keeps each test's sign-in fast.
        password_hash=password_context.copy(bcrypt_sha256__rounds=4).hash(PASSWORD),
    )
    return {"id": user.id, "name": user.name, "email": user.email}


def populate_org(session: Session, org: Org) -> dict[str, object]:
    """The reps are assigned the first market only."""
    markets = [
        Market(
            org_id=org.id, name=name, time_zone="America/Chicago", center_lat=lat, center_lng=lng
        )
        for name, lat, lng in MARKETS
    ]
    distributor = Distributor(org_id=org.id, name="Prairie Beverage")
    supplier = Supplier(org_id=org.id, name="Solano Spirits")
    session.add_all([*markets, distributor, supplier])
    session.flush()
    return {
        "markets": [
            {"id": each.id, "name": each.name, "lat": each.center_lat, "lng": each.center_lng}
            for each in markets
        ],
        "distributor": {"id": distributor.id, "name": distributor.name},
        "supplier": {"id": supplier.id, "name": supplier.name},
        "users": {
            "field": add_user(session, org, "field", markets[:1]),
            "inside": add_user(session, org, "inside", markets[:1]),
            "executive": add_user(session, org, "executive", []),
            "admin": add_user(session, org, "admin", []),
        },
    }


def create_test_org(
    empty: Annotated[bool, typer.Option("--empty", help="Create only the admin.")] = False,
) -> None:
    apply_dev_defaults()
    import_models()
    with begin_transaction() as session:
        org = create_org(session, "Test Beverages")
        if empty:
            contents: dict[str, object] = {"users": {"admin": add_user(session, org, "admin", [])}}
        else:
            contents = populate_org(session, org)
    print(json.dumps({"orgId": org.id, "password": PASSWORD, **contents}, default=str))


if __name__ == "__main__":
    typer.run(create_test_org)

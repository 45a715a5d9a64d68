"""Creates committed records with valid defaults. Keyword arguments override columns."""

import secrets
from functools import cache, cached_property
from typing import Any, TypeVar

from sqlalchemy.orm import Session

from caskline.accounts.models import Account, Channel, Contact, LocationPrecision, Tier
from caskline.auth.passwords import hash_password
from caskline.catalog.models import Category, Distributor, Product, Supplier
from caskline.core.clock import get_current_time
from caskline.core.models import Base
from caskline.core.scope import Role
from caskline.notes.models import Note
from caskline.notifications.models import Notification, NotificationType
from caskline.orgs.models import Market, Org
from caskline.users.models import User, UserStatus
from caskline.visits.models import Visit, VisitStatus

PASSWORD = "correct horse battery"
DES_MOINES_LAT = 41.5868
DES_MOINES_LNG = -93.625

ModelT = TypeVar("ModelT", bound=Base)


@cache
def get_password_hash() -> str:
    return hash_password(PASSWORD)


def generate_name(prefix: str) -> str:
    return f"{prefix} {secrets.token_hex(4)}"


class Factory:
    """Owns `org`, or a new one. `market`, `rep` and `supplier` are other records' defaults."""

    def __init__(self, session: Session, org: Org | None = None) -> None:
        self.session = session
        self.org = org or Org(name=generate_name("Org"))
        session.add(self.org)
        session.commit()

    @cached_property
    def market(self) -> Market:
        return self.create_market()

    @cached_property
    def rep(self) -> User:
        return self.create_user()

    @cached_property
    def supplier(self) -> Supplier:
        return self.create_supplier()

    def create(self, model: type[ModelT], **values: Any) -> ModelT:
        """Create a record of any model in this org."""
        record = model(org_id=self.org.id, **values)
        self.session.add(record)
        self.session.commit()
        return record

    def update(self, record: Base, **values: Any) -> None:
        self.session.refresh(record)
        for name, value in values.items():
            setattr(record, name, value)
        self.session.commit()

    def create_market(self, **values: Any) -> Market:
        defaults = {
            "name": generate_name("Market"),
            "time_zone": "America/Chicago",
            "center_lat": DES_MOINES_LAT,
            "center_lng": DES_MOINES_LNG,
        }
        return self.create(Market, **defaults | values)

    def create_user(self, **values: Any) -> User:
        defaults = {
            "email": f"{secrets.token_hex(6)}@example.com",
            "name": generate_name("User"),
            "role": Role.FIELD,
            "status": UserStatus.ACTIVE,
            "password_hash": get_password_hash(),
            "last_active_at": get_current_time(),
        }
        if "market_ids" not in values:
            defaults["market_ids"] = [self.market.id]
        return self.create(User, **defaults | values)

    def create_supplier(self, **values: Any) -> Supplier:
        return self.create(Supplier, **{"name": generate_name("Supplier")} | values)

    def create_distributor(self, **values: Any) -> Distributor:
        return self.create(Distributor, **{"name": generate_name("Distributor")} | values)

    def create_product(self, **values: Any) -> Product:
        defaults = {
            "supplier_id": values.get("supplier_id") or self.supplier.id,
            "brand": generate_name("Brand"),
            "name": generate_name("Product"),
            "category": Category.SPIRITS,
            "size_ml": 750,
        }
        return self.create(Product, **defaults | values)

    def create_account(self, **values: Any) -> Account:
        defaults = {
            "name": generate_name("Account"),
            "channel": Channel.OFF_PREMISE,
            "tier": Tier.B,
            "address": "410 Locust St, Des Moines, IA",
            "lat": DES_MOINES_LAT,
            "lng": DES_MOINES_LNG,
            "location_precision": LocationPrecision.EXACT,
            "market_id": values.get("market_id") or self.market.id,
        }
        return self.create(Account, **defaults | values)

    def create_contact(self, account: Account, **values: Any) -> Contact:
        return self.create(Contact, **{"account_id": account.id, "name": "Marta Ortiz"} | values)

    def create_visit(self, account: Account, **values: Any) -> Visit:
        """A completed visit by `rep`, unless overridden."""
        defaults = {
            "account_id": account.id,
            "user_id": values.get("user_id") or self.rep.id,
            "status": VisitStatus.COMPLETED,
            "check_in_at": get_current_time(),
        }
        return self.create(Visit, **defaults | values)

    def create_note(self, account: Account, **values: Any) -> Note:
        defaults = {
            "account_id": account.id,
            "user_id": values.get("user_id") or self.rep.id,
            "text": "Asked for a second facing",
        }
        return self.create(Note, **defaults | values)

    def create_notification(self, user: User, **values: Any) -> Notification:
        defaults = {
            "user_id": user.id,
            "type": NotificationType.SYSTEM,
            "code": "test",
            "title": "Title",
            "body": "Body",
        }
        return self.create(Notification, **defaults | values)

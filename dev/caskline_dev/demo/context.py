from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, datetime
from random import Random

from sqlalchemy.orm import Session

from caskline.accounts.models import Account, Contact
from caskline.catalog.models import Distributor, Product, Supplier
from caskline.core.clock import get_current_time, get_local_date
from caskline.core.models import Base
from caskline.orgs.models import Market, Org
from caskline.users.models import User
from caskline.visits.models import Visit

TIME_ZONE = "America/Chicago"


@dataclass
class Demo:
    """What earlier seeding steps created. Dictionaries are keyed by name."""

    session: Session
    org: Org
    # Seeded anew for each step, so that changing one step leaves the others' data unchanged.
    random: Random = field(default_factory=Random)
    now: datetime = field(default_factory=get_current_time)
    markets: dict[str, Market] = field(default_factory=dict)
    users: dict[str, User] = field(default_factory=dict)
    suppliers: dict[str, Supplier] = field(default_factory=dict)
    distributors: dict[str, Distributor] = field(default_factory=dict)
    products: list[Product] = field(default_factory=list)
    accounts: list[Account] = field(default_factory=list)
    contacts: list[Contact] = field(default_factory=list)
    visits: list[Visit] = field(default_factory=list)

    @property
    def today(self) -> date:
        return get_local_date(self.now, TIME_ZONE)

    def save(self, records: Iterable[Base]) -> None:
        self.session.add_all(records)
        self.session.flush()

"""In-memory copies of an org's records, so that a preview and an import share one code path."""

from collections.abc import Iterator
from copy import copy
from dataclasses import dataclass, fields
from typing import Generic, TypeVar
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import insert, select, update
from sqlalchemy.orm import Session

from caskline.accounts.models import Channel, LocationPrecision, Tier
from caskline.catalog.models import Category
from caskline.core.models import JsonObject, OrgRecord
from caskline.imports.models import ImportChange, ImportJob
from caskline.imports.schemas import RecordCounts


@dataclass(slots=True)
class RecordState:
    id: UUID

    def to_dict(self) -> JsonObject:
        return {field.name: getattr(self, field.name) for field in fields(self)}


@dataclass(slots=True)
class AccountState(RecordState):
    name: str
    address: str
    lat: float
    lng: float
    location_precision: LocationPrecision
    channel: Channel
    tier: Tier
    market_id: UUID
    distributor_ids: list[UUID]
    owner_user_id: UUID | None
    external_id: str | None
    license_number: str | None
    archived: bool = False


@dataclass(slots=True)
class ContactState(RecordState):
    account_id: UUID
    name: str
    title: str
    phone: str | None
    email: str | None


@dataclass(slots=True)
class ProductState(RecordState):
    supplier_id: UUID
    brand: str
    name: str
    category: Category
    size_ml: int
    units_per_case: int
    item_code: str | None
    active: bool = True


@dataclass(slots=True)
class SupplierState(RecordState):
    name: str
    active: bool = True
    is_competitor: bool = False


State = TypeVar("State", bound=RecordState)


class RecordSet(Generic[State]):
    """One table's records. Call `track` on a record before assigning to its fields."""

    def __init__(
        self, session: Session, org_id: UUID, model: type[OrgRecord], state_type: type[State]
    ) -> None:
        self.model = model
        self.state_type = state_type
        self._session = session
        self._org_id = org_id
        columns = [getattr(model, field.name) for field in fields(state_type)]
        rows = session.execute(select(*columns).where(model.org_id == org_id).order_by(model.id))
        self.by_id: dict[UUID, State] = {row[0]: state_type(*row) for row in rows}
        # The original of each tracked record; None for a new one.
        self._originals: dict[UUID, State | None] = {}

    def add(self, state: State) -> State:
        self.by_id[state.id] = state
        self._originals[state.id] = None
        return state

    def track(self, state: State) -> State:
        if state.id not in self._originals:
            self._originals[state.id] = copy(state)
        return state

    def list_tracked_ids(self) -> list[UUID]:
        return list(self._originals)

    def count_changes(self) -> RecordCounts:
        counts = RecordCounts()
        for record_id, original in self._originals.items():
            if original is None:
                counts.created_count += 1
            elif original == self.by_id[record_id]:
                counts.unchanged_count += 1
            else:
                counts.updated_count += 1
        return counts

    def save(self) -> None:
        """Insert the new records, and write only the changed fields of the others."""
        changes = list(self._list_changes())
        updates = [{"id": id_, **after} for id_, before, after in changes if before]
        inserts = [
            {"org_id": self._org_id, **after} for _, before, after in changes if before is None
        ]
        if updates:
            self._session.execute(update(self.model), sorted(updates, key=sorted))
        if inserts:
            self._session.execute(insert(self.model).execution_options(render_nulls=True), inserts)

    def save_journal(self, job: ImportJob) -> None:
        entries = [
            {
                "job_id": job.id,
                "org_id": job.org_id,
                "table_name": self.model.__tablename__,
                "record_id": record_id,
                "before": to_jsonable_python(before),
                "after": to_jsonable_python(after),
            }
            for record_id, before, after in self._list_changes()
        ]
        if entries:
            self._session.execute(
                insert(ImportChange).execution_options(render_nulls=True), entries
            )

    def _list_changes(self) -> Iterator[tuple[UUID, JsonObject | None, JsonObject]]:
        for record_id, original in self._originals.items():
            current = self.by_id[record_id].to_dict()
            if original is None:
                yield record_id, None, current
                continue
            before = {name: old for name, old in original.to_dict().items() if old != current[name]}
            yield record_id, before, {name: current[name] for name in before}


def normalize_code(code: str) -> str:
    """Ignore case and leading zeros, which one file keeps and another drops."""
    return code.lstrip("0").upper()

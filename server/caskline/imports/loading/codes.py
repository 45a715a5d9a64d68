"""The codes under which each distributor knows the org's accounts or products."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from caskline.imports.loading.records import normalize_code
from caskline.imports.models import DistributorCode


class DistributorCodeIndex:
    def __init__(self, session: Session, org_id: UUID, model: type[DistributorCode]) -> None:
        self._session = session
        self._org_id = org_id
        self._model = model
        self._stored: dict[tuple[UUID, str], UUID] = {}
        self._stored_without_zeros: dict[tuple[UUID, str], UUID] = {}
        self._added: dict[tuple[UUID, str], UUID] = {}
        self._distributor_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
        query = select(model.distributor_id, model.code, model.record_id).where(
            model.org_id == org_id
        )
        for distributor_id, code, record_id in session.execute(query):
            self._stored[distributor_id, code] = record_id
            self._stored_without_zeros[distributor_id, normalize_code(code)] = record_id
            self._distributor_ids[record_id].add(distributor_id)

    def find_record_id(self, distributor_id: UUID, code: str | None) -> UUID | None:
        if code is None:
            return None
        record_id = self._stored.get((distributor_id, code))
        return record_id or self._stored_without_zeros.get((distributor_id, normalize_code(code)))

    def get_distributor_ids(self, record_id: UUID) -> set[UUID]:
        """Return the distributors that have a code for the record."""
        return self._distributor_ids[record_id]

    def add(self, distributor_id: UUID, code: str | None, record_id: UUID) -> None:
        if code is not None and (distributor_id, code) not in self._stored:
            self._added[distributor_id, code] = record_id
            self._distributor_ids[record_id].add(distributor_id)

    def save(self) -> None:
        rows = [
            {
                "org_id": self._org_id,
                "distributor_id": distributor_id,
                "code": code,
                "record_id": id_,
            }
            for (distributor_id, code), id_ in self._added.items()
        ]
        if rows:
            self._session.execute(insert(self._model), rows)

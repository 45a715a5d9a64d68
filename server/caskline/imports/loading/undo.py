"""Undo of an import, which spares whatever people or other imports have built on since."""

from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_jsonable_python
from sqlalchemy import bindparam, delete, except_, func, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from caskline.accounts.models import Account, Contact, LocationPrecision
from caskline.catalog.models import Product, Supplier
from caskline.core.models import Base, JsonObject, OrgRecord
from caskline.core.sql import match_any_id
from caskline.imports.loading.records import (
    AccountState,
    ContactState,
    ProductState,
    RecordSet,
    State,
    SupplierState,
)
from caskline.imports.models import AccountCode, ImportChange, ImportJob, ProductCode
from caskline.imports.schemas import UndoSummary
from caskline.sales.models import Depletion

Removability = dict[UUID, bool]
"""For each record that the import created, whether nothing depends on it."""

# Rows that the server derives are no sign that a record is in use. Contacts are judged separately.
_IGNORED_TABLES = frozenset({"insights", "account_codes", "product_codes", "contacts"})
_DEPLETION_COLUMNS = {"accounts": Depletion.account_id, "products": Depletion.product_id}
_POSITION_FIELDS = frozenset({"lat", "lng", "location_precision"})


def undo_import(session: Session, job: ImportJob) -> UndoSummary:
    undo = _ImportUndo(session, job)
    undo.remove_lines()
    undo.revert_accounts_and_contacts()
    undo.remove_records(Product, undo.revert_records(Product, ProductState))
    undo.remove_records(Supplier, undo.revert_records(Supplier, SupplierState))
    undo.restore_distributors()
    session.execute(delete(ImportChange).where(ImportChange.job_id == job.id))
    return undo.summary


class _ImportUndo:
    def __init__(self, session: Session, job: ImportJob) -> None:
        self.summary = UndoSummary()
        self._session = session
        self._job = job

    def remove_lines(self) -> None:
        job = self._job
        is_in_org = Depletion.org_id == job.org_id
        self.summary.removed_line_count = (
            self._session.connection()
            .execute(delete(Depletion).where(is_in_org, Depletion.import_numbers == [job.number]))
            .rowcount
        )
        self.summary.kept_line_count = (
            self._session.connection()
            .execute(
                update(Depletion)
                .where(is_in_org, Depletion.import_numbers.contains([job.number]))
                .values(import_numbers=func.array_remove(Depletion.import_numbers, job.number))
            )
            .rowcount
        )
        if self.summary.removed_line_count:
            self._delete_unused_codes()

    def revert_accounts_and_contacts(self) -> None:
        """A contact that stays keeps its account, and an account in use keeps its contacts."""
        contacts = self.revert_records(Contact, ContactState)
        accounts = self.revert_records(Account, AccountState)
        query = select(Contact.id, Contact.account_id).where(Contact.org_id == self._job.org_id)
        account_ids = dict(self._session.execute(query).all())
        for contact_id, account_id in account_ids.items():
            if account_id in accounts and not contacts.get(contact_id):
                accounts[account_id] = False
        for contact_id in contacts:
            if accounts.get(account_ids[contact_id]) is False:
                contacts[contact_id] = False
        self.remove_records(Contact, contacts)
        self.remove_records(Account, accounts)

    def revert_records(self, model: type[OrgRecord], state_type: type[State]) -> Removability:
        """Revert the updated records, and return which of the created ones can be removed."""
        changes = self._lock_changes(model)
        if not changes:
            return {}
        states = RecordSet(self._session, self._job.org_id, model, state_type).by_id
        used_ids = self._list_used_ids(model)
        later_changes = self._find_later_changes()
        adapter = TypeAdapter(state_type)
        removability = {}
        for change in changes:
            record_id = change.record_id
            current = to_jsonable_python(states[record_id].to_dict())
            if change.before is not None:
                self._revert_fields(model, adapter, change, current)
            elif later := later_changes.get(record_id):
                # The other import now counts as the creator, so that its undo removes the record.
                later.before, later.after = None, change.after | later.after
                self.summary.kept_record_count += 1
            else:
                removability[record_id] = not (
                    record_id in used_ids or _was_edited(change, current)
                )
        return removability

    def remove_records(self, model: type[OrgRecord], removability: Removability) -> None:
        record_ids = [record_id for record_id, is_removable in removability.items() if is_removable]
        self._session.execute(
            delete(model).where(match_any_id(model.id, record_ids)),
            execution_options={"synchronize_session": False},
        )
        self.summary.removed_record_count += len(record_ids)
        self.summary.kept_record_count += len(removability) - len(record_ids)

    def restore_distributors(self) -> None:
        """Give a reverted account back each distributor that it still has sales from."""
        reverted_ids = select(ImportChange.record_id).where(
            ImportChange.job_id == self._job.id, ImportChange.before.has_key("distributor_ids")
        )
        pairs = select(Depletion.account_id, Depletion.distributor_id).distinct()
        for account_id, distributor_id in self._session.execute(
            pairs.where(Depletion.account_id.in_(reverted_ids))
        ).all():
            self._session.execute(
                update(Account)
                .where(
                    Account.id == account_id, ~Account.distributor_ids.contains([distributor_id])
                )
                .values(distributor_ids=func.array_append(Account.distributor_ids, distributor_id))
            )

    def _list_used_ids(self, model: type[OrgRecord]) -> set[UUID]:
        """Return the ids of the org's records that another row refers to."""
        org_id = self._job.org_id
        queries = [
            select(key.parent).where(table.c.org_id == org_id).distinct()
            for table in Base.metadata.tables.values()
            for key in table.foreign_keys
            if key.column.table is model.__table__ and table.name not in _IGNORED_TABLES
        ]
        if (column := _DEPLETION_COLUMNS.get(model.__tablename__)) is not None:
            queries.append(select(column).where(Depletion.org_id == org_id).distinct())
        return {record_id for query in queries for record_id in self._session.scalars(query)}

    def _lock_changes(self, model: type[OrgRecord]) -> list[ImportChange]:
        """Lock the records, so that nothing starts to use one between the check and its removal."""
        return list(
            self._session.scalars(
                select(ImportChange)
                .join(model, model.id == ImportChange.record_id)
                .where(ImportChange.job_id == self._job.id)
                .with_for_update(of=model)
            )
        )

    def _find_later_changes(self) -> dict[UUID, ImportChange]:
        created_ids = select(ImportChange.record_id).where(
            ImportChange.job_id == self._job.id, ImportChange.before.is_(None)
        )
        changes = self._session.scalars(
            select(ImportChange)
            .join(ImportJob)
            .where(ImportChange.record_id.in_(created_ids), ImportChange.job_id != self._job.id)
            .order_by(ImportJob.finished_at.desc())
        )
        return {change.record_id: change for change in changes}

    def _revert_fields(
        self,
        model: type[OrgRecord],
        adapter: TypeAdapter[State],
        change: ImportChange,
        current: JsonObject,
    ) -> None:
        edited_names = {name for name, value in change.after.items() if current[name] != value}
        if edited_names & (_POSITION_FIELDS | {"address"}):
            edited_names |= _POSITION_FIELDS
        old_values = {n: v for n, v in (change.before or {}).items() if n not in edited_names}
        if not old_values:
            return
        state = adapter.validate_python(current | old_values)
        values = {name: getattr(state, name) for name in old_values}
        try:
            with self._session.begin_nested():
                self._session.execute(update(model), [{"id": state.id, **values}])
        except IntegrityError:
            # Another account has taken the old name and address, or an old reference is gone.
            self.summary.kept_record_count += 1
        else:
            self.summary.reverted_record_count += 1

    def _delete_unused_codes(self) -> None:
        org_id = self._job.org_id
        for model, column in (
            (AccountCode, Depletion.account_id),
            (ProductCode, Depletion.product_id),
        ):
            # EXCEPT scans each table once whatever the statistics, which an import has outdated.
            unused_pairs = except_(
                select(model.distributor_id, model.record_id).where(model.org_id == org_id),
                select(Depletion.distributor_id, column).where(Depletion.org_id == org_id),
            )
            pairs = self._session.execute(unused_pairs).all()
            if pairs:
                self._session.connection().execute(
                    delete(model).where(
                        model.distributor_id == bindparam("distributor"),
                        model.record_id == bindparam("record"),
                    ),
                    [{"distributor": pair[0], "record": pair[1]} for pair in pairs],
                )


def _was_edited(change: ImportChange, current: JsonObject) -> bool:
    # Loading address points moves approximate pins, which is not a person's edit.
    is_geocoded = current.get("location_precision") != LocationPrecision.EXACT
    ignored_names = _POSITION_FIELDS if is_geocoded else frozenset()
    return any(current[n] != value for n, value in change.after.items() if n not in ignored_names)

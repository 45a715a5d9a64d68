"""Pages through tombstones and then each collection, in (change_xid, id) order."""

from collections import defaultdict
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    Select,
    Table,
    and_,
    bindparam,
    func,
    literal,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import Session

from caskline.core.clock import get_current_time
from caskline.core.collection import Collection
from caskline.core.models import Base
from caskline.core.scope import Scope
from caskline.sync.cursor import Cursor, Position, Snapshot, compute_fingerprint, take_snapshot
from caskline.sync.models import Tombstone
from caskline.sync.registry import COLLECTIONS
from caskline.sync.schemas import ChangedRecords, ChangesPage, ChangesQuery, Deletion, RowsByTable

TABLE_NAMES = [Tombstone.__tablename__, *COLLECTIONS]


def list_changes(session: Session, scope: Scope, query: ChangesQuery) -> ChangesPage:
    # The snapshot must be taken before any row is read.
    snapshot = take_snapshot(session)
    fingerprint = compute_fingerprint(scope, snapshot)
    previous = Cursor.decode(query.cursor, fingerprint)
    if previous is not None and previous.position is not None:
        cursor = previous
    else:
        cursor = Cursor(
            fingerprint=fingerprint,
            started_at=get_current_time(),
            next_since_xid=snapshot.xmin,
            since_xid=previous.next_since_xid if previous else None,
        )

    rows, cursor.position = read_page(session, scope, cursor, snapshot, query.limit)
    has_more = cursor.position is not None
    tombstones = rows.pop(Tombstone.__tablename__, [])
    remaining_count = None
    if previous is None:
        remaining_count = max(0, count_records(session, scope) - query.limit) if has_more else 0
    return ChangesPage(
        records=ChangedRecords.model_validate(rows),
        deletions=build_deletions(session, scope, tombstones),
        next_cursor=cursor.encode(),
        has_more=has_more,
        reset=previous is None,
        remaining_count=remaining_count,
    )


@cache
def build_change_probe() -> Select[*tuple[Any, ...]]:
    """Select one boolean per table, each answered from the table's change index."""
    probes = []
    for table_name in TABLE_NAMES:
        model = COLLECTIONS[table_name].model if table_name in COLLECTIONS else Tombstone
        partition_name = get_partition_column_name(Base.metadata.tables[table_name])
        # Not EXISTS: its generic plan expects an early match and scans the whole table.
        last_xid = select(func.max(model.change_xid)).where(
            getattr(model, partition_name) == bindparam(partition_name)
        )
        is_changed = last_xid.scalar_subquery() >= bindparam("since_xid")
        probes.append(is_changed.label(table_name))
    return select(*probes)


def get_partition_column_name(table: Table) -> str:
    index_columns = (index.columns.keys() for index in table.indexes)
    return next((names[0] for names in index_columns if "change_xid" in names), "org_id")


def find_changed_tables(session: Session, scope: Scope, since_xid: int) -> set[str]:
    """Most pulls concern one or two tables; this one query saves querying all the others."""
    parameters = {"org_id": scope.org_id, "user_id": scope.user_id, "since_xid": since_xid}
    row = session.execute(build_change_probe(), parameters).one()
    return {name for name, is_changed in zip(TABLE_NAMES, row, strict=True) if is_changed}


def read_page(
    session: Session, scope: Scope, cursor: Cursor, snapshot: Snapshot, limit: int
) -> tuple[RowsByTable, Position | None]:
    """Return up to `limit` rows, and the position of the last one if the page is full."""
    rows_by_table: RowsByTable = {}
    position = cursor.position
    # A full sync starts from an empty replica, so it needs no tombstones.
    relevant_tables = set(COLLECTIONS)
    if cursor.since_xid is not None:
        relevant_tables = find_changed_tables(session, scope, cursor.since_xid)
    for table_index, table_name in enumerate(TABLE_NAMES):
        if table_name not in relevant_tables or (position and table_index < position.table_index):
            continue
        model, query = select_table_rows(scope, table_name)
        if cursor.since_xid is not None:
            # The upper bound skips restored rows, whose ids come from another cluster.
            query = query.where(
                model.change_xid >= cursor.since_xid, model.change_xid < snapshot.xmax
            )
        if position is not None and position.table_index == table_index:
            last_key = tuple_(literal(position.change_xid, model.change_xid.type), position.row_id)
            query = query.where(tuple_(model.change_xid, model.id) > last_key)
        rows = session.execute(query.order_by(model.change_xid, model.id).limit(limit)).all()
        rows_by_table[table_name] = [record for record, _ in rows]
        limit -= len(rows)
        if limit == 0:
            record, change_xid = rows[-1]
            return rows_by_table, Position(
                table_index=table_index, change_xid=change_xid, row_id=record.id
            )
    return rows_by_table, None


def select_table_rows(scope: Scope, table_name: str) -> tuple[Any, Select[Any, int]]:
    if table_name == Tombstone.__tablename__:
        return Tombstone, select(Tombstone, Tombstone.change_xid).where(filter_tombstones(scope))
    collection = COLLECTIONS[table_name]
    model = collection.model
    query = select(model, model.change_xid).where(filter_replicated_rows(scope, collection))
    return model, query.options(*collection.load_options)


def filter_replicated_rows(scope: Scope, collection: Collection) -> ColumnElement[bool]:
    return and_(collection.model.org_id == scope.org_id, collection.filter_rows(scope))


def filter_tombstones(scope: Scope) -> ColumnElement[bool]:
    return and_(
        Tombstone.org_id == scope.org_id,
        Tombstone.table_name.in_(COLLECTIONS),
        or_(Tombstone.market_id.is_(None), scope.filter_market(Tombstone.market_id)),
        or_(Tombstone.user_id.is_(None), Tombstone.user_id == scope.user_id),
    )


def build_deletions(session: Session, scope: Scope, tombstones: list[Tombstone]) -> list[Deletion]:
    """Omit rows that the user still replicates, such as an account moved between their markets."""
    ids_by_table: defaultdict[str, set[UUID]] = defaultdict(set)
    for tombstone in tombstones:
        ids_by_table[tombstone.table_name].add(tombstone.record_id)
    deletions: list[Deletion] = []
    for table_name, record_ids in ids_by_table.items():
        collection = COLLECTIONS[table_name]
        id_column = collection.model.id
        replicated_ids = session.scalars(
            select(id_column).where(
                id_column.in_(record_ids), filter_replicated_rows(scope, collection)
            )
        )
        deletions += [
            Deletion(collection=to_camel(table_name), id=record_id)
            for record_id in record_ids.difference(replicated_ids)
        ]
    return deletions


def count_records(session: Session, scope: Scope) -> int:
    counts = [
        select(func.count())
        .select_from(collection.model)
        .where(filter_replicated_rows(scope, collection))
        .scalar_subquery()
        for collection in COLLECTIONS.values()
    ]
    return sum(session.execute(select(*counts)).one())

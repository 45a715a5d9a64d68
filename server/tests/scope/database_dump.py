"""Finds the rows that an outsider must neither read nor change, whatever their table."""

import json
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from caskline.core.models import Base

# Shorter names could occur in a response by coincidence.
MIN_IDENTIFYING_LENGTH = 12


@dataclass(frozen=True)
class Row:
    table_name: str
    json_text: str

    def mentions(self, values: Collection[str]) -> bool:
        return any(value in self.json_text for value in values)

    def get_identifiers(self, *column_names: str) -> set[str]:
        columns = json.loads(self.json_text)
        values = (str(columns.get(name)) for name in column_names)
        return {value for value in values if len(value) >= MIN_IDENTIFYING_LENGTH}


def dump_rows(session: Session) -> set[Row]:
    selects = [
        f"SELECT '{name}', to_jsonb(each_row)::text FROM {name} AS each_row"
        for name in Base.metadata.tables
    ]
    return {Row(*values) for values in session.execute(text(" UNION ALL ".join(selects)))}


def find_dependent_rows(rows: set[Row], root_ids: Collection[UUID]) -> set[Row]:
    """Return the rows that refer to any of `root_ids`, directly or through other rows."""
    ids = {str(root_id) for root_id in root_ids}
    while True:
        dependent_rows = {row for row in rows if row.mentions(ids)}
        found_ids = {value for row in dependent_rows for value in row.get_identifiers("id")}
        if found_ids <= ids:
            return dependent_rows
        ids |= found_ids

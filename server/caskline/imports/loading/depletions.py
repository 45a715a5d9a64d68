"""Set-based comparison and insertion of sales lines, through a temporary table."""

from collections.abc import Iterable
from datetime import date

from sqlalchemy import text
from sqlalchemy.orm import Session

from caskline.core.bulk import copy_rows
from caskline.imports.models import ImportJob
from caskline.imports.schemas import SalesTotals

StagedLine = tuple[int, str, str, str, str, date, int, int]
"""A row of `staged_lines`. Ids are text, which COPY formats faster than UUID objects."""

_CREATE_STAGING = """
CREATE TEMPORARY TABLE staged_lines (
    row_number integer, distributor_id uuid, line_key uuid,
    account_id uuid, product_id uuid, date date, units integer, amount_cents bigint
) ON COMMIT DROP
"""
_SAME_KEY = "stored.distributor_id = staged.distributor_id AND stored.line_key = staged.line_key"
_DELETE_CONFLICTS = f"""
DELETE FROM staged_lines AS staged USING depletions AS stored
WHERE {_SAME_KEY}
    AND (stored.account_id, stored.product_id, stored.date, stored.units, stored.amount_cents)
    <> (staged.account_id, staged.product_id, staged.date, staged.units, staged.amount_cents)
RETURNING staged.row_number
"""
_SELECT_TOTALS = f"""
SELECT count(*) - count(stored.line_key) AS new_line_count,
    count(stored.line_key) AS existing_line_count,
    coalesce(sum(staged.units), 0) AS unit_count,
    coalesce(sum(staged.amount_cents), 0) AS amount_cents,
    min(staged.date) AS first_date, max(staged.date) AS last_date
FROM staged_lines AS staged LEFT JOIN depletions AS stored ON {_SAME_KEY}
"""
_LINK_EXISTING = f"""
UPDATE depletions AS stored SET import_numbers = stored.import_numbers || :number
FROM staged_lines AS staged WHERE {_SAME_KEY}
"""
# The order keeps each account's lines together on disk, which is how they are read.
_INSERT_NEW = f"""
INSERT INTO depletions (
    org_id, distributor_id, line_key, account_id, product_id, date, units, amount_cents,
    import_numbers
)
SELECT :org_id, distributor_id, line_key, account_id, product_id, date, units, amount_cents,
    ARRAY[CAST(:number AS integer)]
FROM staged_lines AS staged
WHERE NOT EXISTS (SELECT FROM depletions AS stored WHERE {_SAME_KEY})
ORDER BY account_id, date
"""


def stage_lines(session: Session, lines: Iterable[StagedLine]) -> list[int]:
    """Stage `lines`, less those stored with other values, whose row numbers are returned."""
    session.execute(text("SET LOCAL work_mem = '64MB'"))
    session.execute(text(_CREATE_STAGING))
    copy_rows(session, "staged_lines", lines)
    session.execute(text("ANALYZE staged_lines"))
    return list(session.scalars(text(_DELETE_CONFLICTS)))


def summarize_staged_lines(session: Session) -> SalesTotals:
    return SalesTotals.model_validate(session.execute(text(_SELECT_TOTALS)).one())


def save_staged_lines(session: Session, job: ImportJob, totals: SalesTotals) -> None:
    if totals.existing_line_count:
        session.execute(text(_LINK_EXISTING), {"number": job.number})
    if totals.new_line_count:
        session.execute(text(_INSERT_NEW), {"org_id": job.org_id, "number": job.number})

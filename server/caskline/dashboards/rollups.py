"""Rebuilds the rollups that triggers have marked stale. `records.py` has their layout."""

from uuid import UUID

from sqlalchemy import delete, select, text
from sqlalchemy.orm import Session

from caskline.core.sql import acquire_lock, match_any_id
from caskline.dashboards.models import (
    Rollup,
    RollupKind,
    SalesRollup,
    ShelfRollup,
    StaleRollup,
    VisitRollup,
)
from caskline.dashboards.records import DAY_COUNT, FIRST_DATE
from caskline.shelves.models import ShelfSection
from caskline.visits.models import FLAG_DISTANCE_M

# A visit that was left open overnight counts for no more than this.
MAX_VISIT_SECONDS = 4 * 60 * 60
SECTION_NUMBERS = {section: number for number, section in enumerate(ShelfSection, start=1)}


def pack_day(date_sql: str) -> str:
    return f"int2send(least(greatest({date_sql} - DATE '{FIRST_DATE}', 0), {DAY_COUNT - 1})::int2)"


BUILD_SALES_ROLLUPS = f"""
    INSERT INTO sales_rollups (account_id, org_id, series, lines)
    SELECT account_id, :org_id,
        string_agg(
            int4send(products.rollup_key) || int4send(distributors.rollup_key)
                || int4send(line_count),
            '' ORDER BY products.rollup_key, distributors.rollup_key
        ),
        string_agg(lines, '' ORDER BY products.rollup_key, distributors.rollup_key)
    FROM (
        SELECT account_id, product_id, distributor_id, count(*)::int4 AS line_count,
            string_agg({pack_day("date")} || int4send(units) || int8send(amount_cents), '') AS lines
        FROM depletions
        WHERE account_id = ANY(:account_ids)
        GROUP BY account_id, product_id, distributor_id
    ) AS series
    JOIN products ON products.id = product_id
    JOIN distributors ON distributors.id = distributor_id
    GROUP BY account_id
"""

BUILD_SHELF_ROLLUPS = f"""
    INSERT INTO shelf_rollups (account_id, org_id, photos, detections)
    SELECT account_id, :org_id,
        string_agg(
            {pack_day("(taken_at AT TIME ZONE time_zone)::date")}
                || int2send(array_position(CAST(:sections AS text[]), section)::int2)
                || int4send(detection_count),
            '' ORDER BY taken_at, shelf_photos.id
        ),
        coalesce(string_agg(detections, '' ORDER BY taken_at, shelf_photos.id), '')
    FROM shelf_photos
    JOIN accounts ON accounts.id = account_id
    JOIN markets ON markets.id = accounts.market_id
    CROSS JOIN LATERAL (
        SELECT count(*)::int4 AS detection_count,
            string_agg(int4send(coalesce(rollup_key, 0)) || int2send(facings), '') AS detections
        FROM detections
        LEFT JOIN products ON products.id = product_id
        WHERE photo_id = shelf_photos.id
    ) AS photo_detections
    WHERE account_id = ANY(:account_ids) AND status = 'done'
    GROUP BY account_id
"""

BUILD_VISIT_ROLLUPS = f"""
    WITH planned AS (
        SELECT account_id, user_id, date, 1 AS planned_count
        FROM planned_visits
        WHERE account_id = ANY(:account_ids)
    ), made AS (
        SELECT account_id, user_id, (check_in_at AT TIME ZONE time_zone)::date AS date,
            count(*) FILTER (WHERE status = 'completed') AS completed_count,
            count(*) FILTER (WHERE distance_m > {FLAG_DISTANCE_M}) AS flagged_count,
            sum(
                least(
                    greatest(extract(epoch FROM check_out_at - check_in_at), 0),
                    {MAX_VISIT_SECONDS}
                )
            ) FILTER (WHERE status = 'completed') AS seconds
        FROM visits
        JOIN accounts ON accounts.id = account_id
        JOIN markets ON markets.id = accounts.market_id
        WHERE account_id = ANY(:account_ids)
        GROUP BY account_id, user_id, date
    )
    INSERT INTO visit_rollups (account_id, org_id, user_id, days)
    SELECT account_id, :org_id, user_id,
        string_agg(
            {pack_day("date")}
                || int4send(coalesce(planned_count, 0))
                || int4send(coalesce(completed_count, 0)::int4)
                || int4send(coalesce(flagged_count, 0)::int4)
                || int4send(coalesce(seconds, 0)::int4),
            ''
        )
    FROM planned FULL JOIN made USING (account_id, user_id, date)
    GROUP BY account_id, user_id
"""

BUILDERS: dict[RollupKind, tuple[type[Rollup], str]] = {
    RollupKind.SALES: (SalesRollup, BUILD_SALES_ROLLUPS),
    RollupKind.SHELF: (ShelfRollup, BUILD_SHELF_ROLLUPS),
    RollupKind.VISITS: (VisitRollup, BUILD_VISIT_ROLLUPS),
}


def refresh_rollups(session: Session, org_id: UUID) -> None:
    """Bring the org's rollups up to date.

    Every report calls this first. A bulk writer calls it too, so that no report pays for the
    rebuild. A mark that commits during the rebuild is not deleted, so the next call handles it.
    """
    session.flush()
    for kind in session.scalars(
        select(StaleRollup.kind)
        .where(StaleRollup.org_id == org_id)
        .distinct()
        .order_by(StaleRollup.kind)
    ):
        rebuild_stale_rollups(session, org_id, kind)


def rebuild_stale_rollups(session: Session, org_id: UUID, kind: RollupKind) -> None:
    acquire_lock(session, f"rollups:{org_id}")
    stale_ids = session.scalars(
        delete(StaleRollup)
        .where(StaleRollup.org_id == org_id, StaleRollup.kind == kind)
        .returning(StaleRollup.account_id)
    )
    account_ids = list(set(stale_ids))
    model, build_sql = BUILDERS[kind]
    session.execute(delete(model).where(match_any_id(model.account_id, account_ids)))
    session.execute(
        text(build_sql),
        {
            "org_id": org_id,
            "account_ids": account_ids,
            "sections": [section.value for section in SECTION_NUMBERS],
        },
    )


def list_stale_org_ids(session: Session) -> list[UUID]:
    return list(session.scalars(select(StaleRollup.org_id).distinct()))

"""Refreshes rollups in the background, so that a report seldom has any to rebuild."""

from caskline.core.database import begin_transaction
from caskline.core.jobs import celery_app
from caskline.dashboards.rollups import list_stale_org_ids, refresh_rollups

REFRESH_INTERVAL_SECONDS = 60


@celery_app.task(name="dashboards.refresh_stale_rollups")
def refresh_stale_rollups() -> None:
    with begin_transaction() as session:
        org_ids = list_stale_org_ids(session)
    for org_id in org_ids:
        with begin_transaction() as session:
            refresh_rollups(session, org_id)


celery_app.add_periodic_task(REFRESH_INTERVAL_SECONDS, refresh_stale_rollups.s())

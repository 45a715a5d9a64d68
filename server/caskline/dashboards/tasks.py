"""Refreshes rollups in the background, so that a report seldom has any to rebuild."""

from datetime import timedelta

from caskline.core.database import begin_transaction
from caskline.core.jobs import celery_app, schedule_task
from caskline.dashboards.rollups import list_stale_org_ids, refresh_rollups


@celery_app.task(name="dashboards.refresh_stale_rollups")
def refresh_stale_rollups() -> None:
    with begin_transaction() as session:
        org_ids = list_stale_org_ids(session)
    for org_id in org_ids:
        with begin_transaction() as session:
            refresh_rollups(session, org_id)


schedule_task("dashboards.refresh_stale_rollups", timedelta(minutes=1))

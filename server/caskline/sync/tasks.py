from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from caskline.core.clock import get_current_time
from caskline.core.nightly import register_nightly_job
from caskline.sync.cursor import MAX_CURSOR_AGE
from caskline.sync.models import Tombstone

TOMBSTONE_RETENTION = 2 * MAX_CURSOR_AGE


@register_nightly_job
def delete_old_tombstones(session: Session, org_id: UUID) -> None:
    cutoff = get_current_time() - TOMBSTONE_RETENTION
    session.execute(
        delete(Tombstone).where(Tombstone.org_id == org_id, Tombstone.created_at < cutoff)
    )

"""The change feed's cursor.

Each row carries the id of the transaction that last wrote it. A pull reads the rows whose id is at
least the oldest transaction that was still running when the previous pull began. A transaction
that commits late is therefore never missed, at the cost of sending some rows twice.
"""

import base64
import hashlib
from dataclasses import dataclass
from datetime import timedelta
from typing import Self
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import text
from sqlalchemy.orm import Session

from caskline.core.clock import get_current_time
from caskline.core.scope import Scope
from caskline.sync.registry import COLLECTIONS

# An older cursor resets the replica, because the tombstones that it needs may have been deleted.
MAX_CURSOR_AGE = timedelta(days=30)
MAX_XID = 2**64 - 1


@dataclass(frozen=True)
class Snapshot:
    """Transactions below `xmin` have ended, and those from `xmax` on have not."""

    xmin: int
    xmax: int
    epoch: str


def take_snapshot(session: Session) -> Snapshot:
    # A restore changes the epoch: a dump recreates the table, and a recovery starts a timeline.
    xmin, xmax, epoch = session.execute(
        text("""
            SELECT pg_snapshot_xmin(snapshot), pg_snapshot_xmax(snapshot), concat_ws(':',
                (pg_control_system()).system_identifier,
                (pg_control_checkpoint()).timeline_id,
                'tombstones'::regclass::oid)
            FROM pg_current_snapshot() AS snapshot
        """)
    ).one()
    return Snapshot(int(xmin), int(xmax), epoch)


def compute_fingerprint(scope: Scope, snapshot: Snapshot) -> str:
    """Hash everything whose change invalidates a replica."""
    parts = [
        snapshot.epoch,
        scope.user_id,
        scope.is_manager,
        *sorted(scope.assigned_market_ids),
        *COLLECTIONS,
    ]
    return hashlib.sha256("|".join(map(str, parts)).encode()).hexdigest()[:24]


class Position(BaseModel):
    """The last row of the previous page."""

    table_index: int = Field(ge=0)
    change_xid: int = Field(ge=0, le=MAX_XID)
    row_id: int | UUID


class Cursor(BaseModel):
    fingerprint: str
    started_at: AwareDatetime
    # The `xmin` of the pull's first page, where the next pull starts.
    next_since_xid: int = Field(ge=0, le=MAX_XID)
    # Where the pull started; None in a full sync.
    since_xid: int | None = Field(default=None, ge=0, le=MAX_XID)
    # None once the pull is complete.
    position: Position | None = None

    def encode(self) -> str:
        return base64.urlsafe_b64encode(self.model_dump_json(exclude_none=True).encode()).decode()

    @classmethod
    def decode(cls, encoded: str | None, fingerprint: str) -> Self | None:
        """Return None for a cursor that is absent, malformed, too old or from another scope."""
        try:
            cursor = cls.model_validate_json(base64.urlsafe_b64decode(encoded or ""))
        except ValueError:
            return None
        is_recent = cursor.started_at > get_current_time() - MAX_CURSOR_AGE
        return cursor if is_recent and cursor.fingerprint == fingerprint else None

from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import AwareDatetime, Field

from caskline.accounts.schemas import AccountFilter
from caskline.core.schemas import Instant, PlainDate
from caskline.exports.responses import ExportFormat
from caskline.users.models import Language
from caskline.visits.models import VisitStatus


class AccountVisitStatus(StrEnum):
    PLANNED = "planned"
    RECENT = "recent"
    DUE = "due"
    OVERDUE = "overdue"
    NEVER = "never"


class AccountExportQuery(AccountFilter):
    format: ExportFormat
    language: Language = Language.ENGLISH
    account_id: UUID | None = None
    visit_status: list[AccountVisitStatus] = Field(default_factory=list)
    day_start: AwareDatetime | None = Field(
        default=None,
        ge=datetime(2000, 1, 1, tzinfo=UTC),
        le=datetime(2200, 1, 1, tzinfo=UTC),
        description="Today's midnight with the user's UTC offset, from which days are counted.",
    )


class VisitExportQuery(AccountExportQuery):
    """Visits to the matching accounts, archived ones included."""

    user_id: UUID | None = None
    status: VisitStatus | None = None
    flagged_only: bool = False
    since: Instant | None = None
    before: Instant | None = None


class SalesExportQuery(AccountExportQuery):
    """Sales to the matching accounts, archived ones included.

    `supplierId` and `distributorId` filter the lines. Both dates are inclusive.
    """

    start_date: PlainDate | None = None
    end_date: PlainDate | None = None

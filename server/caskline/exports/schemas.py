from uuid import UUID

from caskline.accounts.schemas import AccountFilter
from caskline.core.schemas import Instant, PlainDate
from caskline.exports.responses import ExportFormat
from caskline.users.models import Language
from caskline.visits.models import VisitStatus


class AccountExportQuery(AccountFilter):
    format: ExportFormat
    language: Language = Language.ENGLISH
    account_id: UUID | None = None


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

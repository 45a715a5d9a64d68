from caskline.accounts.visibility import filter_replicated_activity
from caskline.core.collection import Collection
from caskline.documents.models import Document, PresentationLog
from caskline.documents.schemas import DocumentRead, PresentationLogRead

collections = [
    Collection(Document, DocumentRead, lambda scope: scope.filter_market_list(Document.market_ids)),
    Collection(
        PresentationLog,
        PresentationLogRead,
        lambda scope: filter_replicated_activity(
            scope,
            PresentationLog,
            user_id=PresentationLog.user_id,
            occurred_at=PresentationLog.presented_at,
        ),
    ),
]

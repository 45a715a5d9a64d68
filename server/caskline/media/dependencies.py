from collections.abc import AsyncIterator

from fastapi import Depends

from caskline.auth.dependencies import AccessClaims

# One upload is decoded while the other is stored.
MAX_CONCURRENT_UPLOADS = 2


async def hold_upload_slot(_claims: AccessClaims) -> AsyncIterator[None]:
    """Makes excess uploads wait before they take a database connection or a thread."""
    yield


DECODER_SLOT = Depends(hold_upload_slot, max_concurrency=MAX_CONCURRENT_UPLOADS)

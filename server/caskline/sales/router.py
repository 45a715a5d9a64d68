from uuid import UUID

from fastapi import APIRouter

from caskline.accounts.visibility import get_account
from caskline.auth.dependencies import CurrentScope
from caskline.core.database import DatabaseSession
from caskline.sales.schemas import AccountSales
from caskline.sales.service import summarize_account_sales

router = APIRouter(tags=["sales"])


@router.get("/accounts/{account_id}/sales")
def get_account_sales(
    account_id: UUID, session: DatabaseSession, scope: CurrentScope
) -> AccountSales:
    account = get_account(session, scope, account_id)
    return AccountSales(summary=summarize_account_sales(session, account))

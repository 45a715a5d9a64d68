from caskline.accounts.models import Account, Contact
from caskline.accounts.schemas import AccountRead, ContactRead
from caskline.accounts.visibility import filter_assigned_markets, filter_visible_accounts
from caskline.core.collection import Collection

collections = [
    Collection(Account, AccountRead, filter_visible_accounts),
    Collection(Contact, ContactRead, lambda scope: filter_assigned_markets(scope, Contact)),
]

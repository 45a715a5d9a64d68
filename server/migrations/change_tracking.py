"""The migration operation for tables that use the `ChangeTracked` mixin."""

from typing import Literal

from alembic import op

# Who replicates a row, and so receives its events and tombstones:
#   org      everyone in the org
#   markets  everyone in the org; a change of `market_ids` can remove the row from a replica
#   market   users who see the row's `market_id`
#   account  users who see the market of the row's `account_id`
#   user     the row's `user_id`
Audience = Literal["org", "markets", "market", "account", "user"]


def enable_change_tracking(table_name: str, audience: Audience) -> None:
    op.execute(
        f"CREATE TRIGGER track_change BEFORE INSERT OR UPDATE OR DELETE ON {table_name} "
        f"FOR EACH ROW EXECUTE FUNCTION track_change('{audience}')"
    )

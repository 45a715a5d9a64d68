"""Add covering indexes for counts"""

from alembic import op
from sqlalchemy import text

revision = "0013"
down_revision = "0012"

EXECUTION_COLUMNS = ["objective_id", "account_id", "executed_at"]


def upgrade() -> None:
    op.create_index(None, "accounts", ["id"], postgresql_where=text("archived"))
    op.create_index(
        None,
        "accounts",
        ["org_id", "market_id", "owner_user_id", "id"],
        postgresql_where=text("NOT archived"),
    )
    op.create_index(None, "insights", ["org_id", "status", "account_id", "code"])
    op.drop_index("ix_objective_executions_objective_id_account_id_executed_at")
    op.create_index(None, "objective_executions", [*EXECUTION_COLUMNS, "id", "status"])


def downgrade() -> None:
    op.drop_index(op.f("ix_objective_executions_objective_id_account_id_executed_at_id_status"))
    op.create_index(None, "objective_executions", EXECUTION_COLUMNS)
    op.drop_index("ix_insights_org_id_status_account_id_code")
    op.drop_index("ix_accounts_org_id_market_id_owner_user_id_id")
    op.drop_index("ix_accounts_id")

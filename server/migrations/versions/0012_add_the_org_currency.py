"""Add the org currency"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "5c2e91d7a4b3"


def upgrade() -> None:
    op.add_column(
        "orgs", sa.Column("currency", sa.String(32), server_default="USD", nullable=False)
    )


def downgrade() -> None:
    op.drop_column("orgs", "currency")

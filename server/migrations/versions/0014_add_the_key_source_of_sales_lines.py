"""Add the key source of sales lines"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column(
        "depletions",
        sa.Column("key_source", sa.String(32), server_default="content", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("depletions", "key_source")

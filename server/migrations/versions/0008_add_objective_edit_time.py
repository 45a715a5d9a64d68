"""Add the time of an objective's last edit"""

import sqlalchemy as sa
from alembic import op

revision = "4be1c07a93d2"
down_revision = "1d7bd0b202f7"


def upgrade() -> None:
    op.add_column("objectives", sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    op.drop_column("objectives", "edited_at")

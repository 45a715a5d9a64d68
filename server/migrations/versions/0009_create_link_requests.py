"""Create link requests"""

import sqlalchemy as sa
from alembic import op

revision = "1bd648dd4595"
down_revision = "4be1c07a93d2"


def upgrade() -> None:
    op.create_table(
        "link_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_link_requests")),
    )
    op.create_index(op.f("ix_link_requests_email"), "link_requests", ["email"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_link_requests_email"), table_name="link_requests")
    op.drop_table("link_requests")

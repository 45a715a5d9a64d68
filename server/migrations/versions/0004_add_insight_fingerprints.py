"""add insight fingerprints"""

import sqlalchemy as sa
from alembic import op

revision = "6390ab6cdf59"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        op.f("ix_depletions_distributor_id_date"),
        "depletions",
        ["distributor_id", "date"],
        unique=False,
    )
    op.add_column(
        "insights", sa.Column("fingerprint", sa.Text(), server_default="", nullable=False)
    )
    op.add_column("insights", sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("insights", sa.Column("resolved_by_user_id", sa.Uuid(), nullable=True))
    op.alter_column(
        "insights",
        "code",
        existing_type=sa.TEXT(),
        type_=sa.Enum(
            "lapse_risk",
            "reorder_late",
            "new_placement",
            "lost_placement",
            "shelf_share_falling",
            "visit_overdue",
            "objective_ending",
            name="insightcode",
            native_enum=False,
            length=32,
        ),
        existing_nullable=False,
    )
    op.drop_index(op.f("ix_insights_account_id"), table_name="insights")
    op.create_index(
        op.f("ix_insights_org_id_resolved_at"),
        "insights",
        ["org_id", "resolved_at"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NOT NULL"),
    )
    op.create_unique_constraint(
        op.f("uq_insights_account_id_code_fingerprint"),
        "insights",
        ["account_id", "code", "fingerprint"],
    )
    op.create_foreign_key(
        op.f("fk_insights_resolved_by_user_id"),
        "insights",
        "users",
        ["resolved_by_user_id"],
        ["id"],
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_insights_resolved_by_user_id"), "insights", type_="foreignkey")
    op.drop_constraint(op.f("uq_insights_account_id_code_fingerprint"), "insights", type_="unique")
    op.drop_index(
        op.f("ix_insights_org_id_resolved_at"),
        table_name="insights",
        postgresql_where=sa.text("resolved_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_insights_account_id"), "insights", ["account_id"], unique=False)
    op.alter_column(
        "insights",
        "code",
        existing_type=sa.Enum(
            "lapse_risk",
            "reorder_late",
            "new_placement",
            "lost_placement",
            "shelf_share_falling",
            "visit_overdue",
            "objective_ending",
            name="insightcode",
            native_enum=False,
            length=32,
        ),
        type_=sa.TEXT(),
        existing_nullable=False,
    )
    op.drop_column("insights", "resolved_by_user_id")
    op.drop_column("insights", "resolved_at")
    op.drop_column("insights", "fingerprint")
    op.drop_index(op.f("ix_depletions_distributor_id_date"), table_name="depletions")

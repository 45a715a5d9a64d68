"""Add import state, distributor codes and address points"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "d5f96cb01292"
down_revision = "92163cdf0f85"


def upgrade() -> None:
    op.create_table(
        "streets",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("grid_cell", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streets")),
        sa.UniqueConstraint(
            "name",
            "city",
            "postal_code",
            "grid_cell",
            name=op.f("uq_streets_name_city_postal_code_grid_cell"),
        ),
    )
    op.create_index(op.f("ix_streets_lat_lng"), "streets", ["lat", "lng"], unique=False)
    op.create_table(
        "address_points",
        sa.Column("street_id", sa.Integer(), nullable=False),
        sa.Column("house_number", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["street_id"],
            ["streets.id"],
            name=op.f("fk_address_points_street_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("street_id", "house_number", name=op.f("pk_address_points")),
    )
    op.create_table(
        "account_codes",
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("distributor_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["distributor_id"],
            ["distributors.id"],
            name=op.f("fk_account_codes_distributor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["accounts.id"],
            name=op.f("fk_account_codes_record_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("distributor_id", "code", name=op.f("pk_account_codes")),
    )
    op.create_index(op.f("ix_account_codes_org_id"), "account_codes", ["org_id"], unique=False)
    op.create_index(
        op.f("ix_account_codes_record_id"), "account_codes", ["record_id"], unique=False
    )
    op.create_table(
        "import_changes",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column(
            "before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("after", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"],
            ["import_jobs.id"],
            name=op.f("fk_import_changes_job_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("job_id", "record_id", name=op.f("pk_import_changes")),
    )
    op.create_index(
        op.f("ix_import_changes_record_id"), "import_changes", ["record_id"], unique=False
    )
    op.create_table(
        "product_codes",
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("distributor_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["distributor_id"],
            ["distributors.id"],
            name=op.f("fk_product_codes_distributor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["products.id"],
            name=op.f("fk_product_codes_record_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("distributor_id", "code", name=op.f("pk_product_codes")),
    )
    op.create_index(op.f("ix_product_codes_org_id"), "product_codes", ["org_id"], unique=False)
    op.create_index(
        op.f("ix_product_codes_record_id"), "product_codes", ["record_id"], unique=False
    )
    op.add_column("import_jobs", sa.Column("sheet_name", sa.Text(), nullable=True))
    op.add_column("import_jobs", sa.Column("layout_key", sa.Text(), nullable=True))
    op.add_column(
        "import_jobs", sa.Column("profile", postgresql.JSONB(astext_type=sa.Text()), nullable=True)
    )
    op.add_column(
        "import_jobs", sa.Column("settings", postgresql.JSONB(astext_type=sa.Text()), nullable=True)
    )
    op.add_column(
        "import_jobs", sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=True)
    )
    op.add_column(
        "import_jobs",
        sa.Column("undo_summary", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
    )
    op.add_column(
        "import_jobs", sa.Column("problem", postgresql.JSONB(astext_type=sa.Text()), nullable=True)
    )
    op.add_column(
        "import_jobs",
        sa.Column("value_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
    )
    op.add_column(
        "import_jobs", sa.Column("progress", sa.Double(), server_default="0", nullable=False)
    )
    op.add_column(
        "import_jobs", sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "import_jobs",
        sa.Column(
            "queued_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
    )
    op.drop_column("import_jobs", "result")
    op.drop_column("import_jobs", "mapping")


def downgrade() -> None:
    op.add_column(
        "import_jobs",
        sa.Column(
            "mapping", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
    )
    op.add_column(
        "import_jobs",
        sa.Column(
            "result", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
    )
    op.drop_column("import_jobs", "queued_at")
    op.drop_column("import_jobs", "attempt_count")
    op.drop_column("import_jobs", "progress")
    op.drop_column("import_jobs", "value_counts")
    op.drop_column("import_jobs", "problem")
    op.drop_column("import_jobs", "undo_summary")
    op.drop_column("import_jobs", "summary")
    op.drop_column("import_jobs", "settings")
    op.drop_column("import_jobs", "profile")
    op.drop_column("import_jobs", "layout_key")
    op.drop_column("import_jobs", "sheet_name")
    op.drop_index(op.f("ix_product_codes_record_id"), table_name="product_codes")
    op.drop_index(op.f("ix_product_codes_org_id"), table_name="product_codes")
    op.drop_table("product_codes")
    op.drop_index(op.f("ix_import_changes_record_id"), table_name="import_changes")
    op.drop_table("import_changes")
    op.drop_index(op.f("ix_account_codes_record_id"), table_name="account_codes")
    op.drop_index(op.f("ix_account_codes_org_id"), table_name="account_codes")
    op.drop_table("account_codes")
    op.drop_table("address_points")
    op.drop_index(op.f("ix_streets_lat_lng"), table_name="streets")
    op.drop_table("streets")

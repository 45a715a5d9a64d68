"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from caskline.core.models import TransactionId

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "depletions",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("distributor_id", sa.Uuid(), nullable=False),
        sa.Column("line_key", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("units", sa.Integer(), nullable=False),
        sa.Column(
            "import_numbers", postgresql.ARRAY(sa.Integer()), server_default="{}", nullable=False
        ),
        sa.PrimaryKeyConstraint("distributor_id", "line_key", name=op.f("pk_depletions")),
    )
    op.create_index(
        op.f("ix_depletions_account_id_date"), "depletions", ["account_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_depletions_org_id_date"), "depletions", ["org_id", "date"], unique=False
    )
    op.create_table(
        "orgs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("session_timeout_min", sa.Integer(), nullable=False),
        sa.Column("suspend_after_days", sa.Integer(), nullable=False),
        sa.Column("min_supported_version", sa.Text(), nullable=False),
        sa.Column("latest_version", sa.Text(), nullable=False),
        sa.Column("visit_interval_days_a", sa.Integer(), nullable=False),
        sa.Column("visit_interval_days_b", sa.Integer(), nullable=False),
        sa.Column("visit_interval_days_c", sa.Integer(), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orgs")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("market_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_org_id_change_xid_id"),
        "tombstones",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "distributors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("rollup_key", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_distributors_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_distributors")),
        sa.UniqueConstraint("org_id", "name", name=op.f("uq_distributors_org_id_name")),
    )
    op.create_index(
        op.f("ix_distributors_org_id_change_xid_id"),
        "distributors",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "markets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("center_lat", sa.Double(), nullable=False),
        sa.Column("center_lng", sa.Double(), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_markets_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_markets")),
        sa.UniqueConstraint("org_id", "name", name=op.f("uq_markets_org_id_name")),
    )
    op.create_index(
        op.f("ix_markets_org_id_change_xid_id"),
        "markets",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "suppliers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_competitor", sa.Boolean(), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_suppliers_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suppliers")),
        sa.UniqueConstraint("org_id", "name", name=op.f("uq_suppliers_org_id_name")),
    )
    op.create_index(
        op.f("ix_suppliers_org_id_change_xid_id"),
        "suppliers",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "surveys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("market_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("repeat_interval_days", sa.Integer(), nullable=True),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_surveys_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_surveys")),
    )
    op.create_index(
        op.f("ix_surveys_org_id_change_xid_id"),
        "surveys",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("field", "inside", "executive", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("market_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "suspended", name="userstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_org_id_change_xid_id"), "users", ["org_id", "change_xid", "id"], unique=False
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("on_premise", "off_premise", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "tier",
            sa.Enum("A", "B", "C", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "location_precision",
            sa.Enum(
                "exact",
                "address",
                "postal_code",
                "city",
                "market",
                name="locationprecision",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("market_id", sa.Uuid(), nullable=False),
        sa.Column(
            "distributor_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("supplier_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_visit_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archived", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("license_number", sa.Text(), nullable=True),
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed("normalize_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_text(name || ' ' || address)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "duplicate_key",
            sa.Uuid(),
            sa.Computed("build_account_key(name, address)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["market_id"], ["markets.id"], name=op.f("fk_accounts_market_id")),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_accounts_org_id")),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_accounts_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint(
            "org_id", "duplicate_key", name=op.f("uq_accounts_org_id_duplicate_key")
        ),
    )
    op.create_index(op.f("ix_accounts_market_id"), "accounts", ["market_id"], unique=False)
    op.create_index(
        op.f("ix_accounts_org_id_change_xid_id"),
        "accounts",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_accounts_org_id_external_id"), "accounts", ["org_id", "external_id"], unique=False
    )
    op.create_index(
        op.f("ix_accounts_org_id_sort_name_id"),
        "accounts",
        ["org_id", "sort_name", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_accounts_owner_user_id"), "accounts", ["owner_user_id"], unique=False)
    op.create_index(
        op.f("ix_accounts_search_text"),
        "accounts",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "client",
            sa.Enum("phone", "web", name="clienttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_input_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_auth_sessions_org_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "day_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_day_notes_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_day_notes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_day_notes")),
        sa.UniqueConstraint("user_id", "date", name=op.f("uq_day_notes_user_id_date")),
    )
    op.create_index(
        op.f("ix_day_notes_user_id_change_xid_id"),
        "day_notes",
        ["user_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "pitchbook",
                "sell_sheet",
                "other",
                name="documentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_path", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("market_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_documents_org_id")),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_documents_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_org_id_change_xid_id"),
        "documents",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("request_line", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(
        op.f("ix_idempotency_keys_org_id_created_at"),
        "idempotency_keys",
        ["org_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "accounts", "products", "sales", name="importkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "uploaded",
                "queued",
                "running",
                "done",
                "failed",
                "undone",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("file_path", sa.Text(), nullable=False),
        sa.Column("mapping", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_import_jobs_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_import_jobs_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
        sa.UniqueConstraint("number", name=op.f("uq_import_jobs_number")),
    )
    op.create_index(
        op.f("ix_import_jobs_org_id_created_at"),
        "import_jobs",
        ["org_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "link_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "invitation", "password_reset", name="linkpurpose", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_link_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_link_tokens")),
    )
    op.create_index(op.f("ix_link_tokens_user_id"), "link_tokens", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "objective",
                "visit",
                "insight",
                "system",
                "document",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum(
                "account",
                "visit",
                "objective",
                "survey",
                "document",
                "insight",
                "import",
                "photo",
                "user",
                name="subjecttype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_notifications_org_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_notifications_user_id_deduplication_key")
        ),
    )
    op.create_index(
        op.f("ix_notifications_user_id_change_xid_id"),
        "notifications",
        ["user_id", "change_xid", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "objectives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("market_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "evidence",
            sa.Enum("photo", "yes_no", "number", name="evidencetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target", sa.Double(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_objectives_org_id")),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_objectives_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_objectives")),
    )
    op.create_index(
        op.f("ix_objectives_org_id_change_xid_id"),
        "objectives",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "beer",
                "wine",
                "spirits",
                "rtd",
                "non_alc",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("size_ml", sa.Integer(), nullable=False),
        sa.Column("units_per_case", sa.Integer(), nullable=False),
        sa.Column("item_code", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("rollup_key", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_products_org_id")),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_products_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_org_id_change_xid_id"),
        "products",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_org_id_item_code"), "products", ["org_id", "item_code"], unique=False
    )
    op.create_index(op.f("ix_products_supplier_id"), "products", ["supplier_id"], unique=False)
    op.create_table(
        "saved_filters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("accounts", "dashboard", name="savedfilterkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("criteria", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_saved_filters_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_filters_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_filters")),
    )
    op.create_index(
        op.f("ix_saved_filters_user_id_change_xid_id"),
        "saved_filters",
        ["user_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "survey_versions",
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_survey_versions_org_id")),
        sa.ForeignKeyConstraint(
            ["survey_id"],
            ["surveys.id"],
            name=op.f("fk_survey_versions_survey_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("survey_id", "version", name=op.f("pk_survey_versions")),
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), server_default="", nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_text(name) || ' ' "
                "|| regexp_replace(coalesce(phone, ''), '[^0-9]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_contacts_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_contacts_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
    )
    op.create_index(op.f("ix_contacts_account_id"), "contacts", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_contacts_org_id_change_xid_id"),
        "contacts",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contacts_search_text"),
        "contacts",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "evidence_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("image_path", sa.Text(), nullable=False),
        sa.Column("thumbnail_path", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_evidence_photos_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_evidence_photos_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_evidence_photos_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_evidence_photos")),
    )
    op.create_index(
        op.f("ix_evidence_photos_account_id"), "evidence_photos", ["account_id"], unique=False
    )
    op.create_table(
        "follow_ups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_follow_ups_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_follow_ups_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_follow_ups_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_follow_ups")),
    )
    op.create_index(op.f("ix_follow_ups_account_id"), "follow_ups", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_follow_ups_user_id_change_xid_id"),
        "follow_ups",
        ["user_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "insights",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("new", "dismissed", "done", name="insightstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_insights_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_insights_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_insights_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_insights")),
    )
    op.create_index(op.f("ix_insights_account_id"), "insights", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_insights_org_id_status_score"),
        "insights",
        ["org_id", "status", "score"],
        unique=False,
    )
    op.create_table(
        "planned_visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_planned_visits_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_planned_visits_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_planned_visits_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_planned_visits")),
        sa.UniqueConstraint(
            "user_id", "date", "account_id", name=op.f("uq_planned_visits_user_id_date_account_id")
        ),
    )
    op.create_index(
        op.f("ix_planned_visits_account_id"), "planned_visits", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_planned_visits_org_id_date"), "planned_visits", ["org_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_planned_visits_user_id_change_xid_id"),
        "planned_visits",
        ["user_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "product_references",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "pack_shot", "confirmed_crop", name="referencesource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("image_path", sa.Text(), nullable=False),
        sa.Column("embedding", sa.LargeBinary(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_product_references_org_id")),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_product_references_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product_references")),
    )
    op.create_index(
        op.f("ix_product_references_org_id_product_id"),
        "product_references",
        ["org_id", "product_id"],
        unique=False,
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_refresh_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_session_id"), "refresh_tokens", ["session_id"], unique=False
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "completed", "abandoned", name="visitstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_in_lat", sa.Double(), nullable=True),
        sa.Column("check_in_lng", sa.Double(), nullable=True),
        sa.Column("check_in_accuracy_m", sa.Double(), nullable=True),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=True),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_visits_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_visits_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_visits_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_account_id_check_in_at"),
        "visits",
        ["account_id", "check_in_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_org_id_change_xid_id"),
        "visits",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_org_id_check_in_at"), "visits", ["org_id", "check_in_at"], unique=False
    )
    op.create_index(
        op.f("ix_visits_user_id_check_in_at"), "visits", ["user_id", "check_in_at"], unique=False
    )
    op.create_index(
        "uq_visits_open",
        "visits",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("typed", "voice", name="notesource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_notes_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_notes_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notes_user_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_notes_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    op.create_index(
        op.f("ix_notes_account_id_created_at"), "notes", ["account_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notes_org_id_change_xid_id"), "notes", ["org_id", "change_xid", "id"], unique=False
    )
    op.create_index(op.f("ix_notes_visit_id"), "notes", ["visit_id"], unique=False)
    op.create_table(
        "phone_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "connected",
                "order_placed",
                "voicemail",
                "no_answer",
                name="calloutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("called_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_phone_calls_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_phone_calls_contact_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_phone_calls_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_phone_calls_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_phone_calls")),
    )
    op.create_index(
        op.f("ix_phone_calls_account_id_called_at"),
        "phone_calls",
        ["account_id", "called_at"],
        unique=False,
    )
    op.create_index(op.f("ix_phone_calls_contact_id"), "phone_calls", ["contact_id"], unique=False)
    op.create_index(
        op.f("ix_phone_calls_org_id_called_at"),
        "phone_calls",
        ["org_id", "called_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_phone_calls_org_id_change_xid_id"),
        "phone_calls",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_table(
        "presentation_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("seconds", sa.Integer(), nullable=False),
        sa.Column("presented_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_presentation_logs_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_presentation_logs_document_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_presentation_logs_org_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_presentation_logs_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_presentation_logs_visit_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_presentation_logs")),
    )
    op.create_index(
        op.f("ix_presentation_logs_account_id"), "presentation_logs", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_presentation_logs_document_id"), "presentation_logs", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_presentation_logs_org_id_change_xid_id"),
        "presentation_logs",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_presentation_logs_org_id_presented_at"),
        "presentation_logs",
        ["org_id", "presented_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_presentation_logs_visit_id"), "presentation_logs", ["visit_id"], unique=False
    )
    op.create_table(
        "shelf_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "section",
            sa.Enum(
                "spirits",
                "wine",
                "beer",
                "cooler",
                "display",
                "back_bar",
                name="shelfsection",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("image_path", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "uploading",
                "analysing",
                "done",
                "failed",
                name="photostatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_shelf_photos_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_shelf_photos_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_shelf_photos_user_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_shelf_photos_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shelf_photos")),
    )
    op.create_index(
        op.f("ix_shelf_photos_account_id_taken_at"),
        "shelf_photos",
        ["account_id", "taken_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shelf_photos_org_id_change_xid_id"),
        "shelf_photos",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shelf_photos_org_id_taken_at"),
        "shelf_photos",
        ["org_id", "taken_at"],
        unique=False,
    )
    op.create_index(op.f("ix_shelf_photos_visit_id"), "shelf_photos", ["visit_id"], unique=False)
    op.create_table(
        "detections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("confidence", sa.REAL(), nullable=False),
        sa.Column("facings", sa.SmallInteger(), nullable=False),
        sa.Column("corrected", sa.Boolean(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("box", postgresql.ARRAY(sa.REAL()), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_detections_org_id")),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["shelf_photos.id"],
            name=op.f("fk_detections_photo_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_detections_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_detections")),
    )
    op.create_index(op.f("ix_detections_photo_id"), "detections", ["photo_id"], unique=False)
    op.create_table(
        "objective_executions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("objective_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("done", "failed", name="executionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("executed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(visit_id, call_id) = 1",
            name=op.f("ck_objective_executions_visit_or_call"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_objective_executions_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["call_id"], ["phone_calls.id"], name=op.f("fk_objective_executions_call_id")
        ),
        sa.ForeignKeyConstraint(
            ["objective_id"], ["objectives.id"], name=op.f("fk_objective_executions_objective_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["orgs.id"], name=op.f("fk_objective_executions_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_objective_executions_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_objective_executions_visit_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_objective_executions")),
    )
    op.create_index(
        op.f("ix_objective_executions_account_id"),
        "objective_executions",
        ["account_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_objective_executions_call_id"), "objective_executions", ["call_id"], unique=False
    )
    op.create_index(
        op.f("ix_objective_executions_objective_id_account_id_executed_at"),
        "objective_executions",
        ["objective_id", "account_id", "executed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_objective_executions_org_id_change_xid_id"),
        "objective_executions",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_objective_executions_visit_id"), "objective_executions", ["visit_id"], unique=False
    )
    op.create_table(
        "survey_responses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("survey_version", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("draft", "submitted", name="responsestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "change_xid",
            TransactionId(),
            server_default=sa.text("pg_current_xact_id()"),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(visit_id, call_id) = 1", name=op.f("ck_survey_responses_visit_or_call")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_survey_responses_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["call_id"], ["phone_calls.id"], name=op.f("fk_survey_responses_call_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_survey_responses_org_id")),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_survey_responses_survey_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_survey_responses_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_survey_responses_visit_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_survey_responses")),
    )
    op.create_index(
        op.f("ix_survey_responses_account_id"), "survey_responses", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_survey_responses_call_id"), "survey_responses", ["call_id"], unique=False
    )
    op.create_index(
        op.f("ix_survey_responses_org_id_change_xid_id"),
        "survey_responses",
        ["org_id", "change_xid", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_survey_responses_survey_id_submitted_at"),
        "survey_responses",
        ["survey_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_survey_responses_visit_id"), "survey_responses", ["visit_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_survey_responses_visit_id"), table_name="survey_responses")
    op.drop_index(op.f("ix_survey_responses_survey_id_submitted_at"), table_name="survey_responses")
    op.drop_index(op.f("ix_survey_responses_org_id_change_xid_id"), table_name="survey_responses")
    op.drop_index(op.f("ix_survey_responses_call_id"), table_name="survey_responses")
    op.drop_index(op.f("ix_survey_responses_account_id"), table_name="survey_responses")
    op.drop_table("survey_responses")
    op.drop_index(op.f("ix_objective_executions_visit_id"), table_name="objective_executions")
    op.drop_index(
        op.f("ix_objective_executions_org_id_change_xid_id"), table_name="objective_executions"
    )
    op.drop_index(
        op.f("ix_objective_executions_objective_id_account_id_executed_at"),
        table_name="objective_executions",
    )
    op.drop_index(op.f("ix_objective_executions_call_id"), table_name="objective_executions")
    op.drop_index(op.f("ix_objective_executions_account_id"), table_name="objective_executions")
    op.drop_table("objective_executions")
    op.drop_index(op.f("ix_detections_photo_id"), table_name="detections")
    op.drop_table("detections")
    op.drop_index(op.f("ix_shelf_photos_visit_id"), table_name="shelf_photos")
    op.drop_index(op.f("ix_shelf_photos_org_id_taken_at"), table_name="shelf_photos")
    op.drop_index(op.f("ix_shelf_photos_org_id_change_xid_id"), table_name="shelf_photos")
    op.drop_index(op.f("ix_shelf_photos_account_id_taken_at"), table_name="shelf_photos")
    op.drop_table("shelf_photos")
    op.drop_index(op.f("ix_presentation_logs_visit_id"), table_name="presentation_logs")
    op.drop_index(op.f("ix_presentation_logs_org_id_presented_at"), table_name="presentation_logs")
    op.drop_index(op.f("ix_presentation_logs_org_id_change_xid_id"), table_name="presentation_logs")
    op.drop_index(op.f("ix_presentation_logs_document_id"), table_name="presentation_logs")
    op.drop_index(op.f("ix_presentation_logs_account_id"), table_name="presentation_logs")
    op.drop_table("presentation_logs")
    op.drop_index(op.f("ix_phone_calls_org_id_change_xid_id"), table_name="phone_calls")
    op.drop_index(op.f("ix_phone_calls_org_id_called_at"), table_name="phone_calls")
    op.drop_index(op.f("ix_phone_calls_contact_id"), table_name="phone_calls")
    op.drop_index(op.f("ix_phone_calls_account_id_called_at"), table_name="phone_calls")
    op.drop_table("phone_calls")
    op.drop_index(op.f("ix_notes_visit_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_org_id_change_xid_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_account_id_created_at"), table_name="notes")
    op.drop_table("notes")
    op.drop_index(
        "uq_visits_open", table_name="visits", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(op.f("ix_visits_user_id_check_in_at"), table_name="visits")
    op.drop_index(op.f("ix_visits_org_id_check_in_at"), table_name="visits")
    op.drop_index(op.f("ix_visits_org_id_change_xid_id"), table_name="visits")
    op.drop_index(op.f("ix_visits_account_id_check_in_at"), table_name="visits")
    op.drop_table("visits")
    op.drop_index(op.f("ix_refresh_tokens_session_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_index(op.f("ix_product_references_org_id_product_id"), table_name="product_references")
    op.drop_table("product_references")
    op.drop_index(op.f("ix_planned_visits_user_id_change_xid_id"), table_name="planned_visits")
    op.drop_index(op.f("ix_planned_visits_org_id_date"), table_name="planned_visits")
    op.drop_index(op.f("ix_planned_visits_account_id"), table_name="planned_visits")
    op.drop_table("planned_visits")
    op.drop_index(op.f("ix_insights_org_id_status_score"), table_name="insights")
    op.drop_index(op.f("ix_insights_account_id"), table_name="insights")
    op.drop_table("insights")
    op.drop_index(op.f("ix_follow_ups_user_id_change_xid_id"), table_name="follow_ups")
    op.drop_index(op.f("ix_follow_ups_account_id"), table_name="follow_ups")
    op.drop_table("follow_ups")
    op.drop_index(op.f("ix_evidence_photos_account_id"), table_name="evidence_photos")
    op.drop_table("evidence_photos")
    op.drop_index(
        op.f("ix_contacts_search_text"),
        table_name="contacts",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_contacts_org_id_change_xid_id"), table_name="contacts")
    op.drop_index(op.f("ix_contacts_account_id"), table_name="contacts")
    op.drop_table("contacts")
    op.drop_table("survey_versions")
    op.drop_index(op.f("ix_saved_filters_user_id_change_xid_id"), table_name="saved_filters")
    op.drop_table("saved_filters")
    op.drop_index(op.f("ix_products_supplier_id"), table_name="products")
    op.drop_index(op.f("ix_products_org_id_item_code"), table_name="products")
    op.drop_index(op.f("ix_products_org_id_change_xid_id"), table_name="products")
    op.drop_table("products")
    op.drop_index(op.f("ix_objectives_org_id_change_xid_id"), table_name="objectives")
    op.drop_table("objectives")
    op.drop_index(op.f("ix_notifications_user_id_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_user_id_change_xid_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_link_tokens_user_id"), table_name="link_tokens")
    op.drop_table("link_tokens")
    op.drop_index(op.f("ix_import_jobs_org_id_created_at"), table_name="import_jobs")
    op.drop_table("import_jobs")
    op.drop_index(op.f("ix_idempotency_keys_org_id_created_at"), table_name="idempotency_keys")
    op.drop_table("idempotency_keys")
    op.drop_index(op.f("ix_documents_org_id_change_xid_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_day_notes_user_id_change_xid_id"), table_name="day_notes")
    op.drop_table("day_notes")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_accounts_search_text"),
        table_name="accounts",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_accounts_owner_user_id"), table_name="accounts")
    op.drop_index(op.f("ix_accounts_org_id_sort_name_id"), table_name="accounts")
    op.drop_index(op.f("ix_accounts_org_id_external_id"), table_name="accounts")
    op.drop_index(op.f("ix_accounts_org_id_change_xid_id"), table_name="accounts")
    op.drop_index(op.f("ix_accounts_market_id"), table_name="accounts")
    op.drop_table("accounts")
    op.drop_index(op.f("ix_users_org_id_change_xid_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_surveys_org_id_change_xid_id"), table_name="surveys")
    op.drop_table("surveys")
    op.drop_index(op.f("ix_suppliers_org_id_change_xid_id"), table_name="suppliers")
    op.drop_table("suppliers")
    op.drop_index(op.f("ix_markets_org_id_change_xid_id"), table_name="markets")
    op.drop_table("markets")
    op.drop_index(op.f("ix_distributors_org_id_change_xid_id"), table_name="distributors")
    op.drop_table("distributors")
    op.drop_index(op.f("ix_tombstones_org_id_change_xid_id"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_table("rate_limit_windows")
    op.drop_table("orgs")
    op.drop_index(op.f("ix_depletions_org_id_date"), table_name="depletions")
    op.drop_index(op.f("ix_depletions_account_id_date"), table_name="depletions")
    op.drop_table("depletions")

"""Create rollups and embed codes."""

import sqlalchemy as sa
from alembic import op

revision = "92163cdf0f85"
down_revision = "6390ab6cdf59"

# The rollup that each table feeds. Detections reach their account through their photo.
ROLLUP_KINDS_BY_TABLE = {
    "depletions": "sales",
    "shelf_photos": "shelf",
    "detections": "shelf",
    "visits": "visits",
    "planned_visits": "visits",
}
# A trigger with a transition table handles one event, and an update has rows before and after.
TRANSITIONS = [("insert", "new"), ("update", "old"), ("update", "new"), ("delete", "old")]

MARK_ROLLUPS_STALE = """
CREATE FUNCTION mark_rollups_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'detections' THEN
        INSERT INTO stale_rollups (org_id, account_id, kind)
        SELECT DISTINCT org_id, account_id, TG_ARGV[0] FROM shelf_photos
        WHERE id = ANY(ARRAY(SELECT DISTINCT photo_id FROM changed_rows));
    ELSE
        INSERT INTO stale_rollups (org_id, account_id, kind)
        SELECT DISTINCT org_id, account_id, TG_ARGV[0] FROM changed_rows;
    END IF;
    RETURN NULL;
END $$
"""

# Photos and visits are rolled up by their date in the market's time zone. Moving an account to
# another market needs no trigger here, because track_account_move updates its photos and visits.
MARK_MARKET_ROLLUPS_STALE = """
CREATE FUNCTION mark_market_rollups_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stale_rollups (org_id, account_id, kind)
    SELECT org_id, id, unnest(ARRAY['shelf', 'visits']) FROM accounts WHERE market_id = NEW.id;
    RETURN NULL;
END $$
"""


def create_triggers() -> None:
    op.execute(MARK_ROLLUPS_STALE)
    for table_name, kind in ROLLUP_KINDS_BY_TABLE.items():
        for event, transition in TRANSITIONS:
            op.execute(f"""
                CREATE TRIGGER mark_{transition}_rollups_stale_on_{event}
                AFTER {event} ON {table_name} REFERENCING {transition} TABLE AS changed_rows
                FOR EACH STATEMENT EXECUTE FUNCTION mark_rollups_stale('{kind}')
            """)
    op.execute(MARK_MARKET_ROLLUPS_STALE)
    op.execute("""
        CREATE TRIGGER mark_market_rollups_stale AFTER UPDATE OF time_zone ON markets
        FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone)
        EXECUTE FUNCTION mark_market_rollups_stale()
    """)


def disable_compression(table_name: str, *column_names: str) -> None:
    """Keep packed records uncompressed, and in the row while they fit a page, for fast scans."""
    op.execute(f"ALTER TABLE {table_name} SET (toast_tuple_target = 8160)")
    for column_name in column_names:
        op.execute(f"ALTER TABLE {table_name} ALTER {column_name} SET STORAGE EXTERNAL")


def upgrade() -> None:
    op.create_table(
        "sales_rollups",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("series", sa.LargeBinary(), nullable=False),
        sa.Column("lines", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_sales_rollups")),
    )
    op.create_index(op.f("ix_sales_rollups_org_id"), "sales_rollups", ["org_id"], unique=False)
    op.create_table(
        "shelf_rollups",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("photos", sa.LargeBinary(), nullable=False),
        sa.Column("detections", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_shelf_rollups")),
    )
    op.create_index(op.f("ix_shelf_rollups_org_id"), "shelf_rollups", ["org_id"], unique=False)
    op.create_table(
        "stale_rollups",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("sales", "shelf", "visits", name="rollupkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stale_rollups")),
    )
    op.create_index(
        op.f("ix_stale_rollups_org_id_kind"), "stale_rollups", ["org_id", "kind"], unique=False
    )
    op.create_table(
        "visit_rollups",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("days", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("account_id", "user_id", name=op.f("pk_visit_rollups")),
    )
    op.create_index(op.f("ix_visit_rollups_org_id"), "visit_rollups", ["org_id"], unique=False)
    op.create_table(
        "embed_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_embed_codes_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_embed_codes")),
    )
    op.create_index(op.f("ix_embed_codes_session_id"), "embed_codes", ["session_id"], unique=False)
    disable_compression("sales_rollups", "series", "lines")
    disable_compression("shelf_rollups", "photos", "detections")
    disable_compression("visit_rollups", "days")
    create_triggers()
    op.execute("""
        INSERT INTO stale_rollups (org_id, account_id, kind)
        SELECT org_id, id, unnest(ARRAY['sales', 'shelf', 'visits']) FROM accounts
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION mark_rollups_stale, mark_market_rollups_stale CASCADE")
    op.drop_table("embed_codes")
    op.drop_table("visit_rollups")
    op.drop_table("stale_rollups")
    op.drop_table("shelf_rollups")
    op.drop_table("sales_rollups")

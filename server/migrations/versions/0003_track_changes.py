"""Create the triggers behind the change feed and its realtime events."""

from alembic import op

from migrations.change_tracking import Audience, enable_change_tracking

revision = "0003"
down_revision = "0002"

TABLES_BY_AUDIENCE: dict[Audience, list[str]] = {
    "org": ["orgs", "markets", "suppliers", "distributors", "products"],
    "markets": ["objectives", "surveys", "documents"],
    "market": ["accounts"],
    "account": [
        "contacts",
        "visits",
        "notes",
        "phone_calls",
        "objective_executions",
        "survey_responses",
        "presentation_logs",
        "shelf_photos",
    ],
    "user": ["notifications", "planned_visits", "day_notes", "follow_ups", "saved_filters"],
}

# PostgreSQL merges identical notifications of a transaction, so a bulk write sends one per market.
TRACK_CHANGE = """
CREATE FUNCTION track_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    audience text := TG_ARGV[0];
    changed record;
    row_org_id uuid;
    row_market_id uuid;
    row_user_id uuid;
    needs_tombstone boolean := TG_OP = 'DELETE';
BEGIN
    IF TG_OP = 'DELETE' THEN
        changed := OLD;
    ELSE
        NEW.change_xid := pg_current_xact_id();
        changed := NEW;
    END IF;

    IF TG_TABLE_NAME = 'orgs' THEN
        row_org_id := changed.id;
    ELSE
        row_org_id := changed.org_id;
    END IF;

    IF audience = 'market' THEN
        row_market_id := changed.market_id;
    ELSIF audience = 'account' THEN
        SELECT market_id INTO row_market_id FROM accounts WHERE id = changed.account_id;
    ELSIF audience = 'user' THEN
        row_user_id := changed.user_id;
    ELSIF audience = 'markets' AND TG_OP = 'UPDATE' THEN
        needs_tombstone := OLD.market_ids <> NEW.market_ids;
    END IF;

    IF needs_tombstone THEN
        INSERT INTO tombstones (org_id, table_name, record_id, market_id, user_id)
        VALUES (row_org_id, TG_TABLE_NAME, changed.id, row_market_id, row_user_id);
    END IF;

    PERFORM pg_notify('caskline_events', json_build_object(
        'type', 'data.changed',
        'org_id', row_org_id, 'market_id', row_market_id, 'user_id', row_user_id
    )::text);
    RETURN changed;
END $$
"""

# Tombstones remove the account and its children from the old market's replicas, and touching
# the children adds them to the new market's.
TRACK_ACCOUNT_MOVE = """
CREATE FUNCTION track_account_move() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    child_table text;
BEGIN
    INSERT INTO tombstones (org_id, table_name, record_id, market_id)
    VALUES (OLD.org_id, 'accounts', OLD.id, OLD.market_id);

    FOR child_table IN
        SELECT tgrelid::regclass::text FROM pg_trigger
        JOIN pg_attribute ON attrelid = tgrelid AND attname = 'account_id'
        WHERE tgname = 'track_change'
    LOOP
        EXECUTE format(
            'WITH touched AS (
                UPDATE %I SET change_xid = pg_current_xact_id() WHERE account_id = $1 RETURNING id
            )
            INSERT INTO tombstones (org_id, table_name, record_id, market_id)
            SELECT $2, $3, id, $4 FROM touched', child_table
        ) USING OLD.id, OLD.org_id, child_table, OLD.market_id;
    END LOOP;

    PERFORM pg_notify('caskline_events', json_build_object(
        'type', 'data.changed', 'org_id', OLD.org_id, 'market_id', OLD.market_id
    )::text);
    RETURN NULL;
END $$
"""

PUBLISH_ACCESS_CHANGE = """
CREATE FUNCTION publish_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('caskline_events', json_build_object(
        'type', 'access.changed', 'org_id', NEW.org_id, 'user_id', NEW.id
    )::text);
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    op.execute(TRACK_CHANGE)
    for audience, table_names in TABLES_BY_AUDIENCE.items():
        for table_name in table_names:
            enable_change_tracking(table_name, audience)
    # Omits last_active_at, so that a heartbeat does not make the whole org pull.
    op.execute("""
        CREATE TRIGGER track_change
        BEFORE INSERT OR DELETE
            OR UPDATE OF email, name, role, is_admin, market_ids, status, language ON users
        FOR EACH ROW EXECUTE FUNCTION track_change('org')
    """)

    op.execute(TRACK_ACCOUNT_MOVE)
    op.execute("""
        CREATE TRIGGER track_account_move AFTER UPDATE OF market_id ON accounts
        FOR EACH ROW WHEN (OLD.market_id <> NEW.market_id) EXECUTE FUNCTION track_account_move()
    """)

    op.execute(PUBLISH_ACCESS_CHANGE)
    op.execute("""
        CREATE TRIGGER publish_access_change
        AFTER UPDATE OF role, is_admin, market_ids, status ON users
        FOR EACH ROW EXECUTE FUNCTION publish_access_change()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION track_change, track_account_move, publish_access_change CASCADE")

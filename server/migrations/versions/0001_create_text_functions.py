"""Create the extensions and functions that search and duplicate detection use."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # SQL-standard bodies are resolved at creation, so they work under pg_restore's search_path.
    op.execute(r"""
        CREATE FUNCTION normalize_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent', btrim(regexp_replace(value, '\s+', ' ', 'g'))))
    """)
    op.execute("""
        CREATE FUNCTION build_account_key(name text, address text) RETURNS uuid
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN md5(normalize_text(name) || chr(10) || normalize_text(address))::uuid
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION build_account_key, normalize_text")

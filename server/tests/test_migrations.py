from pathlib import Path

from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import text
from sqlalchemy.orm import Session

from caskline.core.models import Base
from caskline.sync.registry import COLLECTIONS
from caskline_dev.database import get_alembic_config


def test_migrations_match_the_models(session: Session) -> None:
    """`command.check` raises if autogenerate would produce a revision."""
    command.check(get_alembic_config())


def test_migration_files_are_numbered_in_the_order_of_the_revisions() -> None:
    newest_first = ScriptDirectory.from_config(get_alembic_config()).walk_revisions()

    numbers = [Path(revision.path).name.split("_")[0] for revision in newest_first]

    assert numbers == [f"{number:04}" for number in range(len(numbers), 0, -1)]


def test_every_collection_has_the_change_tracking_trigger(session: Session) -> None:
    tracked_tables = session.scalars(
        text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname = 'track_change'")
    )

    assert set(COLLECTIONS) - set(tracked_tables) == set()


def test_every_replicated_table_has_an_index_for_paging() -> None:
    unindexed_tables = [
        name
        for name in COLLECTIONS
        if not any("change_xid" in index.columns for index in Base.metadata.tables[name].indexes)
    ]

    # A user replicates one row of `orgs`.
    assert unindexed_tables == ["orgs"]

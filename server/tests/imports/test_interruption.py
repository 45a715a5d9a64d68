"""Kills the process of an import with SIGKILL after it has written its rows."""

import subprocess
import sys
from uuid import UUID

import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from benchmarks.reliability.services import wait_until
from caskline.core.database import begin_transaction
from caskline.imports import steps
from caskline.imports.models import ImportJob
from tests.imports.support import HEADER, SALE, Importer, Job, count_imported_rows
from tests.support.factory import Factory

RUN_STEP_SCRIPT = """
import sys
from caskline.domains import import_models
from caskline.imports.tasks import run_step
import_models()
run_step(sys.argv[1])
"""


def has_lock(table_name: str, mode: str) -> bool:
    """Return whether any transaction in this database holds or awaits the lock."""
    query = text("""
        SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE datname = current_database() AND relation = to_regclass(:table_name) AND mode = :mode
    """)
    with begin_transaction() as session:
        return bool(session.scalar(query, {"table_name": table_name, "mode": mode}))


@pytest.fixture
def killed_job(importer: Importer, session: Session) -> Job:
    job = importer.start_without_running("sales", HEADER + SALE)
    # The lock holds the import at its last write, which is the notification.
    session.execute(text("LOCK TABLE notifications IN SHARE MODE"))
    with subprocess.Popen([sys.executable, "-c", RUN_STEP_SCRIPT, job["id"]]) as process:
        try:
            wait_until(lambda: has_lock("notifications", "RowExclusiveLock"), "the last write")
            assert has_lock("depletions", "RowExclusiveLock")
        finally:
            process.kill()
            session.rollback()
    wait_until(lambda: not has_lock("depletions", "RowExclusiveLock"), "the rollback")
    return job


@pytest.mark.usefixtures("killed_job")
def test_a_killed_import_leaves_no_data(session: Session) -> None:
    assert count_imported_rows(session) == [0, 0]


def test_a_killed_import_completes_when_it_runs_again(
    importer: Importer, session: Session, killed_job: Job
) -> None:
    steps.run_step(UUID(killed_job["id"]))

    assert (importer.get(killed_job)["status"], count_imported_rows(session)) == ("done", [1, 1])


def test_a_killed_import_counts_as_an_attempt(session: Session, killed_job: Job) -> None:
    assert session.get_one(ImportJob, killed_job["id"]).attempt_count == 1


def test_an_import_that_keeps_killing_the_worker_fails(
    importer: Importer, factory: Factory, session: Session
) -> None:
    job = importer.start_without_running("sales", HEADER + SALE)
    factory.update(session.get_one(ImportJob, job["id"]), attempt_count=steps.MAX_ATTEMPT_COUNT)

    steps.run_step(UUID(job["id"]))

    assert importer.get(job)["problem"]["code"] == "import_interrupted"

from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy.orm import Session
from typer.testing import CliRunner

from caskline import cli, worker
from caskline.core import nightly
from caskline.core.clock import get_current_time
from caskline.operations.tasks import start_nightly_run
from caskline.users.models import User, UserStatus
from tests.support.factory import Factory
from tests.support.jobs import JobQueue


@pytest.fixture
def inactive_user(factory: Factory) -> User:
    return factory.create_user(last_active_at=get_current_time() - timedelta(days=91))


def test_command_runs_the_registered_jobs(session: Session, inactive_user: User) -> None:
    result = CliRunner().invoke(cli.app, ["run-nightly-jobs"])

    session.refresh(inactive_user)
    assert (result.exit_code, inactive_user.status) == (0, UserStatus.SUSPENDED)


def test_beat_task_runs_the_registered_jobs(
    session: Session, inactive_user: User, jobs: JobQueue
) -> None:
    start_nightly_run()
    jobs.run_all()

    session.refresh(inactive_user)
    assert inactive_user.status is UserStatus.SUSPENDED


def test_every_scheduled_task_is_registered() -> None:
    scheduled_names = {entry["task"] for entry in worker.app.conf.beat_schedule.values()}

    assert "operations.start_nightly_run" in scheduled_names
    assert scheduled_names <= set(worker.app.tasks)


def test_failing_job_does_not_stop_the_others(
    factory: Factory, monkeypatch: pytest.MonkeyPatch
) -> None:
    processed_org_ids = []

    def raise_error(_session: Session, _org_id: UUID) -> None:
        raise RuntimeError

    def record_org(_session: Session, org_id: UUID) -> None:
        processed_org_ids.append(org_id)

    monkeypatch.setattr(nightly, "nightly_jobs", [raise_error, record_org])

    assert nightly.run_nightly_jobs_for_org(factory.org.id) == ["raise_error"]
    assert processed_org_ids == [factory.org.id]

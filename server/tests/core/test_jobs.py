import pytest
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.orm import Session

from caskline.core.jobs import celery_app, enqueue_job
from caskline.visits.models import VisitStatus
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.jobs import JobQueue


def test_job_is_sent_on_commit(session: Session, jobs: JobQueue) -> None:
    enqueue_job(session, "task", 1)
    assert jobs.pending == []

    session.commit()

    assert jobs.pending == [("task", [1])]


def test_job_is_discarded_on_rollback(session: Session, jobs: JobQueue) -> None:
    enqueue_job(session, "task")
    session.rollback()
    session.commit()

    assert jobs.pending == []


def test_releasing_a_savepoint_does_not_send_the_job(session: Session, jobs: JobQueue) -> None:
    with session.begin_nested():
        enqueue_job(session, "task")

    assert jobs.pending == []


def test_broker_outage_does_not_fail_a_committed_write(
    factory: Factory, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_broker_error(*_arguments: object, **_options: object) -> None:
        raise BrokerError

    monkeypatch.setattr(celery_app, "send_task", raise_broker_error)
    visit = factory.create_visit(factory.create_account(), status=VisitStatus.OPEN)

    response = create_client(factory.rep).patch(f"/visits/{visit.id}", json={"status": "completed"})

    assert response.status_code == 200

import csv
import gzip
import io
from datetime import timedelta
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.core.clock import get_current_time
from caskline.core.storage import get_storage
from caskline.imports import steps
from caskline.imports.models import ImportJob
from caskline.imports.service import RUN_STEP_TASK, delete_abandoned_jobs
from caskline.notifications.models import Notification
from tests.imports.support import HEADER, SALE, Importer, count_imported_rows
from tests.spreadsheets.support import build_workbook
from tests.support.factory import Factory
from tests.support.jobs import JobQueue

ACCOUNTS = "Name,Address,Type\nAnchor,1 Elm St,Tavern\n,2 Oak St,Tavern\nCellar,3 Ash St,Kiosk"


def test_an_upload_enqueues_its_reading(importer: Importer, jobs: JobQueue) -> None:
    job = importer.upload("accounts", ACCOUNTS).json()

    jobs.run_all()

    assert importer.get(job)["settings"]["columnFields"] == ["name", "address", "channel"]


def test_only_an_admin_can_import(executive_client: TestClient) -> None:
    assert Importer(executive_client).upload("accounts", ACCOUNTS).status_code == 403


def test_a_decompression_bomb_is_refused_and_not_stored(
    importer: Importer, session: Session
) -> None:
    response = importer.upload("sales", gzip.compress(b"0" * 2**20) * 251)

    assert (response.status_code, response.json()["code"]) == (413, "import_file_too_large")
    assert session.scalars(select(ImportJob)).all() == []


def test_an_unreadable_file_fails_with_its_cause(importer: Importer) -> None:
    job = importer.read("accounts", "Name,Address\n")

    assert (job["status"], job["problem"]["code"]) == ("failed", "import_file_empty")


def test_a_preview_writes_nothing(importer: Importer, session: Session) -> None:
    importer.preview("sales", HEADER + SALE)

    assert count_imported_rows(session) == [0, 0]


def test_the_preview_predicts_the_result(importer: Importer) -> None:
    previewed = importer.preview("accounts", ACCOUNTS)

    assert importer.post_step(previewed, "start")["summary"] == previewed["summary"]


def test_a_preview_needs_the_required_columns(importer: Importer) -> None:
    job = importer.read("accounts", ACCOUNTS)
    settings = job["settings"] | {"columnFields": [None, "address", None]}

    response = importer.client.post(f"/imports/{job['id']}/preview", json=settings)

    assert (response.status_code, response.json()["fields"]) == (422, {"name": "missing"})


def test_a_value_cannot_be_mapped_to_another_orgs_market(
    importer: Importer, other_org_factory: Factory
) -> None:
    job = importer.read("accounts", ACCOUNTS)
    mapping = {"field": "market", "value": "North", "target": str(other_org_factory.market.id)}
    settings = job["settings"] | {"valueMappings": [mapping]}

    assert importer.client.post(f"/imports/{job['id']}/preview", json=settings).status_code == 404


def test_an_import_cannot_start_before_its_preview(importer: Importer) -> None:
    job = importer.read("accounts", ACCOUNTS)

    assert importer.client.post(f"/imports/{job['id']}/start").status_code == 409


def test_column_values_come_with_counts_and_suggestions(importer: Importer) -> None:
    job = importer.read("accounts", ACCOUNTS)

    response = importer.client.get(f"/imports/{job['id']}/values?field=channel&columnIndex=2")

    assert response.json()["items"] == [
        {"value": "Tavern", "rowCount": 2, "suggestedTarget": "on_premise"},
        {"value": "Kiosk", "rowCount": 1, "suggestedTarget": None},
    ]


def test_the_mapping_is_remembered_per_layout(importer: Importer) -> None:
    importer.run("accounts", "Name,Sign\nAB LLC,Anchor", columnFields=["legalName", "name"])

    job = importer.read("accounts", "NAME;SIGN\nCD LLC;Beacon")

    assert job["settings"]["columnFields"] == ["legalName", "name"]


def test_another_sheet_can_be_selected(importer: Importer) -> None:
    content = build_workbook(North=[["Name"], ["Anchor"], ["Beacon"]], South=[["Name"], ["Cellar"]])

    job = importer.post_step(importer.read("accounts", content), "sheet", {"sheetName": "South"})

    assert job["profile"]["columns"][0]["sampleValues"] == ["Cellar"]


def test_the_report_has_each_rejected_row_with_its_reason(importer: Importer) -> None:
    job = importer.run("accounts", ACCOUNTS)

    content = importer.client.get(f"/imports/{job['id']}/issues").content.decode("utf-8-sig")

    assert list(csv.reader(io.StringIO(content)))[1:] == [
        ["3", "Rejected", "Name is blank.", "", "2 Oak St", "Tavern"]
    ]


def test_the_admin_is_notified(importer: Importer, session: Session) -> None:
    job = importer.run("accounts", ACCOUNTS)

    notification = session.scalars(select(Notification)).one()
    assert (notification.code, str(notification.subject_id)) == ("import_finished", job["id"])


def test_a_failed_import_leaves_no_data(
    importer: Importer, session: Session, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_error(*_arguments: object) -> None:
        raise OSError("No space left on device")

    job = importer.preview("sales", HEADER + SALE)
    monkeypatch.setattr(steps, "save_report", raise_error)

    assert importer.post_step(job, "start")["status"] == "failed"
    assert count_imported_rows(session) == [0, 0]


def test_the_sweep_enqueues_a_stalled_import_again(
    importer: Importer, factory: Factory, session: Session, jobs: JobQueue
) -> None:
    job = importer.start_without_running("sales", HEADER + SALE)
    queued_at = get_current_time() - timedelta(minutes=2)
    factory.update(session.get_one(ImportJob, job["id"]), queued_at=queued_at)
    jobs.pending.clear()

    steps.requeue_stalled_jobs(session)
    session.commit()

    assert jobs.pending == [(RUN_STEP_TASK, [job["id"]])]


def test_a_repeated_delivery_does_nothing(importer: Importer) -> None:
    job = importer.run("sales", HEADER + SALE)

    steps.run_step(UUID(job["id"]))

    assert importer.get(job) == job


def test_an_abandoned_draft_is_deleted_with_its_file(
    importer: Importer, factory: Factory, session: Session, jobs: JobQueue
) -> None:
    job = session.get_one(ImportJob, importer.read("accounts", ACCOUNTS)["id"])
    factory.update(job, queued_at=get_current_time() - timedelta(days=8))

    delete_abandoned_jobs(session, factory.org.id)
    session.commit()
    jobs.run_all()

    assert session.scalars(select(ImportJob)).all() == []
    assert not get_storage().exists(job.file_path)

"""Drives an import through the API, with the worker's steps run in this process."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.imports.steps import run_step
from caskline.sales.models import Depletion

Job = dict[str, Any]

HEADER = "Date,Store Number,Store Name,Address,Item Number,Description,Vendor,Bottles,Amount\n"
SALE = "2026-03-25,17,Anchor,1 Elm St,400,Old Anvil Rye,Anvil Co,12,240.50\n"
RETURN = "2026-03-27,17,Anchor,1 Elm St,400,Old Anvil Rye,Anvil Co,-2,(40.08)\n"
OTHER_SALE = "2026-04-01,18,Beacon,2 Oak St,500,Solano Blanco,Solano,6,99.99\n"


@dataclass
class Importer:
    client: TestClient

    def upload(self, kind: str, content: str | bytes) -> Response:
        data = content.encode() if isinstance(content, str) else content
        return self.client.post("/imports", data={"kind": kind}, files={"file": ("file.csv", data)})

    def read(self, kind: str, content: str | bytes) -> Job:
        return self.finish_step(self.upload(kind, content))

    def preview(self, kind: str, content: str | bytes, **changes: Any) -> Job:
        """`changes` replace settings; `defaults` is merged into the suggested defaults."""
        job = self.read(kind, content)
        defaults = job["settings"]["defaults"] | changes.pop("defaults", {})
        return self.post_step(job, "preview", job["settings"] | changes | {"defaults": defaults})

    def run(self, kind: str, content: str | bytes, **changes: Any) -> Job:
        job = self.post_step(self.preview(kind, content, **changes), "start")
        assert job["status"] == "done", job["problem"]
        return job

    def start_without_running(self, kind: str, content: str) -> Job:
        job = self.preview(kind, content)
        self.client.post(f"/imports/{job['id']}/start").raise_for_status()
        return job

    def undo(self, job: Job) -> Job:
        undone = self.post_step(job, "undo")
        assert undone["status"] == "undone", undone["problem"]
        return undone

    def post_step(self, job: Job, step: str, body: object = None) -> Job:
        return self.finish_step(self.client.post(f"/imports/{job['id']}/{step}", json=body))

    def finish_step(self, response: Response) -> Job:
        assert response.is_success, response.text
        run_step(UUID(response.json()["id"]))
        return self.get(response.json())

    def get(self, job: Job) -> Job:
        current: Job = self.client.get(f"/imports/{job['id']}").json()
        return current


def list_issues(job: Job) -> list[tuple[int, str]]:
    return [(issue["rowNumber"], issue["code"]) for issue in job["summary"]["issues"]]


def get_totals(session: Session) -> tuple[int, int, int]:
    totals = select(func.count(), func.sum(Depletion.units), func.sum(Depletion.amount_cents))
    line_count, unit_count, amount_cents = session.execute(totals).one()
    return line_count, unit_count, amount_cents


def count_imported_rows(session: Session) -> list[int | None]:
    models = (Account, Depletion)
    return [session.scalar(select(func.count()).select_from(model)) for model in models]

"""Drives an import through the API, with the worker's steps run in this process."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from fastapi.testclient import TestClient
from httpx2 import Response

from caskline.imports.steps import run_step

Job = dict[str, Any]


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

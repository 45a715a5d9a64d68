from collections.abc import Callable
from typing import Any

import pytest
from fastapi.testclient import TestClient

from tests.support.factory import Factory
from tests.support.jobs import JobQueue
from tests.support.shelves import upload_photo


@pytest.fixture
def analyse_photo(factory: Factory, rep_client: TestClient, jobs: JobQueue) -> Callable[..., Any]:
    """Uploads a photo, runs the worker and returns the result."""

    def upload_and_analyse(content: bytes | None = None) -> Any:
        photo_id = upload_photo(factory, content)["id"]
        jobs.run_all()
        return rep_client.get(f"/photos/{photo_id}").json()

    return upload_and_analyse

import errno
import os
from collections.abc import Callable
from typing import NoReturn

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from starlette.datastructures import UploadFile

from tests.support.factory import Factory
from tests.support.images import build_jpeg_upload, list_stored_photos


def raise_disk_full(*_arguments: object) -> NoReturn:
    raise OSError(errno.ENOSPC, "No space left on device")


def upload_photo(client: TestClient, factory: Factory) -> Response:
    form = {"accountId": str(factory.create_account().id)}
    return client.post("/evidence-photos", data=form, files={"file": build_jpeg_upload()})


def test_full_media_disk_is_retryable(
    factory: Factory, rep_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(os, "fsync", raise_disk_full)

    response = upload_photo(rep_client, factory)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


def test_photo_is_removed_when_its_thumbnail_does_not_fit(
    factory: Factory, rep_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    # The photo takes two calls: one for its file and one for its directory.
    outcomes: list[Callable[[int], None]] = [os.fsync, os.fsync, raise_disk_full]
    monkeypatch.setattr(os, "fsync", lambda descriptor: outcomes.pop(0)(descriptor))

    upload_photo(rep_client, factory)

    assert list_stored_photos(factory) == []


def test_full_temporary_disk_is_retryable(
    factory: Factory, rep_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(UploadFile, "write", raise_disk_full)

    assert upload_photo(rep_client, factory).status_code == 503


def test_anonymous_upload_is_refused_before_it_is_buffered(
    factory: Factory, anonymous_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(UploadFile, "write", raise_disk_full)

    assert upload_photo(anonymous_client, factory).status_code == 401

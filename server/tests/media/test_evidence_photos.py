from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from caskline.media.files import MAX_PHOTO_BYTES
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.images import create_image, decode_image, list_stored_photos

FILES = {"file": create_image((1200, 900))}


@pytest.fixture
def fields(factory: Factory) -> dict[str, str]:
    return {"id": str(uuid4()), "accountId": str(factory.create_account().id)}


@pytest.fixture
def image_url(rep_client: TestClient, fields: dict[str, str]) -> str:
    rep_client.post("/evidence-photos", data=fields, files=FILES).raise_for_status()
    return f"/evidence-photos/{fields['id']}/image"


@pytest.mark.parametrize(("variant", "size"), [("full", (1200, 900)), ("thumbnail", (480, 360))])
def test_each_variant_is_served(
    rep_client: TestClient, image_url: str, variant: str, size: tuple[int, int]
) -> None:
    response = rep_client.get(image_url, params={"variant": variant})

    assert decode_image(response.content).size == size


def test_an_image_requires_a_token(anonymous_client: TestClient, image_url: str) -> None:
    assert anonymous_client.get(image_url).status_code == 401


def test_a_user_of_another_market_cannot_read_an_image(factory: Factory, image_url: str) -> None:
    user = factory.create_user(market_ids=[factory.create_market().id])

    assert create_client(user).get(image_url).status_code == 404


def test_an_account_of_another_org_is_refused(
    rep_client: TestClient, other_org_factory: Factory
) -> None:
    fields = {"accountId": str(other_org_factory.create_account().id)}

    assert rep_client.post("/evidence-photos", data=fields, files=FILES).status_code == 404


def test_a_replay_returns_the_original_photo(rep_client: TestClient, factory: Factory) -> None:
    fields = {"accountId": str(factory.create_account().id)}
    headers = {"Idempotency-Key": "upload-1"}

    original = rep_client.post("/evidence-photos", data=fields, files=FILES, headers=headers)
    replay = rep_client.post("/evidence-photos", data=fields, files=FILES, headers=headers)

    assert replay.json()["id"] == original.json()["id"]


def test_an_upload_with_a_used_id_leaves_the_image_unchanged(
    rep_client: TestClient, fields: dict[str, str], image_url: str
) -> None:
    response = rep_client.post("/evidence-photos", data=fields, files={"file": create_image()})

    assert response.status_code == 409
    assert decode_image(rep_client.get(image_url).content).size == (1200, 900)


def test_an_upload_with_a_used_id_stores_no_file(
    factory: Factory, rep_client: TestClient, fields: dict[str, str], image_url: str
) -> None:
    stored_paths = list_stored_photos(factory)

    rep_client.post("/evidence-photos", data=fields, files=FILES)

    assert list_stored_photos(factory) == stored_paths


def test_a_file_over_25_mb_is_refused(rep_client: TestClient, fields: dict[str, str]) -> None:
    files = {"file": create_image().ljust(MAX_PHOTO_BYTES + 1, b"\0")}

    assert rep_client.post("/evidence-photos", data=fields, files=files).status_code == 413

from collections.abc import Callable
from typing import Any
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from caskline.shelves.models import PhotoStatus, ProductReference, ShelfPhoto
from caskline_dev.demo.shelf_layouts import SOLANO
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.jobs import JobQueue
from tests.support.replica import Replica
from tests.support.shelves import (
    FACING_COUNT,
    count_facings,
    create_known_product,
    find_run,
    upload_photo,
)

AnalysePhoto = Callable[..., Any]


def send_correction(client: TestClient, photo: Any, detection: Any, **changes: object) -> Any:
    return client.patch(f"/photos/{photo['id']}", json={"detections": [detection | changes]})


def build_typed_count(brand: str, facings: int) -> dict[str, object]:
    return {
        "id": str(uuid4()),
        "productId": None,
        "brand": brand,
        "facings": facings,
        "facingBoxes": [],
        "isConfirmed": False,
    }


def analyse_again(client: TestClient, jobs: JobQueue, photo: Any) -> Any:
    client.post(f"/photos/{photo['id']}/analysis").raise_for_status()
    jobs.run_all()
    return client.get(f"/photos/{photo['id']}").json()


def list_references(client: TestClient, product_id: UUID) -> Any:
    return client.get("/product-references", params={"productId": str(product_id)}).json()["items"]


def test_changed_count_marks_only_its_detection_corrected(
    rep_client: TestClient, analyse_photo: AnalysePhoto
) -> None:
    photo = analyse_photo()

    corrected = send_correction(rep_client, photo, find_run(photo, 4), facings=6).json()

    assert [run["facings"] for run in corrected["detections"] if run["corrected"]] == [6]


def test_correction_reaches_the_replica(
    rep_client: TestClient, analyse_photo: AnalysePhoto
) -> None:
    photo = analyse_photo()
    replica = Replica(rep_client)
    replica.pull()

    send_correction(rep_client, photo, find_run(photo, 4), facings=6)
    replica.pull()

    assert find_run(replica.records["shelfPhotos"][UUID(photo["id"])], 6)["corrected"]


def test_changed_count_creates_no_reference(
    factory: Factory, rep_client: TestClient, admin_client: TestClient, analyse_photo: AnalysePhoto
) -> None:
    product = create_known_product(factory, SOLANO)
    photo = analyse_photo()

    send_correction(rep_client, photo, find_run(photo, 4), facings=6)

    assert [item["source"] for item in list_references(admin_client, product.id)] == ["pack_shot"]


def test_relabelled_run_names_the_next_photo(
    factory: Factory, rep_client: TestClient, analyse_photo: AnalysePhoto
) -> None:
    product_id = str(factory.create_product(brand="Marlow").id)
    photo = analyse_photo()

    send_correction(rep_client, photo, find_run(photo, 2), productId=product_id, isConfirmed=True)

    assert count_facings(analyse_photo()) == {"Marlow": 5, "": 16}


def test_brand_outside_the_catalogue_is_learned_without_a_product(
    rep_client: TestClient, analyse_photo: AnalysePhoto
) -> None:
    photo = analyse_photo()

    send_correction(rep_client, photo, find_run(photo, 2), brand="Marlow", isConfirmed=True)

    run = find_run(analyse_photo(), 3)
    assert (run["brand"], run["productId"]) == ("Marlow", None)


def test_second_relabelling_replaces_the_first_references(
    factory: Factory, rep_client: TestClient, admin_client: TestClient, analyse_photo: AnalysePhoto
) -> None:
    wrong, right = factory.create_product(), factory.create_product()
    photo = analyse_photo()
    run = find_run(photo, 2) | {"isConfirmed": True}

    send_correction(rep_client, photo, run, productId=str(wrong.id))
    send_correction(rep_client, photo, run, productId=str(right.id))

    assert list_references(admin_client, wrong.id) == []
    assert len(list_references(admin_client, right.id)) == 2


def test_removed_reference_stops_matching(
    factory: Factory, admin_client: TestClient, analyse_photo: AnalysePhoto
) -> None:
    (reference,) = list_references(admin_client, create_known_product(factory, SOLANO).id)

    admin_client.delete(f"/product-references/{reference['id']}")

    assert count_facings(analyse_photo()) == {"": FACING_COUNT}


def test_references_of_an_earlier_model_are_embedded_again(
    factory: Factory, jobs: JobQueue, analyse_photo: AnalysePhoto
) -> None:
    create_known_product(factory, SOLANO)
    jobs.run_all()
    factory.session.execute(update(ProductReference).values(embedding=b"", embedding_version="0"))
    factory.session.commit()

    assert count_facings(analyse_photo())["Solano"] == 4


@pytest.mark.parametrize("facings", [0, 3, 6])
def test_corrected_count_survives_reanalysis(
    factory: Factory,
    rep_client: TestClient,
    jobs: JobQueue,
    analyse_photo: AnalysePhoto,
    facings: int,
) -> None:
    create_known_product(factory, SOLANO)
    photo = analyse_photo()
    send_correction(rep_client, photo, find_run(photo, 4), facings=facings)

    assert count_facings(analyse_again(rep_client, jobs, photo)) == {"Solano": facings, "": 17}


def test_correction_made_before_a_reanalysis_applies_after_it(
    factory: Factory, rep_client: TestClient, jobs: JobQueue, analyse_photo: AnalysePhoto
) -> None:
    create_known_product(factory, SOLANO)
    photo = analyse_photo()
    analyse_again(rep_client, jobs, photo)

    corrected = send_correction(rep_client, photo, find_run(photo, 4), facings=6).json()

    assert count_facings(corrected) == {"Solano": 6, "": 17}


def test_typed_count_is_not_added_to_facings_found_later(
    factory: Factory, rep_client: TestClient, jobs: JobQueue
) -> None:
    create_known_product(factory, SOLANO)
    photo = upload_photo(factory)
    send_correction(rep_client, photo, build_typed_count("Solano", 5))

    assert count_facings(analyse_again(rep_client, jobs, photo))["Solano"] == 5


def test_typed_counts_complete_a_failed_photo(factory: Factory, rep_client: TestClient) -> None:
    photo = upload_photo(factory)
    stored_photo = factory.session.get_one(ShelfPhoto, UUID(photo["id"]))
    factory.update(stored_photo, status=PhotoStatus.FAILED)

    corrected = send_correction(rep_client, photo, build_typed_count("Marlow", 9)).json()

    assert (corrected["status"], count_facings(corrected)) == ("done", {"Marlow": 9})


def test_product_of_another_org_is_refused(
    factory: Factory, other_org_factory: Factory, rep_client: TestClient
) -> None:
    typed_count = build_typed_count("", 1) | {
        "productId": str(other_org_factory.create_product().id)
    }

    assert send_correction(rep_client, upload_photo(factory), typed_count).status_code == 404


def test_detection_of_another_photo_is_refused(
    factory: Factory, rep_client: TestClient, analyse_photo: AnalysePhoto
) -> None:
    foreign_run = find_run(analyse_photo(), 4)

    assert send_correction(rep_client, upload_photo(factory), foreign_run).status_code == 409


def test_box_outside_the_photo_is_refused(factory: Factory, rep_client: TestClient) -> None:
    detection = build_typed_count("Marlow", 1) | {"facingBoxes": [[0.9, 0, 0.5, 0.5]]}

    assert send_correction(rep_client, upload_photo(factory), detection).status_code == 422


def test_rep_cannot_correct_a_colleagues_photo(factory: Factory) -> None:
    colleague_client = create_client(factory.create_user())

    response = send_correction(colleague_client, upload_photo(factory), build_typed_count("A", 1))

    assert response.status_code == 403

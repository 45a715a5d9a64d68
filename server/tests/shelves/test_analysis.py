from collections.abc import Callable
from datetime import timedelta
from typing import Any
from uuid import UUID

import pytest
from fastapi.testclient import TestClient

from caskline.core.clock import get_current_time
from caskline.core.storage import get_storage
from caskline.shelves.analysis import MAX_ATTEMPT_COUNT
from caskline.shelves.models import ShelfPhoto
from caskline_dev.demo.shelf_layouts import BLUE_HERON, SOLANO, render_layout
from tests.support.factory import Factory
from tests.support.images import SENSOR_TRANSPOSITIONS, encode_as_camera, encode_image
from tests.support.jobs import JobQueue
from tests.support.replica import Replica
from tests.support.shelves import (
    FACING_COUNT,
    LAYOUT,
    count_facings,
    create_known_product,
    find_run,
    upload_photo,
)

AnalysePhoto = Callable[..., Any]


def upload_stored_photo(factory: Factory) -> ShelfPhoto:
    return factory.session.get_one(ShelfPhoto, UUID(upload_photo(factory)["id"]))


def run_sweep(jobs: JobQueue) -> None:
    jobs.add("shelves.requeue_stuck_photos", [])
    jobs.run_all()


def test_upload_answers_before_the_analysis(factory: Factory) -> None:
    photo = upload_photo(factory)

    assert (photo["status"], photo["detections"]) == ("analysing", [])


def test_org_without_references_gets_unmatched_runs(analyse_photo: AnalysePhoto) -> None:
    photo = analyse_photo()

    assert photo["status"] == "done"
    assert sorted(run["facings"] for run in photo["detections"]) == [2, 3, 4, 5, 7]
    assert {(run["productId"], run["confidence"]) for run in photo["detections"]} == {(None, 0)}


def test_runs_of_one_product_share_a_look_alike_group(analyse_photo: AnalysePhoto) -> None:
    photo = analyse_photo()

    assert find_run(photo, 2)["lookAlikeGroup"] == find_run(photo, 3)["lookAlikeGroup"]
    assert len({run["lookAlikeGroup"] for run in photo["detections"]}) == 4


def test_pack_shots_name_their_products_only(factory: Factory, analyse_photo: AnalysePhoto) -> None:
    solano = create_known_product(factory, SOLANO)
    create_known_product(factory, BLUE_HERON)

    photo = analyse_photo()

    assert count_facings(photo) == {"Solano": 4, "Blue Heron": 5, "": 12}
    assert find_run(photo, 4)["productId"] == str(solano.id)


def test_references_do_not_cross_orgs(
    other_org_factory: Factory, analyse_photo: AnalysePhoto
) -> None:
    create_known_product(other_org_factory, SOLANO)

    assert count_facings(analyse_photo()) == {"": FACING_COUNT}


def test_inactive_product_is_not_matched(factory: Factory, analyse_photo: AnalysePhoto) -> None:
    factory.update(create_known_product(factory, SOLANO), active=False)

    assert count_facings(analyse_photo()) == {"": FACING_COUNT}


@pytest.mark.parametrize("orientation", SENSOR_TRANSPOSITIONS)
def test_boxes_cover_the_same_products_in_every_orientation(
    factory: Factory, analyse_photo: AnalysePhoto, orientation: int
) -> None:
    create_known_product(factory, SOLANO)
    image = render_layout(LAYOUT)
    upright_run = find_run(analyse_photo(encode_image(image)), 4)

    photo = analyse_photo(encode_as_camera(image, orientation))

    (solano,) = [run for run in photo["detections"] if run["brand"] == "Solano"]
    assert solano["box"] == pytest.approx(upright_run["box"], abs=0.01)


def test_heic_photo_is_analysed(analyse_photo: AnalysePhoto) -> None:
    content = encode_image(render_layout(LAYOUT), "HEIF", enc_params={"preset": "ultrafast"})

    assert count_facings(analyse_photo(content)) == {"": FACING_COUNT}


def test_result_reaches_the_replica(
    factory: Factory, rep_client: TestClient, jobs: JobQueue
) -> None:
    photo_id = UUID(upload_photo(factory)["id"])
    replica = Replica(rep_client)
    replica.pull()

    jobs.run_all()
    replica.pull()

    assert count_facings(replica.records["shelfPhotos"][photo_id]) == {"": FACING_COUNT}


def test_duplicate_job_counts_each_facing_once(
    factory: Factory, rep_client: TestClient, jobs: JobQueue
) -> None:
    photo_id = upload_photo(factory)["id"]
    jobs.add("shelves.analyse_photo", [photo_id])

    jobs.run_all()

    assert count_facings(rep_client.get(f"/photos/{photo_id}").json()) == {"": FACING_COUNT}


def test_failed_analysis_can_be_retried(
    factory: Factory, rep_client: TestClient, jobs: JobQueue
) -> None:
    photo = upload_stored_photo(factory)
    content = get_storage().read(photo.image_path)
    get_storage().delete(photo.image_path)
    jobs.run_all()
    assert rep_client.get(f"/photos/{photo.id}").json()["status"] == "failed"

    get_storage().save(photo.image_path, content)
    rep_client.post(f"/photos/{photo.id}/analysis")
    jobs.run_all()

    assert rep_client.get(f"/photos/{photo.id}").json()["status"] == "done"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(1, "analysing"), (3, "done")])
def test_sweep_sends_a_lost_job_again_after_two_minutes(
    factory: Factory, rep_client: TestClient, jobs: JobQueue, age_minutes: int, expected_status: str
) -> None:
    photo = upload_stored_photo(factory)
    jobs.pending.clear()
    factory.update(photo, queued_at=get_current_time() - timedelta(minutes=age_minutes))

    run_sweep(jobs)

    assert rep_client.get(f"/photos/{photo.id}").json()["status"] == expected_status


def test_photo_that_keeps_crashing_its_worker_fails(
    factory: Factory, rep_client: TestClient, jobs: JobQueue
) -> None:
    photo = upload_stored_photo(factory)
    factory.update(photo, attempt_count=MAX_ATTEMPT_COUNT)

    jobs.run_all()

    assert rep_client.get(f"/photos/{photo.id}").json()["status"] == "failed"


def test_deleting_a_photo_deletes_its_file(
    factory: Factory, rep_client: TestClient, jobs: JobQueue
) -> None:
    photo = upload_stored_photo(factory)

    rep_client.delete(f"/photos/{photo.id}")
    jobs.run_all()

    assert rep_client.get(f"/photos/{photo.id}").status_code == 404
    assert not get_storage().exists(photo.image_path)

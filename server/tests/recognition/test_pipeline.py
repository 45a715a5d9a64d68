import numpy as np
import pytest
from PIL import Image

from caskline.recognition.detector import detect_facings
from caskline.recognition.embedder import EMBEDDING_SIZE, locate_product
from caskline.recognition.matcher import ReferenceIndex
from caskline.recognition.pipeline import Facing, group_runs, recognize_facings
from caskline.recognition.runtime import WEIGHTS_DIRECTORY
from caskline_dev.demo.shelf_layouts import PACKAGING, SOLANO, render_layout
from caskline_dev.demo.shelf_renders import render_pack_shot
from tests.support.shelves import FACING_COUNT, LAYOUT

AXES = np.eye(EMBEDDING_SIZE, dtype=np.float32)
ONE_BOX = np.array([[0, 0, 0.1, 0.4]], np.float32)


def build_facing(x: float, y: float, brand: str | None, group: int = 0) -> Facing:
    return Facing([x, y, 0.1, 0.4], brand, None, 1.0, group)


def tile_image(image: Image.Image, row_count: int, column_count: int) -> Image.Image:
    return Image.fromarray(np.tile(np.asarray(image), (row_count, column_count, 1)))


def test_models_fit_in_15_megabytes() -> None:
    assert sum(path.stat().st_size for path in WEIGHTS_DIRECTORY.iterdir()) <= 15_000_000


@pytest.mark.parametrize(("row_count", "column_count"), [(3, 3), (1, 6), (4, 1)])
def test_detects_every_facing_of_a_large_bay(row_count: int, column_count: int) -> None:
    bay = tile_image(render_layout(LAYOUT), row_count, column_count)

    assert len(detect_facings(bay).boxes) == FACING_COUNT * row_count * column_count


def test_detects_whole_bottles_in_a_close_up() -> None:
    close_up = render_layout(LAYOUT).crop((10, 0, 225, 400)).resize((1075, 2000))

    heights = detect_facings(close_up).boxes[:, 3]

    assert heights.tolist() == pytest.approx([0.81, 0.81], abs=0.05)


@pytest.mark.parametrize("size", [(1, 1), (5000, 2), (640, 480)])
def test_blank_image_has_no_facings(size: tuple[int, int]) -> None:
    references = ReferenceIndex(AXES[:1], ["Solano"])

    assert recognize_facings(Image.new("RGB", size, "gray"), references) == []


def test_pack_shot_is_cropped_to_its_product() -> None:
    (box,) = locate_product(render_pack_shot(PACKAGING[SOLANO]))

    assert box.tolist() == pytest.approx([0.3, 0.045, 0.39, 0.91], abs=0.02)


def test_facing_unlike_any_reference_is_unmatched() -> None:
    (match,) = ReferenceIndex(AXES[:2], ["A", "B"]).match_facings(AXES[2:3], ONE_BOX)

    assert match.reference_index is None


def test_facing_between_two_brands_is_not_accepted() -> None:
    halfway = (AXES[:1] + AXES[1:2]) / np.float32(np.sqrt(2))

    (match,) = ReferenceIndex(AXES[:2], ["A", "B"]).match_facings(halfway, ONE_BOX)

    assert match.confidence < 0.5


@pytest.mark.parametrize(
    ("second", "expected_run_count"),
    [
        pytest.param(build_facing(0.11, 0.02, "Solano"), 1, id="beside"),
        pytest.param(build_facing(0.11, 0, "Kingsgate"), 2, id="another brand"),
        pytest.param(build_facing(0.25, 0, "Solano"), 2, id="after a gap"),
        pytest.param(build_facing(0, 0.5, "Solano"), 2, id="on the next shelf"),
    ],
)
def test_run_is_adjacent_facings_of_one_brand(second: Facing, expected_run_count: int) -> None:
    assert len(group_runs([build_facing(0, 0, "Solano"), second])) == expected_run_count


def test_unmatched_facings_form_a_run_only_with_look_alikes() -> None:
    facings = [build_facing(index / 10, 0, None, group) for index, group in enumerate([0, 0, 1])]

    assert [len(run) for run in group_runs(facings)] == [2, 1]


@pytest.mark.parametrize(("known_count", "is_named"), [(9, True), (0, False)])
def test_weak_match_is_named_only_among_recognised_products(
    known_count: int, is_named: bool
) -> None:
    weak = 0.5 * AXES[:1] + np.float32(np.sqrt(0.75)) * AXES[2:3]
    embeddings = np.vstack([weak, *[AXES[1:2]] * known_count])
    boxes = ONE_BOX.repeat(len(embeddings), axis=0)

    matches = ReferenceIndex(AXES[:2], ["A", "B"]).match_facings(embeddings, boxes)

    assert (matches[0].reference_index is not None) == is_named

"""From a photo to its named facings, and from facings to runs."""

from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

import numpy as np
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from caskline.recognition.boxes import find_adjacent_pairs, label_components
from caskline.recognition.detector import detect_facings
from caskline.recognition.embedder import embed_boxes
from caskline.recognition.matcher import ReferenceIndex
from caskline.recognition.runtime import FloatArray

register_heif_opener()

# A JPEG is decoded at the smallest power-of-two reduction that keeps both sides this long.
MIN_DECODED_SIDE = 1200
LOOK_ALIKE_SIMILARITY = 0.7


@dataclass(frozen=True)
class Facing:
    """`brand` and `reference_index` are null for an unmatched facing."""

    box: list[float]
    brand: str | None
    reference_index: int | None
    confidence: float
    # Facings of one photo with the same number appear to be the same product.
    look_alike_group: int


def open_photo(source: Path | BinaryIO) -> Image.Image:
    """Return the photo upright and in RGB."""
    with Image.open(source) as image:
        image.draft("RGB", (MIN_DECODED_SIDE, MIN_DECODED_SIDE))
        return ImageOps.exif_transpose(image).convert("RGB")


def recognize_facings(image: Image.Image, references: ReferenceIndex) -> list[Facing]:
    boxes = detect_facings(image).boxes
    embeddings = embed_boxes(image, boxes)
    matches = references.match_facings(embeddings, boxes)
    return [
        Facing(
            box=[round(value, 4) for value in box],
            brand=None
            if match.reference_index is None
            else references.brands[match.reference_index],
            reference_index=match.reference_index,
            confidence=round(match.confidence, 3),
            look_alike_group=group,
        )
        for box, match, group in zip(
            boxes.tolist(), matches, group_look_alikes(embeddings), strict=True
        )
    ]


def group_look_alikes(embeddings: FloatArray) -> list[int]:
    """Return a group number per row. The facing with most look-alikes seeds each group."""
    is_similar = embeddings @ embeddings.T >= LOOK_ALIKE_SIMILARITY
    groups = np.full(len(embeddings), -1)
    while (is_free := groups < 0).any():
        seed = np.argmax((is_similar & is_free).sum(axis=1) * is_free)
        groups[is_similar[seed] & is_free] = groups.max() + 1
    return [int(group) for group in groups]


def group_runs(facings: list[Facing]) -> list[list[Facing]]:
    """Return runs of adjacent facings, left to right, of one brand or of unnamed look-alikes."""
    boxes = np.array([facing.box for facing in facings], np.float32).reshape(-1, 4)
    keys = np.array([facing.brand or facing.look_alike_group for facing in facings], object)
    labels = label_components(find_adjacent_pairs(boxes) & (keys[:, None] == keys))
    runs: dict[int, list[Facing]] = {}
    for label, facing in sorted(zip(labels, facings, strict=True), key=lambda pair: pair[1].box):
        runs.setdefault(label, []).append(facing)
    return list(runs.values())

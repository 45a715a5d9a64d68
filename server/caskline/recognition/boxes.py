"""Geometry on arrays of boxes: rows of [x, y, width, height], as fractions of the photo."""

import numpy as np
from numpy.typing import NDArray

Boxes = NDArray[np.float32]

MAX_GAP_WIDTHS = 0.6
MIN_ROW_OVERLAP = 0.6


def compute_extent_overlaps(boxes: Boxes) -> NDArray[np.float32]:
    """Return each pair's horizontal and vertical overlap; a gap is negative."""
    starts, ends = boxes[:, :2], boxes[:, :2] + boxes[:, 2:]
    overlaps: Boxes = np.minimum(ends[:, None], ends) - np.maximum(starts[:, None], starts)
    return overlaps


def compute_containment(boxes: Boxes) -> NDArray[np.float32]:
    """Return each pair's intersection as a fraction of the smaller box's area."""
    areas = boxes[:, 2] * boxes[:, 3]
    intersections = compute_extent_overlaps(boxes).clip(min=0).prod(axis=2)
    containment: Boxes = intersections / np.minimum(areas[:, None], areas)
    return containment


def find_adjacent_pairs(boxes: Boxes) -> NDArray[np.bool_]:
    """Return which pairs of boxes stand side by side on one shelf."""
    overlaps = compute_extent_overlaps(boxes) / np.minimum(boxes[:, None, 2:], boxes[:, 2:])
    is_adjacent = (overlaps[..., 0] > -MAX_GAP_WIDTHS) & (overlaps[..., 1] > MIN_ROW_OVERLAP)
    np.fill_diagonal(is_adjacent, False)
    return is_adjacent


def label_components(is_linked: NDArray[np.bool_]) -> NDArray[np.intp]:
    """Return, per node of a symmetric adjacency matrix, the lowest index in its component."""
    labels = np.arange(len(is_linked))
    while True:
        lowest = np.where(is_linked, labels, labels[:, None]).min(axis=1, initial=len(labels))
        if np.array_equal(lowest, labels):
            return labels
        labels = np.minimum(lowest, labels)

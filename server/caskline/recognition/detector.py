"""Finds the front row's facings, whatever their brand."""

import math
from dataclasses import dataclass

import numpy as np
from PIL import Image

from caskline.recognition.boxes import Boxes, compute_containment
from caskline.recognition.runtime import FloatArray, build_input, load_model

STRIDE = 4
INPUT_MULTIPLE = 32
PREVIEW_PIXELS = 480 * 480
MIN_INPUT_PIXELS = 160 * 160
MAX_INPUT_PIXELS = 1280 * 960
MAX_INPUT_SIDE = 4096
# The square root of a facing's area, in input pixels, at which the detector is most accurate.
BEST_FACING_SIZE = 46
MIN_SCORE = 0.4
MAX_CONTAINMENT = 0.65
MAX_FACING_COUNT = 500


@dataclass(frozen=True)
class DetectedBoxes:
    boxes: Boxes
    scores: FloatArray


def detect_facings(image: Image.Image) -> DetectedBoxes:
    """Measure the facings in a preview, then detect them at the scale that suits their size."""
    preview = _detect_at_scale(image, PREVIEW_PIXELS)
    if len(preview.boxes) == 0:
        close_up = _detect_at_scale(image, MIN_INPUT_PIXELS)
        return close_up if len(close_up.boxes) else _detect_at_scale(image, MAX_INPUT_PIXELS)
    facing_area = float(np.median(preview.boxes[:, 2] * preview.boxes[:, 3]))
    pixel_count = min(max(BEST_FACING_SIZE**2 / facing_area, MIN_INPUT_PIXELS), MAX_INPUT_PIXELS)
    return _detect_at_scale(image, pixel_count)


def _detect_at_scale(image: Image.Image, pixel_count: float) -> DetectedBoxes:
    scale = math.sqrt(pixel_count / (image.width * image.height))
    width, height = (
        min(max(round(side * scale / INPUT_MULTIPLE), 1) * INPUT_MULTIPLE, MAX_INPUT_SIDE)
        for side in image.size
    )
    resized = image.resize((width, height), Image.Resampling.BICUBIC, reducing_gap=2)
    logits, distances = load_model("detector").run(None, {"images": build_input([resized])})
    return _remove_duplicates(_decode_peaks(logits[0], distances[0]))


def _decode_peaks(logits: FloatArray, distances: FloatArray) -> DetectedBoxes:
    """Return a box for each local maximum of the centre scores, best first."""
    scores = 1 / (1 + np.exp(-logits))
    windows = np.lib.stride_tricks.sliding_window_view(np.pad(scores, 1), (3, 3))
    rows, columns = np.nonzero(scores >= MIN_SCORE)
    is_peak = scores[rows, columns] >= windows[rows, columns].max(axis=(1, 2))
    rows, columns = rows[is_peak], columns[is_peak]
    order = np.argsort(-scores[rows, columns])[:MAX_FACING_COUNT]
    rows, columns = rows[order], columns[order]

    centers = (np.stack([columns, rows], axis=1) + 0.5) * STRIDE
    input_size = np.array(scores.shape[::-1]) * STRIDE
    edges = distances[:, rows, columns].T
    starts = ((centers - edges[:, :2]) / input_size).clip(0, 1)
    ends = ((centers + edges[:, 2:]) / input_size).clip(0, 1)
    boxes = np.hstack([starts, ends - starts]).astype(np.float32)
    return DetectedBoxes(boxes, scores[rows, columns])


def _remove_duplicates(candidates: DetectedBoxes) -> DetectedBoxes:
    """Drop each box that mostly contains, or lies inside, a better one."""
    is_duplicate = compute_containment(candidates.boxes) > MAX_CONTAINMENT
    kept: list[int] = []
    for index in range(len(candidates.boxes)):
        if not is_duplicate[index, kept].any():
            kept.append(index)
    return DetectedBoxes(candidates.boxes[kept], candidates.scores[kept])

"""Describes a product's appearance as a unit vector."""

import numpy as np
from PIL import Image

from caskline.recognition.boxes import Boxes
from caskline.recognition.detector import detect_facings
from caskline.recognition.runtime import FloatArray, build_input, load_model

CROP_SIZE = (48, 96)
EMBEDDING_SIZE = 256
BATCH_SIZE = 8
WHOLE_IMAGE = np.array([[0, 0, 1, 1]], np.float32)
BACKGROUND_TOLERANCE = 24


def embed_boxes(image: Image.Image, boxes: Boxes) -> FloatArray:
    """Return one row per box."""
    corners = np.hstack([boxes[:, :2], boxes[:, :2] + boxes[:, 2:]]).clip(0, 1) * (image.size * 2)
    crops = [
        image.resize(CROP_SIZE, Image.Resampling.BILINEAR, box=(left, top, right, bottom))
        for left, top, right, bottom in corners.tolist()
    ]
    model = load_model("embedding")
    batches = [
        model.run(None, {"crops": build_input(crops[start : start + BATCH_SIZE])})[0]
        for start in range(0, len(crops), BATCH_SIZE)
    ]
    return np.vstack([np.empty((0, EMBEDDING_SIZE), np.float32), *batches])


def locate_product(pack_shot: Image.Image) -> Boxes:
    """Return the box of the one product in a studio shot or in a snapshot of it."""
    box = _trim_plain_background(pack_shot)
    if box is not None:
        return box
    boxes = detect_facings(pack_shot).boxes
    if len(boxes) == 0:
        return WHOLE_IMAGE
    largest: Boxes = boxes[[np.argmax(boxes[:, 2] * boxes[:, 3])]]
    return largest


def _trim_plain_background(image: Image.Image) -> Boxes | None:
    """Return the box of what differs from the corners' colour, unless the border is cluttered."""
    pixels = np.asarray(image.resize((200, 200), Image.Resampling.BOX)).astype(np.int16)
    background = np.median(pixels[[0, 0, -1, -1], [0, -1, 0, -1]], axis=0)
    is_product = np.abs(pixels - background).max(axis=2) > BACKGROUND_TOLERANCE
    border = np.concatenate([is_product[0], is_product[-1], is_product[:, 0], is_product[:, -1]])
    rows = np.flatnonzero(is_product.sum(axis=1) > 1)
    columns = np.flatnonzero(is_product.sum(axis=0) > 1)
    if border.mean() > 0.1 or len(rows) == 0 or len(columns) == 0:
        return None
    box = [columns[0], rows[0], columns[-1] + 1 - columns[0], rows[-1] + 1 - rows[0]]
    return np.array([box], np.float32) / np.float32(len(pixels))

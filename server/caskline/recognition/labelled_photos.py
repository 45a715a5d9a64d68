"""Reads references from a directory of photos and their `labels.json`."""

from pathlib import Path

import numpy as np
from pydantic import BaseModel

from caskline.recognition.embedder import EMBEDDING_SIZE, embed_boxes
from caskline.recognition.pipeline import open_photo
from caskline.recognition.runtime import FloatArray


class LabelledFacing(BaseModel):
    brand: str | None = None
    product: str | None = None
    box: tuple[float, float, float, float]


class LabelledPhoto(BaseModel):
    file: str
    facings: list[LabelledFacing]


class Labels(BaseModel):
    images: list[LabelledPhoto]


def read_labels(directory: Path) -> list[LabelledPhoto]:
    """Return the directory's labels. If none of them has a brand, product names stand in."""
    photos = Labels.model_validate_json((directory / "labels.json").read_bytes()).images
    facings = [facing for photo in photos for facing in photo.facings]
    if not any(facing.brand for facing in facings):
        for facing in facings:
            facing.brand = facing.product
    return photos


def embed_references(directory: Path) -> tuple[FloatArray, list[str]]:
    """Return the embedding and the brand of each facing that has a brand."""
    embeddings = [np.empty((0, EMBEDDING_SIZE), np.float32)]
    brands: list[str] = []
    for photo in read_labels(directory):
        if facings := [facing for facing in photo.facings if facing.brand]:
            boxes = np.array([facing.box for facing in facings], np.float32)
            embeddings.append(embed_boxes(open_photo(directory / photo.file), boxes))
            brands += [facing.brand for facing in facings if facing.brand]
    return np.vstack(embeddings), brands

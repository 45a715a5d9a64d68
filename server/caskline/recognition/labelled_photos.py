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

    @property
    def name(self) -> str:
        return self.brand or self.product or ""


class LabelledPhoto(BaseModel):
    file: str
    facings: list[LabelledFacing]


class Labels(BaseModel):
    images: list[LabelledPhoto]


def read_labels(directory: Path) -> list[LabelledPhoto]:
    return Labels.model_validate_json((directory / "labels.json").read_bytes()).images


def embed_references(directory: Path) -> tuple[FloatArray, list[str]]:
    """Return each facing's embedding and its brand, or its product where it has no brand."""
    embeddings = [np.empty((0, EMBEDDING_SIZE), np.float32)]
    brands: list[str] = []
    for photo in read_labels(directory):
        if facings := [facing for facing in photo.facings if facing.name]:
            boxes = np.array([facing.box for facing in facings], np.float32)
            embeddings.append(embed_boxes(open_photo(directory / photo.file), boxes))
            brands += [facing.name for facing in facings]
    return np.vstack(embeddings), brands

"""Loads the ONNX models that `server/training` produces."""

import hashlib
from functools import cache
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from PIL import Image

FloatArray = NDArray[np.float32]

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"


@cache
def load_model(name: str) -> onnxruntime.InferenceSession:
    """Return a single-threaded session: the worker scales by analysing photos in parallel."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(
        WEIGHTS_DIRECTORY / f"{name}.onnx", options, providers=["CPUExecutionProvider"]
    )


@cache
def get_embedding_version() -> str:
    """Return a digest of the embedding's weights. Vectors of two versions are not comparable."""
    return hashlib.sha256((WEIGHTS_DIRECTORY / "embedding.onnx").read_bytes()).hexdigest()[:12]


def build_input(images: list[Image.Image]) -> FloatArray:
    """Return RGB images of one size as (batch, 3, height, width) in [0, 1]."""
    pixels = np.stack([np.asarray(image) for image in images]).transpose(0, 3, 1, 2)
    return pixels.astype(np.float32, order="C") / np.float32(255)

"""Readers for the labelled training sets. The coolers' brand labels are never read."""

import json
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

Pixels = NDArray[np.uint8]
Boxes = NDArray[np.float32]

PACK_SHOT_HEIGHT = 256


@dataclass(frozen=True)
class Scene:
    """An RGB image and its facings as rows of (left, top, right, bottom) in pixels."""

    pixels: Pixels
    boxes: Boxes


def read_cooler_scenes(directory: Path, size: int) -> list[Scene]:
    """Return each photo in `directory`, resized to `size` x `size`."""
    scenes = []
    for entry in json.loads((directory / "labels.json").read_text())["images"]:
        image = Image.open(directory / entry["file"]).convert("RGB")
        boxes = np.array([facing["box"] for facing in entry["facings"]], np.float32).reshape(-1, 4)
        boxes[:, 2:] += boxes[:, :2]
        pixels = np.array(image.resize((size, size), Image.Resampling.BICUBIC))
        scenes.append(Scene(pixels, boxes * size))
    return scenes


def read_pack_shots(directory: Path) -> dict[str, list[Pixels]]:
    """Return the RGBA cut-outs of each product's views, by product name."""
    views: dict[str, list[Pixels]] = defaultdict(list)
    for entry in json.loads((directory / "labels.json").read_text())["images"]:
        image = Image.open(directory / entry["file"]).convert("RGB")
        image.thumbnail((PACK_SHOT_HEIGHT, PACK_SHOT_HEIGHT))
        facing = entry["facings"][0]
        views[facing["product"]].append(cut_out_product(np.array(image), facing["box"]))
    return dict(views)


def cut_out_product(pixels: Pixels, box: list[float]) -> Pixels:
    """Return the product inside the normalised `box` as RGBA, without its plain background.

    Each row is opaque between its outermost foreground pixels, which keeps clear glass.
    """
    height, width = pixels.shape[:2]
    ramp = np.linspace(0, 1, width, dtype=np.float32)[None, :, None]
    background = pixels[:, :1] * (1 - ramp) + pixels[:, -1:] * ramp
    is_foreground = np.abs(pixels - background).max(axis=2) > 20
    x, y, box_width, box_height = np.multiply(box, [width, height, width, height]).astype(int)
    region = np.s_[y : y + box_height + 1, x : x + box_width + 1]
    is_foreground = is_foreground[region]
    columns = np.arange(is_foreground.shape[1])
    has_foreground = is_foreground.any(axis=1)
    if has_foreground.sum() < 2:
        return np.dstack([pixels[region], np.full(is_foreground.shape, 255, np.uint8)])
    left = _smooth_edge(is_foreground.argmax(axis=1), has_foreground)
    right = columns[-1] - _smooth_edge(is_foreground[:, ::-1].argmax(axis=1), has_foreground)
    mask = (columns > left[:, None]) & (columns < right[:, None])
    alpha = cv2.GaussianBlur(mask.astype(np.uint8) * 255, (3, 3), 0.6)
    return np.dstack([pixels[region], alpha])


def _smooth_edge(offsets: NDArray[np.intp], is_known: NDArray[np.bool_]) -> NDArray[np.float64]:
    rows = np.arange(len(offsets))
    padded = np.pad(np.interp(rows, rows[is_known], offsets[is_known]), 6, mode="edge")
    return np.percentile(np.lib.stride_tricks.sliding_window_view(padded, 13), 35, axis=1)

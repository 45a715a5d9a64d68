"""Composite labelled shelves of pack shots that no model has seen, for measurement.

Writes `reference/` (three views of each product, as photographed) and `shelves/` (the other
views, on shelves) under the output directory, each with a `labels.json`.
"""

import argparse
import json
import shutil
from collections import defaultdict
from pathlib import Path
from random import Random

import cv2
import numpy as np
import torch
from PIL import Image

from training.augmentation import simulate_camera
from training.datasets import Pixels, cut_out_product
from training.scenes import paste_sprite

REFERENCE_VIEW_COUNT = 3
PHOTO_COUNT = 30
WIDTH, HEIGHT, SHELF_HEIGHT = 1280, 960, 320

Labels = dict[str, object]


def compose_shelf(random: Random, products: dict[str, list[Pixels]]) -> tuple[Pixels, list[Labels]]:
    canvas = np.full((HEIGHT, WIDTH, 3), random.randint(20, 210), np.uint8)
    facings: list[Labels] = []
    for floor in range(SHELF_HEIGHT - 30, HEIGHT, SHELF_HEIGHT):
        canvas[floor : floor + 30] = random.randint(60, 230)
        x = random.randint(5, 30)
        while x < WIDTH:
            name = random.choice(sorted(products))
            height = random.randint(200, 280)
            for view in random.choices(products[name], k=random.randint(1, 4)):
                width = height * view.shape[1] // view.shape[0]
                if x + width <= WIDTH:
                    sprite = cv2.resize(view, (width, height), interpolation=cv2.INTER_AREA)
                    paste_sprite(canvas, sprite, x, floor - height)
                    box = [x / WIDTH, (floor - height) / HEIGHT, width / WIDTH, height / HEIGHT]
                    facings.append({"brand": name, "box": box})
                x += width + random.randint(0, 8)
    photo = simulate_camera(torch.from_numpy(canvas).permute(2, 0, 1)[None] / 255, 2.0)
    return (photo[0].permute(1, 2, 0) * 255).byte().numpy(), facings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("pack_shot_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    random = Random(0)
    torch.manual_seed(0)
    labels: dict[str, list[Labels]] = {"reference": [], "shelves": []}
    for name in labels:
        (arguments.output_directory / name).mkdir(parents=True, exist_ok=True)

    views_by_product = defaultdict(list)
    for entry in json.loads((arguments.pack_shot_directory / "labels.json").read_text())["images"]:
        facing = entry["facings"][0]
        path = arguments.pack_shot_directory / entry["file"]
        views_by_product[facing["product"]].append((path, facing["box"]))
    sprites = {}
    for product, views in views_by_product.items():
        random.shuffle(views)
        for path, box in views[:REFERENCE_VIEW_COUNT]:
            shutil.copyfile(path, arguments.output_directory / "reference" / path.name)
            facings = [{"brand": product, "box": box}]
            labels["reference"].append({"file": path.name, "facings": facings})
        if len(views) > REFERENCE_VIEW_COUNT:
            sprites[product] = [
                cut_out_product(np.array(Image.open(path).convert("RGB")), box)
                for path, box in views[REFERENCE_VIEW_COUNT:]
            ]

    for index in range(PHOTO_COUNT):
        pixels, facings = compose_shelf(random, sprites)
        Image.fromarray(pixels).save(arguments.output_directory / f"shelves/{index}.jpg")
        labels["shelves"].append({"file": f"{index}.jpg", "facings": facings})
    for name, images in labels.items():
        labels_path = arguments.output_directory / name / "labels.json"
        labels_path.write_text(json.dumps({"images": images}))


if __name__ == "__main__":
    main()

"""Sources of positive pairs for the embedding: two crops that show one product."""

from pathlib import Path
from random import Random

import cv2
import numpy as np
import torch
from torch import Tensor, nn

from training.augmentation import (
    blur_images,
    sample_field,
    sample_mask,
    sample_uniform,
    warp_images,
)
from training.datasets import Pixels, Scene
from training.networks import CROP_SIZE
from training.optimization import DEVICE, run_model
from training.packages import CONTAINER_KINDS, choose_style, create_container, render_container

VIEW_COUNT = 6
FAMILY_SIZE = 4
CONTEXT_SCALE = 4 / 3
NEIGHBOR_COUNT = 8


def render_families(fonts: list[Path], family_count: int, seed: int) -> Pixels:
    """Return sprites as (product, view, height, width, RGBA).

    Each `FAMILY_SIZE` consecutive products differ in artwork only: they are hard negatives.
    """
    cv2.setNumThreads(1)
    random = Random(seed)
    products = []
    for _ in range(family_count):
        style = choose_style(random, random.choice(CONTAINER_KINDS))
        for _ in range(FAMILY_SIZE):
            container = create_container(random, style, fonts)
            angles = [random.gauss(0, random.choice([0.4, 0.7, 1.3])) for _ in range(VIEW_COUNT)]
            products.append(
                [render_container(random, container, CROP_SIZE[::-1], angle) for angle in angles]
            )
    return np.array(products)


def resize_pack_shots(products: list[list[Pixels]], view_count: int = 14) -> Pixels:
    """Return sprites as (product, view, height, width, RGBA), repeating views as needed."""
    return np.array(
        [
            [
                cv2.resize(views[index % len(views)], CROP_SIZE[::-1], interpolation=cv2.INTER_AREA)
                for index in range(view_count)
            ]
            for views in products
        ]
    )


def sample_box_errors(count: int) -> Tensor:
    """Return affine matrices that imitate a tilted product and an imprecise box."""
    noise = torch.randn(count, 2, 3, device=DEVICE).clamp(-2.2, 2.2)
    deviations = torch.tensor([[0.08, 0.11, 0.09], [0.04, 0.06, 0.06]], device=DEVICE)
    return torch.eye(2, 3, device=DEVICE) + noise * deviations


def place_on_shelves(sprites: Tensor, backgrounds: Tensor) -> Tensor:
    """Composite RGBA `sprites` between neighbours, before stock and behind a shelf rail."""
    sprites = sprites / 255
    # Clear glass was photographed on white; on a shelf it shows what is behind it.
    whiteness = ((sprites[:, :3].amin(dim=1, keepdim=True) - 0.6) / 0.3).clamp(0, 1)
    sprites[:, 3:] *= 1 - whiteness * sample_uniform(sprites, -0.7, 0.7).clamp(min=0)
    matrices = sample_box_errors(len(sprites))
    is_pack_shot = sample_mask(sprites, 0.1)
    wall = sample_field(sprites, 3, 2) * sample_uniform(sprites, 0, 1) ** 2
    clutter = blur_images(backgrounds, 3) * sample_uniform(sprites, 0.1, 1)
    crops = torch.where(sample_mask(sprites, 0.5), clutter, wall)
    crops = torch.where(is_pack_shot, 1, crops)
    for offset, brightness, probability in [(0, 0.6, 0.6), (-1.9, 1, 0.8), (1.9, 1, 0.8)]:
        others = torch.where(sample_mask(sprites, 0.5), sprites, sprites.roll(int(offset * 9), 0))
        shifted = matrices.clone()
        shifted[:, 0, 2] += offset + torch.randn_like(shifted[:, 0, 2]) * (0.1 if offset else 0.6)
        shifted[:, 1, 2] += torch.randn_like(shifted[:, 1, 2]) * 0.12
        layer = warp_images(others, shifted, CROP_SIZE)
        alpha = layer[:, 3:] * (sample_mask(sprites, probability) & ~is_pack_shot)
        crops = crops.lerp(layer[:, :3] * brightness, alpha)
    layer = warp_images(sprites, matrices, CROP_SIZE)
    return add_shelf_rail(crops.lerp(layer[:, :3], layer[:, 3:]), probability=0.3)


def add_shelf_rail(crops: Tensor, probability: float) -> Tensor:
    rows = torch.linspace(0, 1, crops.shape[2], device=DEVICE)[:, None]
    center = sample_uniform(crops, 0.7, 1.05)
    is_rail = (rows - center).abs() < sample_uniform(crops, 0.005, 0.03) + (center > 0.92) * 0.07
    color = sample_uniform(crops, 0.2, 1) * sample_uniform(crops, 0.6, 1, 3)
    return torch.where(is_rail & sample_mask(crops, probability), color, crops)


class UnlabelledCrops:
    """Real facings without names. Pairs come from adjacency and from the model's own neighbours."""

    def __init__(self, scenes: list[Scene]) -> None:
        crops = [_crop_with_context(scene.pixels, box) for scene in scenes for box in scene.boxes]
        self.crops = torch.from_numpy(np.array(crops)).to(DEVICE).permute(0, 3, 1, 2)
        boxes = torch.from_numpy(np.vstack([scene.boxes for scene in scenes])).to(DEVICE)
        box_counts = torch.tensor([len(scene.boxes) for scene in scenes], device=DEVICE)
        photo_indices = torch.repeat_interleave(box_counts)
        self.is_same_photo = photo_indices[:, None] == photo_indices
        centers, sizes = (boxes[:, :2] + boxes[:, 2:]) / 2, boxes[:, 2:] - boxes[:, :2]
        offsets = (centers[:, None] - centers).abs() / sizes[:, None]
        self.is_adjacent = self.is_same_photo & (offsets[..., 0] < 2.5) & (offsets[..., 1] < 0.3)
        self.partners = torch.arange(len(boxes), device=DEVICE)[:, None]
        self.is_similar = self.is_adjacent

    @torch.no_grad()
    def update_partners(self, model: nn.Module) -> None:
        """Pair each crop with similar adjacent facings and its nearest crops in other photos."""
        identity = torch.eye(2, 3, device=DEVICE).expand(len(self.crops), 2, 3)
        crops = warp_images(self.crops / 255, identity / CONTEXT_SCALE, CROP_SIZE)
        model.eval()
        embeddings = torch.cat([run_model(model, batch) for batch in crops.split(1024)])
        model.train()
        similarities = embeddings @ embeddings.T
        self.is_similar = similarities >= similarities.topk(len(crops) // 25).values[:, -1:]
        is_same_run = self.is_adjacent & self.is_similar & self.is_similar.T
        adjacent = torch.multinomial(is_same_run.float(), NEIGHBOR_COUNT, replacement=True)
        # Averaging over a run describes the product rather than one view of it.
        runs = nn.functional.normalize(is_same_run.float() @ embeddings + embeddings, dim=1)
        remote = (runs @ runs.T).masked_fill(self.is_same_photo, -1).topk(NEIGHBOR_COUNT).indices
        self.partners = torch.cat([adjacent, remote], dim=1)

    def sample_pairs(self, count: int) -> tuple[Tensor, Tensor]:
        first = torch.randint(len(self.crops), (count,), device=DEVICE)
        return first, self.partners[first, torch.randint_like(first, self.partners.shape[1])]

    def sample_crops(self, indices: Tensor) -> Tensor:
        matrices = sample_box_errors(len(indices)) / CONTEXT_SCALE
        crops = warp_images(self.crops[indices] / 255, matrices, CROP_SIZE)
        return add_shelf_rail(crops, probability=0.1)


def _crop_with_context(pixels: Pixels, box: np.ndarray) -> Pixels:
    size = (box[2:] - box[:2]) * CONTEXT_SCALE
    center = (box[:2] + box[2:]) / 2 - 0.5
    patch = cv2.getRectSubPix(pixels, np.maximum(size.round(), 2).astype(int), center.tolist())
    return cv2.resize(patch, [round(length * CONTEXT_SCALE) for length in CROP_SIZE[::-1]])

"""Train the facing detector on the coolers' boxes and on synthetic shelves."""

from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path
from random import Random

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from training.artwork import list_fonts
from training.augmentation import permute_channels, simulate_camera, warp_images
from training.datasets import Scene, read_cooler_scenes, read_pack_shots
from training.networks import DETECTOR_STRIDE, Detector
from training.optimization import DEVICE, build_parser, export_model, optimize_model, run_model
from training.scenes import compose_scene, create_assets

SCENE_SIZE = 512
WINDOW_SIZE = 352
MAX_BOX_COUNT = 256
MAX_WINDOW_BOX_COUNT = 128
COOLER_FRACTION = 0.35


def render_scenes(data_directory: Path, fonts: list[Path], count: int, seed: int) -> list[Scene]:
    cv2.setNumThreads(1)
    random = Random(seed)
    pack_shots = list(read_pack_shots(data_directory / "spirits-packshots/train").values())
    coolers = read_cooler_scenes(data_directory / "coolers/train", SCENE_SIZE)
    assets = create_assets(random, pack_shots, coolers, fonts, product_count=count // 2)
    return [compose_scene(random, assets, SCENE_SIZE) for _ in range(count)]


def stack_scenes(scenes: list[Scene]) -> tuple[Tensor, Tensor]:
    """Return the images and their boxes, padded with empty boxes, on the training device."""
    boxes = np.zeros((len(scenes), MAX_BOX_COUNT, 4), np.float32)
    for index, scene in enumerate(scenes):
        boxes[index, : len(scene.boxes)] = scene.boxes[:MAX_BOX_COUNT]
    images = torch.from_numpy(np.stack([scene.pixels for scene in scenes])).to(DEVICE)
    return images.permute(0, 3, 1, 2), torch.from_numpy(boxes).to(DEVICE)


def sample_windows(images: Tensor, boxes: Tensor) -> tuple[Tensor, Tensor, Tensor]:
    """Return a random window of each image, its boxes, and which of them are mostly visible."""
    noise = torch.rand(8, len(images), device=DEVICE) * 2 - 1
    zoom = (noise[0] * 0.55 - 0.05).exp()
    extents = torch.stack([zoom * (noise[1] * 0.3 + 0.1).exp(), zoom], 1) * WINDOW_SIZE / SCENE_SIZE
    linear = torch.diag_embed(extents)
    linear[:, 0, 0] *= noise[2].sign()
    linear[:, 0, 1], linear[:, 1, 0] = noise[3] ** 3 * 0.08, noise[4] ** 3 * 0.15
    shift = noise[5:7].T * ((1 - extents).abs() + 0.08)
    matrices = torch.cat([linear, shift[..., None]], dim=2)
    windows = warp_images(images / 255, matrices, (WINDOW_SIZE, WINDOW_SIZE))

    inverse = torch.linalg.inv_ex(linear).inverse
    centers = (boxes[..., :2] + boxes[..., 2:]) / SCENE_SIZE - 1 - shift[:, None]
    centers = ((inverse[:, None] * centers[:, :, None]).sum(3) + 1) * WINDOW_SIZE / 2
    sizes = (boxes[..., 2:] - boxes[..., :2]) / extents[:, None] * WINDOW_SIZE / SCENE_SIZE
    clipped = torch.cat([centers - sizes / 2, centers + sizes / 2], 2).clamp(0, WINDOW_SIZE)
    is_visible = (clipped[..., 2:] - clipped[..., :2]).prod(2) > 0.45 * sizes.prod(2) + 1
    kept = is_visible.float().topk(MAX_WINDOW_BOX_COUNT, dim=1).indices
    return windows, clipped.take_along_dim(kept[..., None], 1), is_visible.gather(1, kept)


def build_targets(boxes: Tensor, is_visible: Tensor, cells: Tensor) -> tuple[Tensor, Tensor]:
    """Return per cell a Gaussian that is 1 at each box's centre, and the box that it belongs to."""
    centers = (boxes[..., :2] + boxes[..., 2:]) / 2
    centers = (centers / DETECTOR_STRIDE).floor().add(0.5) * DETECTOR_STRIDE
    sigmas = ((boxes[..., 2:] - boxes[..., :2]) * 0.13).clamp(min=2)
    profiles = (-0.5 * ((cells - centers[..., None]) / sigmas[..., None]) ** 2).exp()
    profiles = profiles * is_visible[..., None, None]
    heatmap, owners = (profiles[:, :, 1, :, None] * profiles[:, :, 0, None, :]).max(dim=1)
    owner_boxes = boxes.take_along_dim(owners.flatten(1)[..., None], 1)
    return heatmap, owner_boxes.mT.unflatten(2, heatmap.shape[1:])


def compute_detection_loss(
    logits: Tensor, distances: Tensor, boxes: Tensor, is_visible: Tensor
) -> Tensor:
    """Return CenterNet's focal loss plus a generalised IoU loss around each centre."""
    cells = (torch.arange(logits.shape[1], device=DEVICE) + 0.5) * DETECTOR_STRIDE
    heatmap, target_boxes = build_targets(boxes, is_visible, cells)
    probabilities = logits.sigmoid()
    focal_loss = torch.where(
        heatmap == 1,
        -functional.logsigmoid(logits) * (1 - probabilities) ** 2,
        -functional.logsigmoid(-logits) * probabilities**2 * (1 - heatmap) ** 4,
    )
    points = torch.stack(torch.meshgrid(cells, cells, indexing="xy"))
    expected = torch.cat([points - target_boxes[:, :2], target_boxes[:, 2:] - points], 1)

    def compute_area(edges: Tensor) -> Tensor:
        sides = (edges[:, :2] + edges[:, 2:]).clamp(min=0)
        return sides[:, 0] * sides[:, 1]

    intersection = compute_area(torch.minimum(distances, expected))
    union = compute_area(distances) + compute_area(expected) - intersection + 1e-3
    hull = compute_area(torch.maximum(distances, expected)) + 1e-3
    # Dividing by the area gives each box the same total weight.
    weights = heatmap * (heatmap > 0.1) / compute_area(expected).clamp(min=64)
    box_loss = ((2 - intersection / union - union / hull) * weights).sum() / (weights.sum() + 1e-6)
    return focal_loss.sum() / is_visible.sum().clamp(min=1) + 4 * box_loss


def main() -> None:
    parser = build_parser(__doc__, batch_size=64)
    parser.add_argument("--scene-count", type=int, default=6000)
    arguments = parser.parse_args()
    torch.manual_seed(arguments.seed)
    render = partial(
        render_scenes,
        arguments.data_directory,
        list_fonts(arguments.font_directory),
        arguments.scene_count // arguments.process_count,
    )
    seeds = [arguments.seed * 1000 + index for index in range(arguments.process_count)]
    with ProcessPoolExecutor(arguments.process_count) as executor:
        synthetic = [scene for scenes in executor.map(render, seeds) for scene in scenes]
    coolers = read_cooler_scenes(arguments.data_directory / "coolers/train", SCENE_SIZE)
    images, boxes = stack_scenes(coolers + synthetic)
    cooler_count = int(arguments.batch_size * COOLER_FRACTION)
    model = Detector()

    def compute_loss(_progress: float) -> Tensor:
        indices = torch.randint(len(images), (arguments.batch_size,), device=DEVICE)
        indices[:cooler_count] %= len(coolers)
        windows, window_boxes, is_visible = sample_windows(images[indices], boxes[indices])
        # Half of the windows keep their channel order, which is index 0.
        orders = torch.randint_like(indices, -4, 6).clamp(min=0)
        windows = simulate_camera(permute_channels(windows, orders), max_blur_sigma=1.0)
        logits, distances = run_model(model, windows)
        return compute_detection_loss(logits, distances, window_boxes, is_visible)

    axes = {
        "images": {2: "height", 3: "width"},
        "logits": {1: "rows", 2: "columns"},
        "distances": {2: "rows", 3: "columns"},
    }
    trained = optimize_model(model, compute_loss, arguments)
    export_model(trained, torch.rand(1, 3, 64, 64), axes, arguments.output_path)


if __name__ == "__main__":
    main()

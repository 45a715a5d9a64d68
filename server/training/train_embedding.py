"""Train the crop embedding with a contrastive loss on pairs of crops of one product."""

from concurrent.futures import ProcessPoolExecutor
from functools import partial
from itertools import count

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from training.artwork import list_fonts
from training.augmentation import CHANNEL_ORDERS, permute_channels, sample_mask, simulate_camera
from training.crops import (
    FAMILY_SIZE,
    UnlabelledCrops,
    place_on_shelves,
    render_families,
    resize_pack_shots,
)
from training.datasets import read_cooler_scenes, read_pack_shots
from training.networks import CROP_SIZE, Embedder
from training.optimization import DEVICE, build_parser, export_model, optimize_model, run_model

TEMPERATURE = 0.09
PARTNER_UPDATE_INTERVAL = 200


def sample_views(sprites: Tensor, products: Tensor) -> Tensor:
    """Return one random view of each of `products`, as (batch, RGBA, height, width)."""
    return sprites[products, torch.randint_like(products, sprites.shape[1])].permute(0, 3, 1, 2)


def compute_contrastive_loss(embeddings: Tensor, is_ambiguous: Tensor) -> Tensor:
    """Return InfoNCE, where row i of the first half pairs with row i of the second half.

    `is_ambiguous[i, j]` excludes pair j, which may be the same product, from pair i's negatives.
    """
    rows = torch.arange(len(embeddings), device=DEVICE)
    positives = rows.roll(len(embeddings) // 2)
    is_excluded = (is_ambiguous.repeat(2, 2) | (rows[:, None] == rows)) & (
        rows != positives[:, None]
    )
    logits = (embeddings @ embeddings.T / TEMPERATURE).masked_fill(is_excluded, -1e4)
    return functional.cross_entropy(logits, positives)


def main() -> None:
    parser = build_parser(__doc__, batch_size=768)
    parser.add_argument("--family-count", type=int, default=3000)
    parser.add_argument(
        "--cooler-fraction", type=float, default=0.25, help="share of unlabelled real pairs"
    )
    arguments = parser.parse_args()
    torch.manual_seed(arguments.seed)
    render = partial(
        render_families,
        list_fonts(arguments.font_directory),
        arguments.family_count // arguments.process_count,
    )
    seeds = [arguments.seed * 1000 + index for index in range(arguments.process_count)]
    with ProcessPoolExecutor(arguments.process_count) as executor:
        batches = executor.map(render, seeds)
        products = read_pack_shots(arguments.data_directory / "spirits-packshots/train")
        rendered = torch.from_numpy(np.concatenate(list(batches))).to(DEVICE)
    pack_shots = torch.from_numpy(resize_pack_shots(list(products.values()))).to(DEVICE)
    coolers = UnlabelledCrops(read_cooler_scenes(arguments.data_directory / "coolers/train", 416))
    cooler_count = int(arguments.batch_size * arguments.cooler_fraction)
    pack_shot_count = arguments.batch_size // 4
    family_count = (arguments.batch_size - cooler_count - pack_shot_count) // FAMILY_SIZE
    model = Embedder()
    steps = count()

    def compute_loss(progress: float) -> Tensor:
        is_warm = progress > 0.15 or arguments.checkpoint is not None
        if next(steps) % PARTNER_UPDATE_INTERVAL == 0 and is_warm and cooler_count > 0:
            coolers.update_partners(model)
        families = torch.randperm(len(rendered) // FAMILY_SIZE, device=DEVICE)[:family_count]
        members = families[:, None] * FAMILY_SIZE + torch.arange(FAMILY_SIZE, device=DEVICE)
        photographed = torch.randperm(len(pack_shots), device=DEVICE)[:pack_shot_count]
        first, second = coolers.sample_pairs(cooler_count)
        sides = []
        for cooler_indices in (first, second):
            sprites = torch.cat(
                [sample_views(rendered, members.flatten()), sample_views(pack_shots, photographed)]
            )
            clutter = sample_views(rendered, torch.randint(len(rendered), (len(sprites),)))
            crops = place_on_shelves(sprites, clutter[:, :3] / 255)
            sides.append(torch.cat([coolers.sample_crops(cooler_indices), crops]))

        # Reordering the channels or mirroring both crops of a pair makes a new product.
        pair_count = len(sides[0])
        orders = torch.randint(-2, len(CHANNEL_ORDERS), (pair_count,), device=DEVICE).clamp(min=0)
        orders[cooler_count : cooler_count + members.numel()] = 0
        is_mirrored = sample_mask(sides[0], 0.3).repeat(2, 1, 1, 1)
        crops = permute_channels(torch.cat(sides), orders.repeat(2))
        crops = simulate_camera(torch.where(is_mirrored, crops.flip(3), crops), max_blur_sigma=1.5)

        is_ambiguous = torch.zeros(pair_count, pair_count, dtype=torch.bool, device=DEVICE)
        is_ambiguous[:cooler_count, :cooler_count] = coolers.is_similar[first][:, first]
        is_ambiguous &= orders[:, None] == orders
        return compute_contrastive_loss(run_model(model, crops), is_ambiguous | is_ambiguous.T)

    axes = {"crops": {0: "batch"}, "embeddings": {0: "batch"}}
    trained = optimize_model(model, compute_loss, arguments)
    export_model(trained, torch.rand(2, 3, *CROP_SIZE), axes, arguments.output_path)


if __name__ == "__main__":
    main()

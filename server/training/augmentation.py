"""Batched augmentation on the training device. Images are (batch, 3, height, width) in [0, 1]."""

from itertools import permutations

import torch
from torch import Tensor
from torch.nn import functional

CHANNEL_ORDERS = list(permutations(range(3)))


def sample_uniform(images: Tensor, low: float, high: float, channel_count: int = 1) -> Tensor:
    """Return one value per image and channel, shaped to broadcast over `images`."""
    return torch.empty(len(images), channel_count, 1, 1, device=images.device).uniform_(low, high)


def sample_mask(images: Tensor, probability: float) -> Tensor:
    return sample_uniform(images, 0, 1) < probability


def sample_field(images: Tensor, rows: int, columns: int, channel_count: int = 1) -> Tensor:
    """Return smooth noise in [0, 1], interpolated from a grid of `rows` x `columns`."""
    grid = torch.rand(len(images), channel_count, rows, columns, device=images.device)
    return functional.interpolate(grid, images.shape[2:], mode="bilinear", align_corners=True)


def permute_channels(images: Tensor, order_indices: Tensor) -> Tensor:
    orders = torch.tensor(CHANNEL_ORDERS, device=images.device)[order_indices]
    return images.gather(1, orders[:, :, None, None].expand_as(images))


def blur_images(images: Tensor, max_sigma: float) -> Tensor:
    """Apply a Gaussian blur with a random sigma per image and axis."""
    sigma = sample_uniform(images, 0.15, max_sigma)

    def build_kernel(length: int) -> Tensor:
        positions = torch.arange(length, device=images.device)
        distances = (positions[:, None] - positions) / (sigma * sample_uniform(images, 0.7, 1.3))
        return torch.softmax(-0.5 * distances**2, dim=3)

    return build_kernel(images.shape[2]) @ images @ build_kernel(images.shape[3]).mT


def simulate_camera(images: Tensor, max_blur_sigma: float) -> Tensor:
    """Apply uneven light, white balance, exposure, glare, haze, blur and sensor noise."""
    images = images * (1 + (sample_field(images, 4, 3) - 0.5) * sample_uniform(images, 0, 1.3))
    color_cast = sample_uniform(images, -0.22, 0.22, 3) * sample_uniform(images, 0, 1)
    images = images * (sample_uniform(images, -0.65, 0.55) + color_cast).exp()
    gray = images.mean(dim=1, keepdim=True)
    images = (gray + (images - gray) * sample_uniform(images, 0.65, 1.3)).clamp(1e-4, 1)
    images = images ** sample_uniform(images, -0.4, 0.4).exp()
    glare = sample_field(images, 4, 5) ** 4 * sample_uniform(images, 0, 0.9)
    haze = sample_uniform(images, 0, 0.75) ** 2
    veil = (glare * sample_mask(images, 0.35) + haze * sample_mask(images, 0.4)).clamp(max=0.8)
    veil_color = sample_uniform(images, 0.5, 1) * sample_uniform(images, 0.85, 1, 3)
    images = images + (veil_color - images) * veil
    images = images + torch.randn_like(images) * sample_uniform(images, 0, 0.25) ** 2
    images = blur_images(images, max_blur_sigma)
    # JPEG stores colour at a lower resolution than brightness.
    gray = images.mean(dim=1, keepdim=True)
    images = gray + blur_images(images - gray, max_blur_sigma * 1.3)
    return (images + torch.randn_like(images) * sample_uniform(images, 0, 0.012)).clamp(0, 1)


def warp_images(images: Tensor, matrices: Tensor, size: tuple[int, int]) -> Tensor:
    """Resample to `size` (height, width); `matrices` map output to input coordinates."""
    rows, columns = (
        (torch.arange(length, device=images.device) + 0.5) * 2 / length - 1 for length in size
    )
    weights = matrices[:, None, None]
    grid = weights[..., 0] * columns[:, None] + weights[..., 1] * rows[:, None, None]
    return functional.grid_sample(images, grid + weights[..., 2], align_corners=False)

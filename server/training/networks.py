"""The two networks. Both take RGB in [0, 1] and use plain convolutions, which suit a CPU."""

import torch
from torch import Tensor, nn
from torch.nn import functional

DETECTOR_STRIDE = 4
CROP_SIZE = (96, 48)
EMBEDDING_SIZE = 256


def build_convolution(inputs: int, outputs: int, stride: int = 1, kernel: int = 3) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, stride, kernel // 2, bias=False),
        nn.BatchNorm2d(outputs),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            build_convolution(channels, channels), *build_convolution(channels, channels)[:2]
        )

    def forward(self, features: Tensor) -> Tensor:
        return functional.relu(features + self.layers(features))


def build_stage(inputs: int, outputs: int, block_count: int) -> nn.Sequential:
    """Return layers that halve the resolution."""
    blocks = [ResidualBlock(outputs) for _ in range(block_count)]
    return nn.Sequential(build_convolution(inputs, outputs, stride=2), *blocks)


class Detector(nn.Module):
    """A class-agnostic centre-point detector.

    Returns, per cell of `DETECTOR_STRIDE` pixels, the logit of a facing's centre and the
    distances in pixels to its left, top, right and bottom edges.
    """

    def __init__(self) -> None:
        super().__init__()
        self.stages = nn.ModuleList(
            [
                nn.Sequential(build_stage(3, 16, 0), build_stage(16, 32, 0)),
                build_stage(32, 64, 1),
                build_stage(64, 96, 2),
                build_stage(96, 160, 3),
            ]
        )
        widths = [(160, 96), (96, 64), (64, 32)]
        self.reductions = nn.ModuleList(build_convolution(*pair, kernel=1) for pair in widths)
        self.mergers = nn.ModuleList(build_convolution(width, width) for _, width in widths)
        output = nn.Conv2d(32, 5, 1)
        output.bias = nn.Parameter(torch.tensor([-3.0, 0, 0.6, 0, 0.6]))
        self.head = nn.Sequential(build_convolution(32, 32), output)

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        features = images * 4 - 2
        levels = []
        for stage in self.stages:
            features = stage(features)
            levels.append(features)
        for reduce, merge, level in zip(self.reductions, self.mergers, levels[-2::-1], strict=True):
            features = merge(level + functional.interpolate(reduce(features), scale_factor=2.0))
        outputs = self.head(features).float()
        return outputs[:, 0], outputs[:, 1:].clamp(max=4).exp() * 16


class Embedder(nn.Module):
    """Maps a crop of `CROP_SIZE` to a unit vector; crops of one product are close."""

    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            build_stage(3, 32, 0),
            build_stage(32, 64, 1),
            build_stage(64, 128, 2),
            build_stage(128, 256, 1),
            # Three horizontal bands keep the order of cap, label and base.
            nn.AvgPool2d((2, 3)),
            nn.Flatten(),
            nn.Linear(3 * 256, EMBEDDING_SIZE, bias=False),
            nn.BatchNorm1d(EMBEDDING_SIZE),
        )

    def forward(self, crops: Tensor) -> Tensor:
        return functional.normalize(self.layers(crops * 4 - 2).float(), dim=1)

"""The segmentation network: lighting normalisation followed by a residual U-Net."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn import functional

STRIDE = 32
WIDTHS = (16, 32, 64, 96, 96)
OUTPUT_COUNT = 3  # handwriting, print, fill


def dilate(image: Tensor, size: int) -> Tensor:
    """Return the maximum over a `size` x `size` window, computed separably."""
    rows = functional.max_pool2d(image, (1, size), 1, (0, size // 2))
    return functional.max_pool2d(rows, (size, 1), 1, (size // 2, 0))


def upsample(image: Tensor, factor: int) -> Tensor:
    return functional.interpolate(image, scale_factor=factor, mode="bilinear")


def spread_maximum(quarter_image: Tensor) -> Tensor:
    """Return the smoothed maximum over about 290 px of an image at 1/4 resolution."""
    return upsample(dilate(functional.max_pool2d(quarter_image, 8), 9), 8)


def normalize_lighting(image: Tensor) -> tuple[Tensor, Tensor]:
    """Split an RGB `image` in [0, 1] into two features that do not depend on exposure.

    `ink`, at full resolution, is the RGB darkness relative to the local paper, and the darkness
    relative to the darkest ink nearby. `shade`, at 1/4 resolution, is what that division removes:
    fills, highlighter and shadows.
    """
    quarter = functional.avg_pool2d(image, 4)
    paper = -dilate(-dilate(quarter, 7), 7) + 0.02
    darkness = (1 - (image + 0.02) / upsample(paper, 4)).clamp(min=-0.3)
    gray_darkness = darkness.mean(1, keepdim=True)
    darkest_ink = upsample(spread_maximum(functional.max_pool2d(gray_darkness, 4)), 4)
    ink = torch.cat([darkness * 3, gray_darkness * 3 / darkest_ink.clamp(min=0.2)], 1)
    shade = (1 - paper / spread_maximum(paper)) * 3
    return ink, shade


class ResidualBlock(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.first = nn.Conv2d(width, width, 3, padding=1)
        self.second = nn.Conv2d(width, width, 3, padding=1)

    def forward(self, features: Tensor) -> Tensor:
        return functional.relu(self.second(self.first(features).relu_()).add_(features), True)


class DecoderStage(nn.Module):
    def __init__(self, coarse_width: int, width: int) -> None:
        super().__init__()
        self.projection = nn.Conv2d(coarse_width, width, 1)
        self.merge = nn.Conv2d(width, width, 3, padding=1)

    def forward(self, coarse: Tensor, skip: Tensor) -> Tensor:
        features = functional.interpolate(self.projection(coarse), scale_factor=2).add_(skip)
        return functional.relu(self.merge(features), True)


class SegmentationNetwork(nn.Module):
    """Maps RGB in [0, 1], with sides that are multiples of STRIDE, to OUTPUT_COUNT logits."""

    def __init__(self) -> None:
        super().__init__()
        self.ink_stem = nn.Conv2d(4, WIDTHS[0], 4, stride=2, padding=1)
        self.shade_stem = nn.Conv2d(3, WIDTHS[1], 3, padding=1)
        self.downsamplers = nn.ModuleList(
            nn.Conv2d(fine, coarse, 3, stride=2, padding=1) for fine, coarse in pairwise(WIDTHS)
        )
        self.encoders = nn.ModuleList(ResidualBlock(width) for width in WIDTHS[1:])
        self.decoders = nn.ModuleList(
            DecoderStage(coarse, fine) for coarse, fine in pairwise(reversed(WIDTHS))
        )
        # At 1/16 resolution a cell is about one glyph, which this block compares with its line.
        self.glyph_context = ResidualBlock(WIDTHS[-2])
        self.head = nn.Conv2d(WIDTHS[0], OUTPUT_COUNT * 4, 1)

    def forward(self, image: Tensor) -> Tensor:
        ink, shade = normalize_lighting(image)
        features = self.ink_stem(ink.contiguous(memory_format=torch.channels_last)).relu_()
        skips = []
        for downsampler, encoder in zip(self.downsamplers, self.encoders, strict=True):
            skips.append(features)
            features = downsampler(features)
            if len(skips) == 1:
                features = features + self.shade_stem(shade)
            features = encoder(features.relu_())
        deepest_decoder, *decoders = self.decoders
        features = self.glyph_context(deepest_decoder(features, skips.pop()))
        for decoder in decoders:
            features = decoder(features, skips.pop())
        return functional.pixel_shuffle(self.head(features).contiguous(), 2)

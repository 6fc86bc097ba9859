"""The graph that the app runs: rescale the crop by its glyph size, segment it, and scale back."""

from typing import cast

import torch
from torch import Tensor, nn
from torch.nn import functional

from .glyph_size import GlyphSizeNetwork
from .network import STRIDE, SegmentationNetwork

MIN_GLYPH_HEIGHT = 21
MAX_GLYPH_HEIGHT = 23
SCALE_RANGE = (0.2, 2.5)
MAX_PIXEL_COUNT = 2_700_000


def get_size(image: Tensor) -> Tensor:
    """Return (height, width) as a tensor, so that the traced graph keeps them dynamic."""
    return torch.stack([torch.as_tensor(side) for side in image.shape[2:]]).float()


def resize_image(image: Tensor, size: Tensor) -> Tensor:
    sides = cast("tuple[int, int]", size.long().unbind())  # Scalar tensors stay dynamic.
    return functional.interpolate(image, sides, mode="bilinear")


def round_to_stride(size: Tensor) -> Tensor:
    return (size / STRIDE).round().clamp(min=1) * STRIDE


def get_max_scale(size: Tensor) -> Tensor:
    return (MAX_PIXEL_COUNT / (size[0] * size[1])).sqrt()


class AppModel(nn.Module):
    """Maps a uint8 RGBA image to a uint8 RGBA mask, both of shape [1, H, W, 4]."""

    def __init__(self) -> None:
        super().__init__()
        self.glyph_size = GlyphSizeNetwork()
        self.segmentation = SegmentationNetwork()

    def estimate_glyph_height(self, rgb: Tensor) -> Tensor:
        log_height: Tensor = self.glyph_size(resize_image(rgb, round_to_stride(get_size(rgb) / 2)))
        return log_height.exp() * 2

    def forward(self, image: Tensor) -> Tensor:
        rgb = image.permute(0, 3, 1, 2)[:, :3].float() / 255
        size = get_size(rgb)
        glyph_height = self.estimate_glyph_height(rgb)
        scale = glyph_height.clamp(MIN_GLYPH_HEIGHT, MAX_GLYPH_HEIGHT) / glyph_height
        scale = torch.minimum(scale.clamp(*SCALE_RANGE), get_max_scale(size))

        # Bilinear resizing skips pixels below a scale of 1/2, so such a reduction takes two steps.
        rescaled = resize_image(rgb, (size * (scale * 2).clamp(max=1)).ceil())
        rescaled = resize_image(rescaled, round_to_stride(size * scale))
        logits = resize_image(self.segmentation(rescaled), size)
        mask = (logits.sigmoid() * 255).to(torch.uint8)
        return torch.cat([mask, torch.full_like(mask[:, :1], 255)], 1).permute(0, 2, 3, 1)

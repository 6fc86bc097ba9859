"""A small network that estimates the glyph height, by which the model rescales its input."""

from itertools import pairwise

from torch import Tensor, nn

from .network import normalize_lighting

WIDTHS = (1, 8, 16, 24, 32)
TYPICAL_LOG_HEIGHT = 2.8


class GlyphSizeNetwork(nn.Module):
    """Maps RGB in [0, 1] to the natural logarithm of its glyph height in px, one per image."""

    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential()
        for fine, coarse in pairwise(WIDTHS):
            self.layers.extend([nn.Conv2d(fine, coarse, 3, stride=2, padding=1), nn.ReLU()])
        for _ in range(2):
            self.layers.extend([nn.Conv2d(WIDTHS[-1], WIDTHS[-1], 3, padding=1), nn.ReLU()])
        self.head = nn.Conv2d(WIDTHS[-1], 2, 1)

    def forward(self, image: Tensor) -> Tensor:
        ink, _ = normalize_lighting(image)
        votes: Tensor = self.head(self.layers(ink[:, 3:])).flatten(2)
        log_heights, confidence = votes[:, 0], votes[:, 1].sigmoid() + 1e-4
        return TYPICAL_LOG_HEIGHT + (log_heights * confidence).sum(1) / confidence.sum(1)

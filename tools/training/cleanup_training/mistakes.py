"""Hard example mining: finds where the network is wrong on the training pages.

Cartoons, brush-style typefaces and writing in grids are too rare to be learnt by uniform sampling.
"""

import cv2
import numpy as np
import torch
from torch import nn

from .network import STRIDE
from .pages import Label, Page, Target, find_points
from .sampling import Array

DENSITY_WINDOW = (15, 15)
MIN_DENSITY = 0.06
INK_LEVEL = 170


def find_clusters(is_wrong: Array) -> Array:
    """Return the points of dense mistakes. Isolated ones are mostly noise in the labels."""
    return find_points(cv2.blur(is_wrong.astype(np.float32), DENSITY_WINDOW) > MIN_DENSITY)


@torch.no_grad()
def record_mistakes(network: nn.Module, page: Page) -> None:
    height, width = (side // STRIDE * STRIDE for side in page.labels.shape)
    image, labels = page.image[:height, :width], page.labels[:height, :width]
    logits = network(torch.from_numpy(image).permute(2, 0, 1)[None].contiguous() / 255)
    is_kept = logits[0, Target.PRINT].numpy() > 0
    is_ink = image[..., 1] < INK_LEVEL
    page.lost_print_points = find_clusters(is_ink & ~is_kept & (labels <= Label.FILL))
    page.kept_handwriting_points = find_clusters(is_ink & is_kept & (labels == Label.HANDWRITING))

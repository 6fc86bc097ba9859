"""Array types and random draws shared by the generator and the augmentation."""

from collections.abc import Sequence
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

type Array = NDArray[Any]
type Random = np.random.Generator


def is_drawn(random: Random, probability: float) -> bool:
    return bool(random.random() < probability)


def choose_item[Item](random: Random, items: Sequence[Item]) -> Item:
    return items[int(random.integers(len(items)))]


def sample_log_uniform(random: Random, low: float, high: float) -> float:
    return float(np.exp(random.uniform(np.log(low), np.log(high))))


def sample_noise(random: Random, shape: Sequence[int], cell_size: float) -> Array:
    """Return smooth noise of roughly unit variance with features of `cell_size` px."""
    height, width = shape[:2]
    grid_shape = (int(height / cell_size) + 2, int(width / cell_size) + 2)
    grid = random.standard_normal(grid_shape, np.float32)
    return cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)


def sample_warp(
    random: Random, size: int, cell_size: float, amplitude: float
) -> tuple[Array, Array]:
    """Return the x and y maps of an elastic distortion of a square, for `cv2.remap`."""
    axis = np.arange(size, dtype=np.float32)
    x_offset, y_offset = (sample_noise(random, (size, size), cell_size) for _ in range(2))
    return axis + x_offset * amplitude, axis[:, None] + y_offset * amplitude


def warp_layer(random: Random, layer: Array, cell_size: float, amplitude: float) -> Array:
    x, y = sample_warp(random, len(layer), cell_size, amplitude)
    return cv2.remap(layer, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)


def blur_image(image: Array, sigma: float) -> Array:
    return cv2.GaussianBlur(image, (0, 0), sigma)


def apply_color(coverage: Array, color: Array | Sequence[float]) -> Array:
    """Return the RGB transmittance of an ink of `color` at `coverage` in [0, 1]."""
    return cv2.merge([1 - coverage * float(1 - channel) for channel in color])

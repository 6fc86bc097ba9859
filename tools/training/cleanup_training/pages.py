"""Labelled pages on disk, and the patches cut from them."""

from dataclasses import dataclass, field
from enum import IntEnum
from pathlib import Path

import cv2
import numpy as np

from .sampling import Array, Random, is_drawn


class Label(IntEnum):
    """The grey values of `<id>.labels.png`. Only generated pages label fills."""

    PRINT = 0
    FILL = 40
    HANDWRITING = 85
    HANDWRITING_ON_FILL = 110
    UNKNOWN = 170
    PAPER = 255


class Target(IntEnum):
    """The channels of a patch's targets."""

    HANDWRITING = 0
    PRINT = 1
    FILL = 2
    KNOWN = 3


TARGETS_BY_LABEL = np.zeros((256, 1, 4), np.uint8)
TARGETS_BY_LABEL[Label.PRINT] = (0, 255, 0, 255)
TARGETS_BY_LABEL[Label.FILL] = (0, 255, 255, 255)
TARGETS_BY_LABEL[Label.HANDWRITING] = (255, 0, 0, 255)
TARGETS_BY_LABEL[Label.HANDWRITING_ON_FILL] = (255, 0, 255, 255)
TARGETS_BY_LABEL[Label.PAPER] = (0, 0, 0, 255)
POINT_SPACING = 5
# Handwriting counts as removable on fills brighter than this, and as print on darker ones.
LIGHT_FILL_LEVEL = 0.6


@dataclass
class Page:
    image: Array
    labels: Array
    print_points: Array
    handwriting_points: Array
    lost_print_points: Array = field(default_factory=lambda: np.empty((0, 2)))
    kept_handwriting_points: Array = field(default_factory=lambda: np.empty((0, 2)))


@dataclass
class Patch:
    """An RGB `image` and its `targets` (see Target), both float32 in [0, 1]."""

    image: Array
    targets: Array


def get_darkness(image: Array) -> Array:
    red, green, blue = cv2.split(image)
    return 1 - np.minimum(np.minimum(red, green), blue)


def grow_mask(mask: Array, radius: int) -> Array:
    kernel = np.ones((2 * radius + 1, 2 * radius + 1), np.uint8)
    return cv2.dilate(mask.astype(np.uint8), kernel) > 0


def refine_labels(labels: Array) -> Array:
    """Give each stroke its anti-aliased 1 px halo, and label thick print as FILL."""
    is_print = labels <= Label.FILL
    near_print = grow_mask(is_print, 1)
    near_handwriting = grow_mask(labels == Label.HANDWRITING, 1)
    is_unassigned = labels >= Label.UNKNOWN
    refined = labels.copy()
    refined[is_unassigned & near_print] = Label.PRINT
    refined[is_unassigned & near_handwriting] = Label.HANDWRITING
    refined[is_unassigned & near_print & near_handwriting] = Label.UNKNOWN
    refined[grow_mask(~grow_mask(~is_print, 7), 7)] = Label.FILL
    return refined


def read_image(path: Path, flags: int) -> Array:
    image = cv2.imread(str(path), flags)
    if image is None:
        raise ValueError(f"{path} is missing or is not an image")
    return image


def find_points(mask: Array) -> Array:
    return np.argwhere(mask[::POINT_SPACING, ::POINT_SPACING]).astype(np.int16) * POINT_SPACING


def load_page(image_path: Path) -> Page:
    labels = read_image(image_path.with_suffix(".labels.png"), cv2.IMREAD_GRAYSCALE)
    return Page(
        image=read_image(image_path, cv2.IMREAD_COLOR_RGB),
        labels=refine_labels(labels),
        print_points=find_points(labels == Label.PRINT),
        handwriting_points=find_points(labels == Label.HANDWRITING),
    )


def load_pages(directory: Path, shard_index: int = 0, shard_count: int = 1) -> list[Page]:
    paths = sorted(directory.glob("*.jpg"))
    if len(paths) < shard_count:
        raise ValueError(f"{directory} has {len(paths)} <id>.jpg pages; {shard_count} are required")
    return [load_page(path) for path in paths[shard_index::shard_count]]


def sample_angle(random: Random) -> float:
    if is_drawn(random, 0.03):
        return float(random.choice([90, 180, 270]) + random.normal(0, 4))
    return float(random.normal(0, 12 if is_drawn(random, 0.08) else 2))


def cut_patch(random: Random, page: Page, points: Array, size: int, scale: float) -> Patch:
    """Cut a rotated and sheared `size` px square near one of `points`, magnified by `scale`."""
    page_size = np.array(page.labels.shape)
    center = points[random.integers(len(points))] if len(points) else page_size / 2
    extent = size / scale
    margin = np.minimum(extent * 0.45, page_size / 2)
    center = np.clip(center + random.uniform(-0.3, 0.3, 2) * extent, margin, page_size - margin)
    top, left = np.maximum(center - extent * 0.7, 0).astype(int)
    bottom, right = (center + extent * 0.7).astype(int)

    transform: Array = cv2.getRotationMatrix2D((0, 0), sample_angle(random), scale)
    distortion = 0.1 if is_drawn(random, 0.12) else 0.025  # A curled page shears its print.
    transform[:, :2] += random.normal(0, distortion * scale, (2, 2))
    transform[:, 2] = size / 2 - transform[:, :2] @ (center[1] - left, center[0] - top)
    labels = page.labels[top:bottom, left:right]
    targets = cv2.LUT(cv2.merge([labels] * 4), TARGETS_BY_LABEL)
    image = page.image[top:bottom, left:right]
    image = cv2.warpAffine(image, transform, (size, size), borderValue=(255, 255, 255))
    targets = cv2.warpAffine(targets, transform, (size, size), borderValue=(0, 0, 0, 255))
    return Patch(image * np.float32(1 / 255), targets * np.float32(1 / 255))

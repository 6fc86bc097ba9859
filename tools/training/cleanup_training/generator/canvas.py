"""The drawing surface of a generated page's print."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageDraw

from ..inks import sample_accent_color
from ..sampling import Array, Random, choose_item, is_drawn
from .fonts import Font, sample_font
from .words import SCRIPTS

EM = 44
PAGE_SIZE = 28 * EM

type Color = tuple[int, ...]


@dataclass(frozen=True)
class Box:
    left: float
    top: float
    right: float
    bottom: float

    @property
    def size(self) -> Array:
        return np.array([self.right - self.left, self.bottom - self.top])

    def map_points(self, fractions: Array | Sequence[object]) -> Array:
        """Convert (x, y) `fractions` of the box to page coordinates."""
        return np.asarray(np.array([self.left, self.top]) + np.array(fractions) * self.size)

    def get_outline(self) -> Array:
        return self.map_points([(0, 0), (1, 0), (1, 1), (0, 1), (0, 0)])


def to_color(rgb: Array) -> Color:
    return tuple(int(channel * 255) for channel in rgb)


def create_arc(center: Array, radii: Array | float, start: float = 0, end: float = 6.284) -> Array:
    angles = np.linspace(start, end, 80)
    return np.asarray(center + np.column_stack([np.cos(angles), np.sin(angles)]) * radii)


def resample_path(points: Array, spacing: float) -> Array:
    distances = np.append(0, np.cumsum(np.linalg.norm(np.diff(points, axis=0), axis=1)))
    samples = np.arange(0, distances[-1] + spacing, spacing)
    return np.column_stack([np.interp(samples, distances, axis) for axis in points.T])


def smooth_path(points: Array) -> Array:
    """Round the corners of a polyline by Chaikin's algorithm."""
    for _ in range(3):
        cuts = np.stack([points[:-1] * 3 + points[1:], points[:-1] + points[1:] * 3], 1) / 4
        points = np.vstack([points[:1], cuts.reshape(-1, 2), points[-1:]])
    return points


class Canvas:
    """Print in RGB, a mask of the filled areas, and the boxes of the words for the pen to mark."""

    def __init__(self, random: Random) -> None:
        self.random = random
        self.image = Image.new("RGB", (PAGE_SIZE, PAGE_SIZE), "white")
        self.fill_mask = Image.new("L", self.image.size)
        self.draw = ImageDraw.Draw(self.image)
        self.word_boxes: list[Box] = []
        self.blank_boxes: list[Box] = []
        self.answer_cells: list[Box] = []
        self.ink = to_color(np.full(3, random.uniform(0, 0.3)))
        self.accent = to_color(sample_accent_color(random))
        self.script = choose_item(random, SCRIPTS)
        self.font = sample_font(random, self.script, EM)

    def sample_ink(self, accent_probability: float = 0.15) -> Color:
        return self.accent if is_drawn(self.random, accent_probability) else self.ink

    def sample_line_width(self) -> int:
        return choose_item(self.random, (2, 2, 2, 3, 3, 4, 5))

    def draw_path(self, points: Array, color: Color, width: int, is_dashed: bool = False) -> None:
        dashes = [points]
        if is_dashed:
            samples = resample_path(points, self.random.uniform(1.5, 5))
            dashes = [samples[start : start + 4] for start in range(0, len(samples) - 1, 6)]
        for dash in dashes:
            self.draw.line(dash.ravel().tolist(), color, width, joint="curve")

    def fill_polygon(self, points: Array, color: Color) -> None:
        self.draw.polygon(points.ravel().tolist(), color)
        ImageDraw.Draw(self.fill_mask).polygon(points.ravel().tolist(), 255)

    def draw_label(self, center: Array, text: str, font: Font, color: Color) -> None:
        self.draw.text((center[0], center[1]), text, color, font, anchor="mm")

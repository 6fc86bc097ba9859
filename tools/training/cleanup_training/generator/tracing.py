"""Neat handwriting in every script, made by tracing a typeface's skeleton with an unsteady pen."""

from functools import cache

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from ..sampling import Array, Random, blur_image, is_drawn, warp_layer
from .canvas import EM, Box
from .fonts import find_font_paths
from .words import sample_word

TILE_SIZE = 128
TRACED_EM = 80


@cache
def find_skeleton(character: str) -> Array:
    """Return a uint8 tile with the 1 px centre lines of `character`."""
    pattern = "ComicNeue-Light.otf" if character.isascii() else "LXGWWenKai-Light.ttf"
    font = ImageFont.truetype(find_font_paths(pattern)[0], TRACED_EM)
    tile = Image.new("L", (TILE_SIZE, TILE_SIZE))
    ImageDraw.Draw(tile).text((TILE_SIZE / 2, TILE_SIZE / 2), character, 255, font, anchor="mm")
    return cv2.ximgproc.thinning(np.asarray(tile))


def skew_tile(random: Random, tile: Array, spread: float) -> Array:
    """Apply a random affine map about the centre, whose entries deviate by `spread`."""
    linear = np.eye(2) + random.normal(0, spread, (2, 2))
    offset = (np.eye(2) - linear).sum(1) * TILE_SIZE / 2 + random.normal(0, spread * 30, 2)
    return cv2.warpAffine(tile, np.column_stack([linear, offset]), tile.shape)


def trace_glyph(random: Random, character: str, tremor: float, pen_width: float) -> Array:
    """Return a tile of coverage in [0, 1], in which each detached part is displaced separately."""
    part_count, parts = cv2.connectedComponents(find_skeleton(character))
    lines = np.zeros(parts.shape, np.float32)
    for index in range(1, part_count):
        lines += skew_tile(random, (parts == index).astype(np.float32), tremor)
    lines = warp_layer(random, warp_layer(random, lines, 34, tremor * 50), 13, tremor * 14)
    distance = cv2.distanceTransform((lines < 0.3).astype(np.uint8), cv2.DIST_L2, 5)
    return np.asarray(np.clip(pen_width / 2 + 0.5 - blur_image(distance, 0.6), 0, 1))


def stamp_tile(layer: Array, tile: Array, center: Array, scale: Array) -> None:
    """Ink the uint8 `layer` with `tile`, magnified by `scale` (x, y), unless it would overhang."""
    width, height = (TILE_SIZE * scale).astype(int)
    left, top = int(center[0] - width / 2), int(center[1] - height / 2)
    if min(left, top) >= 0 and max(left + width, top + height) <= len(layer):
        coverage = cv2.resize(tile, (width, height), interpolation=cv2.INTER_AREA)
        region = layer[top : top + height, left : left + width]
        np.maximum(region, (coverage * 255).astype(np.uint8), out=region)


def write_traced_lines(random: Random, layer: Array, box: Box, script: str) -> None:
    """Fill `box` of the uint8 `layer` with words of `script` in one hand."""
    size = EM * random.uniform(0.9, 1.6) * (1.2 if script == "latin" else 1)
    tremor, pen_width = random.uniform(0.05, 0.085), random.uniform(1.2, 3.6) * TRACED_EM / size
    for line_y in np.arange(box.top + size / 2, box.bottom + size / 3, size * 1.45):
        center = np.array([box.left + size * random.uniform(0.5, 1), line_y])
        slope = random.normal(0, 0.025)
        for character in " ".join(
            sample_word(random, script) for _ in range(random.integers(1, 6))
        ):
            if character != " ":
                scale = size / TRACED_EM * random.uniform(0.82, 1.15, 2)
                tile = trace_glyph(random, character, tremor, pen_width)
                stamp_tile(layer, tile, center + random.normal(0, size * 0.05, 2), scale)
            advance = size * random.uniform(0.85, 1.2) * (0.5 if character.isascii() else 1)
            center += (advance, advance * slope)
            if center[0] > box.right:
                break


def write_in_cells(random: Random, layer: Array, cells: list[Box], script: str) -> None:
    """Write one character in most of `cells`."""
    tremor, pen_width = random.uniform(0.05, 0.085), random.uniform(1.5, 4.5)
    for cell in cells:
        if is_drawn(random, 0.8):
            scale = cell.size.min() / TRACED_EM * random.uniform(0.55, 0.95)
            character = sample_word(random, script)[0]
            tile = trace_glyph(random, character, tremor, pen_width / scale)
            center = cell.map_points(random.normal(0.5, 0.06, 2))
            stamp_tile(layer, tile, center, scale * random.uniform(0.9, 1.1, 2))

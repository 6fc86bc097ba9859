"""Neat handwritten arithmetic, drawn stroke by stroke.

The real pages are mostly by children, whose writing is large and ragged. Older students write
small, smooth and even digits, which are otherwise mistaken for print.
"""

import cv2
import numpy as np

from ..sampling import Array, Random, choose_item, is_drawn
from .canvas import EM, Box, smooth_path

# Each glyph has variants, made of strokes separated by "|". A stroke is a list of control points
# "xy" on a 10 x 10 grid with y downwards; a repeated point makes a corner.
GLYPHS = {
    "0": ("40 11 07 39 67 61 30", "40 02 19 59 73 50 31"),
    "1": ("20 19", "02 30 30 29"),
    "2": ("02 20 60 63 09 09 79", "11 50 63 29 07 26 59 78"),
    "3": ("11 40 72 24 24 75 69 08", "10 60 60 24 24 75 59 08"),
    "4": ("40 06 06 76|52 49", "20 05 16 75|50 49"),
    "5": ("20 14 14 53 76 49 08|21 70", "70 20 20 14 14 64 68 29 08"),
    "6": ("50 13 08 49 76 44 16", "40 05 19 58 65 25 18"),
    "7": ("00 60 60 34 29", "01 60 60 39", "03 00 00 60 60 49"),
    "8": ("61 30 02 66 59 19 06 62", "50 10 13 56 49 08 25 71"),
    "9": ("61 30 02 15 61 61 49", "61 20 03 35 62 62 58 19"),
    ".": ("18 19",),
    "+": ("05 75|42 38",),
    "-": ("05 64",),
    "=": ("03 63|06 66", "13 53|06 36 76"),
    "×": ("12 68|62 08",),
    "÷": ("05 75|32 42|38 48",),
    "(": ("30 03 06 39",),
    ")": ("00 33 36 09",),
    "x": ("03 33 46 79|73 09", "04 33 46 29 08|73 45 49 78"),
    "y": ("03 06 36 53|53 47 19",),
    "a": ("54 23 07 29 54 54 58 79",),
    "b": ("10 09 09 34 66 49 08",),
    "c": ("54 33 06 19 58",),
    "d": ("55 14 08 39 50 50 59",),
    "m": ("04 09 09 23 44 49 49 63 84 89",),
    "n": ("04 09 09 33 64 69",),
    "A": ("09 40 40 79|16 66",),
    "B": ("10 19|00 60 63 24 24 85 69 09",),
    "C": ("61 40 03 08 49 77",),
    "D": ("10 19|00 61 76 49 09",),
    "✓": ("05 39 39 54 90",),
}
SUBPIXEL_BITS = 4


def sample_equation(random: Random) -> str:
    def sample_term() -> str:
        template = choose_item(random, ("{}", "{}", "{}", "{}.{}", "{}x", "({}-{})", "{}cm"))
        return template.format(*random.integers(10 ** random.integers(1, 4), size=2))

    if is_drawn(random, 0.15):
        return choose_item(random, "ABCD✓×abdny")
    equation = choose_item(random, ("", "", "=")) + sample_term()
    for _ in range(random.integers(4)):
        equation += choose_item(random, "+-×÷==") + sample_term()
    return equation


def sample_glyph_strokes(random: Random, character: str, tremor: float) -> list[Array]:
    """Return the strokes of `character` in units of the glyph height, with the baseline at 0."""
    jitter = random.normal(0, tremor, (10, 10, 2))
    transform = np.eye(2) * random.uniform(0.85, 1.15, 2) + random.normal(0, 0.06, (2, 2))
    strokes = []
    for stroke in choose_item(random, GLYPHS[character]).split("|"):
        cells = np.array([(int(x), int(y)) for x, y in map(tuple, stroke.split())])
        points = (cells - (0, 9)) / 9 + jitter[cells[:, 0], cells[:, 1]]
        strokes.append(smooth_path(points @ transform))
    return strokes


def lay_out_text(random: Random, text: str, tremor: float) -> list[Array]:
    """Return the strokes of `text` in units of the glyph height, starting at the origin."""
    strokes: list[Array] = []
    left = 0.0
    for character in text:
        glyph = sample_glyph_strokes(random, character, tremor)
        position = random.normal((left, 0), 0.05)
        strokes += [stroke + position for stroke in glyph]
        left += np.vstack(glyph)[:, 0].max() + random.uniform(0.05, 0.4)
    return strokes


def sample_rule(random: Random, length: float, y: float) -> Array:
    """Return a freehand horizontal line."""
    points = np.column_stack([np.linspace(-0.15, length + 0.15, 4), np.full(4, y)])
    return smooth_path(points + random.normal(0, 0.05, points.shape))


def get_right_edge(strokes: list[Array]) -> float:
    return float(np.vstack(strokes)[:, 0].max())


def lay_out_fractions(random: Random, tremor: float) -> list[Array]:
    """Return the strokes of a sum of stacked fractions, as `lay_out_text` does."""
    strokes: list[Array] = []
    left = 0.0
    for _ in range(random.integers(1, 5)):
        term = [
            stroke * 0.8 + (0, baseline)
            for baseline in (-0.15, 1.05)
            for stroke in lay_out_text(random, str(random.integers(1, 40)), tremor)
        ]
        width = get_right_edge(term)
        operator = lay_out_text(random, choose_item(random, "+-×=="), tremor)
        term += [
            sample_rule(random, width, 0.05),
            *(np.add(part, (width + 0.4, 0.5)) for part in operator),
        ]
        strokes += [np.add(stroke, (left, 0)) for stroke in term]
        left = get_right_edge(strokes) + 0.4
    return strokes


def lay_out_line(random: Random, tremor: float) -> list[Array]:
    if is_drawn(random, 0.15):
        return lay_out_fractions(random, tremor)
    strokes = lay_out_text(random, sample_equation(random), tremor)
    if is_drawn(random, 0.15):  # The rule of a column sum.
        strokes.append(sample_rule(random, get_right_edge(strokes), 0.25))
    return strokes


def write_arithmetic(random: Random, layer: Array, box: Box) -> None:
    """Fill `box` of the uint8 `layer` with lines of equations in one hand."""
    height = EM * random.uniform(0.55, 1.05 if is_drawn(random, 0.75) else 1.9)
    hand = np.array([(random.uniform(0.65, 1.05), 0), (random.normal(-0.1, 0.12), 1)]) * height
    tremor, line_width = random.uniform(0.02, 0.06), int(random.integers(1, 6))
    baseline = box.top + height
    while baseline < box.bottom + EM / 2:
        hand[0, 1] = random.normal(0, 0.03) * height
        origin = np.array([box.left + random.uniform(0, EM), baseline])
        strokes = lay_out_line(random, tremor)
        paths = [stroke @ hand + origin for stroke in strokes]
        paths = [
            (path * 2**SUBPIXEL_BITS).astype(np.int32) for path in paths if path[0, 0] < box.right
        ]
        cv2.polylines(layer, paths, False, (255,), line_width, cv2.LINE_AA, SUBPIXEL_BITS)
        baseline += height * (np.vstack(strokes)[:, 1].max() + random.uniform(1.3, 2.1))

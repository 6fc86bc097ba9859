"""Colours of pens, highlighters and printing inks, as RGB in [0, 1]."""

import colorsys

import numpy as np

from .sampling import Array, Random, choose_item, is_drawn

BLACK_PEN = (0.08, 0.08, 0.1)
PENCIL = (0.45, 0.45, 0.47)
HARD_PENCIL = (0.62, 0.62, 0.63)
BLUE_PEN = (0.12, 0.18, 0.58)
RED_PEN = (0.85, 0.2, 0.25)
FADED_RED_PEN = (0.92, 0.48, 0.5)
PENS = (*[BLACK_PEN] * 4, PENCIL, PENCIL, HARD_PENCIL, BLUE_PEN, BLUE_PEN, RED_PEN, FADED_RED_PEN)
HIGHLIGHTERS = (
    (0.97, 0.97, 0.3),
    (0.82, 0.97, 0.25),
    (1.0, 0.7, 0.3),
    (1.0, 0.6, 0.78),
    (0.55, 0.95, 0.55),
    (0.55, 0.87, 1.0),
)


def sample_pen_color(random: Random) -> Array:
    color = np.array(choose_item(random, PENS)) + random.normal(0, 0.06)
    return np.clip(color + random.normal(0, 0.02, 3), 0, 1)


def sample_highlighter_color(random: Random) -> Array:
    return np.clip(np.array(choose_item(random, HIGHLIGHTERS)) + random.normal(0, 0.04, 3), 0, 1)


def sample_accent_color(random: Random) -> Array:
    hue, saturation, value = random.uniform((0, 0.5, 0.4), (1, 1, 0.85))
    if is_drawn(random, 0.3):  # Printed red must not be mistaken for a red pen.
        hue, value = random.normal(0, 0.04) % 1, random.uniform(0.7, 0.95)
    elif is_drawn(random, 0.3):  # Nor printed blue for a blue one.
        hue = random.normal(0.61, 0.03)
    return np.array(colorsys.hsv_to_rgb(hue, saturation, value))


def sample_fill_color(random: Random) -> Array:
    if is_drawn(random, 0.6):
        return np.full(3, random.uniform(0.03, 0.85))
    return 1 - (1 - sample_accent_color(random)) * min(1, random.uniform(0.3, 1.4))

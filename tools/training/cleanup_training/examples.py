"""Composes training examples from real pages, generated pages and real pen strokes."""

from collections.abc import Callable
from dataclasses import dataclass

import cv2
import numpy as np

from .camera import photograph_patch
from .generator.arithmetic import write_arithmetic
from .generator.canvas import EM, Box
from .inks import BLACK_PEN, sample_accent_color, sample_pen_color
from .pages import LIGHT_FILL_LEVEL, Page, Patch, Target, cut_patch, get_darkness, grow_mask
from .sampling import (
    Array,
    Random,
    apply_color,
    blur_image,
    choose_item,
    is_drawn,
    sample_log_uniform,
    sample_noise,
)

REAL_GLYPH_HEIGHT = 22
REAL_PAGE_SHARE = 0.6

type PointGetter = Callable[[Page], Array]

# Where patches are centred, each with equal probability.
POINT_GETTERS: tuple[PointGetter, ...] = (
    lambda page: page.handwriting_points,
    lambda page: page.print_points,
    lambda page: page.lost_print_points,
    lambda page: page.kept_handwriting_points,
)
# Generated pages are the only source of most kinds of print.
GENERATED_POINT_GETTERS: tuple[PointGetter, ...] = (*POINT_GETTERS, lambda page: page.print_points)


@dataclass
class Corpus:
    real_pages: list[Page]
    generated_pages: list[Page]


def choose_page(random: Random, pages: list[Page], get_points: PointGetter) -> Page:
    """Choose a page, preferring those for which `get_points` returns many points."""
    weights = np.sqrt([len(get_points(page)) + 0.01 for page in pages])
    return pages[random.choice(len(weights), p=weights / weights.sum())]


def fade_ink(random: Random, patch: Patch) -> None:
    """Lighten the print or the handwriting, so that darkness alone does not separate them."""
    target = choose_item(random, (Target.PRINT, Target.PRINT, Target.HANDWRITING))
    fading = patch.targets[..., target] * random.uniform(0.1, 0.5)
    patch.image += (1 - patch.image) * cv2.merge([fading] * 3)


def embolden_handwriting(random: Random, patch: Patch) -> None:
    """Smooth and darken the handwriting in place, as if it were written with a gel pen."""
    strokes = patch.targets[..., Target.HANDWRITING]
    coverage = blur_image(get_darkness(patch.image) * strokes, 0.9) * random.uniform(1.8, 2.6)
    coverage = np.clip(coverage - 0.3, 0, 1) * strokes
    patch.image *= apply_color(coverage, BLACK_PEN)


def thicken_ink(random: Random, patch: Patch) -> None:
    """Spread and darken all strokes in place, as a scanner app's filter does."""
    darkness = blur_image(1 - patch.image, random.uniform(0.5, 1.1))
    thickened = 1 - np.clip((darkness - 0.08) * random.uniform(1.3, 2.6), 0, 1)
    is_unfilled = ~grow_mask(patch.targets[..., Target.FILL] > 0.5, 2)
    patch.image = cv2.copyTo(thickened, is_unfilled.astype(np.uint8), patch.image)


def drop_colliding_strokes(strokes: Array, patch: Patch) -> Array:
    """Remove the `strokes` that lie mostly on print, since students write in the gaps."""
    components: Array = cv2.connectedComponents((strokes > 0).astype(np.uint8))[1]
    is_text = patch.targets[..., Target.PRINT] - patch.targets[..., Target.FILL] > 0.5
    overlaps = np.bincount(components.ravel(), is_text.ravel())
    is_kept = overlaps < 0.15 * np.bincount(components.ravel())
    return np.asarray(strokes * is_kept[components])


def cut_real_patch(random: Random, corpus: Corpus, size: int, scale: float) -> Patch:
    get_points = choose_item(random, POINT_GETTERS)
    page = choose_page(random, corpus.real_pages, get_points)
    patch = cut_patch(random, page, get_points(page), size, scale)
    if is_drawn(random, 0.5):
        # Real pages are contrast-enhanced; a lower exponent restores the look of a raw photo.
        patch.image = 1 - cv2.pow(1 - patch.image, sample_log_uniform(random, 0.8, 1.6))
    if is_drawn(random, 0.15):
        embolden_handwriting(random, patch)
    if is_drawn(random, 0.3):
        fade_ink(random, patch)
    if is_drawn(random, 0.08):
        colored = apply_color(get_darkness(patch.image), sample_accent_color(random))
        patch.image += (colored - patch.image) * patch.targets[..., [Target.PRINT]]
    return patch


def lay_strokes(patch: Patch, strokes: Array, coverage: Array, color: Array) -> None:
    """Ink `patch` by `coverage`, and label the mask `strokes` as handwriting except on print."""
    is_light = patch.image[..., 1] > LIGHT_FILL_LEVEL
    is_light_fill = is_light & (patch.targets[..., Target.FILL] > 0.5)
    is_print = patch.targets[..., Target.PRINT] > 0.5
    is_print_edge = is_print & grow_mask(~is_print, 1)
    patch.image *= apply_color(coverage, color)
    patch.targets[(strokes > 0.5) & ~is_print] = (1, 0, 0, 1)
    patch.targets[(strokes > 0.5) & is_light_fill] = (1, 0, 1, 1)
    # Under a stroke, the faint edge of print could be either class.
    patch.targets[(coverage > 0.2) & is_print_edge, Target.KNOWN] = 0


def add_real_handwriting(random: Random, corpus: Corpus, patch: Patch, scale: float) -> None:
    """Lay the pen strokes of a random real page over `patch`, in a random pen colour."""
    page = choose_page(random, corpus.real_pages, lambda page: page.handwriting_points)
    source = cut_patch(random, page, page.handwriting_points, len(patch.image), scale)
    strokes = source.targets[..., Target.HANDWRITING]
    if is_drawn(random, 0.85):
        strokes = drop_colliding_strokes(strokes, patch)
    coverage = get_darkness(source.image) * strokes
    coverage *= 1 / max(0.5, float(coverage.max()))
    if is_drawn(random, 0.45):  # A gel pen is as thick and dense as bold print.
        coverage = np.minimum(blur_image(coverage, 0.7) * random.uniform(1.3, 2.4), 1)
        strokes = np.maximum(strokes, coverage > 0.2)
    if is_drawn(random, 0.25):  # Pencil lead catches on the grain of the paper.
        coverage *= np.clip(0.75 + sample_noise(random, coverage.shape, 2) * 0.25, 0.15, 1)
    lay_strokes(patch, strokes, coverage, sample_pen_color(random))


def add_neat_arithmetic(random: Random, patch: Patch) -> None:
    """Write even digits in the gaps of `patch`, mostly in the black of its print."""
    size = len(patch.image)
    layer_size = int(size * random.uniform(1.4, 2.3))
    layer = np.zeros((layer_size, layer_size), np.uint8)
    left, top = random.uniform(0, 0.4, 2) * layer_size
    write_arithmetic(random, layer, Box(left, top, left + 8 * EM, top + 4 * EM))
    coverage = cv2.resize(layer, (size, size), interpolation=cv2.INTER_AREA) * np.float32(1 / 255)
    strokes = drop_colliding_strokes(grow_mask(coverage > 0.3, 1), patch)
    color = (
        np.full(3, random.uniform(0, 0.25)) if is_drawn(random, 0.8) else sample_pen_color(random)
    )
    lay_strokes(patch, strokes, coverage * strokes, color)


def add_generated_print(random: Random, corpus: Corpus, patch: Patch) -> None:
    """Print generated words and formulas in the gaps of a real `patch`.

    Real pages have few formulas, so their look alone would otherwise imply handwriting.
    """
    page = choose_item(random, corpus.generated_pages)
    source = cut_patch(random, page, page.print_points, len(patch.image), random.uniform(0.7, 1.1))
    is_text = source.targets[..., Target.PRINT] - source.targets[..., Target.FILL] > 0.5
    words: Array = cv2.connectedComponents(grow_mask(is_text, 3).astype(np.uint8))[1]
    is_occupied = patch.targets[..., : Target.KNOWN].max(2) > 0.5
    is_occupied |= source.targets[..., Target.HANDWRITING] > 0.5
    is_text &= (np.bincount(words.ravel(), is_occupied.ravel()) == 0)[words]
    thicken_ink(random, source)
    patch.image[is_text] *= source.image[is_text]
    patch.targets[is_text] = (0, 1, 0, 1)


def add_show_through(random: Random, corpus: Corpus, patch: Patch, scale: float) -> None:
    page = choose_item(random, corpus.real_pages + corpus.generated_pages)
    reverse_side = cut_patch(random, page, page.print_points, len(patch.image), scale).image
    reverse_side = blur_image(cv2.flip(reverse_side, 1), random.uniform(0.7, 2))
    patch.image *= 1 - (1 - reverse_side) * random.uniform(0.05, 0.25)


def create_example(random: Random, corpus: Corpus, size: int) -> tuple[Array, Array]:
    """Return a uint8 RGB photo of `size` px and its float targets (see Target)."""
    scale = sample_log_uniform(random, *((0.75, 1.15) if is_drawn(random, 0.8) else (0.55, 1.7)))
    if is_drawn(random, REAL_PAGE_SHARE):
        patch = cut_real_patch(random, corpus, size, scale)
        if is_drawn(random, 0.12):
            add_generated_print(random, corpus, patch)
        overlay_probability = 0.25
    else:
        get_points = choose_item(random, GENERATED_POINT_GETTERS)
        page = choose_page(random, corpus.generated_pages, get_points)
        scale = sample_log_uniform(random, 0.7, 1.1)
        patch = cut_patch(random, page, get_points(page), size, scale)
        if is_drawn(random, 0.3):
            thicken_ink(random, patch)
        overlay_probability = 0.35
    if is_drawn(random, overlay_probability):
        add_real_handwriting(random, corpus, patch, sample_log_uniform(random, 0.45, 1.15))
    elif is_drawn(random, 0.4):
        add_neat_arithmetic(random, patch)
    if is_drawn(random, 0.15):
        add_show_through(random, corpus, patch, scale)
    return photograph_patch(random, patch.image, scale * REAL_GLYPH_HEIGHT), patch.targets

"""Lays out a page, marks it, and derives its labels."""

import cv2
import numpy as np

from ..inks import sample_pen_color
from ..pages import LIGHT_FILL_LEVEL, Label, get_darkness
from ..sampling import (
    Array,
    Random,
    apply_color,
    blur_image,
    choose_item,
    is_drawn,
    sample_log_uniform,
    sample_noise,
    sample_warp,
    warp_layer,
)
from .answer_spaces import draw_answer_cells, draw_answer_lines
from .canvas import EM, PAGE_SIZE, Box, Canvas
from .figures import (
    draw_bar_chart,
    draw_geometry,
    draw_graph,
    draw_node_diagram,
    draw_polygon,
    draw_rosette,
    draw_table,
)
from .pen import create_highlights, create_pen_coverage
from .pictures import draw_cartoons, draw_illustration, draw_photograph
from .text import (
    draw_display_formulas,
    draw_framed_paragraph,
    draw_heading,
    draw_option_panels,
    draw_paragraph,
)


def reserve_blank(canvas: Canvas, box: Box) -> None:
    canvas.blank_boxes.append(box)


BLOCK_FREQUENCIES = {
    draw_paragraph: 16,
    draw_framed_paragraph: 2,
    draw_heading: 3,
    draw_option_panels: 1,
    draw_display_formulas: 2,
    draw_node_diagram: 1,
    draw_graph: 5,
    draw_geometry: 3,
    draw_polygon: 1,
    draw_rosette: 1,
    draw_table: 2,
    draw_bar_chart: 1,
    draw_photograph: 1,
    draw_illustration: 1,
    draw_cartoons: 2,
    draw_answer_cells: 2,
    draw_answer_lines: 2,
    reserve_blank: 4,
}
BLOCKS = [block for block, frequency in BLOCK_FREQUENCIES.items() for _ in range(frequency)]
PAGE_WIDE_BLOCKS = (
    draw_photograph,
    draw_photograph,
    draw_option_panels,
    draw_polygon,
    draw_polygon,
    draw_geometry,
    draw_graph,
    draw_graph,
    draw_graph,
    draw_table,
)


def draw_blocks(canvas: Canvas) -> None:
    random = canvas.random
    top = EM * 0.5
    if is_drawn(random, 0.25):
        box = Box(EM, EM, PAGE_SIZE - EM, PAGE_SIZE * random.uniform(0.4, 0.9))
        choose_item(random, PAGE_WIDE_BLOCKS)(canvas, box)
        top = box.bottom + EM
    while top < PAGE_SIZE - 4 * EM:
        bottom = min(top + EM * random.uniform(4, 13), PAGE_SIZE - EM * 0.5)
        split = PAGE_SIZE * random.uniform(0.35, 0.65)
        for left, right in ((EM * 0.5, split - EM), (split + EM, PAGE_SIZE - EM * 0.5)):
            choose_item(random, BLOCKS)(canvas, Box(left, top, right, bottom))
        top = bottom + EM * 0.7


def degrade_print(random: Random, image: Array) -> Array:
    """Imitate a photocopy: ragged edges, spread or thinned ink, and uneven toner."""
    image = warp_layer(random, image, 3, random.uniform(0, 0.7))
    darkness = 1 - blur_image(image, random.uniform(0.4, 1.1))
    darkness = cv2.pow(np.maximum(darkness, 0), random.uniform(0.8, 1.3))
    toner = 1 + sample_noise(random, image.shape, random.uniform(2, 5)) * random.uniform(0, 0.14)
    toner += sample_noise(random, image.shape, 120) * random.uniform(0, 0.08)
    return np.asarray(np.clip(1 - darkness * toner[..., None], 0, 1))


def find_strokes(darkness: Array) -> Array:
    """Return the pixels that are at least 40% as dark as the centre of their stroke."""
    peak = cv2.dilate(darkness, np.ones((3, 3), np.uint8))
    return np.asarray(darkness > np.maximum(0.09, peak * 0.4))


def bend_page(random: Random, image: Array, labels: Array) -> tuple[Array, Array]:
    """Curve some pages as paper does, so that a line need not be straight to be print."""
    if is_drawn(random, 0.6):
        return image, labels
    x, y = sample_warp(random, len(image), 300, random.uniform(1, 7))
    return (
        cv2.remap(image, x, y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE),
        cv2.remap(labels, x, y, cv2.INTER_NEAREST, borderMode=cv2.BORDER_REPLICATE),
    )


def generate_page(random: Random) -> tuple[Array, Array]:
    """Return a uint8 RGB page on white paper, and its labels."""
    canvas = Canvas(random)
    draw_blocks(canvas)
    size = int(PAGE_SIZE * sample_log_uniform(random, 20, 36) / EM)

    def resize_layer(layer: Array) -> Array:
        return cv2.resize(layer, (size, size), interpolation=cv2.INTER_AREA)

    image = np.asarray(canvas.image) * np.float32(1 / 255)
    image = resize_layer(degrade_print(random, image) if is_drawn(random, 0.6) else image)
    is_fill = resize_layer(np.asarray(canvas.fill_mask)) > 127
    is_light_fill = is_fill & (image.mean(2) > LIGHT_FILL_LEVEL)
    labels = np.full((size, size), Label.PAPER, np.uint8)
    labels[find_strokes(get_darkness(image))] = Label.PRINT
    labels[is_fill] = Label.FILL

    if canvas.word_boxes and is_drawn(random, 0.2):
        image *= resize_layer(create_highlights(canvas))
    pen_count = choose_item(random, (0, 1, 1, 1, 2, 2))
    for pen_index in range(pen_count):
        blank_boxes = canvas.blank_boxes[pen_index::pen_count]
        answer_cells = canvas.answer_cells[pen_index::pen_count]
        coverage = resize_layer(create_pen_coverage(canvas, blank_boxes, answer_cells))
        image *= apply_color(coverage, sample_pen_color(random))
        is_stroke = find_strokes(coverage)
        labels[is_stroke & (labels == Label.PAPER)] = Label.HANDWRITING
        labels[(coverage > 0.05) & is_light_fill] = Label.HANDWRITING_ON_FILL
    return bend_page(random, cv2.convertScaleAbs(image, alpha=255), labels)

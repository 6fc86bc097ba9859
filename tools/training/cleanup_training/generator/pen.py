"""Inks a page with a pen's writing and marks, and with highlighter."""

import cv2
import numpy as np
from PIL import Image, ImageDraw

from ..inks import sample_highlighter_color
from ..sampling import (
    Array,
    Random,
    apply_color,
    blur_image,
    choose_item,
    is_drawn,
    sample_noise,
    warp_layer,
)
from .arithmetic import SUBPIXEL_BITS, write_arithmetic
from .canvas import EM, PAGE_SIZE, Box, Canvas
from .fonts import sample_font
from .marks import LONG_MARK_KINDS, SHORT_MARK_KINDS, sample_loop, sample_mark_paths
from .tracing import write_in_cells, write_traced_lines
from .words import sample_word, sample_working

PAGE_SHAPE = (PAGE_SIZE, PAGE_SIZE)


def write_lines(random: Random, draw: ImageDraw.ImageDraw, box: Box, script: str) -> None:
    """Fill `box` with handwriting whose glyphs vary in size and position."""
    script = "korean" if script == "korean" and is_drawn(random, 0.6) else "latin"
    font = sample_font(random, f"{script}_pen", EM * random.uniform(0.8, 1.7))
    baseline = box.top + font.size * 0.7
    while baseline < box.bottom + EM:
        x, y, slope = box.left + random.uniform(0, EM), baseline, random.normal(0, 0.05)
        text = sample_working(random)
        if is_drawn(random, 0.55):
            text = " ".join(sample_word(random, script) for _ in range(random.integers(1, 5)))
        for character in text:
            glyph_font = font.font_variant(size=font.size * random.uniform(0.85, 1.15))
            draw.text((x, y + random.normal(0, 2)), character, 255, glyph_font, anchor="ls")
            advance = glyph_font.getlength(character) * random.uniform(0.85, 1.15)
            x, y = x + advance, y + advance * slope
            if x > box.right:
                break
        baseline += font.size * random.uniform(1, 1.8)


def write_circled_answer(random: Random, draw: ImageDraw.ImageDraw, box: Box) -> None:
    """Write an option's number in `box`, and ring it."""
    center = box.map_points(random.uniform(0.1, 0.9, 2))
    font = sample_font(random, "latin_pen", EM * random.uniform(0.9, 1.5))
    draw.text((center[0], center[1]), choose_item(random, "1234512345ABCD"), 255, font, anchor="mm")
    letter = Box(center[0] - EM / 2, center[1] - EM / 2, center[0] + EM / 2, center[1] + EM / 2)
    draw.line(sample_loop(random, letter).ravel().tolist(), 255, int(random.integers(2, 4)))


def create_pen_coverage(canvas: Canvas, blank_boxes: list[Box], answer_cells: list[Box]) -> Array:
    """Return the coverage in [0, 1] of one pen, which writes in the boxes and marks words."""
    random = canvas.random
    writing = Image.new("L", PAGE_SHAPE)
    neat_writing = np.zeros(PAGE_SHAPE, np.uint8)
    write_in_cells(random, neat_writing, answer_cells, canvas.script)
    for box in blank_boxes:
        if is_drawn(random, 0.4):
            write_arithmetic(random, neat_writing, box)
        elif is_drawn(random, 0.55):
            write_traced_lines(random, neat_writing, box, canvas.script)
        elif is_drawn(random, 0.35):
            for _ in range(1 + int(box.size[1] / EM / 2)):
                write_circled_answer(random, ImageDraw.Draw(writing), box)
        else:
            write_lines(random, ImageDraw.Draw(writing), box, canvas.script)
    layer = warp_layer(random, np.asarray(writing), 24, random.uniform(1.2, 2.8))
    if is_drawn(random, 0.4):
        layer = np.maximum(cv2.erode(layer, np.ones((2, 2), np.uint8)), layer // 3)

    layer = np.maximum(layer, neat_writing)
    width = choose_item(random, (1, 2, 2, 3, 3, 4))
    is_even = is_drawn(random, 0.35)  # A fineliner or a stylus leaves an even line.
    kinds = SHORT_MARK_KINDS if is_even else SHORT_MARK_KINDS + LONG_MARK_KINDS
    for _ in range(min(len(canvas.word_boxes), int(random.integers(3, 16)))):
        for path in sample_mark_paths(
            random, choose_item(random, kinds), choose_item(random, canvas.word_boxes)
        ):
            cv2.polylines(
                layer,
                [(path * 2**SUBPIXEL_BITS).astype(np.int32)],
                False,
                (255,),
                width,
                cv2.LINE_AA,
                SUBPIXEL_BITS,
            )
    coverage = warp_layer(random, layer, 55, random.uniform(0.3, 2)) * np.float32(1 / 255)
    if is_even:
        return coverage
    pressure = 0.85 + sample_noise(random, PAGE_SHAPE, 30) * random.uniform(0.1, 0.22)
    pressure += sample_noise(random, PAGE_SHAPE, 3) * random.uniform(0, 0.2)
    return np.asarray(blur_image(coverage, 0.7) * np.clip(pressure, 0.3, 1))


def create_highlights(canvas: Canvas) -> Array:
    """Return the RGB transmittance of highlighter strokes along the lines of text."""
    random = canvas.random
    coverage = np.zeros(PAGE_SHAPE, np.float32)
    first_index = int(random.integers(len(canvas.word_boxes)))
    passage = canvas.word_boxes[first_index : first_index + int(random.integers(60))]
    for word in passage + [choose_item(random, canvas.word_boxes) for _ in range(12)]:
        corners = word.get_outline() + random.normal(0, 3, (5, 2))
        corners[1:3, 0] += EM * random.uniform(0.3, 3)
        cv2.fillPoly(coverage, [corners[:4].astype(np.int32)], (random.uniform(0.7, 1),))
    coverage = blur_image(warp_layer(random, coverage, 30, 2.5), 1.5)
    coverage *= np.clip(0.9 + sample_noise(random, PAGE_SHAPE, 20) * 0.12, 0, 1)
    return apply_color(coverage, sample_highlighter_color(random))

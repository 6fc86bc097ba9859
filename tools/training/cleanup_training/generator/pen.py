"""A student's marks: writing, circles, underlines, ticks, strike-outs and highlighter."""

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
from .canvas import EM, PAGE_SIZE, Box, Canvas, create_arc, resample_path, smooth_path
from .fonts import sample_font
from .words import sample_word, sample_working

PAGE_SHAPE = (PAGE_SIZE, PAGE_SIZE)
MARK_KINDS = (
    *["circle", "underline"] * 3,
    *("frame", "strike", "tick", "cross", "slash", "scribble", "flourish"),
)


def sample_loop(random: Random, box: Box) -> Array:
    """Return a freehand ring around `box`, whose ends miss each other."""
    start = random.uniform(0, 6.3)
    radii = box.size / 2 + EM * random.uniform(0.05, 0.5, 2)
    loop = create_arc(np.zeros(2), radii, start, start + random.uniform(5.6, 8))
    loop *= np.linspace(1, random.uniform(0.8, 1.25), len(loop))[:, None]
    shear = np.eye(2) + random.normal(0, 0.1, (2, 2))
    return np.asarray(loop @ shear + box.map_points((0.5, 0.5)) + random.normal(0, EM * 0.1, 2))


def sample_mark_paths(random: Random, word: Box) -> list[Array]:
    """Return the pen paths of one random mark on `word`."""
    letter = Box(word.left, word.top, word.left + EM, word.bottom)

    def jitter_points(box: Box, fractions: list[tuple[float, float]]) -> Array:
        return np.asarray(
            box.map_points(fractions) + random.normal(0, EM * 0.1, (len(fractions), 2))
        )

    match choose_item(random, MARK_KINDS):
        case "circle":
            return [sample_loop(random, choose_item(random, (word, letter)))]
        case "underline":
            span = Box(word.left, word.top, word.right + EM * random.uniform(0, 9), word.bottom)
            line = resample_path(
                smooth_path(jitter_points(span, [(0, 1.15), (0.3, 1.15), (0.7, 1.15), (1, 1.15)])),
                3,
            )
            if is_drawn(random, 0.2):
                line[:, 1] += np.sin(line[:, 0] / random.uniform(3, 8)) * random.uniform(2, 6)
            return [line]
        case "frame":
            right, bottom = (
                word.right + EM * random.uniform(0, 8),
                word.bottom + EM * random.uniform(0, 3),
            )
            frame = Box(word.left - 8, word.top - 8, right, bottom + 8)
            sides = resample_path(frame.get_outline(), EM * 0.7)
            return [smooth_path(sides + random.normal(0, 2.5, sides.shape))]
        case "strike":
            return [smooth_path(jitter_points(word, [(-0.1, 0.6), (0.5, 0.5), (1.1, 0.4)]))]
        case "tick":
            reach = random.uniform(1, 3.5)
            corners = [
                (0, 0.3),
                (0.35, 1),
                (0.45, 1),
                (reach * 0.6, 0.6 - reach / 2),
                (reach, 0.6 - reach),
            ]
            return [smooth_path(jitter_points(letter, corners))]
        case "cross":
            return [jitter_points(letter, [(-0.1, y), (1.1, 1 - y)]) for y in (-0.1, 1.1)]
        case "slash":
            reach = random.uniform(0.7, 2.5)
            return [
                smooth_path(
                    jitter_points(
                        letter,
                        [
                            (0.5 + reach * 0.7, 0.5 - reach),
                            (0.4, 0.5),
                            (0.5 - reach * 0.7, 0.5 + reach),
                        ],
                    )
                )
            ]
        case "scribble":
            return [
                jitter_points(
                    letter, [(index / 7, index % 2) for index in range(random.integers(4, 12))]
                )
            ]
        case _:
            return [
                smooth_path(letter.map_points(random.normal(0.5, 1.5, (random.integers(3, 6), 2))))
            ]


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


def create_pen_coverage(canvas: Canvas, blank_boxes: list[Box]) -> Array:
    """Return the coverage in [0, 1] of one pen, which writes in `blank_boxes` and marks words."""
    random = canvas.random
    writing = Image.new("L", PAGE_SHAPE)
    arithmetic = np.zeros(PAGE_SHAPE, np.uint8)
    for box in blank_boxes:
        if is_drawn(random, 0.6):
            write_arithmetic(random, arithmetic, box)
        elif is_drawn(random, 0.4):
            for _ in range(1 + int(box.size[1] / EM / 2)):
                write_circled_answer(random, ImageDraw.Draw(writing), box)
        else:
            write_lines(random, ImageDraw.Draw(writing), box, canvas.script)
    layer = warp_layer(random, np.asarray(writing), 24, random.uniform(1.2, 2.8))
    if is_drawn(random, 0.4):
        layer = np.maximum(cv2.erode(layer, np.ones((2, 2), np.uint8)), layer // 3)

    layer = np.maximum(layer, arithmetic)
    width = choose_item(random, (1, 2, 2, 3, 3, 4))
    for _ in range(min(len(canvas.word_boxes), int(random.integers(3, 16)))):
        for path in sample_mark_paths(random, choose_item(random, canvas.word_boxes)):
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
    if is_drawn(random, 0.4):  # A fineliner or a stylus leaves an even line.
        return coverage
    pressure = 0.85 + sample_noise(random, PAGE_SHAPE, 30) * random.uniform(0.05, 0.2)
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

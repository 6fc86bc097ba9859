"""Paragraphs, option lists and headings."""

import numpy as np
from matplotlib.font_manager import FontProperties
from matplotlib.mathtext import MathTextParser
from PIL import Image, ImageFilter

from ..inks import sample_fill_color
from ..sampling import Array, choose_item, is_drawn
from .canvas import EM, Box, Canvas, Color, create_arc, to_color
from .fonts import Font, sample_font
from .words import SYMBOLS, sample_formula, sample_number, sample_option_label, sample_word

MATH_PARSER = MathTextParser("agg")
MATH_FONTS = ("cm", "cm", "stix", "stix", "stix", "stix", "stixsans", "dejavuserif")
TOKEN_KINDS = ("word", "italic", "number", "formula", "symbol", "option", "blank", "aside")
PROSE_FREQUENCIES = (0.84, 0.03, 0.04, 0, 0.02, 0.01, 0.02, 0.04)
MATH_FREQUENCIES = (0.48, 0.02, 0.12, 0.22, 0.06, 0.02, 0.04, 0.04)
OPTION_FREQUENCIES = (0.1, 0, 0.25, 0.2, 0.25, 0.2, 0, 0)


def draw_formula(canvas: Canvas, left: float, baseline: float, size: float, color: Color) -> float:
    """Draw a random formula, and return its width."""
    font = FontProperties(size=size, math_fontfamily=choose_item(canvas.random, MATH_FONTS))
    raster = MATH_PARSER.parse(sample_formula(canvas.random), 72, font)
    glyphs = Image.fromarray(np.asarray(raster.image))
    if is_drawn(canvas.random, 0.3):  # Heavy print; not every mathtext font has a bold italic.
        glyphs = glyphs.filter(ImageFilter.BoxBlur(0.6)).point(lambda value: value * 2.2)
    canvas.image.paste(color, (int(left), int(baseline + raster.depth - glyphs.height)), glyphs)
    return glyphs.width


def draw_token(
    canvas: Canvas, kind: str, left: float, baseline: float, font: Font, color: Color
) -> float:
    """Draw one token of `kind` (see TOKEN_KINDS), and return its width."""
    random = canvas.random
    match kind:
        case "formula":
            return draw_formula(canvas, left, baseline, font.size, color)
        case "blank":
            width = random.uniform(2, 6) * EM
            canvas.draw.line((left, baseline + 6, left + width, baseline + 6), color, 2)
            canvas.blank_boxes.append(Box(left, baseline - EM, left + width, baseline))
            return width
        case "symbol":
            text, font = choose_item(random, SYMBOLS), sample_font(random, "symbols", font.size)
        case "italic":
            text, font = sample_word(random, "latin"), sample_font(random, "italic", font.size)
        case "aside":  # Print in brackets and another typeface, where an answer could stand.
            text = f"({sample_word(random, canvas.script)})"
            font = sample_font(random, canvas.script, font.size)
        case "number":
            text = sample_number(random)
        case "option":
            text = sample_option_label(random)
        case _:
            text = sample_word(random, canvas.script)
    canvas.draw.text((left, baseline), text, color, font, anchor="ls")
    return font.getlength(text)


def draw_paragraph(canvas: Canvas, box: Box, color: Color | None = None) -> None:
    random = canvas.random
    font = canvas.font
    if canvas.script == "latin" and is_drawn(random, 0.4):
        font = sample_font(random, "italic", EM * random.uniform(0.9, 1.3))
    elif is_drawn(random, 0.3):
        font = sample_font(random, canvas.script, EM * random.uniform(0.75, 1.2))
    frequencies = choose_item(
        random, (*[PROSE_FREQUENCIES, MATH_FREQUENCIES] * 2, OPTION_FREQUENCIES)
    )
    line_height = font.size * random.uniform(
        *((1.1, 1.9) if frequencies is PROSE_FREQUENCIES else (1.7, 2.6))
    )
    gap = font.size * (random.uniform(0.4, 2.5) if frequencies is OPTION_FREQUENCIES else 0.3)
    if frequencies is PROSE_FREQUENCIES and canvas.script in ("chinese", "japanese"):
        gap = choose_item(random, (0, gap))
    # Underlined print resembles an answer on a blank, and the question often depends on it.
    underline_probability = choose_item(random, (0.02, 0.02, 0.25))
    color = color or canvas.sample_ink(0.1)
    for baseline in np.arange(box.top + font.size * 1.1, box.bottom, line_height).tolist():
        left = box.left
        if is_drawn(random, 0.12):
            canvas.blank_boxes.append(Box(left, baseline - EM * 0.85, box.right, baseline - 10))
            continue
        while left < box.right - 2.5 * EM:
            kind = str(random.choice(TOKEN_KINDS, p=frequencies))
            token_color = canvas.accent if is_drawn(random, 0.02) else color
            width = draw_token(canvas, kind, left, baseline, font, token_color)
            canvas.word_boxes.append(
                Box(left, baseline - font.size * 0.85, left + width, baseline + 5)
            )
            is_underlined = is_drawn(random, underline_probability)
            if is_underlined:
                y, overhang = baseline + random.uniform(4, 12), choose_item(random, (0, 0, gap))
                canvas.draw.line(
                    (left - overhang, y, left + width + overhang, y),
                    color,
                    canvas.sample_line_width(),
                )
            if is_drawn(random, 0.015):
                frame = Box(left - 4, baseline - font.size, left + width + 4, baseline + 10)
                canvas.draw_path(frame.get_outline(), canvas.sample_ink(0.3), 2)
            if is_underlined and is_drawn(random, 0.3):
                full_stop = "。" if canvas.script in ("chinese", "japanese") else "."
                canvas.draw.text((left + width, baseline), full_stop, color, font, anchor="ls")
                break
            left += width + gap
            if is_drawn(random, 0.025) and left < box.right - 3 * EM:
                canvas.blank_boxes.append(Box(left + EM, baseline - EM, left + 3 * EM, baseline))
                break


def create_rounded_outline(box: Box, radius: float) -> Array:
    inner = Box(box.left + radius, box.top + radius, box.right - radius, box.bottom - radius)
    corners = [
        create_arc(corner, radius, (index + 2) * np.pi / 2, (index + 3) * np.pi / 2)
        for index, corner in enumerate(inner.get_outline()[:4])
    ]
    return np.vstack([*corners, corners[0][:1]])


def fill_panel(canvas: Canvas, outline: Array, fill: Array) -> Color:
    """Fill `outline`, and return a text colour that is legible on it."""
    canvas.fill_polygon(outline, to_color(fill))
    return (255, 255, 255) if fill.mean() < 0.5 else canvas.ink


def draw_framed_paragraph(canvas: Canvas, box: Box) -> None:
    random = canvas.random
    outline = create_rounded_outline(box, choose_item(random, (0, 0, 0.3, 0.7)) * EM)
    is_filled = is_drawn(random, 0.4)
    color = canvas.ink
    if is_filled:
        color = fill_panel(
            canvas, outline, 1 - (1 - sample_fill_color(random)) * random.uniform(0.3, 0.7)
        )
    if not is_filled or is_drawn(random, 0.5):
        canvas.draw_path(
            outline, canvas.sample_ink(0.45), canvas.sample_line_width(), is_drawn(random, 0.15)
        )
    draw_paragraph(canvas, Box(box.left + 20, box.top + 12, box.right - EM, box.bottom - 12), color)


def draw_heading(canvas: Canvas, box: Box) -> None:
    """Draw large text, plain or on badges, above a paragraph."""
    random = canvas.random
    font = sample_font(random, canvas.script, EM * random.uniform(0.9, 2.3))
    left = box.left
    if is_drawn(random, 0.5):
        rule = box.map_points([(0, 0), (1, 0)]) + np.array([0, font.size * 1.5])
        canvas.draw_path(rule, canvas.sample_ink(0.7), int(random.integers(2, 8)))
    for _ in range(random.integers(1, 4)):
        text = (
            sample_word(random, canvas.script)
            if is_drawn(random, 0.4)
            else f"{random.integers(50):02}"
        )
        badge = Box(
            left, box.top, left + font.getlength(text) + EM * 0.8, box.top + font.size * 1.4
        )
        color = canvas.sample_ink(0.65)
        if is_drawn(random, 0.4):
            outline = create_rounded_outline(badge, badge.size.min() * random.uniform(0, 0.5))
            color = fill_panel(canvas, outline, sample_fill_color(random))
        canvas.draw_label(badge.map_points((0.5, 0.5)), text, font, color)
        left = badge.right + 8
    draw_paragraph(canvas, Box(box.left, box.top + font.size * 1.6, box.right, box.bottom))


def draw_option_panels(canvas: Canvas, box: Box) -> None:
    """Draw the wide, pale and mostly empty buttons of a quiz screenshot."""
    random = canvas.random
    fill = 1 - (1 - sample_fill_color(random)) * 0.15 - random.uniform(0.04, 0.12)
    height, radius = EM * random.uniform(1.8, 3.2), EM * random.uniform(0, 0.8)
    for top in np.arange(box.top, box.bottom - height, height + EM * 0.5).tolist():
        outline = create_rounded_outline(Box(box.left, top, box.right, top + height), radius)
        color = fill_panel(canvas, outline, fill)
        draw_token(canvas, "word", box.left + EM, top + height / 2 + EM * 0.3, canvas.font, color)


def draw_display_formulas(canvas: Canvas, box: Box) -> None:
    """Draw formulas that stand alone, as a student's working does."""
    random = canvas.random
    for baseline in np.arange(box.top + 2 * EM, box.bottom - EM, 2.6 * EM).tolist():
        left = box.left + random.uniform(0, 2) * EM
        width = draw_formula(canvas, left, baseline, EM * random.uniform(0.9, 1.4), canvas.ink)
        canvas.blank_boxes.append(Box(left + width, baseline - EM, box.right, baseline - EM / 2))

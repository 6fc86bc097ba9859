"""Printed cells and rules that a student writes in."""

import numpy as np

from ..sampling import choose_item, is_drawn
from .canvas import EM, Box, Canvas, create_arc
from .words import sample_word


def draw_answer_cells(canvas: Canvas, box: Box) -> None:
    """Draw rows of captioned squares or circles, some with the cross of a character grid."""
    random = canvas.random
    side, width = EM * random.uniform(1.2, 2.6), canvas.sample_line_width()
    shape = choose_item(random, ("square", "grid", "grid", "circle"))
    color, font = canvas.sample_ink(), canvas.font.font_variant(size=EM * 0.75)
    for top in np.arange(box.top + EM, box.bottom - side, side + EM * 1.4).tolist():
        left = box.left
        while left < box.right - side:
            cell = Box(left, top, left + side, top + side)
            circle = create_arc(cell.map_points((0.5, 0.5)), side / 2)
            canvas.draw_path(circle if shape == "circle" else cell.get_outline(), color, width)
            if shape == "grid":
                for ends in ([(0, 0.5), (1, 0.5)], [(0.5, 0), (0.5, 1)]):
                    canvas.draw_path(cell.map_points(ends), color, 2, is_dashed=True)
            caption = sample_word(random, "latin")[:3]
            canvas.draw_label(np.array([left + side / 2, top - EM / 2]), caption, font, canvas.ink)
            if is_drawn(random, 0.15):
                example = sample_word(random, canvas.script)[0]
                canvas.draw_label(cell.map_points((0.5, 0.5)), example, canvas.font, canvas.ink)
            else:
                canvas.answer_cells.append(cell)
            left += side * choose_item(random, (1, 1, 1.6))


def draw_answer_lines(canvas: Canvas, box: Box) -> None:
    """Draw single rules, or the staves of four on which letters are practised."""
    random = canvas.random
    offsets = choose_item(random, ((0,), (0,), (-0.8, -0.4, 0, 0.4)))
    color, is_dashed = canvas.sample_ink(), is_drawn(random, 0.2)
    spacing = EM * random.uniform(1.9, 2.6)
    for baseline in np.arange(box.top + EM * 1.2, box.bottom, spacing).tolist():
        for y in baseline + np.array(offsets) * EM:
            canvas.draw_path(np.array([(box.left, y), (box.right, y)]), color, 2, is_dashed)
        canvas.blank_boxes.append(Box(box.left, baseline - EM, box.right, baseline - EM / 2))

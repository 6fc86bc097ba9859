"""Graphs, geometry, tables and charts."""

from collections.abc import Callable
from itertools import pairwise, product

import numpy as np
from PIL import Image, ImageDraw

from ..inks import sample_accent_color, sample_fill_color
from ..sampling import Array, choose_item, is_drawn
from .canvas import EM, PAGE_SIZE, Box, Canvas, create_arc, smooth_path, to_color
from .fonts import sample_font
from .text import fill_panel
from .words import sample_number, sample_word

CURVES: tuple[Callable[[Array], Array], ...] = (
    np.sin,
    np.square,
    np.tanh,
    np.exp,
    np.abs,
    np.positive,
    np.positive,
    np.square,
    lambda x: 3 * np.exp(-np.square(x)),
    lambda x: np.logaddexp(0, x) * (1 - np.tanh(x - 2)),
    lambda x: x**3 - 2 * x,
)


def draw_arrow(canvas: Canvas, line: Array) -> None:
    canvas.draw_path(line, canvas.ink, canvas.sample_line_width())
    direction = (line[1] - line[0]) / np.linalg.norm(line[1] - line[0])
    normal = direction[::-1] * (1, -1) * 7
    head = np.array([line[1], line[1] - direction * 22 + normal, line[1] - direction * 22 - normal])
    canvas.draw.polygon(head.ravel().tolist(), canvas.ink)


def draw_points(canvas: Canvas, points: Array) -> None:
    font = sample_font(canvas.random, "italic", EM * canvas.random.uniform(0.6, 1))
    for point in points:
        if is_drawn(canvas.random, 0.4):
            canvas.draw.circle(point.tolist(), canvas.random.uniform(4, 8), canvas.ink)
        offset = canvas.random.choice([-1, 1], 2) * EM * 0.45
        canvas.draw_label(
            point + offset, choose_item(canvas.random, "ABCDEOPQxyab123"), font, canvas.ink
        )


def draw_grid(canvas: Canvas, box: Box) -> None:
    random = canvas.random
    color = to_color(1 - (1 - np.array(canvas.sample_ink(0.3)) / 255) * random.uniform(0.4, 1))
    spacing, is_dashed = EM * random.uniform(0.5, 2), is_drawn(random, 0.3)
    for x in np.arange(box.left, box.right, spacing):
        canvas.draw_path(np.array([(x, box.top), (x, box.bottom)]), color, 2, is_dashed)
    for y in np.arange(box.top, box.bottom, spacing):
        canvas.draw_path(np.array([(box.left, y), (box.right, y)]), color, 2, is_dashed)


def shade_polygon(canvas: Canvas, points: Array) -> None:
    """Fill `points` with a flat colour or with hatching."""
    random = canvas.random
    if is_drawn(random, 0.8):
        canvas.fill_polygon(points, to_color(sample_fill_color(random)))
        return
    mask = Image.new("L", canvas.image.size)
    ImageDraw.Draw(mask).polygon(points.ravel().tolist(), 255)
    axis = np.arange(PAGE_SIZE)
    stripes = (axis + axis[:, None] * random.choice([-1, 1])) % random.integers(9, 22) < 3
    canvas.image.paste(canvas.ink, mask=Image.fromarray(np.asarray(mask) * stripes))


def draw_graph(canvas: Canvas, box: Box) -> None:
    random = canvas.random
    if is_drawn(random, 0.25):
        draw_grid(canvas, box)
    origin_x, origin_y = random.uniform(0.1, 0.6), random.uniform(0.4, 0.9)
    for _ in range(random.integers(1, 4)):
        x = np.linspace(0.03, 0.97, 200)
        y = choose_item(random, CURVES)((x - random.uniform(0.3, 0.7)) * random.uniform(2, 10))
        y = random.uniform(0.2, 0.8) + y * random.choice([-1, 1]) * random.uniform(0.08, 0.3)
        curve = box.map_points(np.column_stack([x, y])[(y > 0) & (y < 1)])
        if len(curve) < 10:
            continue
        if is_drawn(random, 0.12):
            shade_polygon(canvas, curve)
        color = to_color(sample_accent_color(random)) if is_drawn(random, 0.55) else canvas.ink
        canvas.draw_path(curve, color, int(random.integers(2, 7)), is_drawn(random, 0.12))
        draw_points(canvas, random.choice(curve, random.integers(3)))
    draw_arrow(canvas, box.map_points([(0, origin_y), (1, origin_y)]))
    draw_arrow(canvas, box.map_points([(origin_x, 1), (origin_x, 0)]))
    if is_drawn(random, 0.5):
        draw_ticks(canvas, box, origin_y)


def draw_ticks(canvas: Canvas, box: Box, origin_y: float) -> None:
    font = canvas.font.font_variant(size=EM * 0.6)
    for index, tick in enumerate(
        box.map_points([(x, origin_y) for x in np.arange(0.1, 0.9, 0.15)])
    ):
        canvas.draw_path(np.array([tick, tick - (0, 10)]), canvas.ink, 2)
        canvas.draw_label(tick + np.array([0, EM * 0.5]), str(index - 2), font, canvas.ink)


def draw_geometry(canvas: Canvas, box: Box) -> None:
    random = canvas.random
    center, radius = box.map_points((0.5, 0.5)), float(box.size.min() * 0.46)
    circle = create_arc(center, radius * np.array([1, choose_item(random, (1, 1, 1, 0.5))]))
    vertices = circle[np.sort(random.choice(79, random.integers(3, 7), replace=False))]
    square = center + radius * np.array([(-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1)])
    sector = np.vstack([center, circle[random.integers(30) : random.integers(35, 70)], center])
    width = canvas.sample_line_width()
    for outline in (square, circle, np.vstack([vertices, vertices[:1]]), sector):
        if is_drawn(random, 0.4):
            continue
        if is_drawn(random, 0.4):
            shade_polygon(canvas, outline)
        else:
            canvas.draw.polygon(outline.ravel().tolist(), "white")
            ImageDraw.Draw(canvas.fill_mask).polygon(outline.ravel().tolist(), 0)
        canvas.draw_path(outline, canvas.ink, width)
    for _ in range(random.integers(1, 5)):
        chord = random.choice(vertices, 2, replace=False)
        canvas.draw_path(chord, canvas.sample_ink(), width, is_drawn(random, 0.35))
    start = random.uniform(0, 6)
    canvas.draw_path(create_arc(vertices[0], EM * 0.7, start, start + 1.3), canvas.ink, 2)
    draw_points(canvas, vertices)


def draw_table(canvas: Canvas, box: Box) -> None:
    random = canvas.random
    columns = np.linspace(box.left, box.right, int(box.size[0] / EM / random.uniform(2.5, 5)) + 2)
    rows = np.linspace(box.top, box.bottom, int(box.size[1] / EM / random.uniform(1.8, 3)) + 2)
    header_fill = sample_fill_color(random) if is_drawn(random, 0.55) else None
    rule_color, width = canvas.sample_ink(0.25), canvas.sample_line_width()
    font = canvas.font.font_variant(size=EM * 0.8)
    for (top, bottom), (left, right) in product(pairwise(rows), pairwise(columns)):
        cell, color = Box(left, top, right, bottom), canvas.ink
        if header_fill is not None and top == box.top:
            color = fill_panel(canvas, cell.get_outline(), header_fill)
        canvas.draw_path(cell.get_outline(), rule_color, width)
        if is_drawn(random, 0.2):
            canvas.blank_boxes.append(Box(left + 10, top + 10, right, bottom))
            continue
        text = (
            sample_number(random)
            if is_drawn(random, 0.7)
            else sample_word(random, canvas.script)[:3]
        )
        canvas.draw_label(cell.map_points((0.5, 0.5)), text, font, color)


def draw_bar_chart(canvas: Canvas, box: Box) -> None:
    random = canvas.random
    if is_drawn(random, 0.4):
        draw_grid(canvas, box)
    for left, right in pairwise(np.linspace(box.left + 15, box.right, random.integers(4, 9))):
        top = box.top + box.size[1] * random.uniform(0.1, 0.8)
        outline = Box(left, top, left + (right - left) * 0.7, box.bottom).get_outline()
        shade_polygon(canvas, outline)
        canvas.draw_path(outline, canvas.ink, 2)
    draw_arrow(canvas, box.map_points([(0, 1), (1, 1)]))
    draw_arrow(canvas, box.map_points([(0, 1), (0, 0)]))


def draw_node_diagram(canvas: Canvas, box: Box) -> None:
    """Draw circled numbers joined by lines, which resemble a student's circled answers."""
    random = canvas.random
    centers = box.map_points(random.uniform(0.1, 0.9, (random.integers(3, 9), 2)))
    color, width = canvas.sample_ink(0.25), canvas.sample_line_width()
    font = canvas.font.font_variant(size=EM * random.uniform(0.65, 1))
    for edge in pairwise(centers):
        canvas.draw_path(np.array(edge), color, width, is_drawn(random, 0.4))
    radius = font.size * random.uniform(0.7, 1.1)
    for center in centers:
        canvas.draw.circle(center.tolist(), radius, "white", color, width)
        canvas.draw_label(center, str(random.integers(30)), font, canvas.ink)


def draw_polygon(canvas: Canvas, box: Box) -> None:
    """Draw a labelled triangle or quadrilateral, whose long diagonals resemble a marker's slash."""
    random = canvas.random
    corners = random.permutation([(0.15, 0.15), (0.85, 0.15), (0.85, 0.85), (0.15, 0.85)])
    vertices = box.map_points(corners[: random.integers(3, 5)] + random.uniform(-0.1, 0.1, 2))
    vertices += random.normal(0, EM * 0.4, vertices.shape)
    color, width = canvas.sample_ink(), canvas.sample_line_width()
    canvas.draw_path(np.vstack([vertices, vertices[:1]]), color, width)
    foot = vertices[1] + (vertices[2] - vertices[1]) * random.uniform(0.2, 0.8)
    canvas.draw_path(np.array([vertices[0], foot]), color, width, is_drawn(random, 0.5))
    draw_points(canvas, vertices)
    canvas.blank_boxes.append(Box(foot[0], foot[1], foot[0] + 3 * EM, foot[1] + EM))


def draw_rosette(canvas: Canvas, box: Box) -> None:
    """Draw a lobed outline with curved arrows, as puzzles and speech bubbles have."""
    random = canvas.random
    center, radius = box.map_points((0.5, 0.5)), box.size / 2 * 0.85
    lobes = np.abs(np.sin(np.linspace(0, np.pi * random.integers(3, 10), 80)))
    depth = random.uniform(0.1, 0.7)
    color, width = canvas.sample_ink(0.3), canvas.sample_line_width()
    outline = create_arc(center, radius * (1 - depth + depth * lobes[:, None]))
    canvas.draw_path(smooth_path(outline), color, width)
    canvas.draw_label(center, sample_number(random), canvas.font, canvas.ink)
    start = random.uniform(0, 6)
    arc = create_arc(center, radius * 1.12, start, start + random.uniform(0.5, 1.5))
    canvas.draw_path(arc, canvas.ink, width)
    draw_arrow(canvas, arc[-2:])

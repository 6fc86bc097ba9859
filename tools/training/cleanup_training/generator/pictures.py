"""Stand-ins for printed photographs and illustrations."""

import cv2
import numpy as np
from PIL import Image

from ..inks import sample_fill_color
from ..sampling import Array, Random, blur_image, is_drawn, sample_log_uniform, sample_noise
from .canvas import EM, Box, Canvas, smooth_path, to_color


def sample_blob(random: Random, center: Array, radius: float) -> Array:
    """Return a smooth closed outline."""
    angles = np.linspace(0, 2 * np.pi, random.integers(4, 12), endpoint=False)
    radii = radius * random.uniform(0.4, 1.2, (len(angles), 1)) * random.uniform(0.4, 1, 2)
    points = center + np.column_stack([np.cos(angles), np.sin(angles)]) * radii
    return smooth_path(np.vstack([points, points[:1]]))


def draw_photograph(canvas: Canvas, box: Box) -> None:
    """Draw a dead-leaves image, whose statistics resemble those of natural photographs."""
    random = canvas.random
    width, height = (int(side) for side in box.size)
    palette = random.uniform(0.1, 0.85, (5, 1)) + random.normal(0, 0.14, (5, 3))
    photo = np.full((height, width, 3), palette[0], np.float32)
    for layer_radius in (width / 2, width / 8, width / 30):
        for _ in range(random.integers(4, int(3 * width / layer_radius) + 5)):
            center = random.random(2) * box.size
            outline = sample_blob(random, center, layer_radius * random.uniform(0.3, 1))
            color = (random.choice(palette) * random.uniform(0.6, 1.25)).tolist()
            cv2.fillPoly(photo, [outline.astype(np.int32)], color)
            if is_drawn(random, 0.3):
                cv2.polylines(photo, [(outline[:40] * 1.3).astype(np.int32)], False, color, 3)
        photo = blur_image(photo, sample_log_uniform(random, 0.5, 1 + layer_radius / 12))
    # Fur, grass and foliage: many short strokes that must not be mistaken for handwriting.
    directions = sample_noise(random, photo.shape, 250) * 2
    for x, y in (
        random.random((random.integers(width * height // 150), 2)) * (width, height)
    ).astype(int):
        angle = directions[y, x] + random.normal(0, 0.3)
        end = (x, y) + np.array([np.cos(angle), np.sin(angle)]) * random.uniform(5, 50)
        color = (photo[y, x] * random.uniform(0.65, 1.35)).tolist()
        cv2.line(photo, (x, y), end.astype(int).tolist(), color, int(random.integers(1, 5)))
    texture = np.clip(sample_noise(random, photo.shape, 150) + 0.3, 0, 1)
    for cell_size in (4, 10, 30, 90):
        photo *= (
            1 + sample_noise(random, photo.shape, cell_size) * texture * random.uniform(0, 0.25)
        )[..., None]
    image = Image.fromarray((np.clip(photo, 0, 0.93) * 255).astype(np.uint8))
    canvas.fill_polygon(box.get_outline(), canvas.ink)
    image = image.convert("L") if is_drawn(random, 0.35) else image
    canvas.image.paste(image, (int(box.left), int(box.top)))


def draw_illustration(canvas: Canvas, box: Box) -> None:
    """Draw overlapping outlined shapes, like clip art."""
    random = canvas.random
    color, width = canvas.sample_ink(0.25), canvas.sample_line_width()
    center, radius = box.map_points((0.5, 0.5)), min(box.size.min() / 2, 4 * EM)
    fill_probability = random.uniform(0.2, 1)
    for index in range(random.integers(5, 18)):
        outline = sample_blob(
            random, center + random.normal(0, radius * 0.3, 2), radius / (1 + index / 4)
        )
        if is_drawn(random, fill_probability):
            canvas.fill_polygon(outline, to_color(sample_fill_color(random)))
        canvas.draw_path(outline, color, width)

"""Stand-ins for printed photographs and illustrations."""

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from ..inks import sample_fill_color
from ..sampling import (
    Array,
    Random,
    blur_image,
    choose_item,
    is_drawn,
    sample_log_uniform,
    sample_noise,
)
from .canvas import EM, Box, Canvas, smooth_path, to_color
from .fonts import find_font_paths, sample_font

# Plants, food, animals, people and vehicles.
PICTOGRAPH_CODES = (
    *range(0x1F330, 0x1F394),
    *range(0x1F400, 0x1F43F),
    *range(0x1F466, 0x1F488),
    *range(0x1F680, 0x1F6A5),
)
EMOJI_BITMAP_SIZE = 109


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


def draw_emoji(canvas: Canvas, center: Array, character: str, size: int) -> None:
    font = ImageFont.truetype(find_font_paths("NotoColorEmoji.ttf")[0], EMOJI_BITMAP_SIZE)
    emoji = Image.new("RGBA", (136, 128), (255, 255, 255, 0))
    ImageDraw.Draw(emoji).text((0, 0), character, font=font, embedded_color=True)
    emoji = emoji.resize((size, size), Image.Resampling.BICUBIC)
    corner = (int(center[0] - size / 2), int(center[1] - size / 2))
    canvas.image.paste(emoji.convert("RGB").point(lambda value: value * 0.88), corner, emoji)
    canvas.fill_mask.paste(255, corner, emoji.getchannel("A"))


def draw_cartoons(canvas: Canvas, box: Box) -> None:
    """Draw rows of pictographs, whose curved outlines resemble doodles."""
    random = canvas.random
    size = min(EM * sample_log_uniform(random, 1.5, 8), float(box.size.min()) - 1)
    font, color = sample_font(random, "pictographs", size), canvas.sample_ink()
    is_colored = is_drawn(random, 0.25)
    for top in np.arange(box.top, box.bottom - size, size * 1.2):
        for left in np.arange(box.left, box.right - size, size * random.uniform(1.1, 2)):
            center = np.array([left, top]) + size / 2
            character = chr(choose_item(random, PICTOGRAPH_CODES))
            if is_colored:
                draw_emoji(canvas, center, character, int(size))
            else:
                canvas.draw_label(center, character, font, color)

"""Simulates a phone photo of a clean patch."""

import cv2
import numpy as np

from .paper import create_lighting
from .sampling import Array, Random, blur_image, is_drawn, sample_log_uniform


def compress_jpeg(image: Array, quality: int) -> Array:
    encoded = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, quality])[1]
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR))


def photograph_patch(random: Random, image: Array, glyph_height: float) -> Array:
    """Return float RGB `image` as uint8 under random lighting, focus, noise and compression."""
    size = len(image)
    if is_drawn(random, 0.7):
        contrast = random.uniform(0.35 if is_drawn(random, 0.2) else 0.7, 1)
        image = (image * contrast + (1 - contrast)) * create_lighting(random, size)
        if is_drawn(random, 0.65):
            image = blur_image(image, random.uniform(0.3, 0.4 + glyph_height / 30))
        noise = random.standard_normal((size, size), np.float32) * random.uniform(0, 0.018)
        image += cv2.merge([noise] * 3)
    if is_drawn(random, 0.25):
        softened = blur_image(image, random.uniform(0.8, 2))
        image = image + (image - softened) * sample_log_uniform(random, 0.3, 1.5)
    photo = cv2.convertScaleAbs(np.maximum(image, 0), alpha=255)
    if is_drawn(random, 0.35):
        gray = cv2.cvtColor(cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)
        saturation = max(0, random.uniform(-0.4, 1))
        photo = cv2.addWeighted(photo, saturation, gray, 1 - saturation, 0)
    return compress_jpeg(photo, int(random.integers(45, 96))) if is_drawn(random, 0.6) else photo

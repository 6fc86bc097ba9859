"""Paper and lighting defects. Each function returns a brightness factor per pixel."""

import cv2
import numpy as np

from .sampling import (
    Array,
    Random,
    apply_color,
    blur_image,
    is_drawn,
    sample_log_uniform,
    sample_noise,
)


def sample_edge_distance(random: Random, size: int, waviness: float) -> Array:
    """Return the signed distance in px to a random line that crosses the patch."""
    angle = random.uniform(0, 2 * np.pi)
    if is_drawn(random, 0.4):
        angle = random.integers(4) * np.pi / 2 + random.normal(0, 0.05)
    axis = np.arange(size, dtype=np.float32) - size / 2
    distance = axis * float(np.cos(angle)) + axis[:, None] * float(np.sin(angle))
    offset = random.uniform(-0.4, 0.4) * size
    return distance + offset + sample_noise(random, (size, size), 130) * waviness


def create_shadow(random: Random, size: int) -> Array:
    distance = sample_edge_distance(random, size, random.uniform(0, 45))
    if is_drawn(random, 0.3):
        distance = np.minimum(distance, sample_edge_distance(random, size, random.uniform(0, 20)))
    elif is_drawn(random, 0.3):
        distance = random.uniform(15, 90) - np.abs(distance)
    coverage = 0.5 + 0.5 * np.tanh(distance / sample_log_uniform(random, 2, 50))
    color = random.uniform(0.25, 0.85) * random.uniform(0.86, 1.14, 3)
    return apply_color(coverage, color)


def create_crease(random: Random, size: int) -> Array:
    distance = sample_edge_distance(random, size, sample_log_uniform(random, 0.1, 7))
    if is_drawn(random, 0.5):
        distance += sample_noise(random, (size, size), 9) * random.uniform(0, 0.8)
    width = sample_log_uniform(random, 0.7, 4)
    valley = np.exp(-np.minimum(np.square(distance / width), 20))
    slope = np.tanh(distance / width) * np.exp(-np.abs(distance) / random.uniform(8, 80))
    strength = 1 + sample_noise(random, (size, size), 50) * random.uniform(0, 0.5)
    depth = valley * random.uniform(-0.08, 0.36) + slope * random.uniform(0.01, 0.14)
    return np.asarray(1 - depth * strength)


def create_wrinkles(random: Random, size: int) -> Array:
    """Shade a crumpled height field, whose ridges are the zero crossings of smooth noise."""
    height = np.zeros((size, size), np.float32)
    cell_size = random.uniform(40, 150)
    for divisor in (1, 1.5, 2.5, 5):
        ridges = np.abs(sample_noise(random, (size, size), cell_size / divisor))
        height += ridges * float(random.choice([-1, 1]) / divisor**1.2)
    light = cv2.Sobel(height, cv2.CV_32F, *((1, 0) if is_drawn(random, 0.5) else (0, 1)))
    light = blur_image(light, random.uniform(0.5, 1.8))
    return np.asarray(
        np.clip(0.92 + light * (random.uniform(0.025, 0.12) / float(light.std())), 0.45, 1.1)
    )


def create_dents(random: Random, size: int) -> Array:
    """Return the short, soft, dark dashes that deep wrinkles leave."""
    dents = np.zeros((size, size), np.float32)
    for _ in range(random.integers(2, size // 12)):
        steps = random.normal(0, 3, (4, 2)) + random.normal(0, (6, 3))
        path = (random.random(2) * size + steps.cumsum(0)).astype(np.int32)
        cv2.polylines(
            dents, [path], False, (random.uniform(0.1, 0.45),), int(random.integers(1, 5))
        )
    return np.asarray(1 - blur_image(dents, random.uniform(1.2, 3)))


def create_stain(random: Random, size: int) -> Array:
    field = sample_noise(random, (size, size), random.uniform(40, 160)) - random.uniform(0.3, 1.2)
    field += sample_noise(random, (size, size), random.uniform(3, 12)) * random.uniform(0, 0.15)
    rim = np.exp(-np.minimum(np.square(field / random.uniform(0.03, 0.2)), 20))
    coverage = np.clip(field * 12, 0, 1) * random.uniform(0.1, 0.7) + rim * random.uniform(0, 0.5)
    brightness = random.uniform(0.6, 0.9)
    tint = random.uniform(0, 0.15)
    return apply_color(coverage, (brightness + tint / 2, brightness, brightness - tint))


def create_lighting(random: Random, size: int) -> Array:
    """Return the RGB factor of tinted, uneven light on paper with random defects."""
    gray = 1 + sample_noise(random, (size, size), 300) * random.uniform(0, 0.07)
    for _ in range(random.choice([0, 1, 2], p=[0.62, 0.3, 0.08])):
        gray *= create_crease(random, size)
    if is_drawn(random, 0.12):
        gray *= create_wrinkles(random, size)
        if is_drawn(random, 0.6):
            gray *= create_dents(random, size)
    if is_drawn(random, 0.3):
        gray *= (
            1 + sample_noise(random, (size, size), random.uniform(2, 6)) * 0.025 * random.random()
        )
    tint = random.uniform(0.45, 0.98) * (1 - random.random(3) * random.uniform(0, 0.25))
    lighting = cv2.merge([gray * float(channel) for channel in tint])
    if is_drawn(random, 0.3):
        lighting *= create_shadow(random, size)
    if is_drawn(random, 0.08):
        lighting *= create_stain(random, size)
    return lighting

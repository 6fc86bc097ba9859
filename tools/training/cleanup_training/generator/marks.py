"""The pen paths of marks on and beside a word: circles, underlines, ticks and scores."""

import numpy as np

from ..sampling import Array, Random, choose_item, is_drawn
from .arithmetic import lay_out_text
from .canvas import EM, Box, create_arc, resample_path, smooth_path

SHORT_MARK_KINDS = (
    *["circle", "underline"] * 3,
    "frame",
    "strike",
    "tick",
    "cross",
    "scribble",
    *["margin_cross"] * 2,
    "circled_digit",
)
# Only varying pressure tells these from a printed curve, so an even pen never draws them.
LONG_MARK_KINDS = ("slash", "flourish", "link", "link", "score")


def sample_loop(random: Random, box: Box) -> Array:
    """Return a freehand ring around `box`, whose ends miss each other."""
    start = random.uniform(0, 6.3)
    radii = box.size / 2 + EM * random.uniform(0.05, 0.5, 2)
    loop = create_arc(np.zeros(2), radii, start, start + random.uniform(5.6, 8))
    loop *= np.linspace(1, random.uniform(0.8, 1.25), len(loop))[:, None]
    shear = np.eye(2) + random.normal(0, 0.1, (2, 2))
    return np.asarray(loop @ shear + box.map_points((0.5, 0.5)) + random.normal(0, EM * 0.1, 2))


def sample_mark_paths(random: Random, kind: str, word: Box) -> list[Array]:
    """Return the pen paths of a mark of `kind` on `word`."""
    letter = Box(word.left, word.top, word.left + EM, word.bottom)
    margin = word.map_points((1, 0.5)) + EM * random.normal((2, 0), 1)

    def jitter_points(box: Box, fractions: list[tuple[float, float]]) -> Array:
        return np.asarray(
            box.map_points(fractions) + random.normal(0, EM * 0.1, (len(fractions), 2))
        )

    match kind:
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
        case "margin_cross":
            reach = EM * random.uniform(0.5, 1.5)
            return [
                smooth_path(margin + reach * random.normal([(-1, -y), (0, 0), (1, y)], 0.05))
                for y in (-1, 1)
            ]
        case "circled_digit":
            digit = lay_out_text(random, choose_item(random, "12345"), 0.05)
            ring = sample_loop(random, Box(*(margin - EM / 2), *(margin + EM / 2)))
            return [ring, *(margin + np.add(part, (-0.35, 0.5)) * EM * 0.8 for part in digit)]
        case "score":
            height = EM * random.uniform(1.5, 4)
            return [
                margin + part * height
                for part in lay_out_text(random, str(random.integers(20)), 0.07)
            ]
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
        case "link":  # A freehand line that joins two items of a matching question.
            start = word.map_points((0.5, 1.2))
            ends = np.array([start, start + random.normal(0, 6 * EM, 2)])
            line = resample_path(ends, EM * random.uniform(0.6, 2))
            return [smooth_path(line + random.normal(0, 1.8, line.shape).cumsum(0))]
        case _:
            return [
                smooth_path(letter.map_points(random.normal(0.5, 1.5, (random.integers(3, 6), 2))))
            ]

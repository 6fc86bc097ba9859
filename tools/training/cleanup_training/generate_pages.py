"""Writes generated pages in the format of the real ones: <id>.jpg and <id>.labels.png."""

import argparse
from pathlib import Path

import cv2
import numpy as np

from .generator.page import generate_page


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--count", type=int, default=1000)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for index in range(arguments.count):
        image, labels = generate_page(np.random.default_rng((arguments.seed, index)))
        stem = arguments.output_directory / f"{arguments.seed}_{index:05}"
        cv2.imwrite(f"{stem}.labels.png", labels)
        cv2.imwrite(f"{stem}.jpg", cv2.cvtColor(image, cv2.COLOR_RGB2BGR))


if __name__ == "__main__":
    main()

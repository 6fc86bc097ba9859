"""Trains the glyph size network from scratch, which takes a few minutes."""

import argparse
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch.nn import functional

from .camera import photograph_patch
from .examples import REAL_GLYPH_HEIGHT, Corpus
from .generator.canvas import EM, PAGE_SIZE
from .glyph_size import GlyphSizeNetwork
from .muon import Muon
from .pages import cut_patch, load_pages
from .sampling import Array, Random, choose_item, is_drawn, sample_log_uniform
from .weights import Progress, save_weights

BATCH_SIZE = 12
PATCH_SIZE = 192
GLYPH_HEIGHT_RANGE = (4.5, 75)  # The network sees the photo at half resolution.
GLYPH_HEIGHT_PER_EM = 0.85
LEARNING_RATE = 0.01


def create_example(random: Random, corpus: Corpus) -> tuple[Array, float]:
    """Return a uint8 RGB photo and its glyph height."""
    page_glyph_height: float = REAL_GLYPH_HEIGHT
    page = choose_item(random, corpus.real_pages)
    if is_drawn(random, 0.5):
        page = choose_item(random, corpus.generated_pages)
        page_glyph_height = GLYPH_HEIGHT_PER_EM * EM * len(page.image) / PAGE_SIZE
    glyph_height = sample_log_uniform(random, *GLYPH_HEIGHT_RANGE)
    scale = glyph_height / page_glyph_height
    oversampling = 2 if scale < 0.5 else 1
    patch = cut_patch(
        random, page, page.print_points, PATCH_SIZE * oversampling, scale * oversampling
    )
    image = cv2.resize(patch.image, (PATCH_SIZE, PATCH_SIZE), interpolation=cv2.INTER_AREA)
    return photograph_patch(random, image, glyph_height / 2), glyph_height


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="real pages with their labels")
    parser.add_argument("generated_directory", type=Path, help="the output of generate_pages")
    parser.add_argument("--weights", type=Path, default=Path("weights/glyph-size.pt"))
    parser.add_argument("--steps", type=int, default=4000)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    torch.manual_seed(arguments.seed)
    torch.set_num_threads(1)
    cv2.setNumThreads(1)
    random = np.random.default_rng(arguments.seed)
    corpus = Corpus(load_pages(arguments.data_directory), load_pages(arguments.generated_directory))
    network, progress = GlyphSizeNetwork(), Progress()
    kernels = [parameter for parameter in network.layers.parameters() if parameter.ndim == 4]
    muon = Muon(kernels)
    biases = [parameter for parameter in network.parameters() if parameter.ndim == 1]
    adam = torch.optim.Adam([network.head.weight, *biases])

    losses = []
    for step in range(arguments.steps):
        start_time = time.monotonic()
        photos, heights = zip(
            *(create_example(random, corpus) for _ in range(BATCH_SIZE)), strict=True
        )
        images = torch.from_numpy(np.stack(photos)).permute(0, 3, 1, 2).contiguous() / 255
        loss = functional.smooth_l1_loss(network(images), torch.tensor(heights).log(), beta=0.1)
        network.zero_grad()
        torch.autograd.backward(loss)
        learning_rate = LEARNING_RATE * (1 - step / arguments.steps)
        adam.param_groups[0]["lr"] = learning_rate / 3
        adam.step()
        muon.step(learning_rate)
        losses.append(loss.item())
        progress.record_step(BATCH_SIZE, time.monotonic() - start_time)
    save_weights(network, progress, arguments.weights)
    print(f"{progress} loss={np.mean(losses[-200:]):.3f}")


if __name__ == "__main__":
    main()

"""Trains the segmentation network, continuing from the weights file if it exists."""

import argparse
import time
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel

from .examples import Corpus, create_example
from .mistakes import record_mistakes
from .muon import Muon
from .network import SegmentationNetwork
from .pages import Target, load_pages
from .sampling import Array
from .weights import Progress, load_weights, save_weights

# (patch count, patch size). Small patches add variety; large ones teach fills and shadows.
BATCH_SHAPES = ((14, 160), (10, 192), (14, 160), (6, 256), (10, 192), (3, 384))
WARM_UP_STEPS = 40
SAVE_INTERVAL_STEPS = 300
# The saved weights are an exponential moving average over about 170 steps.
AVERAGING_INTERVAL_STEPS = 5
AVERAGING_RATE = 0.03
ADAM_LEARNING_RATE_RATIO = 0.3
PRINT_WEIGHT = 1.5
OUTPUT_WEIGHTS = torch.tensor([0.3, 1.0, 0.3])


def weigh_pixels(photo: Array, targets: Array) -> Array:
    """Weight visible marks above blank paper, which is white whatever the network predicts."""
    gray = cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY)
    paper = cv2.morphologyEx(gray, cv2.MORPH_CLOSE, np.ones((15, 15), np.uint8))
    darkness = (paper - gray).astype(np.float32) / (paper + np.float32(5))
    visibility = np.minimum(darkness * (1.5 / max(0.25, float(darkness.max()))), 1)
    visibility = np.maximum(visibility, targets[..., Target.FILL] * 0.25)
    print_weight = 1 + (PRINT_WEIGHT - 1) * targets[..., Target.PRINT]
    return np.asarray((0.06 + visibility * print_weight) * targets[..., Target.KNOWN])


def create_batch(
    executor: ThreadPoolExecutor, corpus: Corpus, seed: int, step: int
) -> tuple[Tensor, Tensor, Tensor]:
    """Return the images, targets and pixel weights of `step`, which depend only on `seed`."""
    patch_count, size = BATCH_SHAPES[step % len(BATCH_SHAPES)]
    images = np.empty((patch_count, 3, size, size), np.float32)
    targets = np.empty((patch_count, 3, size, size), np.float32)
    weights = np.empty((patch_count, 1, size, size), np.float32)

    def fill_example(index: int) -> None:
        photo, target = create_example(np.random.default_rng((seed, step, index)), corpus, size)
        images[index] = photo.transpose(2, 0, 1)
        known = np.maximum(target[..., Target.KNOWN], 1e-3)
        for channel in range(Target.KNOWN):
            targets[index, channel] = np.minimum(target[..., channel] / known, 1)
        weights[index, 0] = weigh_pixels(photo, target)

    list(executor.map(fill_example, range(patch_count)))
    return torch.from_numpy(images).div_(255), torch.from_numpy(targets), torch.from_numpy(weights)


def compute_loss(logits: Tensor, targets: Tensor, weights: Tensor) -> Tensor:
    losses = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none")
    return (losses * weights).mean((0, 2, 3)) @ OUTPUT_WEIGHTS * 10


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="real pages with their labels")
    parser.add_argument("generated_directory", type=Path, help="the output of generate_pages")
    parser.add_argument("--weights", type=Path, default=Path("weights/segmentation.pt"))
    parser.add_argument("--steps", type=int, default=20_000)
    parser.add_argument("--learning-rates", type=float, nargs=2, default=(0.004, 0.0))
    parser.add_argument("--threads", type=int, default=2)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)
    executor = ThreadPoolExecutor(arguments.threads)
    corpus = Corpus(
        *executor.map(load_pages, (arguments.data_directory, arguments.generated_directory))
    )

    network = SegmentationNetwork()
    progress = (
        load_weights(network, arguments.weights) if arguments.weights.exists() else Progress()
    )
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    for page in corpus.real_pages:
        record_mistakes(network, page)
    average = AveragedModel(network, avg_fn=lambda mean, value, _: mean.lerp(value, AVERAGING_RATE))
    kernels = {
        name: parameter
        for name, parameter in network.named_parameters()
        if parameter.ndim == 4 and not name.startswith(("head", "shade_stem"))
    }
    muon = Muon(kernels.values())
    others = [parameter for name, parameter in network.named_parameters() if name not in kernels]
    adam = torch.optim.Adam(others, betas=(0.9, 0.99), fused=True)

    losses = []
    for run_step in range(1, arguments.steps + 1):
        start_time = time.monotonic()
        images, targets, weights = create_batch(executor, corpus, arguments.seed, progress.steps)
        loss = compute_loss(network(images), targets, weights)
        network.zero_grad()
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1.0)
        learning_rate = float(np.interp(run_step, (0, arguments.steps), arguments.learning_rates))
        learning_rate *= min(1, run_step / WARM_UP_STEPS)
        adam.param_groups[0]["lr"] = learning_rate * ADAM_LEARNING_RATE_RATIO
        adam.step()
        muon.step(learning_rate)
        if run_step % AVERAGING_INTERVAL_STEPS == 0:
            average.update_parameters(network)

        losses.append(loss.item())
        progress.record_step(len(images), time.monotonic() - start_time)
        if run_step % SAVE_INTERVAL_STEPS == 0 or run_step == arguments.steps:
            save_weights(average.module, progress, arguments.weights)
            print(f"{progress} rate={learning_rate:.5f} loss={np.mean(losses):.4f}", flush=True)
            losses.clear()


if __name__ == "__main__":
    main()

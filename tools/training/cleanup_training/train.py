"""Trains the segmentation network, continuing from the weights file if it exists.

Start it with `torchrun`. Each process holds a shard of the pages and runs on one core, which keeps
the cores busier than threads do on a network this small.
"""

import argparse
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor, distributed
from torch.nn import functional
from torch.nn.parallel import DistributedDataParallel
from torch.optim.swa_utils import AveragedModel

from .examples import Corpus, create_example
from .mistakes import record_mistakes
from .muon import Muon
from .network import SegmentationNetwork
from .pages import Target, load_pages
from .sampling import Array, Random
from .weights import Progress, load_weights, save_weights

# (patches per process, patch size). Small patches add variety; large ones teach fills and shadows.
BATCH_SHAPES = ((8, 192), (6, 224), (8, 192), (5, 256), (6, 224), (2, 384))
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


def create_batch(random: Random, corpus: Corpus, step: int) -> tuple[Tensor, Tensor, Tensor]:
    """Return images, targets and pixel weights, in the shape that BATCH_SHAPES gives `step`."""
    patch_count, size = BATCH_SHAPES[step % len(BATCH_SHAPES)]
    images = np.empty((patch_count, 3, size, size), np.float32)
    targets = np.empty((patch_count, 3, size, size), np.float32)
    weights = np.empty((patch_count, 1, size, size), np.float32)
    for index in range(patch_count):
        photo, target = create_example(random, corpus, size)
        images[index] = photo.transpose(2, 0, 1)
        known = np.maximum(target[..., Target.KNOWN], 1e-3)
        for channel in range(Target.KNOWN):
            targets[index, channel] = np.minimum(target[..., channel] / known, 1)
        weights[index, 0] = weigh_pixels(photo, target)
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
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def create_optimizers(network: SegmentationNetwork) -> tuple[Muon, torch.optim.Adam]:
    kernels = {
        name: parameter
        for name, parameter in network.named_parameters()
        if parameter.ndim == 4 and not name.startswith(("head", "shade_stem"))
    }
    others = [parameter for name, parameter in network.named_parameters() if name not in kernels]
    return Muon(kernels.values()), torch.optim.Adam(others, betas=(0.9, 0.99), fused=True)


def main() -> None:
    arguments = parse_arguments()
    distributed.init_process_group("gloo")
    rank, process_count = distributed.get_rank(), distributed.get_world_size()
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)
    corpus = Corpus(
        load_pages(arguments.data_directory, rank, process_count),
        load_pages(arguments.generated_directory, rank, process_count),
    )

    network = SegmentationNetwork()
    progress = (
        load_weights(network, arguments.weights) if arguments.weights.exists() else Progress()
    )
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    for page in corpus.real_pages + corpus.generated_pages:
        record_mistakes(network, page)
    average = AveragedModel(network, avg_fn=lambda mean, value, _: mean.lerp(value, AVERAGING_RATE))
    parallel_network = DistributedDataParallel(network)
    muon, adam = create_optimizers(network)

    losses = []
    for run_step in range(1, arguments.steps + 1):
        start_time = time.monotonic()
        random = np.random.default_rng((arguments.seed, progress.steps, rank))
        images, targets, weights = create_batch(random, corpus, progress.steps)
        loss = compute_loss(parallel_network(images), targets, weights)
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
        progress.record_step(len(images) * process_count, time.monotonic() - start_time)
        if rank == 0 and (run_step % SAVE_INTERVAL_STEPS == 0 or run_step == arguments.steps):
            save_weights(average.module, progress, arguments.weights)
            print(f"{progress} rate={learning_rate:.5f} loss={np.mean(losses):.4f}", flush=True)
            losses.clear()
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()

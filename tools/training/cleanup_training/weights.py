"""Weights files: half-precision parameters and the training progress that produced them."""

from dataclasses import asdict, dataclass
from pathlib import Path

import torch
from torch import nn


@dataclass
class Progress:
    steps: int = 0
    examples: int = 0
    seconds: float = 0

    def record_step(self, example_count: int, seconds: float) -> None:
        self.steps += 1
        self.examples += example_count
        self.seconds = round(self.seconds + seconds, 3)


def save_weights(network: nn.Module, progress: Progress, path: Path) -> None:
    """Replace `path` atomically, so that an interrupted run leaves a readable file."""
    parameters = {name: value.half().contiguous() for name, value in network.state_dict().items()}
    temporary_path = path.with_suffix(".tmp")
    torch.save({"parameters": parameters, "progress": asdict(progress)}, temporary_path)
    temporary_path.replace(path)


def load_weights(network: nn.Module, path: Path) -> Progress:
    contents = torch.load(path)
    network.load_state_dict(contents["parameters"])
    return Progress(**contents["progress"])

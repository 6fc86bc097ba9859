"""Muon (Jordan et al., 2024): momentum whose update matrices are orthogonalised.

`torch.optim.Muon` accepts no convolution kernels, and uses bfloat16, which is slow on most CPUs.
"""

from collections.abc import Iterable

import torch
from torch import Tensor, nn

MOMENTUM = 0.95
WEIGHT_DECAY = 0.02
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEPS = 5


def orthogonalize(matrix: Tensor) -> Tensor:
    """Move the singular values of `matrix` close to 1."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-12)
    gram = matrix @ matrix.T
    identity = torch.eye(len(gram))
    transform = identity
    # Iterating on the small Gram matrix multiplies the wide matrix once instead of at each step.
    for _ in range(NEWTON_SCHULZ_STEPS):
        factor = linear * identity + cubic * gram + quintic * gram @ gram
        transform = factor @ transform
        gram = factor @ gram @ factor
    return transform @ matrix


class Muon:
    def __init__(self, kernels: Iterable[nn.Parameter]) -> None:
        self.velocities = {kernel: torch.zeros_like(kernel) for kernel in kernels}

    @torch.no_grad()
    def step(self, learning_rate: float) -> None:
        for kernel, velocity in self.velocities.items():
            assert kernel.grad is not None
            velocity.lerp_(kernel.grad, 1 - MOMENTUM)
            update = orthogonalize(kernel.grad.lerp(velocity, MOMENTUM).flatten(1))
            kernel.mul_(1 - learning_rate * WEIGHT_DECAY)
            kernel.sub_(update.reshape(kernel.shape), alpha=learning_rate)

"""Train the denoiser for a wall-clock duration, resuming from RUN_DIRECTORY/checkpoint.pt if it exists.

Each checkpoint also writes RUN_DIRECTORY/weights.npz, the moving average that export.py reads.
"""

import argparse
import time
from collections import Counter
from dataclasses import asdict, dataclass
from pathlib import Path

import numpy as np
import torch
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn
from torch.utils.data import DataLoader

from batches import STREAM_COUNT, Batch, BatchDataset
from losses import LOSS_WEIGHTS, compute_losses
from muon import Muon
from network import Denoiser, create_states

PEAK_LEARNING_RATE = 4e-3
WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.9
CHECKPOINT_STEP_COUNT = 200


@dataclass
class Progress:
    step_count: int = 0
    wall_seconds: float = 0
    compute_cpu_seconds: float = 0
    data_cpu_seconds: float = 0


class Trainer:
    def __init__(self) -> None:
        self.model = Denoiser()
        self.average = AveragedModel(self.model, multi_avg_fn=get_ema_multi_avg_fn(0.995))
        matrices = [p for p in self.model.parameters() if p.ndim == 2 and min(p.shape) > 1]
        vectors = [p for p in self.model.parameters() if p.ndim == 1 or min(p.shape) == 1]
        self.muon = Muon(matrices, weight_decay=0.04)
        self.adam = torch.optim.AdamW(vectors, betas=(0.9, 0.98), weight_decay=0)
        self.parts = {"model": self.model, "average": self.average, "muon": self.muon, "adam": self.adam}
        self.states = create_states(STREAM_COUNT)

    def train_step(self, batch: Batch, learning_rate: float) -> dict[str, float]:
        states = [tuple(tensor.detach() * batch.keeps_state for tensor in state) for state in self.states]
        gain_logits, speech_logits, self.states = self.model(batch.inputs, batch.contrast, states)
        losses = compute_losses(gain_logits, speech_logits, batch)
        self.model.zero_grad()
        sum(LOSS_WEIGHTS[name] * loss for name, loss in losses.items()).backward()
        torch.nn.utils.clip_grad_norm_(self.model.parameters(), 3, error_if_nonfinite=True)
        for optimizer in (self.muon, self.adam):
            optimizer.param_groups[0]["lr"] = learning_rate
            optimizer.step()
        self.average.update_parameters(self.model)
        return {name: loss.item() for name, loss in losses.items()}

    def save_checkpoint(self, path: Path, progress: Progress) -> None:
        """Write through temporary files, so that an interruption leaves the previous checkpoint whole."""
        checkpoint = {name: part.state_dict() for name, part in self.parts.items()}
        torch.save({**checkpoint, "progress": asdict(progress)}, path.with_name("partial.pt"))
        path.with_name("partial.pt").replace(path)
        np.savez(path.with_name("partial.npz"), **self.average.module.state_dict())
        path.with_name("partial.npz").replace(path.with_name("weights.npz"))

    def load_checkpoint(self, path: Path) -> Progress:
        checkpoint = torch.load(path)
        for name, part in self.parts.items():
            part.load_state_dict(checkpoint[name])
        return Progress(**checkpoint["progress"])


def compute_learning_rate(step_count: int, elapsed_fraction: float) -> float:
    decay = (1 - elapsed_fraction) / DECAY_FRACTION
    return PEAK_LEARNING_RATE * max(0, min(step_count / WARMUP_STEP_COUNT, 1, decay))


def train_model(corpus_directory: Path, checkpoint_path: Path, duration_seconds: float) -> None:
    trainer = Trainer()
    resumed = trainer.load_checkpoint(checkpoint_path) if checkpoint_path.exists() else Progress()
    dataset = BatchDataset(corpus_directory, seed=resumed.step_count)
    loader = DataLoader(dataset, batch_size=None, num_workers=1, prefetch_factor=4)
    start_seconds = time.monotonic()
    loss_sums: Counter[str] = Counter()
    for step_count, batch in enumerate(loader, resumed.step_count + 1):
        progress = Progress(
            step_count,
            resumed.wall_seconds + time.monotonic() - start_seconds,
            resumed.compute_cpu_seconds + time.process_time(),
            resumed.data_cpu_seconds + batch.data_cpu_seconds,
        )
        elapsed_fraction = progress.wall_seconds / duration_seconds
        loss_sums.update(trainer.train_step(batch, compute_learning_rate(step_count, elapsed_fraction)))
        if step_count % CHECKPOINT_STEP_COUNT == 0:
            trainer.save_checkpoint(checkpoint_path, progress)
            means = (f"{name}={total / CHECKPOINT_STEP_COUNT:.4f}" for name, total in loss_sums.items())
            print(*(f"{name}={value:.0f}" for name, value in asdict(progress).items()), *means, flush=True)
            loss_sums.clear()
        if elapsed_fraction >= 1:
            trainer.save_checkpoint(checkpoint_path, progress)
            print(progress)
            return


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("run_directory", type=Path)
    parser.add_argument("--minutes", type=float, required=True, help="total over all resumed runs")
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)
    arguments.run_directory.mkdir(parents=True, exist_ok=True)
    train_model(arguments.corpus_directory, arguments.run_directory / "checkpoint.pt", 60 * arguments.minutes)


if __name__ == "__main__":
    main()

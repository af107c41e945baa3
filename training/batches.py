"""Cuts endless parallel streams of scenes into chunks for truncated backpropagation through time."""

from collections.abc import Iterator
from pathlib import Path
from time import process_time
from typing import NamedTuple

import numpy as np
import torch
from numpy.random import Generator
from scipy import ndimage, signal
from torch import Tensor
from torch.utils.data import IterableDataset

import features
from features import Samples
from mixtures import Scene, SceneSampler

STREAM_COUNT = 48
CHUNK_FRAME_COUNT = 64
SCENE_CHUNK_COUNTS = (4, 5, 6, 8, 10)
# The other scenes inherit the recurrent state, which teaches abrupt changes and unbounded streams.
STATE_RESET_PROBABILITY = 0.5
SPEECH_POWER_THRESHOLD = 0.02


class Batch(NamedTuple):
    """Tensors are [frame, stream, ...]. Powers are per band, relative to the talker's mean power."""

    inputs: Tensor
    contrast: Tensor
    noisy_power: Tensor
    clean_power: Tensor
    cross_power: Tensor
    speech_label: Tensor
    speech_weight: Tensor
    keeps_state: Tensor
    data_cpu_seconds: float


class RunningMean:
    """Bias-corrected exponential mean of log power that continues from one scene to the next."""

    def __init__(self) -> None:
        self.state = np.zeros((1, features.BAND_COUNT), np.float32)
        self.frame_count = 0

    def update(self, log_power: Samples) -> Samples:
        decay = features.MEAN_DECAY
        sums, self.state = signal.lfilter(
            np.float32([1 - decay]), np.float32([1, -decay]), log_power, axis=0, zi=self.state
        )
        weights = 1 - decay ** (self.frame_count + np.arange(1, len(sums) + 1))
        self.frame_count += len(sums)
        return sums / weights[:, None].astype(np.float32)


def label_speech(clean_power: Samples) -> tuple[Samples, Samples]:
    """Return labels and loss weights. Pauses inside speech count little; false alarms far from it, most."""
    is_speech = clean_power @ features.BAND_WIDTHS.astype(np.float32) > SPEECH_POWER_THRESHOLD
    label = ndimage.maximum_filter1d(is_speech, 5, origin=2)
    is_near_speech = ndimage.maximum_filter1d(is_speech, 31, origin=8)
    return label.astype(np.float32), np.where(label, 1, np.where(is_near_speech, 0.3, 3)).astype(np.float32)


def analyze_scene(scene: Scene, running_mean: RunningMean) -> list[Samples]:
    """Return the per-frame fields of Batch, in order."""
    noisy, clean = features.compute_stft(scene.noisy), features.compute_stft(scene.clean)
    powers = [features.compute_band_power(*pair) for pair in ((noisy, noisy), (clean, clean), (noisy, clean))]
    log_power = np.log(powers[0] + features.POWER_FLOOR)
    mean = running_mean.update(log_power)
    deviation = features.DEVIATION_SCALE * (log_power - mean)
    shape = features.SHAPE_SCALE * (log_power - mean.mean(axis=1, keepdims=True))
    relative_powers = [power / scene.speech_rms**2 for power in powers]
    return [
        np.hstack([deviation, shape]),
        log_power @ features.CONTRAST_MATRIX,
        *relative_powers,
        *label_speech(relative_powers[1]),
    ]


def generate_chunks(sampler: SceneSampler, rng: Generator) -> Iterator[tuple[list[Samples], bool]]:
    """Yield one stream's chunks, each with whether the recurrent state carries into it."""
    running_mean = RunningMean()
    while True:
        if rng.random() < STATE_RESET_PROBABILITY:
            running_mean = RunningMean()
        keeps_state = running_mean.frame_count > 0
        frame_count = CHUNK_FRAME_COUNT * rng.choice(SCENE_CHUNK_COUNTS)
        fields = analyze_scene(sampler.draw_scene(frame_count * features.HOP_LENGTH), running_mean)
        for start in range(0, frame_count, CHUNK_FRAME_COUNT):
            yield [field[start : start + CHUNK_FRAME_COUNT] for field in fields], keeps_state or start > 0


class BatchDataset(IterableDataset):
    def __init__(self, corpus_directory: Path, seed: int) -> None:
        self.corpus_directory = corpus_directory
        self.seed = seed

    def __iter__(self) -> Iterator[Batch]:
        torch.set_flush_denormal(True)
        rng = np.random.default_rng(self.seed)
        sampler = SceneSampler(self.corpus_directory, rng)
        streams = [generate_chunks(sampler, rng) for _ in range(STREAM_COUNT)]
        while True:
            chunks, keeps_state = zip(*(next(stream) for stream in streams), strict=True)
            fields = [torch.from_numpy(np.stack(field, axis=1)) for field in zip(*chunks, strict=True)]
            yield Batch(*fields, torch.tensor(keeps_state).view(1, -1, 1), process_time())

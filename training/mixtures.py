"""Random speech-plus-noise scenes from the decoded corpus and the noise generators."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.random import Generator
from scipy import fft, signal

import synthesis
from features import SAMPLE_RATE, Samples
from synthesis import draw_log_uniform

HIGH_PASS = signal.butter(4, 150, "highpass", fs=SAMPLE_RATE, output="sos").astype(np.float32)
TELEPHONE_BAND = signal.ellip(6, 1, 60, 3600, fs=SAMPLE_RATE, output="sos").astype(np.float32)

# On the road, and at a stop or a desk.
SNR_RANGES_DB = ((-12, 9), (10, 55))
SNR_RANGE_PROBABILITIES = (0.88, 0.12)

GENERATORS = {
    "synthetic-wind": synthesis.generate_wind,
    "synthetic-engine": synthesis.generate_engine,
    "synthetic-drone": synthesis.generate_drone,
    "synthetic-traffic": synthesis.generate_traffic,
}
# A key is a generator or a file name prefix in the corpus's noise directory.
NOISE_PROBABILITIES = {
    "synthetic-wind": 0.24,
    "synthetic-engine": 0.15,
    "synthetic-drone": 0.07,
    "synthetic-traffic": 0.05,
    "wind": 0.11,
    "engine-vehicle": 0.06,
    "engine": 0.10,
    "fan": 0.07,
    "traffic": 0.06,
    "weather": 0.06,
    "other": 0.03,
}


@dataclass
class Scene:
    """High-passed signals; speech_rms is the talker's level, also when the talker stays silent."""

    noisy: Samples
    clean: Samples
    speech_rms: float


def compute_high_passed_rms(samples: Samples) -> float:
    filtered = signal.sosfilt(HIGH_PASS, samples)
    return float(np.sqrt(filtered @ filtered / len(filtered))) + 1e-9


def draw_excerpt(
    rng: Generator, recording: Samples, length: int, speed: float, equalizer_db: float
) -> Samples:
    """Return length samples from a random position, resampled by speed and randomly equalized."""
    source_length = fft.next_fast_len(min(int(length * speed), len(recording) // 2), real=False)
    start = rng.integers(len(recording) - source_length)
    spectrum = fft.rfft(recording[start : start + source_length])[: length // 2 + 1]
    response = synthesis.expand_response(synthesis.draw_equalizer(rng, equalizer_db), length)
    return fft.irfft(spectrum * response[: len(spectrum)], length)


def draw_speech_mask(rng: Generator, speech: Samples) -> Samples:
    """Return 1 where the talker speaks: never, throughout, or between two dips in the speech level."""
    kind = rng.random()
    if kind < 0.16 or kind > 0.6:
        return np.full(len(speech), kind > 0.6, np.float32)
    energies = np.square(speech).reshape(16, -1, 160).sum(axis=2)
    dips = (np.arange(16) * energies.shape[1] + energies.argmin(axis=1)) * 160 + 80
    mask = np.zeros(len(speech), np.float32)
    mask[dips[rng.integers(7)] : dips[rng.integers(11, 16)]] = 1
    return mask


class SceneSampler:
    def __init__(self, corpus_directory: Path, rng: Generator) -> None:
        self.rng = rng
        speech_paths = sorted((corpus_directory / "speech").glob("*.npy"))
        self.speech = [np.load(path, mmap_mode="r") for path in speech_paths]
        # The multi-speaker files are short but hold most of the voices.
        weights = np.array([3.5 if path.stem.startswith("multi") else 1 for path in speech_paths])
        self.speech_probabilities = weights / weights.sum()
        self.noise = {
            prefix: np.concatenate(
                [np.load(path) for path in sorted(corpus_directory.glob(f"noise/{prefix}*"))]
            )
            for prefix in NOISE_PROBABILITIES.keys() - GENERATORS.keys()
        }

    def draw_noise(self, length: int) -> Samples:
        """Return noise with unit RMS after the high-pass."""
        rng = self.rng
        kind = rng.choice(list(NOISE_PROBABILITIES), p=list(NOISE_PROBABILITIES.values()))
        if kind in GENERATORS:
            noise = GENERATORS[kind](rng, length).astype(np.float32, copy=False)
        else:
            speed = 1 if rng.random() < 0.2 else draw_log_uniform(rng, 0.65, 1.5)
            noise = draw_excerpt(rng, self.noise[kind], length, speed, 4)
            if rng.random() < 0.25:
                noise *= synthesis.draw_envelope(
                    rng, length, rng.uniform(1, 6), draw_log_uniform(rng, 0.3, 6)
                )
        return noise / compute_high_passed_rms(noise)

    def draw_background(self, length: int) -> Samples:
        """Return one or two noises, which may start abruptly after silence or a quiet span."""
        rng = self.rng
        noise = self.draw_noise(length)
        if rng.random() < 0.35:
            noise += 10 ** (-rng.uniform(0, 15) / 20) * self.draw_noise(length)
            noise /= compute_high_passed_rms(noise)
        if rng.random() < 0.15:
            noise[: rng.integers(length // 2)] *= (
                0 if rng.random() < 0.5 else draw_log_uniform(rng, 1e-3, 0.2)
            )
        return noise

    def draw_scene(self, length: int) -> Scene:
        rng = self.rng
        recording = self.speech[rng.choice(len(self.speech), p=self.speech_probabilities)]
        clean = draw_excerpt(rng, recording, length, draw_log_uniform(rng, 0.86, 1.17), 2.5)
        speech_rms = 10 ** (rng.uniform(-50, -14) / 20)
        clean *= draw_speech_mask(rng, clean) * (speech_rms / compute_high_passed_rms(clean))
        snr_db = rng.uniform(*rng.choice(SNR_RANGES_DB, p=SNR_RANGE_PROBABILITIES))
        noisy = clean + self.draw_background(length) * (speech_rms / 10 ** (snr_db / 20))
        if rng.random() < (0.04 if clean.any() else 0.55):
            # Its start resembles a vowel, so the speech probability needs many examples.
            noisy *= 1 if clean.any() else rng.choice([0, 0.01, 0.1, 1]).item()
            noisy += synthesis.generate_hum(rng, length) * (speech_rms * draw_log_uniform(rng, 0.3, 3))
        if rng.random() < 0.06:
            limit = np.abs(noisy).max() * rng.uniform(0.3, 0.9)
            noisy = np.clip(noisy, -limit, limit)
        headset_filter = np.vstack([HIGH_PASS, TELEPHONE_BAND]) if rng.random() < 0.1 else HIGH_PASS
        noisy, clean = signal.sosfilt(headset_filter, np.stack([noisy, clean]))
        if rng.random() < 0.4:
            noisy = np.round(noisy * 32768) / 32768
        return Scene(noisy, clean, speech_rms)

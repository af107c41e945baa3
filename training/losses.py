"""Training objectives. All are computed from band powers, since a gain is constant within a band."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from batches import Batch
from features import BAND_CENTERS_HZ, BAND_WIDTHS

LOSS_WEIGHTS = {"spectrum": 100, "error_db": 0.18, "envelope": 8, "speech": 1.2}
MAGNITUDE_EXPONENT = 0.3
COMPLEX_FRACTION = 0.3
ENVELOPE_FRAME_COUNT = 32
MIN_POWER = 1e-12
NEGLIGIBLE_ERROR_POWER = 0.01

BIN_COUNTS = torch.tensor(BAND_WIDTHS, dtype=torch.float32)
THIRD_OCTAVE_OF_BAND = np.round(3 * np.log2(BAND_CENTERS_HZ / 150))
THIRD_OCTAVE_MATRIX = torch.tensor(THIRD_OCTAVE_OF_BAND[:, None] == np.arange(15)) * BIN_COUNTS[:, None]


def compress_power(power: Tensor) -> Tensor:
    """Return the magnitude raised to MAGNITUDE_EXPONENT."""
    return power.clamp(min=MIN_POWER).pow(MAGNITUDE_EXPONENT / 2)


def compute_spectrum_loss(gain_logits: Tensor, batch: Batch) -> Tensor:
    """Squared error of power-law compressed spectra, part on magnitudes and part on complex values.

    By the law of cosines, the complex error is the magnitude error plus 2 a b (1 - cos(angle)),
    and a real gain leaves the angle between the noisy and the clean spectrum unchanged.
    """
    compressed_gains = functional.logsigmoid(gain_logits).mul(MAGNITUDE_EXPONENT).exp()
    actual = compressed_gains * compress_power(batch.noisy_power)
    expected = compress_power(batch.clean_power)
    coherence = batch.cross_power / (batch.noisy_power * batch.clean_power).sqrt().clamp(min=MIN_POWER)
    angle_error = 2 * actual * expected * (1 - coherence)
    return functional.mse_loss(actual, expected) + COMPLEX_FRACTION * angle_error.mean()


def compute_error_db(gains: Tensor, output_power: Tensor, batch: Batch) -> Tensor:
    """Mean over streams of the waveform error's power in dB, which tracks SI-SDR."""
    band_errors = output_power - 2 * gains * batch.cross_power + batch.clean_power
    stream_errors = functional.relu(torch.einsum("fsb,b->s", band_errors, BIN_COUNTS) / len(band_errors))
    # Errors below NEGLIGIBLE_ERROR_POWER stop counting, so that easy streams do not dominate the gradient.
    return (stream_errors + NEGLIGIBLE_ERROR_POWER).log10().mul(10).mean()


def compute_envelope_loss(output_power: Tensor, batch: Batch) -> Tensor:
    """One minus the correlation of third-octave envelopes during speech, which tracks STOI."""

    def split_segments(values: Tensor) -> Tensor:
        return values.unfold(0, ENVELOPE_FRAME_COUNT, ENVELOPE_FRAME_COUNT // 2)

    def standardize_envelopes(power: Tensor) -> Tensor:
        segments = split_segments(torch.sqrt(power @ THIRD_OCTAVE_MATRIX + 1e-8)).contiguous()
        centered = segments - segments.mean(dim=3, keepdim=True)
        return centered * torch.rsqrt(centered.square().sum(dim=3, keepdim=True) + 1e-6)

    products = standardize_envelopes(output_power) * standardize_envelopes(batch.clean_power)
    weights = (2.5 * split_segments(batch.speech_label).mean(dim=2) - 0.5).clamp(0, 1)
    return ((1 - products.sum(dim=3).mean(dim=2)) * weights).sum() / (weights.sum() + 1)


def compute_losses(gain_logits: Tensor, speech_logits: Tensor, batch: Batch) -> dict[str, Tensor]:
    """Return the unweighted terms, keyed like LOSS_WEIGHTS."""
    gains = torch.sigmoid(gain_logits)
    output_power = gains.square() * batch.noisy_power
    return {
        "spectrum": compute_spectrum_loss(gain_logits, batch),
        "error_db": compute_error_db(gains, output_power, batch),
        "envelope": compute_envelope_loss(output_power, batch),
        "speech": functional.binary_cross_entropy_with_logits(
            speech_logits, batch.speech_label, batch.speech_weight
        ),
    }

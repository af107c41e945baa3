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

BIN_COUNTS = torch.tensor(BAND_WIDTHS, dtype=torch.float32)
THIRD_OCTAVE_OF_BAND = np.round(3 * np.log2(BAND_CENTERS_HZ / 150))
THIRD_OCTAVE_MATRIX = torch.tensor(THIRD_OCTAVE_OF_BAND[:, None] == np.arange(15)) * BIN_COUNTS[:, None]


def compute_spectrum_loss(gain_logits: Tensor, batch: Batch) -> Tensor:
    """Squared error of power-law compressed spectra, part on magnitudes and part on complex values."""
    log_noisy, log_clean = torch.log(batch.noisy_power + 1e-12), torch.log(batch.clean_power + 1e-12)
    phase_cosine = batch.cross_power * torch.exp(-0.5 * (log_noisy + log_clean))
    expected = torch.exp(MAGNITUDE_EXPONENT / 2 * log_clean)
    phase_penalty = 2 * COMPLEX_FRACTION * expected * (1 - phase_cosine)
    actual = torch.exp(MAGNITUDE_EXPONENT * functional.logsigmoid(gain_logits).add(log_noisy, alpha=0.5))
    return functional.mse_loss(actual, expected) + (actual * phase_penalty).mean()


def compute_error_db(gains: Tensor, output_power: Tensor, batch: Batch) -> Tensor:
    """Mean over streams of the waveform error's power in dB, which tracks SI-SDR."""
    error = (output_power + batch.clean_power).addcmul(gains, batch.cross_power, value=-2) @ BIN_COUNTS
    return 10 * torch.log10(error.mean(dim=0).clamp(min=0) + 0.01).mean()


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

"""The STFT and band layout that training and export share.

Training runs at 16 kHz with a 480-point window and the app at 48 kHz with a 1440-point window.
Both windows last 30 ms, so bin k is the same frequency and the app needs no resampler.
"""

import numpy as np
from numpy.typing import NDArray
from scipy import fft

Samples = NDArray[np.float32]

SAMPLE_RATE = 16000
HOP_LENGTH = 160
HOPS_PER_WINDOW = 3
WINDOW_LENGTH = HOPS_PER_WINDOW * HOP_LENGTH
BIN_COUNT = WINDOW_LENGTH // 2 + 1
BIN_WIDTH_HZ = SAMPLE_RATE / WINDOW_LENGTH

# One band per bin up to 2.9 kHz resolves pitch harmonics; bands widen from there to 8 kHz.
BAND_WIDTHS = np.array([2] + [1] * 85 + [2] * 15 + [3] * 10 + [4] * 6 + [6] * 7 + [7] * 4)
BAND_COUNT = len(BAND_WIDTHS)
BAND_OF_BIN = np.repeat(np.arange(BAND_COUNT), BAND_WIDTHS)
BAND_MEAN_MATRIX = (np.eye(BAND_COUNT)[BAND_OF_BIN] / BAND_WIDTHS).astype(np.float32)
BAND_CENTERS_HZ = BIN_WIDTH_HZ * np.arange(BIN_COUNT) @ BAND_MEAN_MATRIX

POWER_FLOOR = 1e-12
MEAN_DECAY = 0.99
DEVIATION_SCALE = 0.5
SHAPE_SCALE = 0.25
CONTRAST_SCALE = 0.7


def create_window(length: int) -> Samples:
    """Return the sine window that both analysis and synthesis use."""
    return np.sin(np.pi * (np.arange(length) + 0.5) / length).astype(np.float32)


def create_contrast_matrix() -> Samples:
    """Return the matrix that subtracts from each band the mean of the 7 bands around it."""
    distance = np.abs(np.subtract.outer(np.arange(BAND_COUNT), np.arange(BAND_COUNT)))
    neighbors = (distance <= 3) / (distance <= 3).sum(axis=0)
    return (CONTRAST_SCALE * (np.eye(BAND_COUNT) - neighbors)).astype(np.float32)


# Scaled so that the power of a frame's bins sums to the signal's mean square.
ANALYSIS_WINDOW = create_window(WINDOW_LENGTH) * np.float32(2 / WINDOW_LENGTH)
CONTRAST_MATRIX = create_contrast_matrix()


def compute_stft(samples: Samples) -> NDArray[np.complex64]:
    """Return one frame per hop; frame i ends with the last sample of hop i."""
    padded = np.pad(samples, (WINDOW_LENGTH - HOP_LENGTH, 0))
    frames = np.lib.stride_tricks.sliding_window_view(padded, WINDOW_LENGTH)[::HOP_LENGTH]
    return fft.rfft(frames * ANALYSIS_WINDOW)


def compute_band_power(first: NDArray[np.complex64], second: NDArray[np.complex64]) -> Samples:
    """Return the real part of the cross-spectrum, averaged over the bins of each band."""
    return (first.real * second.real + first.imag * second.imag) @ BAND_MEAN_MATRIX

"""Export trained weights as one streaming 48 kHz step in TensorFlow Lite, with built-in operators only.

Input:  float32[1, n]: 480 high-passed samples, the minimum gain, the state (zeros at the start).
Output: float32[1, n]: 480 samples delayed by 960, the speech probability, the next state.
"""

import argparse
from pathlib import Path

import numpy as np
import tensorflow as tf

import features

Weights = dict[str, np.ndarray]

BLOCK_LENGTH = 480
WINDOW_LENGTH = features.HOPS_PER_WINDOW * BLOCK_LENGTH
DELAY_LENGTH = WINDOW_LENGTH - BLOCK_LENGTH
BIN_COUNT = WINDOW_LENGTH // 2
# The DFT is factored once (Cooley-Tukey), since its full matrix would be larger than the network.
ROW_COUNT, COLUMN_COUNT = 36, 40
# Constants are stored as float16, where POWER_FLOOR would underflow. The features do not depend on scale.
SPECTRUM_SCALE = 32
SCALED_POWER_FLOOR = features.POWER_FLOOR * (SPECTRUM_SCALE * WINDOW_LENGTH / 2) ** 2
# Bins above 8 kHz, which the training data lacks, take the mean gain of this many top bands.
TOP_BAND_COUNT = 6


def create_dft_factors(row_count: int, column_count: int, period: int) -> tuple[np.ndarray, np.ndarray]:
    """Return the real and imaginary parts of exp(-2 pi i row column / period)."""
    angles = -2 * np.pi * np.outer(np.arange(row_count), np.arange(column_count)) / period
    return np.cos(angles).astype(np.float32), np.sin(angles).astype(np.float32)


def create_second_stage() -> np.ndarray:
    real, imaginary = create_dft_factors(COLUMN_COUNT, COLUMN_COUNT // 2, COLUMN_COUNT)
    return np.block([[real, imaginary], [-imaginary, real]])


WINDOW = features.create_window(WINDOW_LENGTH)
FIRST_STAGE = np.hstack(create_dft_factors(ROW_COUNT, ROW_COUNT, ROW_COUNT))
TWIDDLE_REAL, TWIDDLE_IMAGINARY = create_dft_factors(COLUMN_COUNT, ROW_COUNT, WINDOW_LENGTH)
SECOND_STAGE = create_second_stage()
# Undoes the DFT's gain and the overlapping windows' sum. Only the DC bin has no mirror image.
SYNTHESIS_SCALES = np.float32([0.5] + [1] * (BIN_COUNT - 1)) * 4 / (features.HOPS_PER_WINDOW * WINDOW_LENGTH)


def rotate_columns(columns: tf.Tensor, sign: int) -> tuple[tf.Tensor, tf.Tensor]:
    real, imaginary = tf.split(columns, 2, axis=1)
    sine = sign * TWIDDLE_IMAGINARY
    return real * TWIDDLE_REAL - imaginary * sine, imaginary * TWIDDLE_REAL + real * sine


def compute_spectrum(frame: tf.Tensor) -> tf.Tensor:
    """Return the DFT of frame as [real or imaginary, bin]."""
    columns = tf.transpose(tf.reshape(frame, [ROW_COUNT, COLUMN_COUNT])) @ FIRST_STAGE
    rows = tf.transpose(tf.concat(rotate_columns(columns, 1), axis=0)) @ SECOND_STAGE
    return tf.reshape(tf.transpose(rows), [2, BIN_COUNT])


def compute_frame(spectrum: tf.Tensor) -> tf.Tensor:
    """Apply the adjoint of compute_spectrum, which is its inverse up to SYNTHESIS_SCALES."""
    rows = tf.transpose(tf.reshape(spectrum, [COLUMN_COUNT, ROW_COUNT])) @ SECOND_STAGE.T
    columns = tf.concat(tf.split(tf.transpose(rows), 2, axis=0), axis=1)
    frame = tf.concat(rotate_columns(columns, -1), axis=1) @ FIRST_STAGE.T
    return tf.reshape(tf.transpose(frame), [1, WINDOW_LENGTH])


def apply_linear(weights: Weights, name: str, inputs: tf.Tensor) -> tf.Tensor:
    return inputs @ weights[f"{name}.weight"].T + weights[f"{name}.bias"]


def apply_lstm(
    weights: Weights, name: str, inputs: tf.Tensor, state: tf.Tensor
) -> tuple[tf.Tensor, tf.Tensor]:
    """Return the output and next state of a PyTorch LSTM, whose gate order is input, forget, cell, output."""
    previous_output, cell = tf.split(state, 2, axis=1)
    matrix = np.hstack([weights[f"{name}.weight_ih_l0"], weights[f"{name}.weight_hh_l0"]])
    bias = weights[f"{name}.bias_ih_l0"] + weights[f"{name}.bias_hh_l0"]
    gates = tf.concat([inputs, previous_output], axis=1) @ matrix.T + bias
    input_gate, forget_gate, candidate, output_gate = tf.split(gates, 4, axis=1)
    cell = tf.sigmoid(forget_gate) * cell + tf.sigmoid(input_gate) * tf.tanh(candidate)
    output = tf.sigmoid(output_gate) * tf.tanh(cell)
    return output, tf.concat([output, cell], axis=1)


def apply_network(
    weights: Weights, log_power: tf.Tensor, mean: tf.Tensor, states: list[tf.Tensor]
) -> tuple[tf.Tensor, tf.Tensor, list[tf.Tensor]]:
    """Return band gains, the speech probability and the next states, as network.Denoiser does."""
    deviation = features.DEVIATION_SCALE * (log_power - mean)
    shape = features.SHAPE_SCALE * (log_power - tf.reduce_mean(mean, axis=1, keepdims=True))
    hidden = tf.nn.relu(apply_linear(weights, "encoder", tf.concat([deviation, shape], axis=1)))
    next_states = []
    for index, state in enumerate(states):
        output, next_state = apply_lstm(weights, f"layers.{index}", hidden, state)
        hidden += output
        next_states.append(next_state)
    hidden += tf.nn.relu(apply_linear(weights, "mixer", hidden))
    offset, deviation_slope, contrast_slope = tf.split(apply_linear(weights, "decoder", hidden), 3, axis=1)
    contrast = log_power @ features.CONTRAST_MATRIX
    gains = tf.sigmoid(offset + deviation_slope * deviation + contrast_slope * contrast)
    return gains, tf.sigmoid(apply_linear(weights, "speech_head", hidden)), next_states


def compute_log_power(spectrum: tf.Tensor) -> tf.Tensor:
    real, imaginary = tf.split(tf.square(SPECTRUM_SCALE * spectrum[:, : features.BIN_COUNT]), 2, axis=0)
    return tf.math.log((real + imaginary) @ features.BAND_MEAN_MATRIX + SCALED_POWER_FLOOR)


def expand_gains(band_gains: tf.Tensor) -> tf.Tensor:
    top_gain = tf.reduce_mean(band_gains[:, -TOP_BAND_COUNT:], axis=1, keepdims=True)
    indices = np.pad(
        features.BAND_OF_BIN, (0, BIN_COUNT - features.BIN_COUNT), constant_values=features.BAND_COUNT
    )
    return tf.gather(tf.concat([band_gains, top_gain], axis=1), indices.astype(np.int32), axis=1)


def convert_model(weights: Weights) -> bytes:
    lstm_lengths = [2 * matrix.shape[1] for name, matrix in weights.items() if "weight_hh" in name]
    lengths = [BLOCK_LENGTH, 1, DELAY_LENGTH, DELAY_LENGTH, features.BAND_COUNT, 1, *lstm_lengths]

    @tf.function(input_signature=[tf.TensorSpec([1, sum(lengths)], tf.float32, "step_input")])
    def process_block(inputs: tf.Tensor) -> tf.Tensor:
        block, minimum_gain, history, overlap, mean, mean_weight, *states = tf.split(inputs, lengths, axis=1)
        frame = tf.concat([history, block], axis=1)
        spectrum = compute_spectrum(frame * WINDOW)
        log_power = compute_log_power(spectrum)
        mean_weight += (1 - features.MEAN_DECAY) * (1 - mean_weight)
        mean += (log_power - mean) * ((1 - features.MEAN_DECAY) / mean_weight)
        gains, probability, states = apply_network(weights, log_power, mean, states)
        gains = expand_gains(gains + minimum_gain * (1 - gains))
        output = compute_frame(spectrum * (gains * SYNTHESIS_SCALES)) * WINDOW
        output += tf.pad(overlap, [[0, 0], [0, BLOCK_LENGTH]])
        output_block, overlap = tf.split(output, [BLOCK_LENGTH, DELAY_LENGTH], axis=1)
        next_state = [frame[:, BLOCK_LENGTH:], overlap, mean, mean_weight, *states]
        return tf.concat([output_block, probability, *next_state], axis=1)

    converter = tf.lite.TFLiteConverter.from_concrete_functions(
        [process_block.get_concrete_function()], tf.Module()
    )
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return converter.convert()


def run_model(model: bytes, samples: np.ndarray, minimum_gain: float) -> np.ndarray:
    interpreter = tf.lite.Interpreter(model_content=model)
    interpreter.allocate_tensors()
    [input_details], [output_details] = interpreter.get_input_details(), interpreter.get_output_details()
    tensor = np.zeros(input_details["shape"], np.float32)
    blocks = []
    for block in samples.reshape(-1, BLOCK_LENGTH):
        tensor[0, : BLOCK_LENGTH + 1] = np.append(block, minimum_gain)
        interpreter.set_tensor(input_details["index"], tensor)
        interpreter.invoke()
        tensor = interpreter.get_tensor(output_details["index"])
        blocks.append(tensor[0, :BLOCK_LENGTH].copy())
    return np.concatenate(blocks)


def verify_model(model: bytes) -> None:
    """Exit unless a minimum gain of 1 reproduces a tone that follows digital silence."""
    samples = np.pad(0.3 * np.sin(0.2 * np.arange(50 * BLOCK_LENGTH)), (50 * BLOCK_LENGTH, 0))
    error = np.abs(run_model(model, samples, 1)[DELAY_LENGTH:] - samples[:-DELAY_LENGTH]).max()
    if not error < 2e-3:
        raise SystemExit(f"reconstruction error {error} exceeds 2e-3")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights_path", type=Path)
    parser.add_argument("model_path", type=Path)
    arguments = parser.parse_args()
    model = convert_model(dict(np.load(arguments.weights_path)))
    verify_model(model)
    arguments.model_path.write_bytes(model)


if __name__ == "__main__":
    main()

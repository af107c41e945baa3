"""Random noise generators for what the recordings lack: wind on a microphone, engines, fans, traffic."""

import numpy as np
from numpy.random import Generator
from scipy import fft

from features import SAMPLE_RATE, Samples

RESPONSE_FREQUENCIES_HZ = np.geomspace(20, SAMPLE_RATE / 2, 256)
CONTROL_PERIOD = 16
WAVETABLE_LENGTH = 8192


def draw_log_uniform(rng: Generator, low: float, high: float) -> float:
    return float(low * (high / low) ** rng.random())


def normalize_rms(samples: Samples) -> Samples:
    return samples / np.float32(np.sqrt(samples @ samples / len(samples)) + 1e-12)


def draw_contour(rng: Generator, length: int, rate_hz: float) -> np.ndarray:
    """Return a Gaussian control signal with one value per CONTROL_PERIOD samples."""
    knots = rng.normal(size=int(length / SAMPLE_RATE * rate_hz) + 3)
    positions = np.arange(length // CONTROL_PERIOD) * CONTROL_PERIOD / SAMPLE_RATE * rate_hz + rng.random()
    return np.interp(positions, np.arange(len(knots)), knots)


def expand_control(control: np.ndarray) -> Samples:
    return np.repeat(control.astype(np.float32), CONTROL_PERIOD)


def draw_envelope(rng: Generator, length: int, depth_db: float, rate_hz: float) -> Samples:
    return expand_control(10 ** (depth_db * draw_contour(rng, length, rate_hz) / 20))


def draw_equalizer(rng: Generator, depth_db: float) -> np.ndarray:
    """Return a smooth random magnitude response at RESPONSE_FREQUENCIES_HZ."""
    knot_count = rng.integers(5, 14)
    knots_db = depth_db * (rng.normal(size=knot_count) + rng.normal() * np.linspace(-1.5, 1.5, knot_count))
    return 10 ** (np.interp(np.linspace(0, knot_count - 1, 256), np.arange(knot_count), knots_db) / 20)


def draw_low_pass(rng: Generator, corner_hz: float, order: float) -> np.ndarray:
    """Return a low-pass magnitude response with a stopband floor and up to 3 cavity resonances."""
    response = (1 + (RESPONSE_FREQUENCIES_HZ / corner_hz) ** 2) ** (-order / 2)
    response += draw_log_uniform(rng, 1e-5, 2e-2)
    for _ in range(rng.integers(4)):
        octaves = np.log2(RESPONSE_FREQUENCIES_HZ / draw_log_uniform(rng, 120, 5000))
        response *= 1 + rng.uniform(0, 4) / (1 + (octaves / draw_log_uniform(rng, 0.04, 0.6)) ** 2)
    return response * draw_equalizer(rng, 2)


def expand_response(response: np.ndarray, length: int) -> Samples:
    """Interpolate response to the rfft bins of a signal of the given length."""
    bin_count = length // 2 + 1
    coarse_hz = np.arange(0, bin_count, 8) * SAMPLE_RATE / length
    coarse = np.interp(coarse_hz, RESPONSE_FREQUENCIES_HZ, response)
    return np.repeat(coarse.astype(np.float32), 8)[:bin_count]


def apply_response(samples: Samples, response: np.ndarray) -> Samples:
    return normalize_rms(fft.irfft(fft.rfft(samples) * expand_response(response, len(samples))))


def generate_colored_noise(rng: Generator, length: int, response: np.ndarray) -> Samples:
    spectrum = (rng.random(length + 2, dtype=np.float32) - 0.5).view(np.complex64)
    return normalize_rms(fft.irfft(spectrum * expand_response(response, length)))


def play_wavetable(wavetable: np.ndarray, frequency_hz: np.ndarray) -> Samples:
    """Loop wavetable at frequency_hz, a control signal."""
    positions = np.cumsum(np.repeat(frequency_hz * WAVETABLE_LENGTH / SAMPLE_RATE, CONTROL_PERIOD))
    return wavetable.astype(np.float32)[positions.astype(np.int64) & (WAVETABLE_LENGTH - 1)]


def generate_harmonics(rng: Generator, frequency_hz: np.ndarray, amplitudes: np.ndarray) -> Samples:
    """Sum harmonics with random phases, omitting those that would alias."""
    audible = amplitudes[: max(1, int(SAMPLE_RATE / 2 / frequency_hz.max()))]
    spectrum = np.r_[0, audible * np.exp(2j * np.pi * rng.random(len(audible)))]
    return normalize_rms(play_wavetable(fft.irfft(spectrum, WAVETABLE_LENGTH), frequency_hz))


def draw_wind_pressure(rng: Generator, length: int) -> Samples:
    """Return an amplitude envelope with unit RMS: gusts, eddies and sometimes periodic buffeting."""
    gusts = draw_envelope(rng, length, rng.uniform(0, 8), draw_log_uniform(rng, 0.2, 4))
    eddies = draw_envelope(rng, length, rng.uniform(0, 6), draw_log_uniform(rng, 5, 90))
    buffeting = 0.0
    if rng.random() < 0.2:
        buffeting_hz = draw_log_uniform(rng, 4, 30) * np.exp(0.15 * draw_contour(rng, length, 2))
        buffeting = rng.uniform(0.2, 0.7) * generate_harmonics(rng, buffeting_hz, np.ones(1))
    return normalize_rms(gusts * eddies * (1 + buffeting))


def generate_howl(rng: Generator, length: int) -> Samples:
    """A narrow band of noise whose frequency wanders, like air across a visor's edge."""
    wander = rng.uniform(0.03, 0.25) * draw_contour(rng, length, draw_log_uniform(rng, 0.3, 2))
    center_hz = draw_log_uniform(rng, 200, 1500) * np.exp(wander)
    carrier = generate_harmonics(rng, center_hz, rng.uniform(0, 0.5) ** np.arange(3))
    return carrier * expand_control(draw_contour(rng, length, draw_log_uniform(rng, 10, 200)))


def overload_microphone(rng: Generator, samples: Samples) -> Samples:
    """Drive samples, of about unit RMS, into soft or hard saturation."""
    driven = samples * rng.uniform(0.25, 1.2)
    return rng.choice([np.tanh, lambda values: values.clip(-1, 1)])(driven)


def generate_wind(rng: Generator, length: int) -> Samples:
    """Layers that follow one pressure envelope: rumble, hiss that grows faster than it, and a howl."""
    pressure = draw_wind_pressure(rng, length)
    rumble_hz = draw_log_uniform(rng, 40, 900)
    slope = rng.uniform(1, 4)
    rumble, hiss = (
        generate_colored_noise(rng, length, draw_low_pass(rng, frequency_hz, slope))
        for frequency_hz in (rumble_hz, rumble_hz * rng.uniform(1.5, 5))
    )
    layers = [pressure * rumble, draw_log_uniform(rng, 0.01, 0.4) * np.square(pressure).clip(max=12) * hiss]
    if rng.random() < 0.2:
        layers.append(draw_log_uniform(rng, 0.1, 2) * pressure * generate_howl(rng, length))
    return overload_microphone(rng, sum(layers)) if rng.random() < 0.3 else sum(layers)


def draw_engine_speed(rng: Generator, length: int) -> np.ndarray:
    """Return the natural logarithm of relative engine speed: cruising, revving or changing gear."""
    wander = draw_log_uniform(rng, 0.002, 0.03) * draw_contour(rng, length, draw_log_uniform(rng, 1, 20))
    kind = rng.random()
    if kind < 0.45:
        return wander
    if kind < 0.8:
        return wander + rng.uniform(0.05, 0.4) * draw_contour(rng, length, draw_log_uniform(rng, 0.2, 3))
    gear_phase = (np.linspace(0, length / SAMPLE_RATE / rng.uniform(1, 5), len(wander)) + rng.random()) % 1
    return wander + rng.uniform(0.2, 0.8) * np.interp(gear_phase, [0, rng.uniform(0.6, 0.95), 1], [0, 1, 0])


def generate_engine(rng: Generator, length: int) -> Samples:
    """Uneven firing pulses through exhaust resonances, plus mechanical noise that follows the pulses."""
    log_speed = draw_engine_speed(rng, length)
    cycle_hz = draw_log_uniform(rng, 5, 100) * np.exp(log_speed)
    cylinder_count = rng.choice([1, 2, 2, 3, 4, 4, 6])
    cycle_phase = np.arange(WAVETABLE_LENGTH) / WAVETABLE_LENGTH
    decay, unevenness = draw_log_uniform(rng, 8, 200), draw_log_uniform(rng, 0.001, 0.06)
    cycle = sum(
        rng.uniform(0.6, 1)
        * np.exp(-decay * ((cycle_phase + index / cylinder_count + unevenness * rng.normal()) % 1))
        for index in range(cylinder_count)
    )
    pulses = play_wavetable(cycle, cycle_hz)
    pulses *= draw_envelope(rng, length, rng.uniform(0, 3), min(cycle_hz[0] * cylinder_count, 300))
    if rng.random() < 0.35:
        harmonic_index = np.arange(1, 60)
        amplitudes = harmonic_index ** -rng.uniform(0, 1.2) * rng.lognormal(0, rng.uniform(0, 1), 59)
        exhaust = generate_harmonics(rng, cycle_hz * cylinder_count, amplitudes)
    else:
        exhaust = np.diff(pulses, prepend=pulses[0])
    exhaust = apply_response(
        exhaust, draw_low_pass(rng, draw_log_uniform(rng, 80, 2500), rng.uniform(0.5, 2.5))
    )
    clatter = (pulses + draw_log_uniform(rng, 0.02, 0.5)) * (rng.random(length, dtype=np.float32) - 0.5)
    clatter = apply_response(
        clatter, draw_low_pass(rng, draw_log_uniform(rng, 150, 6000), rng.uniform(0.5, 2))
    )
    loudness = expand_control(np.exp(rng.uniform(0, 2) * log_speed))
    return loudness * (exhaust + draw_log_uniform(rng, 0.03, 3) * clatter)


def generate_drone(rng: Generator, length: int) -> Samples:
    """A fan or hum: stationary noise and up to 3 steady harmonic series, in any proportion."""
    response = draw_low_pass(rng, draw_log_uniform(rng, 60, 8000), rng.uniform(0, 2))
    drone = draw_log_uniform(rng, 0.01, 10) * generate_colored_noise(rng, length, response)
    for _ in range(rng.integers(4)):
        wander = draw_log_uniform(rng, 1e-5, 0.01) * draw_contour(rng, length, 2)
        count = rng.choice([1, 3, 6, 12, 40])
        amplitudes = np.arange(1, count + 1) ** -rng.uniform(0, 2) * rng.lognormal(
            0, rng.uniform(0, 1), count
        )
        fundamental_hz = draw_log_uniform(rng, 45, 3000 if count == 1 else 500)
        drone += rng.uniform(0.1, 1) * generate_harmonics(rng, fundamental_hz * np.exp(wander), amplitudes)
    if rng.random() < 0.3:
        blade_hz = np.full(length // CONTROL_PERIOD, draw_log_uniform(rng, 2, 40))
        drone *= 1 + rng.uniform(0, 0.3) * generate_harmonics(rng, blade_hz, np.ones(1))
    return drone


def generate_hum(rng: Generator, length: int) -> Samples:
    """A steady harmonic series in the pitch range of a voice that is switched on at a random time."""
    wander = draw_log_uniform(rng, 1e-5, 3e-3) * draw_contour(rng, length, 2)
    count = rng.choice([1, 2, 3, 5, 8, 12, 20, 40])
    amplitudes = np.arange(1, count + 1) ** -rng.uniform(0, 2) * rng.lognormal(0, rng.random() ** 2, count)
    if rng.random() < 0.15:
        amplitudes[1::2] = 0
    fundamental_hz = draw_log_uniform(rng, 100, 2500) if count == 1 else draw_log_uniform(rng, 70, 450)
    hum = generate_harmonics(rng, fundamental_hz * np.exp(wander), amplitudes)
    elapsed = np.arange(length, dtype=np.float32) - int(rng.integers(length * 3 // 4))
    ramp_length = 1 if rng.random() < 0.6 else draw_log_uniform(rng, 30, 3000)
    return hum * np.clip(elapsed / ramp_length, 0, 1)


def generate_traffic(rng: Generator, length: int) -> Samples:
    """Tire noise of passing vehicles, with occasional bumps and rattles."""
    traffic = np.zeros(length, np.float32)
    for _ in range(2):
        response = draw_low_pass(rng, draw_log_uniform(rng, 200, 3000), rng.uniform(1, 3))
        envelope = draw_envelope(rng, length, rng.uniform(1, 8), draw_log_uniform(rng, 0.2, 1.5))
        traffic += envelope * generate_colored_noise(rng, length, response)
    if rng.random() < 0.4:
        envelope = np.zeros(length, np.float32)
        for start in rng.integers(length, size=rng.integers(1, 12)):
            tail = envelope[start : start + 4000]
            tail += rng.uniform(1, 10) * np.exp(-np.arange(len(tail)) / draw_log_uniform(rng, 20, 900))
        response = draw_low_pass(rng, draw_log_uniform(rng, 150, 6000), rng.uniform(0.5, 3))
        traffic += envelope * generate_colored_noise(rng, length, response)
    return traffic

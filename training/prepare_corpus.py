"""Decode a directory of speech/*.opus and noise/*.opus to 16 kHz arrays that training memory-maps."""

import argparse
from pathlib import Path

import numpy as np
import soundfile
from scipy import signal

from features import SAMPLE_RATE


def decode_directory(input_directory: Path, output_directory: Path) -> None:
    paths = sorted(input_directory.glob("*.opus"))
    if not paths:
        raise SystemExit(f"{input_directory} contains no .opus file")
    output_directory.mkdir(parents=True, exist_ok=True)
    for path in paths:
        samples, sample_rate = soundfile.read(path, dtype="float32")
        resampled = signal.resample_poly(samples, SAMPLE_RATE, sample_rate)
        np.save(output_directory / f"{path.stem}.npy", resampled.astype(np.float32))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("corpus_directory", type=Path)
    arguments = parser.parse_args()
    for kind in ("noise", "speech"):
        decode_directory(arguments.data_directory / kind, arguments.corpus_directory / kind)


if __name__ == "__main__":
    main()

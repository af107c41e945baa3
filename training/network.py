"""The causal network: one gain per band and a speech probability for every 10 ms frame."""

import torch
from torch import Tensor, nn

from features import BAND_COUNT

HIDDEN_SIZE = 192
LAYER_COUNT = 2

LstmState = tuple[Tensor, Tensor]


class Denoiser(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = nn.Linear(2 * BAND_COUNT, HIDDEN_SIZE)
        self.layers = nn.ModuleList(nn.LSTM(HIDDEN_SIZE, HIDDEN_SIZE) for _ in range(LAYER_COUNT))
        self.mixer = nn.Linear(HIDDEN_SIZE, HIDDEN_SIZE)
        self.decoder = nn.Linear(HIDDEN_SIZE, 3 * BAND_COUNT)
        self.speech_head = nn.Linear(HIDDEN_SIZE, 1)

    def forward(
        self, inputs: Tensor, contrast: Tensor, states: list[LstmState]
    ) -> tuple[Tensor, Tensor, list[LstmState]]:
        """Return gain logits, speech logits and the next states.

        A gain logit is an affine function of the band's own deviation and contrast, so harmonics
        reach the output without passing through the hidden layers.
        """
        hidden = torch.relu(self.encoder(inputs))
        next_states = []
        for layer, state in zip(self.layers, states, strict=True):
            output, next_state = layer(hidden, state)
            hidden = hidden + output
            next_states.append(next_state)
        hidden = hidden + torch.relu(self.mixer(hidden))
        offset, deviation_slope, contrast_slope = self.decoder(hidden).chunk(3, dim=2)
        gain_logits = offset + deviation_slope * inputs[..., :BAND_COUNT] + contrast_slope * contrast
        return gain_logits, self.speech_head(hidden).squeeze(2), next_states


def create_states(stream_count: int) -> list[LstmState]:
    zeros = torch.zeros(1, stream_count, HIDDEN_SIZE)
    return [(zeros, zeros)] * LAYER_COUNT

"""The line recogniser: a small convolutional and recurrent network trained with CTC."""

import torch
from torch import nn

from corpus import CHARACTERS

LINE_HEIGHT = 48


def create_block(input_channels: int, output_channels: int, stride=(1, 1), kernel_size=3):
    return nn.Sequential(
        nn.Conv2d(
            input_channels, output_channels, kernel_size, stride, kernel_size // 2, bias=False
        ),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


class Recogniser(nn.Module):
    """Maps ink [batch, 1, LINE_HEIGHT, width] to logits [width / 4, batch, class_count]."""

    def __init__(self):
        super().__init__()
        self.convolutions = nn.Sequential(
            create_block(1, 16, stride=(2, 2), kernel_size=5),
            create_block(16, 40, stride=(2, 2)),
            create_block(40, 48),
            create_block(48, 72, stride=(2, 1)),
            create_block(72, 96, stride=(2, 1)),
        )
        self.projection = nn.Sequential(nn.Linear(96 * LINE_HEIGHT // 16, 192), nn.ReLU())
        self.lstm = nn.LSTM(192, 96, bidirectional=True)
        self.classifier = nn.Linear(192, len(CHARACTERS) + 1)

    def forward(self, ink: torch.Tensor) -> torch.Tensor:
        contrast = ink.amax(dim=(2, 3), keepdim=True).clamp(min=0.2)
        features = self.convolutions(ink / contrast)
        columns = self.projection(features.flatten(1, 2).permute(2, 0, 1))
        return self.classifier(columns + self.lstm(columns)[0])

"""Trains the recogniser on synthetic lines, in one single-threaded process per core."""

import argparse
import tempfile
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import distributed, multiprocessing, nn

from corpus import CHARACTERS
from model import Recogniser
from muon import Muon
from synthesis import LineSynthesiser

PEAK_LEARNING_RATE = 3e-3
WARMUP_STEP_COUNT = 60
CHECKPOINT_STEP_COUNT = 200
# Line width and batch size. Successive steps cycle through them.
BATCH_SHAPES = [(320, 14), (256, 18), (448, 10), (320, 14), (128, 32), (384, 12)]


def compute_loss(model: nn.Module, lines: list[tuple[np.ndarray, str]]) -> torch.Tensor:
    """Returns the CTC loss per character."""
    ink = torch.from_numpy(np.stack([image for image, _ in lines]))[:, None]
    classes = [CHARACTERS.index(character) + 1 for _, label in lines for character in label]
    log_probabilities = model(ink).log_softmax(2)
    loss = nn.functional.ctc_loss(
        log_probabilities,
        torch.tensor(classes),
        [len(log_probabilities)] * len(lines),
        [len(label) for _, label in lines],
        reduction="sum",
        zero_infinity=True,
    )
    return loss / len(classes)


def train_model(rank: int, options: argparse.Namespace, rendezvous_url: str) -> None:
    torch.set_num_threads(1)
    cv2.setNumThreads(0)
    torch.manual_seed(options.seed)
    distributed.init_process_group("gloo", rendezvous_url, world_size=options.cores, rank=rank)
    synthesiser = LineSynthesiser(options.source_directory, options.seed + rank)
    recogniser = Recogniser().to(memory_format=torch.channels_last)
    if options.initial_checkpoint:
        recogniser.load_state_dict(torch.load(options.initial_checkpoint))
    model = nn.parallel.DistributedDataParallel(recogniser, broadcast_buffers=False)
    matrices = [parameter for parameter in model.parameters() if parameter.ndim > 1][1:-1]
    others = [parameter for parameter in model.parameters() if parameter not in set(matrices)]
    optimisers = [Muon(matrices, weight_decay=0.05), torch.optim.AdamW(others, weight_decay=0)]

    start_time, progress = time.monotonic(), torch.zeros(1)
    step, line_count, losses = 0, 0, []
    while progress.item() < 1:
        step += 1
        schedule = min(step / WARMUP_STEP_COUNT, 1, (1 - progress.item()) / 0.8)
        width, batch_size = BATCH_SHAPES[step % len(BATCH_SHAPES)]
        loss = compute_loss(model, [synthesiser.generate_line(width) for _ in range(batch_size)])
        model.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(model.parameters(), 2)
        for optimiser in optimisers:
            optimiser.param_groups[0]["lr"] = PEAK_LEARNING_RATE * schedule
            optimiser.step()

        line_count += batch_size * options.cores
        losses.append(loss.item())
        progress.fill_((time.monotonic() - start_time) / (options.minutes * 60))
        distributed.broadcast(progress, 0)
        if rank == 0 and (step % CHECKPOINT_STEP_COUNT == 0 or progress.item() >= 1):
            torch.save(recogniser.state_dict(), options.checkpoint)
            summary = f"step {step}, {line_count} lines, loss {np.mean(losses):.4f}"
            print(f"{progress.item():.0%}: {summary}", flush=True)
            losses.clear()
    distributed.destroy_process_group()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_directory", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--initial-checkpoint", type=Path)
    parser.add_argument("--seed", type=int, default=2026)
    parser.add_argument("--minutes", type=float, default=40)
    parser.add_argument("--cores", type=int, default=2)
    options = parser.parse_args()
    with tempfile.TemporaryDirectory() as directory:
        multiprocessing.spawn(train_model, (options, f"file://{directory}/store"), options.cores)


if __name__ == "__main__":
    main()

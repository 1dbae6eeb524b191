"""Reads the shards that writeShard.ts writes, and batches their examples."""

import json
from collections import defaultdict
from typing import NamedTuple

import numpy as np

from network import BLOCK_FRAME_COUNT, BLOCK_STEP_COUNT, WORD_GAP

# About four minutes of audio at 20 WPM.
BLOCKS_PER_BATCH = 540
# Examples are padded to one of few lengths: each new shape costs compilation.
EXAMPLE_LENGTHS = (6, 10, 13, 17, 22, 28, 34, 40, 45, 49, 54, 60, 67, 77, 90)
# The network may place an edge this many steps from its label.
EDGE_OFFSETS = np.arange(-3, 4)


class Batch(NamedTuple):
    """Examples of equal length. Steps are numbered across the whole batch."""

    features: np.ndarray  # [example, frame, feature]
    states: np.ndarray  # [step]: the labelled key state
    edge_steps: np.ndarray  # [edge, offset]: the steps around each edge
    edge_states: np.ndarray  # [edge, 2]: the states before and after it
    is_allowed: np.ndarray  # [edge, offset]: whether the edge may lie there


def expand_labels(edges, step_count):
    """Returns the label fields of Batch for one example."""
    steps, states = edges[edges[:, 0] < step_count].T
    all_states = np.concatenate([[WORD_GAP], states])
    step_states = np.repeat(all_states, np.diff(steps, prepend=0, append=step_count))
    edge_states = np.stack([all_states[:-1], states], axis=1)

    # Neighboring edges get disjoint ranges, so that they stay in order.
    limits = np.concatenate([[0], (steps[:-1] + steps[1:] + 1) // 2, [step_count]])
    edge_steps = steps[:, None] + EDGE_OFFSETS
    is_allowed = (edge_steps >= limits[:-1, None]) & (edge_steps < limits[1:, None])
    return step_states, edge_steps.clip(0, step_count - 1), edge_states, is_allowed


class Dataset:
    """Examples, grouped by length and mapped from disk."""

    def __init__(self, directory):
        self.examples_by_length = defaultdict(list)
        for index_path in sorted(directory.glob("*.json")):
            self.add_shard(index_path)

    def add_shard(self, index_path):
        index = json.loads(index_path.read_text())
        self.feature_count = index["featureCount"]
        self.feature_scale = index["featureScale"]
        blocks = np.memmap(index_path.with_suffix(".bin"), np.int8, "r").reshape(
            -1, BLOCK_FRAME_COUNT, self.feature_count
        )
        start = 0
        for example in index["examples"]:
            block_count = min(example["blockCount"], EXAMPLE_LENGTHS[-1])
            length = min(each for each in EXAMPLE_LENGTHS if each >= block_count)
            edges = np.array(example["edges"], np.int32).reshape(-1, 2)
            features = blocks[start : start + block_count]
            self.examples_by_length[length].append((features, edges))
            start += example["blockCount"]

    def iterate_epoch(self, random):
        """Yields the examples in full batches of about BLOCKS_PER_BATCH."""
        groups = []
        for length, examples in self.examples_by_length.items():
            random.shuffle(examples)
            size = BLOCKS_PER_BATCH // length
            for end in range(size, len(examples) + 1, size):
                groups.append((length, examples[end - size : end]))
        random.shuffle(groups)
        for length, examples in groups:
            yield self.create_batch(examples, length)

    def create_batch(self, examples, length):
        step_count = length * BLOCK_STEP_COUNT
        blocks = np.zeros(
            (len(examples), length, BLOCK_FRAME_COUNT, self.feature_count), np.float32
        )
        for row, (example_blocks, _) in zip(blocks, examples):
            row[: len(example_blocks)] = example_blocks
        features = blocks.reshape(len(examples), -1, self.feature_count)
        states, edge_steps, edge_states, is_allowed = zip(
            *(expand_labels(edges, step_count) for _, edges in examples)
        )
        edge_steps = [steps + i * step_count for i, steps in enumerate(edge_steps)]
        return Batch(
            features / self.feature_scale,
            *map(np.concatenate, (states, edge_steps, edge_states, is_allowed)),
        )

"""Trains the Autocorrect network on prepared shards, and exports it."""

import argparse
import itertools
import random
from pathlib import Path

import keras
import tensorflow as tf

from dataset import BLOCKS_PER_BATCH, Batch, Dataset
from export import export_model, import_weights
from loss import compute_loss
from network import ClipTimeline, KeyingNetwork

PEAK_LEARNING_RATE = 3e-3
WARMUP_STEPS = 100
WEIGHT_DECAY = 0.03
REPORT_INTERVAL_STEPS = 500


def create_training_step(network, optimizer):
    signature = Batch(
        features=tf.TensorSpec([None, None, network.feature_count]),
        states=tf.TensorSpec([None], tf.int64),
        edge_steps=tf.TensorSpec([None, None], tf.int64),
        edge_states=tf.TensorSpec([None, 2], tf.int64),
        is_allowed=tf.TensorSpec([None, None], tf.bool),
    )

    @tf.function(input_signature=[signature])
    def train_on_batch(batch):
        with tf.GradientTape() as tape:
            transitions = network.compute_transitions(batch.features, ClipTimeline())
            loss = compute_loss(transitions, batch) / BLOCKS_PER_BATCH
        variables = network.trainable_variables
        optimizer.apply(tape.gradient(loss, variables), variables)
        return loss

    return train_on_batch


def compute_learning_rate(step, step_count):
    return PEAK_LEARNING_RATE * min(step / WARMUP_STEPS, 1 - step / step_count)


def train_network(network, dataset, step_count, checkpoint_path):
    optimizer = keras.optimizers.Muon(weight_decay=WEIGHT_DECAY, global_clipnorm=1.0)
    train_on_batch = create_training_step(network, optimizer)
    batches = itertools.chain.from_iterable(
        dataset.iterate_epoch(random.Random(epoch)) for epoch in itertools.count()
    )
    loss_sum = 0.0
    for step, batch in zip(range(1, step_count + 1), batches):
        optimizer.learning_rate = compute_learning_rate(step, step_count)
        loss_sum += float(train_on_batch(batch))
        if step % REPORT_INTERVAL_STEPS == 0:
            print(f"step {step}: loss {loss_sum / REPORT_INTERVAL_STEPS:.4f}")
            loss_sum = 0.0
            network.save_weights(checkpoint_path)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("shard_directory", type=Path)
    parser.add_argument("step_count", type=int)
    parser.add_argument("model_path", type=Path)
    parser.add_argument("layout_path", type=Path)
    parser.add_argument("--initial-model", type=Path)
    arguments = parser.parse_args()

    keras.utils.set_random_seed(1)
    dataset = Dataset(arguments.shard_directory)
    network = KeyingNetwork(dataset.feature_count)
    if arguments.initial_model:
        import_weights(network, arguments.initial_model)
    train_network(
        network,
        dataset,
        arguments.step_count,
        arguments.shard_directory / "checkpoint.weights.h5",
    )
    export_model(network, arguments.model_path, arguments.layout_path)


if __name__ == "__main__":
    main()

"""The likelihood of the labelled key states under the network's Markov chain."""

import numpy as np
import tensorflow as tf

from dataset import EDGE_OFFSETS
from network import STATE_COUNT, BLOCK_STEP_COUNT

# In nats per block. Examples far above it are beyond copying.
LOSS_SCALE = 0.5


def compute_example_losses(transitions, batch):
    """Returns the negative log-likelihood of each example of `batch`.

    The exact time of an edge does not change the text, so the likelihood is
    summed over the allowed steps of each edge. Their ranges are disjoint, which
    makes that sum a product of one factor per edge.
    """
    flat_transitions = tf.reshape(transitions, [-1])

    def gather_transitions(steps, sources, targets):
        indices = (steps * STATE_COUNT + sources) * STATE_COUNT + targets
        return tf.gather(flat_transitions, indices)

    example_count, step_count, _, _ = tf.unstack(tf.shape(transitions, tf.int64))
    all_steps = tf.range(example_count * step_count)
    stays = gather_transitions(all_steps, batch.states, batch.states)
    stay_totals = tf.reduce_sum(tf.reshape(stays, [example_count, -1]), axis=1)

    before, after = batch.edge_states[:, :1], batch.edge_states[:, 1:]
    stay_before = gather_transitions(batch.edge_steps, before, before)
    stay_after = gather_transitions(batch.edge_steps, after, after)
    # The change of stay_totals when the edge moves from its label to each step.
    shift_gain = tf.cumsum(stay_before - stay_after, axis=1, exclusive=True)
    shift_gain -= tf.gather(shift_gain, np.flatnonzero(EDGE_OFFSETS == 0), axis=1)
    edge_gain = (
        gather_transitions(batch.edge_steps, before, after) - stay_after + shift_gain
    )
    edge_gain = tf.where(batch.is_allowed, edge_gain, -1e9)
    edge_totals = tf.math.unsorted_segment_sum(
        tf.reduce_logsumexp(edge_gain, axis=1),
        batch.edge_steps[:, 0] // step_count,
        example_count,
    )
    return -stay_totals - edge_totals


def compute_loss(transitions, batch):
    """Sums the examples' losses, compressed so that hopeless ones count less."""
    block_count = tf.cast(tf.shape(transitions)[1] // BLOCK_STEP_COUNT, tf.float32)
    scale = LOSS_SCALE * block_count
    losses = compute_example_losses(transitions, batch)
    return scale * tf.reduce_sum(tf.math.log1p(losses / scale))

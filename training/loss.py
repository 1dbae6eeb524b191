"""The likelihood of the labelled key states under the network's Markov chain."""

import numpy as np
import tensorflow as tf

from dataset import EDGE_OFFSETS
from network import STATE_COUNT


def compute_loss(transitions, batch):
    """Returns the negative log-likelihood of `batch`.

    The exact time of an edge does not change the text, so the likelihood is
    summed over the allowed steps of each edge. Their ranges are disjoint, which
    makes that sum a product of one factor per edge.
    """
    flat_transitions = tf.reshape(transitions, [-1])

    def gather_transitions(steps, sources, targets):
        indices = (steps * STATE_COUNT + sources) * STATE_COUNT + targets
        return tf.gather(flat_transitions, indices)

    all_steps = tf.range(tf.size(batch.states, out_type=tf.int64))
    stay_total = tf.reduce_sum(gather_transitions(all_steps, batch.states, batch.states))

    before, after = batch.edge_states[:, :1], batch.edge_states[:, 1:]
    stay_before = gather_transitions(batch.edge_steps, before, before)
    stay_after = gather_transitions(batch.edge_steps, after, after)
    # The change of stay_total when the edge moves from its label to each step.
    shift_gain = tf.cumsum(stay_before - stay_after, axis=1, exclusive=True)
    shift_gain -= tf.gather(shift_gain, np.flatnonzero(EDGE_OFFSETS == 0), axis=1)
    edge_gain = (
        gather_transitions(batch.edge_steps, before, after) - stay_after + shift_gain
    )
    edge_gain = tf.where(batch.is_allowed, edge_gain, -1e9)
    return -stay_total - tf.reduce_sum(tf.reduce_logsumexp(edge_gain, axis=1))

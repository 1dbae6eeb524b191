"""The Autocorrect network: features in, key state transitions out.

Activations have the shape [batch, 1, position, channel].
"""

import itertools

import keras
import numpy as np
import tensorflow as tf

# These mirror core/autocorrect/timeScale.ts and keyStates.ts.
BLOCK_FRAME_COUNT = 32
BLOCK_STEP_COUNT = 16
MARK_STATE_COUNT = 2
STATE_COUNT = 5
WORD_GAP = 4

# The hidden layers have one position per dit.
POSITIONS_PER_BLOCK = 8
FRAMES_PER_POSITION = BLOCK_FRAME_COUNT // POSITIONS_PER_BLOCK
STEPS_PER_POSITION = BLOCK_STEP_COUNT // POSITIONS_PER_BLOCK

CHANNEL_COUNT = 96
CONTEXT_CHANNEL_COUNT = 64
# With the stem, each stage looks ahead a whole number of blocks.
STAGE_DILATIONS = ((1, 2, 4), (1, 2, 4, 9), (1, 2, 4, 1))
CONTEXT_DILATIONS = (1, 2, 4)


def create_transition_mask():
    """Returns logit offsets that make marks and gaps alternate."""
    is_mark = np.arange(STATE_COUNT) < MARK_STATE_COUNT
    is_allowed = (is_mark[:, None] != is_mark) | np.eye(STATE_COUNT, dtype=bool)
    return np.where(is_allowed, 0, -1e4).astype(np.float32)


class ClipTimeline:
    """Access to neighboring positions when the input is a complete clip.

    export.py has the counterpart for a stream.
    """

    def convolve(self, values, kernel, dilation):
        """Returns the convolution, and `values` aligned with it."""
        return tf.nn.conv2d(values, kernel, 1, "SAME", dilations=[1, dilation]), values

    def align(self, values, delay_blocks):
        """Aligns `values` with a result that looked `delay_blocks` ahead."""
        return values


class Convolution(keras.Layer):
    """A convolution over time whose kernel is a matrix, as Muon requires."""

    def __init__(self, input_count, output_count, width=1, gain=1.0):
        super().__init__()
        self.kernel_shape = (1, width, input_count, output_count)
        self.matrix = self.add_weight(
            (width * input_count, output_count),
            keras.initializers.VarianceScaling(gain),
        )
        self.bias = self.add_weight((output_count,), "zeros")
        self.built = True

    def project(self, values):
        kernel = tf.reshape(self.matrix, self.kernel_shape)
        return tf.nn.bias_add(tf.nn.conv2d(values, kernel, 1, "VALID"), self.bias)

    def convolve(self, values, dilation, timeline):
        kernel = tf.reshape(self.matrix, self.kernel_shape)
        result, aligned_values = timeline.convolve(values, kernel, dilation)
        return tf.nn.bias_add(result, self.bias), aligned_values


class ResidualStack(keras.Layer):
    """One residual block for each of `dilations`."""

    def __init__(self, channel_count, dilations):
        super().__init__()
        self.dilations = dilations
        size = (channel_count, channel_count)
        self.filters = [Convolution(*size, width=3, gain=2.0) for _ in dilations]
        self.mixers = [Convolution(*size, gain=0.05) for _ in dilations]
        self.built = True

    def list_convolutions(self):
        return [layer for pair in zip(self.filters, self.mixers) for layer in pair]

    def transform(self, values, timeline):
        for dilation, layer, mixer in zip(self.dilations, self.filters, self.mixers):
            hidden, values = layer.convolve(values, dilation, timeline)
            values += mixer.project(tf.nn.relu(hidden))
        return values


class ContextGate(keras.Layer):
    """Scales and shifts each channel by a summary of the surrounding seconds.

    This adapts the next stage to speed, spacing and channel at little cost.
    """

    def __init__(self):
        super().__init__()
        self.summarizer = Convolution(CHANNEL_COUNT, CONTEXT_CHANNEL_COUNT)
        self.stack = ResidualStack(CONTEXT_CHANNEL_COUNT, CONTEXT_DILATIONS)
        self.scale = Convolution(CONTEXT_CHANNEL_COUNT, CHANNEL_COUNT, gain=0.1)
        self.shift = Convolution(CONTEXT_CHANNEL_COUNT, CHANNEL_COUNT, gain=0.1)
        self.built = True

    def list_convolutions(self):
        stack = self.stack.list_convolutions()
        return [self.summarizer, *stack, self.scale, self.shift]

    def transform(self, values, timeline):
        summary = tf.nn.relu(self.summarizer.project(values))
        pool_size = [1, POSITIONS_PER_BLOCK]
        summary = tf.nn.avg_pool2d(summary, pool_size, pool_size, "VALID")
        summary = tf.transpose(self.stack.transform(summary, timeline), [0, 2, 1, 3])

        values = timeline.align(values, sum(CONTEXT_DILATIONS))
        shape = tf.shape(values)
        blocks = tf.reshape(values, [shape[0], -1, POSITIONS_PER_BLOCK, CHANNEL_COUNT])
        blocks *= 2 * tf.sigmoid(self.scale.project(summary))
        return tf.reshape(blocks + self.shift.project(summary), shape)


class KeyingNetwork(keras.Model):
    """Maps features to ln P(next key state | key state) for each step."""

    def __init__(self, feature_count):
        super().__init__()
        self.feature_count = feature_count
        self.stem = Convolution(
            FRAMES_PER_POSITION * feature_count, CHANNEL_COUNT, width=3
        )
        self.stages = [ResidualStack(CHANNEL_COUNT, each) for each in STAGE_DILATIONS]
        self.gates = [ContextGate() for _ in STAGE_DILATIONS[1:]]
        self.head = Convolution(
            CHANNEL_COUNT, STEPS_PER_POSITION * STATE_COUNT**2, gain=0.1
        )
        self.built = True

    def list_convolutions(self):
        """Returns every layer that has weights, in order of execution."""
        parts = [self.stages[0], *itertools.chain(*zip(self.gates, self.stages[1:]))]
        hidden = [layer for part in parts for layer in part.list_convolutions()]
        return [self.stem, *hidden, self.head]

    def compute_transitions(self, features, timeline):
        """Maps [batch, frame, feature] to [batch, step, state, next state]."""
        batch_size = tf.shape(features)[0]
        values = tf.reshape(
            features, [batch_size, 1, -1, FRAMES_PER_POSITION * self.feature_count]
        )
        values, _ = self.stem.convolve(values, 1, timeline)
        values = self.stages[0].transform(values, timeline)
        for gate, stage in zip(self.gates, self.stages[1:]):
            values = stage.transform(gate.transform(values, timeline), timeline)
        logits = tf.reshape(
            self.head.project(values), [batch_size, -1, STATE_COUNT, STATE_COUNT]
        )
        return tf.nn.log_softmax(logits + create_transition_mask())

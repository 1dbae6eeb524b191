"""Converts the network to and from a streaming .tflite model with static shapes.

Input: features of CHUNK_BLOCKS blocks, 1 or 0 for each block (inside or
outside the recording), and the state. Output: probabilities, and the next state.
The results equal those of a complete clip, `delayBlocks` blocks later.
"""

import json

import numpy as np
import tensorflow as tf
from tensorflow.lite.tools import flatbuffer_utils

from network import BLOCK_FRAME_COUNT, FRAMES_PER_POSITION, POSITIONS_PER_BLOCK

CHUNK_BLOCKS = 8
# Must be at least the look-ahead of the network.
MASK_HISTORY_BLOCKS = 32
CHUNK_POSITIONS = CHUNK_BLOCKS * POSITIONS_PER_BLOCK


class StreamTimeline:
    """Gives each layer the end of its previous input, in place of padding."""

    def __init__(self, block_mask, state):
        """Without `state`, histories are zeros and only their size is counted."""
        self.state = state
        self.state_length = 0
        self.next_state = []
        self.delay_positions = 0
        mask = tf.reshape(block_mask, [-1, 1]) * tf.ones([1, POSITIONS_PER_BLOCK])
        self.mask = self.prepend_history(
            tf.reshape(mask, [1, 1, -1, 1]), MASK_HISTORY_BLOCKS * POSITIONS_PER_BLOCK
        )

    def prepend_history(self, values, length):
        shape = [1, 1, length, values.shape[-1]]
        start = self.state_length
        self.state_length += length * values.shape[-1]
        if self.state is None:
            history = tf.zeros(shape)
        else:
            history = tf.reshape(self.state[start : self.state_length], shape)
        extended = tf.concat([history, values], axis=2)
        self.next_state.append(tf.reshape(extended[:, :, -length:], [-1]))
        return extended

    def convolve(self, values, kernel, dilation):
        stride = CHUNK_POSITIONS // values.shape[2]
        end = self.mask.shape[2] - self.delay_positions
        # Zeros outside the recording reproduce the padding used in training.
        values *= self.mask[:, :, end - CHUNK_POSITIONS : end : stride]
        extended = self.prepend_history(values, 2 * dilation)
        self.delay_positions += dilation * stride
        result = tf.nn.conv2d(extended, kernel, 1, "VALID", dilations=[1, dilation])
        return result, extended[:, :, dilation:-dilation]

    def align(self, values, delay_blocks):
        extended = self.prepend_history(values, delay_blocks * POSITIONS_PER_BLOCK)
        return extended[:, :, :CHUNK_POSITIONS]


def export_model(network, model_path, layout_path):
    """Writes the model, and as JSON the sizes that its caller needs."""
    feature_shape = [1, CHUNK_BLOCKS * BLOCK_FRAME_COUNT, network.feature_count]
    probe = StreamTimeline(tf.zeros([CHUNK_BLOCKS]), state=None)
    network.compute_transitions(tf.zeros(feature_shape), probe)
    lengths = [feature_shape[1] * feature_shape[2], CHUNK_BLOCKS, probe.state_length]

    @tf.function(input_signature=[tf.TensorSpec([sum(lengths)])])
    def process_chunk(chunk):
        features, block_mask, state = tf.split(chunk, lengths)
        timeline = StreamTimeline(block_mask, state)
        transitions = network.compute_transitions(
            tf.reshape(features, feature_shape), timeline
        )
        probabilities = tf.exp(tf.reshape(transitions, [-1]))
        return tf.concat([probabilities, *timeline.next_state], axis=0)

    converter = tf.lite.TFLiteConverter.from_concrete_functions(
        [process_chunk.get_concrete_function()]
    )
    converter.target_spec.supported_ops = [tf.lite.OpsSet.TFLITE_BUILTINS]
    model_path.write_bytes(converter.convert())
    layout = {
        "chunkBlocks": CHUNK_BLOCKS,
        "delayBlocks": probe.delay_positions // POSITIONS_PER_BLOCK,
        "stateLength": probe.state_length,
    }
    layout_path.write_text(json.dumps(layout, indent=2) + "\n")


def import_weights(network, model_path):
    """Loads an exported model. Features that were appended since get weight 0."""
    model = flatbuffer_utils.read_model(str(model_path))
    graph = model.subgraphs[0]

    def read_tensor(index):
        tensor = graph.tensors[index]
        return model.buffers[tensor.buffer].data.view(np.float32).reshape(tensor.shape)

    operators = [
        operator
        for operator in graph.operators
        if flatbuffer_utils.opcode_to_name(model, operator.opcodeIndex) == "CONV_2D"
    ]
    for layer, operator in zip(network.list_convolutions(), operators, strict=True):
        kernel, bias = map(read_tensor, operator.inputs[1:])
        if layer is network.stem:
            kernel = kernel.reshape(-1, kernel.shape[-1] // FRAMES_PER_POSITION)
            missing_count = network.feature_count - kernel.shape[1]
            kernel = np.pad(kernel, [(0, 0), (0, missing_count)])
        layer.matrix.assign(kernel.reshape(len(bias), -1).T)
        layer.bias.assign(bias)

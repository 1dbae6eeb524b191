import { invokeHandler } from './audioHardware';

export class AudioNode {
  inputs = new Set();
  #destination = null;

  connect(destination) {
    destination.inputs.add(this);
    this.#destination = destination;
  }

  disconnect() {
    this.#destination?.inputs.delete(this);
  }

  renderSample(timeS) {
    let sum = 0;
    this.inputs.forEach((input) => (sum += input.renderSample(timeS)));
    return sum;
  }
}

export class GainNode extends AudioNode {
  #curve = null;

  gain = {
    setValueCurveAtTime: (values, startS, durationS) => {
      this.#curve = { values, startS, durationS };
    },
  };

  renderSample(timeS) {
    const sample = super.renderSample(timeS);
    if (!this.#curve || timeS < this.#curve.startS) {
      return sample;
    }
    const { values, startS, durationS } = this.#curve;
    const fraction = Math.min(1, (timeS - startS) / durationS);
    return sample * values[Math.round(fraction * (values.length - 1))];
  }
}

export class BufferQueueSourceNode extends AudioNode {
  #buffers = [];
  #readIndex = 0;
  #isPlaying = false;
  #stopTimeS = Infinity;

  enqueueBuffer(buffer) {
    this.#buffers.push(buffer.getChannelData(0).slice());
  }

  start(_when, offset = -1) {
    if (offset < 0) {
      throw new RangeError(`offset must not be negative, got ${offset}`);
    }
    this.#isPlaying = true;
  }

  stop(timeS) {
    this.#stopTimeS = timeS;
  }

  renderSample(timeS) {
    // The library checks the stop time only while the queue has audio.
    if (!this.#isPlaying || this.#buffers.length === 0) {
      return 0;
    }
    if (timeS >= this.#stopTimeS) {
      this.#isPlaying = false;
      invokeHandler(this.onEnded);
      return 0;
    }
    const sample = this.#buffers[0][this.#readIndex++];
    if (this.#readIndex === this.#buffers[0].length) {
      this.#buffers.shift();
      this.#readIndex = 0;
      invokeHandler(this.onBufferEnded);
    }
    return sample;
  }
}

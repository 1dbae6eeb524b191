import { invokeHandler } from './audioHardware';
import { GainParam } from './GainParam';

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
  constructor(context) {
    super();
    this.gain = new GainParam(context);
  }

  renderSample(timeS) {
    return super.renderSample(timeS) * this.gain.renderValue(timeS);
  }
}

export class OscillatorNode extends AudioNode {
  frequency = { value: 440 };
  #state = 'created';
  #stopTimeS = Infinity;

  start() {
    if (this.#state !== 'created') {
      throw new Error('Cannot call start more than once');
    }
    this.#state = 'playing';
  }

  stop(timeS) {
    if (this.#state === 'created') {
      throw new Error('Cannot call stop without calling start first');
    }
    this.#stopTimeS = timeS;
  }

  renderSample(timeS) {
    if (this.#state === 'playing' && timeS >= this.#stopTimeS) {
      this.#state = 'ended';
      invokeHandler(this.onEnded);
    }
    return this.#state === 'playing'
      ? Math.sin(2 * Math.PI * this.frequency.value * timeS)
      : 0;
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

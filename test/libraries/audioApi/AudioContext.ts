import { audioHardware } from './audioHardware';

export function createBuffer(numberOfChannels, length, sampleRate) {
  if (length <= 0) {
    throw new Error(`length must be positive, got ${length}`);
  }
  const channels = Array.from(
    { length: numberOfChannels },
    () => new Float32Array(length),
  );
  return {
    numberOfChannels,
    sampleRate,
    getChannelData: (index) => channels[index],
  };
}

class AudioNode {
  connect(destination) {
    destination.input = this;
  }
}

class GainNode extends AudioNode {
  #curve = null;

  gain = {
    setValueCurveAtTime: (values, startS, durationS) => {
      this.#curve = { values, startS, durationS };
    },
  };

  renderSample(timeS) {
    const sample = this.input.renderSample(timeS);
    if (!this.#curve || timeS < this.#curve.startS) {
      return sample;
    }
    const { values, startS, durationS } = this.#curve;
    const fraction = Math.min(1, (timeS - startS) / durationS);
    return sample * values[Math.round(fraction * (values.length - 1))];
  }
}

class BufferQueueSourceNode extends AudioNode {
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
      this.onEnded?.();
      return 0;
    }
    const sample = this.#buffers[0][this.#readIndex++];
    if (this.#readIndex === this.#buffers[0].length) {
      this.#buffers.shift();
      this.#readIndex = 0;
      this.onBufferEnded?.();
    }
    return sample;
  }
}

export class AudioContext {
  sampleRate = 44_100;
  state = 'suspended';
  destination = {};
  createBuffer = createBuffer;
  createGain = () => new GainNode();
  createBufferQueueSource = () => new BufferQueueSourceNode();
  #frameCount = 0;

  constructor() {
    audioHardware.contexts.push(this);
  }

  get currentTime() {
    return this.#frameCount / this.sampleRate;
  }

  async resume() {
    if (audioHardware.isDeviceBusy) {
      throw new Error('Failed to resume audio context.');
    }
    this.state = 'running';
  }

  async close() {
    this.state = 'closed';
  }

  /** Advances the audio clock, and returns the samples that were output. */
  renderFrames(frameCount) {
    return Array.from({ length: frameCount }, () => {
      if (this.state !== 'running') {
        return 0;
      }
      const sample = this.destination.input.renderSample(this.currentTime);
      this.#frameCount++;
      return sample;
    });
  }
}

import { audioHardware, IS_IOS } from './audioHardware';
import {
  AudioNode,
  BufferQueueSourceNode,
  GainNode,
  OscillatorNode,
} from './audioNodes';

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

export class AudioContext {
  sampleRate = 44_100;
  state = 'suspended';
  destination = new AudioNode();
  createBuffer = createBuffer;
  createGain = () => new GainNode(this);
  createOscillator = () => new OscillatorNode();
  createBufferQueueSource = () => new BufferQueueSourceNode();
  #frameCount = 0;

  constructor() {
    audioHardware.contexts.push(this);
  }

  get currentTime() {
    return this.#frameCount / this.sampleRate;
  }

  /** Like the library, does nothing if `state` is running and the engine is not. */
  async resume() {
    if (this.state === 'running') {
      return;
    }
    if (audioHardware.isDeviceBusy || this.state === 'closed') {
      throw new Error('Failed to resume audio context.');
    }
    if (IS_IOS && audioHardware.recorder) {
      audioHardware.captureCutCount++;
    }
    audioHardware.isEngineStopped = false;
    this.state = 'running';
  }

  async suspend() {
    if (this.state === 'closed') {
      throw new Error('Failed to suspend audio context.');
    }
    this.state = 'suspended';
  }

  async close() {
    this.state = 'closed';
  }

  /** Advances the audio clock, and returns the samples that were output. */
  renderFrames(frameCount) {
    return Array.from({ length: frameCount }, () => {
      if (this.state !== 'running' || audioHardware.isEngineStopped) {
        return 0;
      }
      const sample = this.destination.renderSample(this.currentTime);
      this.#frameCount++;
      return sample;
    });
  }
}

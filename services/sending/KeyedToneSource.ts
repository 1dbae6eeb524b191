import { truncateKeying, type Keying } from '@/core/morse/keying';
import { createToneSource, type PcmSource } from '@/core/morse/synthesis';

import type { KeyedTone } from './createKeyedTone';

/**
 * An editable character is queued, and thus fixed, this long before the previous
 * one ends. A longer stall of the JS thread stretches a gap between characters.
 */
const LOOKAHEAD_MS = 300;

/** The PCM of a KeyedTone. Editable text is keyed a character at a time. */
export class KeyedToneSource implements PcmSource {
  /** The part of the text that can no longer change. */
  keying: Keying;
  private source: PcmSource;

  constructor(
    private readonly tone: KeyedTone,
    private readonly sampleRateHz: number,
    private readonly onExtend: (keying: Keying) => void,
  ) {
    this.keying = tone.isEditable
      ? truncateKeying(tone.createKeying(), LOOKAHEAD_MS)
      : tone.createKeying();
    this.source = this.createSource();
  }

  get sampleCount(): number {
    return this.source.sampleCount;
  }

  renderSamples(startIndex: number, sampleCount: number): Float32Array {
    return this.source.renderSamples(startIndex, sampleCount);
  }

  extend(playedMs: number): void {
    const horizonMs = playedMs + LOOKAHEAD_MS;
    if (!this.tone.isEditable || this.keying.durationMs > horizonMs) {
      return;
    }
    const keying = truncateKeying(this.tone.createKeying(), horizonMs);
    if (keying.durationMs > this.keying.durationMs) {
      this.keying = keying;
      this.source = this.createSource();
      this.onExtend(keying);
    }
  }

  private createSource(): PcmSource {
    const { keying, tone, sampleRateHz } = this;
    return createToneSource(keying.marks, { ...tone, sampleRateHz });
  }
}

import { detectCallsigns } from '@/core/callsign/detectCallsigns';
import { formatTranscript } from '@/core/transcript/text';
import { getCpuTimeMs } from '@/scripts/bench/measurement';
import type { DecodeResult, Engine } from '@/scripts/decode/engines';

import type { Clip } from './corpora';
import { normalizeText, scoreText, type TextScore } from './scoreText';

export interface ClipResult extends DecodeResult, TextScore {
  name: string;
  condition: string;
  /** False for a clip that is scored by its false characters alone. */
  hasSignal: boolean;
  /** Normalized, as is `decodedText`. */
  referenceText: string;
  decodedText: string;
  referenceCallsigns: string[];
  durationMs: number;
  cpuTimeMs: number;
}

export async function measureClip(
  engine: Engine,
  clip: Clip,
): Promise<ClipResult> {
  const { audio, text } = clip.load();
  const startMs = getCpuTimeMs();
  const result = await engine(audio);
  const cpuTimeMs = getCpuTimeMs() - startMs;

  const referenceText = normalizeText(text);
  const decodedText = normalizeText(formatTranscript(result.words));
  return {
    ...result,
    ...scoreText(referenceText, decodedText),
    name: clip.name,
    condition: clip.condition,
    hasSignal: !clip.condition.startsWith('no-signal'),
    referenceText,
    decodedText,
    referenceCallsigns: detectCallsigns(text),
    durationMs: audio.durationMs,
    cpuTimeMs,
  };
}

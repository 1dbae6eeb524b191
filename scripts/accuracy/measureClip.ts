import { detectCallsigns } from '@/core/callsign/detectCallsigns';
import { computeSum } from '@/core/dsp/statistics';
import { formatTranscript } from '@/core/transcript/text';
import { MemoryAudioSource } from '@/core/wav/AudioSource';
import { getCpuTimeMs } from '@/scripts/bench/measurement';
import type { DecodedText, Engine } from '@/scripts/decode/engines';

import type { Clip } from './corpora';
import { matchStations } from './matchStations';
import type { Reference } from './readCorpus';
import { normalizeText, scoreText, type TextScore } from './scoreText';

export interface ScoredPassage extends DecodedText, TextScore {
  /** Normalized, as is `decodedText`. */
  referenceText: string;
  decodedText: string;
  referenceCallsigns: string[];
}

export interface ClipResult {
  name: string;
  condition: string;
  /** False for a clip that is scored by its false characters alone. */
  hasSignal: boolean;
  /** The transcript alone, or on a crowded band one for each station. */
  passages: ScoredPassage[];
  reference: Reference;
  errorCount: number;
  latenciesMs?: number[];
  durationMs: number;
  cpuTimeMs: number;
}

function scorePassage(sentText: string, parts: DecodedText[]): ScoredPassage {
  const words = parts.flatMap((part) => part.words);
  const referenceText = normalizeText(sentText);
  const decodedText = normalizeText(formatTranscript(words));
  return {
    ...scoreText(referenceText, decodedText),
    words,
    callsigns: [...new Set(parts.flatMap((part) => part.callsigns))],
    wpm: parts[0]?.wpm ?? 0,
    toneHz: parts[0]?.toneHz ?? 0,
    referenceText,
    decodedText,
    referenceCallsigns: detectCallsigns(sentText),
  };
}

export async function measureClip(
  engine: Engine,
  clip: Clip,
): Promise<ClipResult> {
  const { samples, sampleRateHz, text, stations } = clip.load();
  const audio = new MemoryAudioSource([samples], sampleRateHz);
  const startMs = getCpuTimeMs();
  const result = await engine(audio, {
    includesStations: stations !== undefined,
  });
  const cpuTimeMs = getCpuTimeMs() - startMs;

  const passages = (
    stations
      ? matchStations(stations, result.stations ?? [])
      : [{ sentText: text, matches: [result] }]
  ).map(({ sentText, matches }) => scorePassage(sentText, matches));
  return {
    name: clip.name,
    condition: clip.condition,
    hasSignal: !clip.condition.startsWith('no-signal'),
    passages,
    reference: { text, stations },
    errorCount: computeSum(passages.map(({ errorCount }) => errorCount)),
    latenciesMs: result.latenciesMs,
    durationMs: audio.durationMs,
    cpuTimeMs,
  };
}

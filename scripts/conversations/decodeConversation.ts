import { convertMsToSamples } from '@/core/dsp/sampleRate';
import { buildTranscript } from '@/core/transcript/buildTranscript';
import type { PipelineCommand } from '@/core/transcript/pipeline/types';
import { TranscriptPipeline } from '@/core/transcript/TranscriptPipeline';
import type { Over } from '@/core/transcript/types';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { OWN_CALL } from '@/simulation/conversations/generateConversation';
import type { SimulatedConversation } from '@/simulation/conversations/simulateConversation';

/** Decodes as a live session does, muted during our own overs. */
export function decodeConversation({
  samples,
  sampleRateHz,
  timedOvers,
}: SimulatedConversation): readonly Over[] {
  let startIndex = 0;
  function processUntil(timeMs: number): PipelineCommand {
    const part = samples.slice(startIndex, convertMsToSamples(timeMs));
    startIndex += part.length;
    return { type: 'process', samples: part, sampleRateHz };
  }

  const settings = { ...DEFAULT_SETTINGS, ownCall: OWN_CALL };
  const commands: PipelineCommand[] = [{ type: 'applySettings', settings }];
  for (const { isOurs, startMs, endMs, text, toneHz, wpm } of timedOvers) {
    if (isOurs) {
      commands.push(
        processUntil(startMs),
        { type: 'beginTransmission' },
        processUntil(endMs),
        {
          type: 'endTransmission',
          sent: { text, toneHz, wpm },
          undeliveredMs: 0,
        },
      );
    }
  }
  commands.push(processUntil(Infinity), { type: 'end' });

  const pipeline = new TranscriptPipeline();
  const words = commands
    .flatMap((command) => pipeline.execute(command))
    .flatMap((event) => (event.type === 'words' ? event.words : []));
  return buildTranscript(words, { ownCall: OWN_CALL }).overs;
}

import {
  MAX_COMPRESSED_IMPORT_MINUTES,
  MAX_WAV_IMPORT_MINUTES,
  MS_PER_MINUTE,
} from '@/constants/limits';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { MemoryAudioSource, type AudioSource } from '@/core/wav/AudioSource';
import type { ByteSource } from '@/core/wav/ByteSource';
import { WavError } from '@/core/wav/WavError';
import { WavReader } from '@/core/wav/WavReader';
import type { CompressedAudioDecoder } from '@/services/audio/CompressedAudioDecoder';

import { ImportError } from './ImportError';

/**
 * Opens `file`, whose content decides the format, whatever its name. Rejects
 * with ImportError or WavError.
 */
export async function openAudioFile(
  file: ByteSource,
  uri: string,
  compressedDecoder: CompressedAudioDecoder,
): Promise<AudioSource> {
  const audio = openWav(file) ?? (await openCompressed(uri, compressedDecoder));
  if (audio.frameCount === 0) {
    throw new ImportError('empty', `${uri} has no audio frames`);
  }
  return audio;
}

/** Returns null for a format that the platform's decoder may know. */
function openWav(file: ByteSource): WavReader | null {
  try {
    const reader = new WavReader(file);
    assertDuration(reader.durationMs, MAX_WAV_IMPORT_MINUTES, 'wavTooLong');
    return reader;
  } catch (error) {
    const reason = error instanceof WavError ? error.reason : null;
    if (reason === 'notWav' || reason === 'unsupportedEncoding') {
      return null;
    }
    throw error;
  }
}

async function openCompressed(
  uri: string,
  decoder: CompressedAudioDecoder,
): Promise<AudioSource> {
  const rejectAsUnreadable = (error: unknown) => {
    throw new ImportError('unreadable', `Cannot decode ${uri}: ${error}`);
  };
  const durationMs = await decoder.getDurationMs(uri).catch(rejectAsUnreadable);
  assertDuration(
    durationMs,
    MAX_COMPRESSED_IMPORT_MINUTES,
    'compressedTooLong',
  );

  const { channels, sampleRateHz } = await decoder
    .decodeFile(uri)
    .catch(rejectAsUnreadable);
  if (sampleRateHz < SAMPLE_RATE_HZ) {
    throw new ImportError(
      'unsupportedRate',
      `sampleRateHz must be at least ${SAMPLE_RATE_HZ}, got ${sampleRateHz}`,
    );
  }
  return new MemoryAudioSource(channels, sampleRateHz);
}

function assertDuration(
  durationMs: number,
  maxMinutes: number,
  reason: 'wavTooLong' | 'compressedTooLong',
): void {
  const maxDurationMs = maxMinutes * MS_PER_MINUTE;
  // Encoder padding must not put a file of the stated length over the limit.
  if (Math.floor(durationMs / 1000) * 1000 > maxDurationMs) {
    throw new ImportError(
      reason,
      `durationMs must be at most ${maxDurationMs}, got ${durationMs}`,
    );
  }
}

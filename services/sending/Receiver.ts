import type { StationStatus } from '@/core/decoder/types';
import type { SignalReading, TranscriptWord } from '@/core/transcript/types';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

/** The decoder, which must not copy our own audio and which hears replies. */
export interface Receiver {
  beginTransmission(): void;
  endTransmission(sentText: string, signal: SignalReading): void;
  addWordListener(listener: (word: TranscriptWord) => void): Unsubscribe;
  listKeyingStations(): StationStatus[];
}

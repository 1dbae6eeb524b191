import { getSpokenText, spellText } from '@/core/plainWords/getSpokenText';
import {
  AnnouncementQueue,
  MAX_WORD_COUNT,
} from '@/services/speech/AnnouncementQueue';

import type { DecoderState } from './decoder/decoderState';
import type { DecoderStore } from './decoderStore';
import type { SenderStore } from './senderStore';
import type { StoreContext } from './StoreContext';

/** Has a screen reader speak the transcript's settled words, and new call signs. */
export function announceTranscript(
  { announcer, services, settings }: StoreContext,
  decoder: DecoderStore,
  sender: SenderStore,
): void {
  const { announce } = announcer.getState();
  const queue = new AnnouncementQueue(services.clock, announce);

  // Speech would mix with the tone that is sent.
  sender.subscribe(({ transmission }) => transmission && queue.clear());

  decoder.subscribe((state, previous) => {
    const isViewReplaced =
      state.followedStationId !== previous.followedStationId ||
      (state.lines.length === 0 && previous.lines.length > 0);
    if (isViewReplaced) {
      queue.clear();
      return;
    }
    if (
      state.transcript === previous.transcript ||
      !announcer.getState().canAnnounce
    ) {
      return;
    }
    const { alphabet, ownCall } = settings.getState().values;
    const words = listAdded(
      listReceivedWords(state),
      listReceivedWords(previous),
    );
    const callsigns = listAdded(listCertainCalls(state), [
      ownCall,
      ...listCertainCalls(previous),
    ]);
    queue.enqueue(
      words
        .slice(-MAX_WORD_COUNT)
        .map((word) => getSpokenText([word], alphabet)),
      callsigns.map(spellText),
    );
  });
}

function listReceivedWords({ lines }: DecoderState) {
  return lines
    .flatMap((line) => line.words)
    .filter((word) => word.direction === 'rx');
}

function listCertainCalls({ transcript }: DecoderState): string[] {
  return transcript.calls.flatMap((call) =>
    call.isCertain ? call.callsign : [],
  );
}

function listAdded<Item>(items: Item[], previousItems: Item[]): Item[] {
  const previous = new Set(previousItems);
  return items.filter((item) => !previous.has(item));
}

import { parsePrompt } from '@/core/learning/keying/parsePrompt';
import { convertWpmToDitMs } from '@/core/morse/timing';
import { loadProgress } from '@/services/learning/progressRepository';
import { Random } from '@/simulation/Random';
import { createPlayerStore } from '@/store/learning/playerStore';

import { createSenderHarness } from './createSenderHarness';
import { measureMarks } from './measureMarks';

/** Returns the mark and gap durations of `text`. Lengths are in dits. */
export function simulateFist(text, fist = {}) {
  const { wpm = 15, jitter = 0, seed = 1 } = fist;
  const { dah = 3, elementGap = 1, characterGap = 3, wordGap = 7 } = fist;
  const lengths = [1, dah, elementGap, characterGap, wordGap];
  const random = new Random(seed);
  return parsePrompt(text).kinds.map(
    (kind) =>
      lengths[kind] *
      convertWpmToDitMs(wpm) *
      Math.exp(jitter * random.gaussian()),
  );
}

/** Returns `count` answers to `symbol`, by default correct and untimed. */
export function createAnswers(symbol, count, fields = {}) {
  return Array.from({ length: count }, () => ({
    symbol,
    chosenSymbol: symbol,
    responseMs: null,
    ...fields,
  }));
}

/** Returns the stores of a fresh app, with a Learn screen's player. */
export async function createLearningHarness(learningSettings = {}) {
  const stores = await createSenderHarness();
  stores.learningSettings.getState().updateSettings(learningSettings);
  return {
    stores,
    services: stores.services,
    clock: stores.services.clock,
    player: createPlayerStore(stores),
    progress: await loadProgress(stores.database),

    /** Returns the rounded mark lengths of a played sound; -1 is the last. */
    getPlayedMarksMs(index = -1) {
      const stream = stores.services.audioOutput.streams.at(index);
      return measureMarks(stream.getPlayedSamples(), stream.sampleRateHz).map(
        ({ durationMs }) => 10 * Math.round(durationMs / 10),
      );
    },

    async answerDialog(isConfirmed) {
      await stores.services.clock.advance(0);
      expect(stores.confirmations.getState().pendingRequest).not.toBeNull();
      stores.confirmations.getState().answerRequest(isConfirmed);
      await stores.services.clock.advance(0);
    },
  };
}

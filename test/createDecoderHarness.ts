import { getDisplayedText } from '@/core/transcript/text';
import { simulateSignal } from '@/simulation/simulateSignal';
import { createStores } from '@/store/createStores';

import { createFakeServices } from './fakes/createFakeServices';
import { flushPromises } from './flushPromises';

/** Launches the app's stores on `services`, with shortcuts for decoding tests. */
export async function createDecoderHarness(services = createFakeServices()) {
  const stores = await createStores(services);
  const { getState } = stores.decoder;

  async function playAudio(audio) {
    await services.audioInput.playAudio(audio);
    await flushPromises();
  }

  return {
    ...stores,
    ...services,
    getState,
    playAudio,
    playText: (text, options = {}) =>
      playAudio(
        simulateSignal({
          text,
          wpm: 25,
          toneHz: 700,
          snrDb: 20,
          tailMs: 2000,
          ...options,
        }),
      ),
    updateSettings: stores.settings.getState().updateSettings,
    getLineTexts: () =>
      getState().lines.map((line) => getDisplayedText(line.words)),
    getChips: () => getState().chipCalls.map(({ callsign }) => callsign),
    getNoticeTitle: () => stores.notices.getState().latestNotice?.title,
    getRows: (table) => stores.database.getRows(`SELECT * FROM ${table}`),
  };
}

export async function createListeningHarness(services = createFakeServices()) {
  const harness = await createDecoderHarness(services);
  await harness.getState().start();
  return harness;
}

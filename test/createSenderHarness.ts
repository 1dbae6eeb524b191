import { formatTranscript } from '@/core/transcript/text';
import { createStores } from '@/store/createStores';

import { createFakeServices } from './fakes/createFakeServices';

/** Returns the stores of a fresh app with `settings`, and 8 kHz output for speed. */
export async function createSenderHarness(settings = {}) {
  const services = createFakeServices();
  services.audioOutput.sampleRateHz = 8000;
  services.clock.monotonicStepMs = 0;
  const stores = await createStores(services);
  stores.settings.getState().updateSettings(settings);
  return stores;
}

/** Starts to send `request`, then lets `elapsedMs` pass. */
export async function sendRequest(
  { sender, services },
  request,
  elapsedMs = 500,
) {
  sender.getState().send(request);
  await services.clock.advance(elapsedMs);
}

/** Returns each line on the Decode screen, prefixed with its direction. */
export function getTranscriptLines({ decoder }) {
  return decoder
    .getState()
    .lines.map(
      ({ words }) => `${words[0].direction}: ${formatTranscript(words)}`,
    );
}

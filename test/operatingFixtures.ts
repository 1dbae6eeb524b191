import { createSilence } from '@/simulation/createSilence';

import { flushPromises } from './flushPromises';

/** Keeps the input running until the output has closed. */
export async function finishSending({ audioInput, audioOutput }) {
  await flushPromises();
  while (audioOutput.streams.some((stream) => !stream.isClosed)) {
    await audioInput.playAudio(createSilence(100));
  }
}

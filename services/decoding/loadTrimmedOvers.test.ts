import { selectOvers } from '@/core/transcript/selectOvers';
import {
  MAX_KEPT_WORD_COUNT,
  TranscriptBuilder,
} from '@/core/transcript/TranscriptBuilder';
import { createStoreContext } from '@/store/StoreContext';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { startRecorder } from '@/test/sessionFixtures';
import { createWords } from '@/test/transcriptFixtures';

import { loadTrimmedOvers } from './loadTrimmedOvers';

test('the trimmed and the live overs are all that a station has sent', async () => {
  const app = await createStoreContext(createFakeServices());
  const overs = Array.from({ length: MAX_KEPT_WORD_COUNT / 2 }, (_, index) => ({
    text: `TU NR ${index}`,
    stationId: index % 2,
  }));
  const words = createWords(...overs);
  const recorder = startRecorder(app);
  recorder.appendWords(words);
  await recorder.finish();
  const builder = new TranscriptBuilder(0);
  words.forEach((word) => builder.addWord(word));
  builder.trim();
  const transcript = builder.getTranscript();

  const trimmedOvers = await loadTrimmedOvers(
    app.services.clock,
    app.database,
    {
      sessionId: recorder.sessionId,
      transcript,
      ownCall: '',
      stationId: 1,
    },
  );

  expect(
    [...trimmedOvers, ...selectOvers(transcript, 1)].map(({ text }) => text),
  ).toEqual(
    overs.filter(({ stationId }) => stationId === 1).map(({ text }) => text),
  );
});

import { parseTranscript } from '@/core/transcript/text';
import { createStoreContext } from '@/store/StoreContext';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { startRecorder } from '@/test/sessionFixtures';

import { saveCorrection } from './correctionRepository';
import { searchSessions } from './searchSessions';
import { saveSessionName } from './sessionRepository';

let database;

beforeAll(async () => {
  const context = await createStoreContext(createFakeServices());
  ({ database } = context);
  const recorder = startRecorder(context);
  recorder.appendWords([
    ...parseTranscript(`${'CQ '.repeat(60)} DE W0ABD PRIWET`),
    ...parseTranscript('TEST DL4KCA').map((word) => ({
      ...word,
      stationId: 1,
      isSelected: false,
    })),
  ]);
  await recorder.finish();
  await saveSessionName(database, recorder.sessionId, 'Jürgen’s net');
  await saveCorrection(database, recorder.sessionId, {
    stationId: null,
    words: parseTranscript('W0ABC'),
  });
});

test.each([
  ['the transcript, in any case and order', ' w0abd  cq '],
  ['another station', 'dl4k'],
  ['the correction', 'W0ABC'],
  ['a call with a slashed zero', 'wøabc'],
  ['text typed in Cyrillic', 'привет'],
  ['the name and the text together', 'JÜRGEN test'],
])('finds a session by %s', async (_, searchText) => {
  expect(await searchSessions(database, searchText)).toHaveLength(1);
});

test.each(['cq k1abc', '%', 'W_ABC', "' OR 1 --"])(
  'finds nothing for %s',
  async (searchText) => {
    expect(await searchSessions(database, searchText)).toEqual([]);
  },
);

test('the preview shows the passage that was found', async () => {
  const [{ preview }] = await searchSessions(database, 'DL4KCA');

  expect(preview).toMatch(/^….*TEST DL4KCA$/);
});

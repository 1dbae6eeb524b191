import { readFileSync } from 'node:fs';

import { createSessionView } from '@/core/recordings/createSessionView';
import { formatTranscript } from '@/core/transcript/text';
import { listSessions } from '@/services/recordings/sessionRepository';
import { createStoreContext } from '@/store/StoreContext';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { loadDetail } from '@/test/sessionFixtures';

test('a correction of schema 1 opens whole, aligned with its original', async () => {
  const services = createFakeServices();
  services.databaseFile.bytes = readFileSync(
    'test/fixtures/release-1.0.0/zerobeat.db',
  );
  const context = await createStoreContext(services);
  const [{ id }] = await listSessions(context.database);

  const { correction } = createSessionView(await loadDetail(context, id), null);

  expect(formatTranscript(correction.words)).toBe('CQ DE DL1AB K');
  expect(correction.changedWords.size).toBe(0);
});

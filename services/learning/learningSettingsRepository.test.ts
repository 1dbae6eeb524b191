import { readFileSync } from 'node:fs';

import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { saveSettings } from '@/services/settings/settingsRepository';
import { FakeKeyValueStorage } from '@/test/fakes/systemFakes';

import { loadLearningSettings } from './learningSettingsRepository';

test('the Farnsworth speeds of release 1.0.0 outlast its on-air settings', async () => {
  const storage = new FakeKeyValueStorage();
  const json = readFileSync(
    'test/fixtures/release-1.0.0/settings.json',
    'utf8',
  );
  await storage.setItem('settings', json);

  await loadLearningSettings(storage);
  await saveSettings(storage, DEFAULT_SETTINGS);

  expect(await loadLearningSettings(storage)).toMatchObject({
    characterWpm: 28,
    overallWpm: 12,
  });
});

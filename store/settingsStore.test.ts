import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { FakeKeyValueStorage } from '@/test/fakes/systemFakes';
import { flushPromises } from '@/test/flushPromises';

import { createNoticeStore } from './noticeStore';
import { createSettingsStore } from './settingsStore';

test.each(['{"wpm": 2', 'null', '[]', ''])(
  'damaged settings %p give the defaults',
  async (json) => {
    const storage = new FakeKeyValueStorage(new Map([['settings', json]]));

    const settings = await createSettingsStore(storage, createNoticeStore());

    expect(settings.getState().values).toEqual(DEFAULT_SETTINGS);
  },
);

test('a failed save is reported', async () => {
  const storage = new FakeKeyValueStorage();
  storage.setItem = () => Promise.reject(new Error('disk is full'));
  const notices = createNoticeStore();
  const settings = await createSettingsStore(storage, notices);

  settings.getState().updateSettings({ wpm: 25 });
  await flushPromises();

  expect(notices.getState().latestNotice.title).toBe('Settings not saved');
});

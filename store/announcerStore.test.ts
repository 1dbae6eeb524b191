import { createFakeServices } from '@/test/fakes/createFakeServices';

import { createStoreContext } from './StoreContext';

let services, context;

beforeEach(async () => {
  services = createFakeServices();
  context = await createStoreContext(services);
  services.screenReader.setEnabled(true);
});

const showNotice = () =>
  context.notices
    .getState()
    .showNotice({ kind: 'info', title: 'Saved', message: 'All of it.' });

test('a notice is announced', () => {
  showNotice();

  expect(services.screenReader.announcements).toEqual(['Saved. All of it.']);
});

test('nothing is announced while an adapter has the sound', () => {
  services.audioSession.setAdapterConnected(true);

  showNotice();

  expect(services.screenReader.announcements).toEqual([]);
});

test('the user can allow announcements with an adapter', () => {
  services.audioSession.setAdapterConnected(true);
  context.settings.getState().updateSettings({ announceWithAdapter: true });

  showNotice();

  expect(services.screenReader.announcements).toHaveLength(1);
});

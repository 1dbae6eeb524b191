import { DEFAULT_SETTINGS, parseSettings } from './settings';

test('the defaults need no tuning and cannot key a radio', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    autoGain: true,
    outputRoute: 'speaker',
  });
});

test.each([
  ['wpm', 400],
  ['toneHz', '700'],
  ['outputRoute', 'bluetooth'],
  ['autoSaveAudio', null],
])('an invalid %s of %p resets that field alone', (key, value) => {
  const settings = parseSettings({ ownCall: 'W9XYZ', [key]: value });

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, ownCall: 'W9XYZ' });
});

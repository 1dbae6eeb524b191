import { screen } from '@testing-library/react-native';

import { simulateSignal } from '@/simulation/simulateSignal';
import {
  advanceTime,
  launchWithSettings,
  playAudio,
  pressButton,
  runAndFlush,
} from '@/test/appDriver';

async function decodeText(text, { settings, hasScreenReader = false } = {}) {
  const services = await launchWithSettings(settings);
  await runAndFlush(() => services.screenReader.setEnabled(hasScreenReader));
  await pressButton(/^Start/);
  await playAudio(
    services,
    simulateSignal({ text, wpm: 30, toneHz: 700, tailMs: 3000 }),
  );
  return services;
}

describe('an over on Decode', () => {
  let services;

  beforeEach(async () => {
    services = await decodeText('TNX UR RST 579');
    await pressButton(/plain words/i);
  });

  test('is shown in plain words', () => {
    expect(
      screen.getByText(/^Thanks\. Your signal report 579 \(perfectly readable/),
    ).toBeOnTheScreen();
  });

  test('is copied while decoding goes on', async () => {
    await pressButton('Copy this over');

    expect(services.clipboard.text).toBe('TNX UR RST 579');
    expect(services.audioInput.activeSource).toBe('mic');
  });

  test('leads to sharing the whole transcript', async () => {
    const shareText = jest.spyOn(services.sharing, 'shareText');

    await pressButton('Share whole transcript');

    expect(shareText).toHaveBeenCalledWith(
      expect.stringContaining('TNX UR RST 579'),
    );
  });
});

test('the Cyrillic setting shows received words in Cyrillic', async () => {
  await decodeText('PRIWET MIR', { settings: { alphabet: 'cyrillic' } });

  expect(screen.getByText('ПРИВЕТ')).toBeOnTheScreen();
});

describe('a screen reader', () => {
  let services;

  beforeEach(async () => {
    services = await decodeText('CQ DE K1ABC', { hasScreenReader: true });
    await advanceTime(services, 10_000);
  });

  test('speaks each settled word once, and spells the call sign', () => {
    expect(services.screenReader.announcements.join(' ')).toBe(
      'cq de K 1 A B C,',
    );
  });

  test('reads the last over on request', async () => {
    await pressButton('Read the last over');

    expect(services.screenReader.announcements.at(-1)).toBe('cq de K 1 A B C,');
  });
});

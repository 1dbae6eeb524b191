import { screen } from '@testing-library/react-native';

import { encodePcm16Wav } from '@/core/wav/encodeWav';
import { simulateSignal } from '@/simulation/simulateSignal';
import {
  finishBackgroundTask,
  launchApp,
  pressButton,
  runAndFlush,
} from '@/test/appDriver';
import { createFakeServices } from '@/test/fakes/createFakeServices';

const CALL = simulateSignal({
  text: 'CQ DE K1ABC K',
  wpm: 25,
  toneHz: 700,
  snrDb: 20,
});
const WAV_BYTES = encodePcm16Wav(CALL.samples, CALL.sampleRateHz);
const ADIF_BYTES = Buffer.from(
  '<CALL:5>DL1AB <QSO_DATE:8>20260108 <TIME_ON:4>0130 <BAND:3>20m <MODE:2>CW <EOR>',
);

describe.each([
  [
    'that launches the app',
    async (name, bytes) => {
      const services = createFakeServices();
      services.incomingFiles.passFile(name, bytes);
      await finishBackgroundTask(await launchApp(services));
    },
  ],
  [
    'passed while Settings is open',
    async (name, bytes) => {
      const services = await launchApp();
      await pressButton('Settings');
      await runAndFlush(() => services.incomingFiles.passFile(name, bytes));
      await finishBackgroundTask(services);
    },
  ],
])('a file %s', (_, passFile) => {
  test('opens as a session if it is audio', async () => {
    await passFile('Shared file', WAV_BYTES);

    expect(screen.getByLabelText(`Received: ${CALL.text}`)).toBeOnTheScreen();
  });

  test('goes into the logbook if it is ADIF', async () => {
    await passFile('Shared file', ADIF_BYTES);

    expect(screen.getByText('1 contact imported')).toBeOnTheScreen();
  });
});

test('a file that its provider refuses to open is reported', async () => {
  const services = await launchApp();

  await runAndFlush(() => services.incomingFiles.passUnreadableFile());

  expect(screen.getByText('File not opened')).toBeOnTheScreen();
});

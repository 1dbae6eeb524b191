import { Socket } from 'node:net';

import { screen } from '@testing-library/react-native';

import { simulateSignal } from '@/simulation/simulateSignal';
import {
  advanceTime,
  finishBackgroundTask,
  launchApp,
  openTab,
  playAudio,
  pressButton,
  pressElement,
} from '@/test/appDriver';
import { createRealEngine } from '@/test/createRealEngine';
import { createAdifText } from '@/test/logbookFixtures';
import { encodePcm16Wav } from '@/core/wav/encodeWav';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const CALL = simulateSignal({ text: 'CQ DE K1ABC K', wpm: 30, toneHz: 700 });

/** Makes every network API throw, and returns the mock that they all call. */
function blockNetwork() {
  const rejectCall = jest.fn(() => {
    throw new Error('The app made a network call');
  });
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { value: rejectCall });
  }
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(rejectCall);
  return rejectCall;
}

async function decodeAndLogContact(services) {
  await pressButton('Hear a sample');
  await advanceTime(services, 1000);
  await pressButton(/^Stop/);
  await pressButton('Start');
  await playAudio(services, CALL);
  await pressButton('Stop');
  await pressButton('Meaning of CQ');
  await pressButton('Close');
  await pressButton(/^K1ABC, /);
  await pressButton('Log contact');
  await pressButton('Save contact');
}

async function importAndExportLog(services) {
  services.filePicker.setNextFile(
    'log.adi',
    Buffer.from(createAdifText([{ CALL: 'G4ABC' }])),
  );
  await pressButton('Import ADIF');
  await finishBackgroundTask(services);
  await pressButton('Done');
  await pressButton('Export ADIF');
  await pressButton(/^Yes/);
  await pressElement('link', 'Statistics of K1ABC');
  await pressButton('Back');
}

async function sendMessage(services) {
  await openTab('Send');
  await pressButton('Insert CQ');
  await pressButton('Send message');
  await advanceTime(services, 1000);
  await pressButton('Stop sending');
}

async function importPlayAndCorrectAudio(services) {
  services.filePicker.setNextFile(
    'call.wav',
    encodePcm16Wav(CALL.samples, CALL.sampleRateHz),
  );
  await openTab('Decode');
  await pressButton('Recordings');
  await pressButton('Open audio or video');
  await finishBackgroundTask(services);
  await pressButton('Play');
  await pressButton('Autocorrect');
  await finishBackgroundTask(services);
}

afterEach(() => jest.restoreAllMocks());

test('every feature works without a network call', async () => {
  const networkCall = blockNetwork();
  const services = await launchApp();
  services.autocorrectEngine = createRealEngine(services);

  await decodeAndLogContact(services);
  await importAndExportLog(services);
  await sendMessage(services);
  await importPlayAndCorrectAudio(services);

  expect(screen.getByLabelText(`Corrected: ${CALL.text}`)).toBeOnTheScreen();
  expect(networkCall).not.toHaveBeenCalled();
});

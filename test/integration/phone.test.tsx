import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import {
  launchApp,
  openTab,
  pressButton,
  runAndFlush,
  typeText,
} from '@/test/appDriver';
import { audioHardware } from '@/test/libraries/audioApi/audioHardware';
import { setNextDocument } from '@/test/libraries/expoDocumentPicker';
import { File, listAppFiles } from '@/test/libraries/expoFileSystem';
import { sharedUris } from '@/test/libraries/expoSharing';
import { sqliteDisk } from '@/test/libraries/expoSqlite';
import { measureMarks } from '@/test/measureMarks';

import {
  launchOnPhone,
  receiveText,
  runPhone,
  setScreenLocked,
  startSignal,
} from './phoneDriver';

const DOUBLE_TAP_DELAY_MS = 200;

const getReceivedLines = () =>
  screen
    .queryAllByLabelText(/^Received: /)
    .map((line) => line.props['aria-label'].replace('Received: ', ''));

async function startDecoding(settings) {
  const services = await launchOnPhone(settings);
  await pressButton(/^Start/);
  return services;
}

async function openRecordings() {
  await pressButton(/^Stop/);
  await runPhone(100);
  await pressButton('Recordings');
}

async function startSending(text) {
  await launchOnPhone();
  await openTab('Send');
  await typeText('Message text', text);
  await pressButton('Send message');
}

describe('permission', () => {
  const BANNER_TITLE = 'Microphone access needed to decode';

  beforeEach(async () => {
    Object.assign(audioHardware, {
      permission: 'Undetermined',
      permissionAnswer: 'Denied',
    });
    await startDecoding();
  });

  test('a refusal shows the banner', () => {
    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  test('the banner goes once the system settings allow the microphone', async () => {
    await setScreenLocked(true);
    audioHardware.permission = 'Granted';

    await setScreenLocked(false);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });
});

describe('capture', () => {
  test('shows the received text', async () => {
    await startDecoding();

    await receiveText('CQ DE K1ABC');

    expect(getReceivedLines()).toEqual(['CQ DE K1ABC']);
  });

  test('a double tap on Stop keeps the text and releases the hardware', async () => {
    await startDecoding();
    await receiveText('CQ TEST');

    await pressButton(/^Stop/);
    await pressButton(/^Start/, DOUBLE_TAP_DELAY_MS);

    expect(getReceivedLines()).toEqual(['CQ TEST']);
    expect(audioHardware.listHeldResources()).toEqual([]);
  });

  test('restarts after the input has failed', async () => {
    await startDecoding();
    await runPhone(500);

    audioHardware.recorder.failInput('ErrorInternal');
    await runPhone(2500);
    await receiveText('CQ TEST');

    expect(getReceivedLines()).toEqual(['CQ TEST']);
  });

  test('moves to the microphone when the adapter is unplugged', async () => {
    audioHardware.setAdapterConnected(true);
    await startDecoding({ inputSource: 'adapter' });

    await runAndFlush(() => audioHardware.setAdapterConnected(false));
    await runPhone(500);

    expect(screen.getByText('Adapter disconnected')).toBeOnTheScreen();
    expect(audioHardware.listHeldResources()).toContain('recorder');
  });

  test('a phone call splits the text of a signal that goes on', async () => {
    await startDecoding();
    const durationMs = startSignal('NAME IS ANN AND THE RIG HERE IS VERY OLD');
    await runPhone(3000);

    await runAndFlush(() => audioHardware.setCallActive(true));
    await runPhone(4000);
    await runAndFlush(() => audioHardware.setCallActive(false));
    await runPhone(durationMs - 5000);

    expect(getReceivedLines()).toEqual([
      expect.stringMatching(/^NAME/),
      expect.stringMatching(/VERY OLD$/),
    ]);
  });

  test('a remount shows the running session, which Stop ends', async () => {
    const services = await startDecoding();
    await receiveText('CQ TEST');

    screen.unmount();
    await launchApp(services);
    await pressButton(/^Stop/);

    expect(getReceivedLines()).toEqual(['CQ TEST']);
    expect(audioHardware.listHeldResources()).toEqual([]);
  });
});

describe('a locked screen', () => {
  beforeEach(async () => {
    await startDecoding();
    await setScreenLocked(true);
  });

  test('gets no display update', async () => {
    await receiveText('CQ DE K1ABC');

    expect(screen.queryAllByLabelText(/K1ABC/)).toEqual([]);
  });

  test('shows all the text once it is unlocked', async () => {
    await receiveText('CQ DE K1ABC');

    await setScreenLocked(false);

    expect(getReceivedLines()).toEqual(['CQ DE K1ABC']);
  });
});

describe('sending', () => {
  test('outputs the keyed tone, and releases the hardware', async () => {
    await startSending('A');

    const marks = measureMarks(await runPhone(1500), 44_100);

    expect(marks.map((mark) => Math.round(mark.durationMs))).toEqual([60, 180]);
    expect(audioHardware.listHeldResources()).toEqual([]);
  });

  test('a double tap on Stop does not send again', async () => {
    await startSending('CQ CQ CQ');
    await runPhone(500);

    await pressButton(/^Stop/);
    await runPhone(DOUBLE_TAP_DELAY_MS);
    await pressButton('Send message', 0);

    expect((await runPhone(500)).some(Boolean)).toBe(false);
  });

  test('ends when the audio clock stalls', async () => {
    await startSending('CQ CQ CQ');

    audioHardware.isEngineStopped = true;
    await runPhone(3000);

    expect(
      screen.getByRole('button', { name: 'Send message' }),
    ).toBeOnTheScreen();
  });

  test('does not go on after a phone call', async () => {
    await startSending('CQ CQ CQ');

    await runAndFlush(() => audioHardware.setCallActive(true));
    await runPhone(500);
    await runAndFlush(() => audioHardware.setCallActive(false));

    expect((await runPhone(500)).some(Boolean)).toBe(false);
  });
});

describe('a picked ADIF file', () => {
  beforeEach(async () => {
    await launchOnPhone();
    await openTab('Logbook');
    setNextDocument(
      'log.adi',
      '<CALL:5>K1ABC<QSO_DATE:8>20260301<TIME_ON:4>1200<BAND:3>40m<MODE:2>CW<EOR>',
    );
    await pressButton(/^Import/);
    await runPhone(500);
  });

  test('leaves no copy', () => {
    expect(listAppFiles()).toEqual([]);
  });

  test('reaches the share sheet in an export', async () => {
    await pressButton(/^Export/);
    await runPhone(500);

    expect(readFileSync(new File(sharedUris.at(-1)).path, 'utf8')).toContain(
      '<CALL:5>K1ABC',
    );
  });
});

describe('a full disk', () => {
  test('delays the saving of words, and loses none', async () => {
    await startDecoding();
    sqliteDisk.isFull = true;
    await receiveText('CQ DE K1ABC');

    sqliteDisk.isFull = false;
    await openRecordings();

    expect(screen.getByText('CQ DE K1ABC')).toBeOnTheScreen();
  });

  test('keeps a contact that could not be saved in its editor', async () => {
    await launchOnPhone();
    await openTab('Logbook');
    await pressButton(/^Add/);
    await typeText('Call sign', 'K1ABC');
    sqliteDisk.isFull = true;

    await pressButton(/^Save/);

    expect(screen.getByText(/not saved/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Call sign')).toHaveDisplayValue('K1ABC');
  });
});

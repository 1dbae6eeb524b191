import { screen } from '@testing-library/react-native';

import { createSilence } from '@/simulation/createSilence';
import { simulateSignal } from '@/simulation/simulateSignal';
import {
  finishTransitions,
  launchWithSettings,
  openTab,
  playAudio,
  pressButton,
  pressElement,
  runAndFlush,
  typeText,
} from '@/test/appDriver';
import { readRecords } from '@/test/logbookFixtures';
import { finishSending } from '@/test/operatingFixtures';

const SETTINGS = { ownCall: 'W9XYZ', wpm: 40 };

async function launchOperator(settings) {
  const services = await launchWithSettings({ ...SETTINGS, ...settings });
  services.audioOutput.sampleRateHz = 8000;
  return services;
}

function receiveText(services, text, toneHz = 700) {
  return playAudio(
    services,
    simulateSignal({
      text,
      toneHz,
      wpm: 28,
      snrDb: 15,
      leadMs: 1000,
      tailMs: 3000,
    }),
  );
}

async function pressAndSend(services, name) {
  await pressButton(name);
  await runAndFlush(() => finishSending(services));
}

async function answerCaller(reply) {
  const services = await launchOperator({ macroSet: 'activation' });
  await pressButton('Call CQ');
  await pressAndSend(services, 'Send CQ');
  await receiveText(services, 'K1ABC');
  await pressAndSend(services, 'Send to K1ABC');
  await receiveText(services, reply);
  return services;
}

async function openReply(toneHz, settings) {
  const services = await launchOperator(settings);
  await pressButton('Start');
  await receiveText(services, 'CQ DE K1ABC K', toneHz);
  await pressButton(/^K1ABC, /);
  await pressButton('Reply');
  return services;
}

test('ten callers take 22 taps and are exported with what they sent', async () => {
  const callers = [
    ['K1ABC', 700, 'TU 5NN MA', { RST_RCVD: '599', STATE: 'MA' }],
    ['N4DEF', 710, 'R UR 449 GA BK', { RST_RCVD: '449', STATE: 'GA' }],
    ['VE3QRH', 560, '57N ON ON', { RST_RCVD: '579', STATE: 'ON' }],
    [
      'W7GHI',
      820,
      'TU 55N P2P US-4011',
      { RST_RCVD: '559', SIG_INFO: 'US-4011' },
    ],
    ['G3XYZ', 650, 'UR 339 OP TOM', { RST_RCVD: '339' }],
    ['KD2JKL', 700, '569 NY TU', { RST_RCVD: '569', STATE: 'NY' }],
    ['AA5MN', 760, 'QSL 599 UR 229 TX', { RST_RCVD: '229', STATE: 'TX' }],
    ['DL4KCA', 610, 'R 539 73', { RST_RCVD: '539' }],
    ['K0PQR', 695, '589 589 CO', { RST_RCVD: '589', STATE: 'CO' }],
    ['WB6STU', 735, 'TU 549 CA BK', { RST_RCVD: '549', STATE: 'CA' }],
  ];
  const services = await launchOperator();
  await openTab('Logbook');
  await pressButton('Activations');
  await pressButton('New activation');
  await typeText('My parks or summit', 'US-1234');
  await typeText('Frequency', '14.062');
  await pressButton('Start activation');
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Decode');

  let tapCount = 0;
  function tapButton(name) {
    tapCount++;
    return pressAndSend(services, name);
  }
  await tapButton('Call CQ');
  await tapButton('Send CQ');
  for (const [callsign, toneHz, reply] of callers) {
    await receiveText(services, callsign, toneHz);
    await tapButton(`Send to ${callsign}`);
    await receiveText(services, reply, toneHz);
    await tapButton('Send TU and log');
  }
  await pressButton(/^Activation: 10 of 10/);
  await pressButton('Export US-1234');

  expect(tapCount).toBeLessThanOrEqual(22);
  expect(readRecords(services.sharing.sharedFiles[0].bytes)).toMatchObject(
    callers.map(([CALL, , , fields]) => ({
      CALL,
      RST_SENT: '599',
      MY_SIG_INFO: 'US-1234',
      ...fields,
    })),
  );
});

test('a station that calls again is marked as a duplicate', async () => {
  const services = await answerCaller('TU 559');
  await pressAndSend(services, 'Send TU and log');
  await pressAndSend(services, 'Send CQ');
  await receiveText(services, 'K1ABC');
  expect(screen.getByLabelText('Send to K1ABC, duplicate')).toHaveTextContent(
    /Duplicate/,
  );
});

test('a listener has no control that sends', async () => {
  const services = await launchOperator();
  await pressButton('Start');
  await receiveText(services, 'W9XYZ DE K1ABC K');
  expect(screen.queryAllByRole('button', { name: /^Send (?!tab)/ })).toEqual(
    [],
  );
});

test('the card tells a heard value from a default', async () => {
  await answerCaller('TU OP BOB');
  expect(screen.getByLabelText('Name: BOB, heard')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Received report: 599, default'),
  ).toHaveTextContent(/\(599\)/);
});

test('a tapped word goes into the selected field', async () => {
  await answerCaller('TU 559 BOB');
  await pressButton('Name: none');
  await pressButton('BOB');
  expect(screen.getByLabelText('Name: BOB, edited')).toBeOnTheScreen();
});

test('an invalid value is refused with an example', async () => {
  await openReply(650);
  await pressButton(/^Received report/);
  await typeText('Received report', '69');
  await pressButton('Done');
  expect(screen.getByText('Enter a report, such as 579.')).toBeOnTheScreen();
});

test('one tap changes the report to send', async () => {
  await openReply(650);
  await pressButton('Report to send');
  expect(screen.getByLabelText('Sent report: 579, default')).toBeOnTheScreen();
});

test('Undo puts a logged contact back on the card', async () => {
  const services = await answerCaller('TU 559');
  await pressAndSend(services, 'Send TU and log');
  await pressButton('Undo');
  expect(
    screen.getByLabelText('Received report: 559, heard'),
  ).toBeOnTheScreen();
});

test('a contact is still to log after Back from the editor', async () => {
  await answerCaller('TU 559');
  await pressButton(/^K1ABC, /);
  await pressButton('Log contact');
  await pressButton('Back');
  await finishTransitions();
  expect(
    screen.getByRole('button', { name: 'Send TU and log' }),
  ).toBeOnTheScreen();
});

test('a station at 1150 Hz gets advice to retune in place of the keys', async () => {
  await openReply(1150);
  expect(
    screen.getByText(/^Retune to lower their tone by 150 Hz/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send Call' })).toBeNull();
});

test('with no own call the keys lead to Settings', async () => {
  await openReply(650, { ownCall: '' });
  await pressButton('Enter my call sign');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the compose line marks the part that is sent', async () => {
  const services = await openReply(650, {
    matchesReceivedSpeed: false,
    wpm: 20,
  });
  await typeText('Text to send', 'name bob');
  await pressButton('Send typed text');
  await playAudio(services, createSilence(500));
  expect(
    screen.getByTestId('sent-text', { includeHiddenElements: true }),
  ).toHaveTextContent('NAM');
});

test('a double tap on Stop does not send the rest', async () => {
  const services = await openReply(650);
  await typeText('Text to send', 'name bob');
  await pressButton('Send typed text');
  await pressButton('Stop sending');
  await pressButton('Send typed text', 200);
  expect(services.audioOutput.streams).toHaveLength(1);
});

test('Stop is one tap away on another tab', async () => {
  const services = await launchOperator();
  await pressButton('Call CQ');
  await pressButton('Send CQ');
  await openTab('Logbook');
  await pressButton('Stop sending');
  expect(services.audioOutput.streams[0].isClosed).toBe(true);
});

test('a repeated CQ ends when a station calls', async () => {
  const services = await launchOperator({
    macroSet: 'contest',
    repeatIntervalS: 5,
  });
  await pressButton('Call CQ');
  await pressElement('switch', 'Repeat CQ');
  await pressAndSend(services, 'Send CQ');
  await playAudio(services, createSilence(5500));
  await runAndFlush(() => finishSending(services));

  await receiveText(services, 'K1ABC');
  await playAudio(services, createSilence(6000));

  expect(services.audioOutput.streams).toHaveLength(2);
});

test('an edited macro is what its key sends', async () => {
  const services = await launchOperator();
  await pressButton('Call CQ');
  await pressButton(/^Macros and options/);
  await pressButton('Edit macros');
  await pressButton(/^Edit CQ/);
  await typeText('Macro text', 'cq skcc {mycall}');
  await pressButton('Save');
  await pressButton('Back');
  await finishTransitions();

  await pressAndSend(services, 'Send CQ');

  expect(screen.getByText('SKCC')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchWithSettings,
  moveSlider,
  openTab,
  pressButton,
  pressElement,
  runAndFlush,
  typeText,
} from '@/test/appDriver';
import { measurePlayedMarks } from '@/test/measureMarks';

async function openSendScreen(settings = {}) {
  const services = await launchWithSettings(settings);
  await openTab('Send');
  return services;
}

test('E at 20 WPM is a tone of 60 ms', async () => {
  const services = await openSendScreen({ wpm: 12 });
  await moveSlider('Speed', 20);
  await typeText('Message text', 'E');

  await pressButton('Send message');
  await advanceTime(services, 1000);

  expect(measurePlayedMarks(services.audioOutput)).toMatchObject([
    { durationMs: expect.closeTo(60, 1) },
  ]);
});

test('with Repeat at 10 s the message repeats after each 10 s until Stop', async () => {
  const services = await openSendScreen({ repeatIntervalS: 30 });
  await typeText('Message text', 'E');
  await pressElement('switch', 'Repeat');
  await moveSlider('Interval', 10);

  await pressButton('Send message');
  await advanceTime(services, 25_000);
  await pressButton('Stop sending');
  await advanceTime(services, 60_000);

  const marks = measurePlayedMarks(services.audioOutput);
  const pausesS = marks
    .slice(1)
    .map((mark, index) => (mark.startMs - marks[index].endMs) / 1000);
  expect(pausesS).toEqual([expect.closeTo(10, 1), expect.closeTo(10, 1)]);
  expect(screen.getByText('Repeat stopped')).toBeOnTheScreen();
});

test('Repeat with no session says that it is not listening and offers Start', async () => {
  const services = await openSendScreen();
  await pressElement('switch', 'Repeat');
  expect(screen.getByText('Not listening for replies')).toBeOnTheScreen();

  await pressButton('Start');

  expect(services.audioInput.activeSource).toBe('mic');
});

test('Start under Repeat leads to the reason if the microphone is refused', async () => {
  const services = await openSendScreen();
  services.audioInput.isPermissionAllowed = false;
  await pressElement('switch', 'Repeat');

  await pressButton('Start');

  expect(
    screen.getByRole('button', { name: /^Open settings/i }),
  ).toBeOnTheScreen();
});

test('pasted text is normalised and its rejected characters are named', async () => {
  await openSendScreen();
  await typeText('Message text', 'wx –5c\nhi!');
  expect(screen.getByLabelText('Message text')).toHaveDisplayValue('WX -5C HI');
  expect(
    screen.getByText('Left out “!”, which cannot be sent.'),
  ).toBeOnTheScreen();
});

test('the quick inserts build a message', async () => {
  await openSendScreen({ ownCall: 'W9XYZ' });
  for (const name of ['CQ', 'my call sign', 'RST', 'KN', 'SK']) {
    await pressButton(`Insert ${name}`);
  }
  expect(screen.getByLabelText('Message text')).toHaveDisplayValue(
    'CQ CQ CQ DE W9XYZ RST 599 <KN> <SK> ',
  );
});

test('with no own call the call sign insert leads to Settings', async () => {
  await openSendScreen();
  await pressButton('Insert my call sign');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the preview of 500 characters mounts a few and highlights the current one', async () => {
  const services = await openSendScreen();
  await typeText('Message text', `EA${'0'.repeat(498)}`);

  await pressButton('Send message');
  await advanceTime(services, 300);

  expect(screen.getByRole('img', { selected: true })).toHaveAccessibleName(
    'A: dit dah',
  );
  expect(screen.getAllByRole('img').length).toBeLessThan(20);
});

test('the screen names the route in use, not the one chosen', async () => {
  const { audioSession } = await openSendScreen({ outputRoute: 'speaker' });
  await runAndFlush(() => {
    audioSession.setAdapterConnected(true);
  });
  expect(screen.getByLabelText('Output: Adapter')).toBeOnTheScreen();
});

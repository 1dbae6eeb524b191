import { createKeying } from '@/core/morse/keying';
import { applyEdit } from '@/core/morse/messageEditing';
import {
  createSenderHarness,
  getTranscriptLines,
} from '@/test/createSenderHarness';
import { measurePlayedMarks } from '@/test/measureMarks';

const SIGNAL = { toneHz: 700, wpm: 20 };
/** Within the A of `NAME`. */
const IN_SECOND_CHARACTER_MS = 500;

function editText({ composer }, text) {
  const { draft, updateDraft } = composer.getState();
  updateDraft(applyEdit(draft.text, text));
}

async function startSending(text, elapsedMs = IN_SECOND_CHARACTER_MS) {
  const app = await createSenderHarness();
  await app.decoder.getState().start();
  editText(app, text);
  app.composer.getState().sendDraft(SIGNAL);
  await app.services.clock.advance(elapsedMs);
  return app;
}

test.each([
  ['added text goes out', 'NAME BOD K', 'NAME BOD K'],
  ['the unsent part can be corrected', 'NAME BOB', 'NAME BOB'],
  ['the sent part cannot be changed', 'GAME BOD', 'NAME BOD'],
  ['an unfinished prosign is held back', 'NAME BOD <K', 'NAME BOD'],
])('during a transmission, %s', async (_, editedText, expectedText) => {
  const app = await startSending('NAME BOD');
  editText(app, editedText);
  await app.services.clock.advance(10_000);
  expect(getTranscriptLines(app)).toEqual([`tx: ${expectedText}`]);
});

test('text that is typed during a transmission keeps exact timing', async () => {
  const app = await startSending('NAME');
  editText(app, 'NAME EE <AR>');
  await app.services.clock.advance(10_000);
  const marks = measurePlayedMarks(app.services.audioOutput);
  expect(
    marks.map(({ startMs }) => Math.round(startMs - marks[0].startMs)),
  ).toEqual(
    createKeying('NAME EE +', SIGNAL).marks.map(({ startMs }) => startMs),
  );
});

test('the sent part reaches one character past the one on the air', async () => {
  const { composer } = await startSending('NAME BOB');
  expect(composer.getState().sentLength).toBe('NAM'.length);
});

test('text that is typed after the text has run out waits for Send', async () => {
  const app = await startSending('TU', 2000);
  editText(app, '73');
  await app.services.clock.advance(10_000);
  expect(getTranscriptLines(app)).toEqual(['tx: TU']);
});

test('Stop leaves every character that was not sent whole', async () => {
  const app = await startSending('NAME BOB');
  await app.sender.getState().stop();
  expect(app.composer.getState()).toMatchObject({
    draft: { text: 'AME BOB' },
    sentLength: 0,
  });
});

test('a stall of the JS thread does not end the transmission', async () => {
  const app = await startSending('NAME BOB');
  app.services.clock.stall(2000);
  await app.services.clock.advance(10_000);
  expect(getTranscriptLines(app)).toEqual(['tx: NAME BOB']);
});

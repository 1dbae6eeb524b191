import { createContactPrefill } from '@/core/operating/createContactPrefill';
import { buildTranscript } from '@/core/transcript/buildTranscript';
import { readSessionContent } from '@/services/recordings/sessionContentRepository';
import { simulateSignal } from '@/simulation/simulateSignal';
import {
  createSenderHarness,
  getTranscriptLines,
} from '@/test/createSenderHarness';
import { killApp } from '@/test/fakes/createFakeServices';
import { flushPromises } from '@/test/flushPromises';
import { finishSending } from '@/test/operatingFixtures';

import { createStores } from './createStores';
import { getMacros } from './macroStore';

async function createApp(settings) {
  const app = await createSenderHarness({
    ownCall: 'W9XYZ',
    wpm: 40,
    ...settings,
  });
  await app.decoder.getState().start();
  return app;
}

function receiveText({ services }, text, toneHz = 700, wpm = 30) {
  return services.audioInput.playAudio(
    simulateSignal({ text, toneHz, wpm, leadMs: 1000, tailMs: 2500 }),
  );
}

function sendMacro(app, macroId) {
  const [setName] = macroId.split('.');
  const macro = getMacros(setName, app.macros.getState().edits).find(
    ({ id }) => id === macroId,
  );
  app.operating.getState().sendMacro(macro);
  return finishSending(app.services);
}

function getSentOvers({ decoder }) {
  return decoder
    .getState()
    .transcript.overs.filter(({ direction }) => direction === 'tx');
}

function getContacts({ database }) {
  return database.getRows('SELECT * FROM Contact');
}

async function answerCaller(macroSet, reply, toneHz = 700) {
  const app = await createApp({ macroSet });
  await app.operating.getState().openForCq();
  await sendMacro(app, `${macroSet}.cq`);
  await receiveText(app, 'K1ABC', toneHz);
  app.operating.getState().answerCaller('K1ABC');
  await finishSending(app.services);
  await receiveText(app, reply, toneHz);
  return app;
}

async function openReply(toneHz, settings) {
  const app = await createApp(settings);
  await receiveText(app, 'CQ DE K1ABC K', toneHz);
  app.operating.getState().openContact('K1ABC');
  return app;
}

describe('after our CQ', () => {
  test('our tone stays fixed', async () => {
    const app = await answerCaller('contest', '5NN 7', 820);
    expect(getSentOvers(app).map(({ toneHz }) => toneHz)).toEqual([700, 700]);
  });

  test('the thanks log what was heard', async () => {
    const app = await answerCaller('activation', 'TU UR 55N MA BK');
    await sendMacro(app, 'activation.thanks');
    expect(await getContacts(app)).toMatchObject([
      { callsign: 'K1ABC', rstSent: '599', rstRcvd: '559', state: 'MA' },
    ]);
  });

  test('a logged contest contact advances the serial number', async () => {
    const app = await answerCaller('contest', '5NN 7');
    await sendMacro(app, 'contest.thanks');
    expect(app.settings.getState().values.nextSerial).toBe(2);
  });

  test('Undo restores the log, the card and the serial number', async () => {
    const app = await answerCaller('contest', '5NN 7');
    await sendMacro(app, 'contest.thanks');
    await app.operating.getState().undoLog();
    expect(await getContacts(app)).toEqual([]);
    expect(app.operating.getState().contact.draft.serialRcvd).toBe(7);
    expect(app.settings.getState().values.nextSerial).toBe(1);
  });

  test('Undo ends a repeating CQ', async () => {
    const app = await answerCaller('contest', '5NN 7');
    await sendMacro(app, 'contest.thanks');
    app.sender.getState().setCqRepeatEnabled(true);
    await sendMacro(app, 'contest.cq');
    await app.operating.getState().undoLog();
    await flushPromises();
    expect(app.sender.getState().transmission).toBeNull();
  });

  test('thanks that are sent again do not log the contact again', async () => {
    const app = await answerCaller('contest', '5NN 7');
    await sendMacro(app, 'contest.thanks');
    app.operating.getState().openContact('K1ABC');
    await sendMacro(app, 'contest.thanks');
    expect(await getContacts(app)).toHaveLength(1);
  });

  test('a second contact with the same station is logged', async () => {
    const app = await answerCaller('contest', '5NN 7');
    await sendMacro(app, 'contest.thanks');
    await receiveText(app, 'K1ABC');
    app.operating.getState().answerCaller('K1ABC');
    await finishSending(app.services);
    await sendMacro(app, 'contest.thanks');
    expect(await getContacts(app)).toHaveLength(2);
  });

  test('Stop cancels a macro that is replacing a repeating CQ', async () => {
    const app = await createApp();
    app.sender.getState().setCqRepeatEnabled(true);
    await sendMacro(app, 'contest.cq');
    const sending = sendMacro(app, 'contest.again');
    app.sender.getState().stop();
    await sending;
    expect(app.services.audioOutput.streams).toHaveLength(1);
  });

  test('the saved session gives the values and time of the card', async () => {
    const app = await answerCaller('activation', 'TU UR 55N MA OP BOB BK');
    const livePrefill = app.operating.getState().createPrefill('K1ABC');
    await app.decoder.getState().stop();

    const [{ id, startedAt }] = await app.database.getRows(
      'SELECT * FROM Session',
    );
    const { words } = await readSessionContent(app.database, id);
    const { overs } = buildTranscript(words, {
      startTimeMs: Date.parse(startedAt),
    });

    expect({
      ...createContactPrefill(overs, 'K1ABC', 'W9XYZ'),
      sessionId: id,
    }).toEqual(livePrefill);
  });

  test('a corrected call sign keeps the exchange', async () => {
    const app = await answerCaller('activation', 'TU UR 55N MA BK');
    app.operating.getState().editField('callsign', 'K1ABD');
    await app.operating.getState().logContact();
    expect(await getContacts(app)).toMatchObject([
      { callsign: 'K1ABD', rstRcvd: '559' },
    ]);
  });

  test('a contact that cannot be saved stays on the card, with a notice', async () => {
    const app = await answerCaller('contest', '5NN 7');
    app.services.databaseFile.isDiskFull = true;
    await app.operating.getState().logContact();
    expect(app.operating.getState().contact).not.toBeNull();
    expect(app.notices.getState().latestNotice.title).toBe(
      'K1ABC was not logged',
    );
  });

  test('a contact that is logged two minutes later has its own time', async () => {
    const app = await answerCaller('contest', '5NN 7');
    app.services.clock.stall(120_000);
    await app.operating.getState().logContact();
    expect(await getContacts(app)).toMatchObject([
      { timeOnUtc: expect.stringMatching(/^0130/) },
    ]);
  });
});

describe('an unlogged contact', () => {
  async function closeView({ confirmations, operating }, isConfirmed) {
    const closing = operating.getState().closeView();
    await flushPromises();
    confirmations.getState().answerRequest(isConfirmed);
    return closing;
  }

  test('is logged on request when the view closes', async () => {
    const app = await answerCaller('contest', '5NN 7');
    expect(await closeView(app, true)).toBe(true);
    expect(await getContacts(app)).toMatchObject([{ serialRcvd: '7' }]);
  });

  test('keeps the view open if the user cancels', async () => {
    const app = await answerCaller('contest', '5NN 7');
    expect(await closeView(app, false)).toBe(false);
    expect(app.operating.getState().contact).not.toBeNull();
  });

  test('keeps the view open if it cannot be saved', async () => {
    const app = await answerCaller('contest', '5NN 7');
    app.services.databaseFile.isDiskFull = true;
    expect(await closeView(app, true)).toBe(false);
    expect(app.operating.getState().contact).not.toBeNull();
  });

  test('can be logged from a notice after the next caller replaces it', async () => {
    const app = await answerCaller('contest', '5NN 7');
    app.operating.getState().answerCaller('N4DEF');
    await finishSending(app.services);
    await app.notices.getState().latestNotice.action.onPress();
    expect(await getContacts(app)).toMatchObject([
      { callsign: 'K1ABC', serialRcvd: '7' },
    ]);
    expect(app.operating.getState().contact.edits.callsign).toBe('N4DEF');
  });
});

describe('answering a CQ', () => {
  test('sends nothing by itself', async () => {
    const app = await openReply(550);
    await flushPromises();
    expect(app.services.audioOutput.streams).toEqual([]);
  });

  test.each([
    [true, 30],
    [false, 40],
  ])(
    'with matchesReceivedSpeed %s sends on its tone at %i WPM',
    async (matchesReceivedSpeed, wpm) => {
      const app = await openReply(550, { matchesReceivedSpeed });
      await sendMacro(app, 'contest.call');
      expect(getSentOvers(app)).toMatchObject([
        { toneHz: expect.closeTo(550, -0.5), wpm: expect.closeTo(wpm, -0.5) },
      ]);
    },
  );

  test('above 1000 Hz does not send', async () => {
    const app = await openReply(1150);
    await sendMacro(app, 'contest.call');
    expect(app.services.audioOutput.streams).toEqual([]);
  });

  test('above 1000 Hz and skipping it returns to our own tone', async () => {
    const app = await openReply(1150);
    app.operating.getState().closeContact();
    await sendMacro(app, 'contest.again');
    expect(getSentOvers(app)).toMatchObject([{ toneHz: 700 }]);
  });

  test('while following another station copies the reply', async () => {
    const app = await createApp();
    await receiveText(app, 'CQ DE G3XYZ K', 900);
    await receiveText(app, 'CQ DE K1ABC K', 550);
    const { followStation, transcript } = app.decoder.getState();
    followStation(transcript.stations[0].id);

    app.operating.getState().openContact('K1ABC');
    await sendMacro(app, 'contest.call');
    await receiveText(app, 'W9XYZ 5NN 12', 550);

    expect(getTranscriptLines(app).at(-1)).toBe('rx: W9XYZ 5NN 12');
  });

  test('logs the report in typed text that the closing macro follows', async () => {
    const app = await openReply(550);
    app.composer.getState().appendPhrase('K1ABC UR 449 449');
    app.operating.getState().sendTypedText();
    await flushPromises();
    await sendMacro(app, 'conversation.signOff');
    expect(await getContacts(app)).toMatchObject([{ rstSent: '449' }]);
  });

  test('logs the serial number of an exchange that ends the contact', async () => {
    const app = await openReply(550, { nextSerial: 41 });
    await sendMacro(app, 'contest.call');
    await receiveText(app, 'W9XYZ 5NN 12', 550);
    await sendMacro(app, 'contest.reply');
    expect(await getContacts(app)).toMatchObject([
      { serialSent: '41', serialRcvd: '12' },
    ]);
  });
});

test('a macro that lacks a value says which, and is not sent', async () => {
  const app = await createApp();
  await sendMacro(app, 'activation.reference');
  expect(app.notices.getState().latestNotice.title).toBe(
    'Ref needs your park or summit',
  );
  expect(app.services.audioOutput.streams).toEqual([]);
});

describe('an edited macro', () => {
  const EDIT = { id: 'contest.cq', label: 'CQ', template: 'TEST {MYCALL}' };

  test('is kept over a restart', async () => {
    const app = await createSenderHarness();
    await app.macros.getState().saveMacro(EDIT);
    const { macros } = await createStores(killApp(app.services));
    expect(macros.getState().edits).toEqual([EDIT]);
  });

  test.each([
    ['contest', []],
    ['activation', [EDIT]],
  ])('after a reset of the %s set leaves %j', async (setName, expected) => {
    const { confirmations, macros } = await createSenderHarness();
    await macros.getState().saveMacro(EDIT);
    const reset = macros.getState().resetSet(setName);
    confirmations.getState().answerRequest(true);
    await reset;
    expect(macros.getState().edits).toEqual(expected);
  });
});

import { simulateContact } from '@/simulation/simulateContact';
import {
  createDecoderHarness,
  createListeningHarness,
} from '@/test/createDecoderHarness';
import { flushPromises } from '@/test/flushPromises';

describe('session', () => {
  test('words and calls are stored as they arrive', async () => {
    const app = await createListeningHarness();
    await app.playText('CQ DE K1ABC');
    expect(await app.getRows('TranscriptEvent')).toMatchObject([
      { text: 'CQ' },
      { text: 'DE' },
      { text: 'K1ABC' },
    ]);
    expect(await app.getRows('DetectedCall')).toMatchObject([
      { callsign: 'K1ABC' },
    ]);
  });

  test('stop shows and saves the word that was still provisional', async () => {
    const app = await createListeningHarness();
    await app.playText('TNX QSO 73', { tailMs: 100 });
    await app.getState().stop();
    expect(app.getLineTexts()).toEqual(['TNX QSO 73']);
    expect(await app.getRows('Session')).toMatchObject([
      {
        transcript: 'TNX QSO 73',
        endedAt: expect.any(String),
        audioUri: expect.any(String),
      },
    ]);
  });

  test('the screen stays awake while decoding', async () => {
    const app = await createListeningHarness();
    expect([...app.keepAwake.activeTags]).toEqual(['decoding']);
  });

  test('clear empties the screen and leaves the session whole', async () => {
    const app = await createListeningHarness();
    await app.playText('CQ DE K1ABC');
    app.getState().clear();
    await app.getState().stop();
    expect(app.getState()).toMatchObject({ lines: [], chipCalls: [] });
    expect(await app.getRows('Session')).toMatchObject([
      { transcript: 'CQ DE K1ABC' },
    ]);
  });

  test('a reply on another tone gets its own line', async () => {
    const app = await createListeningHarness();
    const overs = [
      { text: 'CQ DE K1ABC K', wpm: 20, toneHz: 700 },
      { text: 'K1ABC DE G4XYZ K', wpm: 28, toneHz: 800, levelDb: -8 },
    ];
    await app.playAudio(simulateContact({ overs, snrDb: 20, tailMs: 2000 }));
    expect(app.getLineTexts()).toEqual(overs.map((over) => over.text));
  });

  test('a lock that is 45 Hz off a station snaps to it', async () => {
    const app = await createListeningHarness();
    app.getState().followTone(655, 60);
    await app.playText('CQ TEST', { snrDb: 0 });
    expect(app.getState().signal.toneHz).toBeCloseTo(700, -1);
  });

  test('a locked tone copies a station 10 dB under a neighbour 100 Hz away', async () => {
    const app = await createListeningHarness();
    app.getState().followTone(690, 60);
    await app.playText('CQ CQ DE K1ABC K', {
      interference: [
        {
          text: 'TEST DL1AA DL1AA TEST DL1AA',
          wpm: 30,
          toneHz: 800,
          levelDb: 10,
        },
      ],
    });
    expect(app.getLineTexts()).toEqual(['CQ CQ DE K1ABC K']);
  });
});

describe('settings during a session', () => {
  test('the own call gets no chip', async () => {
    const app = await createListeningHarness();
    app.updateSettings({ ownCall: 'W9XYZ' });
    await app.playText('W9XYZ DE K1ABC');
    expect(app.getChips()).toEqual(['K1ABC']);
  });

  test('the input source moves capture to the adapter', async () => {
    const app = await createListeningHarness();
    app.audioSession.setAdapterConnected(true);
    app.updateSettings({ inputSource: 'adapter' });
    await flushPromises();
    expect(app.audioInput.activeSource).toBe('adapter');
  });

  test('a manual threshold above the signal stops the text', async () => {
    const app = await createListeningHarness();
    app.updateSettings({
      autoGain: false,
      manualGainDb: 0,
      manualThreshold: 1,
    });
    await app.playText('CQ DE K1ABC');
    expect(app.getLineTexts()).toEqual([]);
  });

  test('auto-save off keeps the text and saves no audio', async () => {
    const app = await createListeningHarness();
    app.updateSettings({ autoSaveAudio: false });
    await app.playText('CQ TEST');
    await app.getState().stop();
    expect(await app.getRows('Session')).toMatchObject([
      { transcript: 'CQ TEST', audioUri: null },
    ]);
  });
});

describe('own transmission', () => {
  test('sent text follows the received text, and is not copied', async () => {
    const app = await createListeningHarness();
    await app.playText('CQ TEST', { tailMs: 200 });
    app.getState().beginTransmission();
    await app.playText('W9XYZ', { tailMs: 0 });
    app.getState().endTransmission('W9XYZ');
    await app.playText('5NN 05');
    expect(app.getLineTexts()).toEqual(['CQ TEST', 'W9XYZ', '5NN 05']);
  });

  test('the reply to a short transmission is stored as a new over', async () => {
    const app = await createListeningHarness();
    await app.playText('TEST', { tailMs: 200 });
    app.getState().beginTransmission();
    await app.playText('R', { leadMs: 0, tailMs: 0 });
    app.getState().endTransmission('R');
    await app.playText('TU');
    await app.getState().stop();
    expect(await app.getRows('Session')).toMatchObject([
      { transcript: 'TEST\nR\nTU' },
    ]);
  });

  test('text sent after Stop counts for the log, but is not shown', async () => {
    const app = await createDecoderHarness();
    app.getState().beginTransmission();
    app.getState().endTransmission('UR 449');
    expect(app.getState().transcript.overs).toMatchObject([{ text: 'UR 449' }]);
    expect(app.getLineTexts()).toEqual([]);
  });

  test('a session that starts during a transmission is muted', async () => {
    const app = await createDecoderHarness();
    app.getState().beginTransmission();
    await app.getState().start();
    await app.playText('CQ DE W9XYZ');
    expect(app.getLineTexts()).toEqual([]);
  });
});

describe('sample', () => {
  async function startSample() {
    const app = await createDecoderHarness();
    app.audioOutput.sampleRateHz = 8000;
    await app.getState().playSample();
    await app.clock.advance(3000);
    return app;
  }

  test('is decoded to its end without the microphone or a Session', async () => {
    const app = await startSample();
    await app.clock.advance(60_000);
    expect(app.getLineTexts()).toEqual([
      'CQ CQ DE K1ABC K',
      'K1ABC DE G4XYZ K',
      'GM UR RST 579 QTH? <KN>',
      'QTH YORK TNX 73 <SK>',
    ]);
    expect(app.getState().status).toBe('idle');
    expect(await app.getRows('Session')).toEqual([]);
  });

  test('is not reported to word listeners', async () => {
    const app = await startSample();
    const listener = jest.fn();
    app.getState().addWordListener(listener);
    await app.clock.advance(5000);
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    ['Stop', (app) => app.getState().stop()],
    ['Start', (app) => app.getState().start()],
    ['a transmission', (app) => app.getState().beginTransmission()],
    [
      'a connected adapter',
      (app) => app.audioSession.setAdapterConnected(true),
    ],
  ])('falls silent on %s', async (_name, causeEvent) => {
    const app = await startSample();
    causeEvent(app);
    await flushPromises();
    expect(app.audioOutput.streams[0].isClosed).toBe(true);
  });

  test('does not reach an adapter unless the user agrees', async () => {
    const app = await createDecoderHarness();
    app.audioSession.setAdapterConnected(true);
    const request = app.getState().playSample();
    await flushPromises();
    app.confirmations.getState().answerRequest(false);
    await request;
    expect(app.audioOutput.streams).toEqual([]);
  });

  test('reports an output that does not open', async () => {
    const app = await createDecoderHarness();
    app.audioSession.setInterrupted(true);
    await app.getState().playSample();
    await flushPromises();
    expect(app.getNoticeTitle()).toBe('The sample could not be played');
    expect(app.getState().status).toBe('idle');
  });
});

import { createContactPrefill } from './createContactPrefill';
import { findStationSignal } from './findStationSignal';
import { parseTranscript } from './text';

const OWN_CALL = 'W9XYZ';

function createReceivedOver(text, toneHz = 700, wpm = 20) {
  return parseTranscript(text).map((word) => ({ ...word, toneHz, wpm }));
}

const createSentOver = (text) => parseTranscript(text, 'tx');
const getPrefill = (...overs) =>
  createContactPrefill(overs.flat(), 'K1ABC', OWN_CALL);

describe('createContactPrefill', () => {
  test('takes the received report and name, and the sent report', () => {
    const prefill = getPrefill(
      createReceivedOver('CQ CQ DE K1ABC K'),
      createSentOver('K1ABC DE W9XYZ K'),
      createReceivedOver('W9XYZ DE K1ABC UR RST 57N 57N NAME BOB BOB <KN>'),
      createSentOver('K1ABC DE W9XYZ UR RST 449 449 NAME ANN <KN>'),
    );
    expect(prefill).toEqual({
      callsign: 'K1ABC',
      rstRcvd: '579',
      rstSent: '449',
      name: 'BOB',
    });
  });

  test('ignores the overs of another station', () => {
    const prefill = getPrefill(
      createReceivedOver('CQ DE K1ABC K'),
      createReceivedOver('K1ABC DE G4XYZ UR RST 339 NAME TOM K', 820),
    );
    expect(prefill).toEqual({ callsign: 'K1ABC' });
  });

  test('separates two stations that the decoder joined into one over', () => {
    const prefill = getPrefill(
      createReceivedOver('CQ DE K1ABC K K1ABC DE G4XYZ NAME TOM K'),
    );
    expect(prefill.name).toBeUndefined();
  });

  test('starts an over where the other station names itself', () => {
    const prefill = getPrefill(
      createReceivedOver(
        'K1ABC DE G4XYZ NAME TOM + G4XYZ DE K1ABC UR 339 NAME BOB',
      ),
    );
    expect(prefill).toEqual({ callsign: 'K1ABC', name: 'BOB' });
  });

  test('takes the name but not the report from an over to a third station', () => {
    const prefill = getPrefill(
      createReceivedOver('G4XYZ DE K1ABC UR RST 339 NAME BOB K'),
    );
    expect(prefill).toEqual({ callsign: 'K1ABC', name: 'BOB' });
  });

  test('takes a report to any station while the own call is not set', () => {
    const words = createReceivedOver('G4XYZ DE K1ABC UR RST 339 K');
    expect(createContactPrefill(words, 'K1ABC', '').rstRcvd).toBe('339');
  });

  test('ignores a report that was sent to another station', () => {
    const prefill = getPrefill(
      createSentOver('G4XYZ DE W9XYZ UR RST 339 K'),
      createReceivedOver('W9XYZ DE K1ABC K'),
    );
    expect(prefill.rstSent).toBeUndefined();
  });

  test('follows an exchange without DE by its tone and speed', () => {
    const prefill = getPrefill(
      createReceivedOver('CQ POTA K1ABC'),
      createSentOver('W9XYZ'),
      createReceivedOver('W9XYZ UR 55N BK', 710, 22),
      createSentOver('BK TU UR 449 BK'),
    );
    expect(prefill).toMatchObject({ rstRcvd: '559', rstSent: '449' });
  });

  test('ignores an unsigned over on another tone', () => {
    const prefill = getPrefill(
      createReceivedOver('W9XYZ DE K1ABC K'),
      createReceivedOver('UR RST 339 NAME TOM', 850),
    );
    expect(prefill).toEqual({ callsign: 'K1ABC' });
  });

  test('ignores an unsigned over when both stations sound alike', () => {
    const prefill = getPrefill(
      createReceivedOver('K1ABC DE G4XYZ K'),
      createReceivedOver('G4XYZ DE K1ABC GM BK'),
      createReceivedOver('BK NAME TOM BK'),
    );
    expect(prefill.name).toBeUndefined();
  });

  test('does not use a report with an uncertain character', () => {
    const words = createReceivedOver('W9XYZ DE K1ABC UR RST 579');
    words.at(-1).characters[1].confidence = 0.2;
    expect(getPrefill(words).rstRcvd).toBeUndefined();
  });

  test('keeps the exchange of a call that the user corrected', () => {
    const words = [
      ...createReceivedOver('W9XYZ DE K1ABD UR RST 569 K'),
      ...createSentOver('K1ABC DE W9XYZ UR RST 449 K'),
    ];
    expect(createContactPrefill(words, 'K1ABC', OWN_CALL, 'K1ABD')).toEqual({
      callsign: 'K1ABC',
      rstRcvd: '569',
      rstSent: '449',
    });
  });
});

describe('findStationSignal', () => {
  const words = [
    ...createReceivedOver('CQ DE K1ABC/P K', 650, 18),
    ...createReceivedOver('K1ABC/P DL1AA DE G4XYZ K', 820, 28),
    ...createSentOver('QRL?'),
  ];

  test('returns the signal of the station, not of its caller', () => {
    expect(findStationSignal(words, 'K1ABC/P', OWN_CALL)).toEqual({
      toneHz: 650,
      wpm: 18,
    });
  });

  test('returns the latest signal for a station that was only called', () => {
    expect(findStationSignal(words, 'DL1AA', OWN_CALL)).toEqual({
      toneHz: 820,
      wpm: 28,
    });
  });
});

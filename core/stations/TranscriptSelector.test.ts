import { selectTranscript } from './selectTranscript';
import { TranscriptSelector } from './TranscriptSelector';

/** Returns one word a second. The tone serves as the station id. */
function createOver(toneHz, startS, endS, levelDb = -20) {
  return Array.from({ length: Math.round(endS - startS) }, (_, index) => ({
    stationId: toneHz,
    toneHz,
    startMs: 1000 * (startS + index),
    endMs: 1000 * (startS + index) + 800,
    isOverStart: index === 0,
    snrDb: levelDb + 40,
    levelDb,
  }));
}

describe('selectTranscript', () => {
  test.each([
    [
      'both sides of a conversation',
      [
        [700, 0, 5],
        [790, 6, 9, -45],
        [700, 10, 14],
      ],
      [700, 790, 700],
    ],
    [
      'any stations that take turns on a quiet band',
      [
        [600, 0, 5],
        [1900, 6, 9],
        [900, 10, 14],
      ],
      [600, 1900, 900],
    ],
    [
      'no faint station that is heard in a pause',
      [
        [700, 0, 5],
        [790, 6, 19, -55],
        [700, 20, 24],
      ],
      [700, 700],
    ],
    [
      'the stronger of two that start together',
      [
        [700, 0, 12],
        [900, 2, 12, -14],
      ],
      [900],
    ],
    [
      'the first station, when a stronger one starts later',
      [
        [700, 0, 20],
        [900, 6, 20, -5],
      ],
      [700],
    ],
    [
      'a long message, not a loud fragment',
      [
        [900, 0, 1, -15],
        [700, 0, 6],
      ],
      [700],
    ],
    [
      'a usual tone before a stronger high one',
      [
        [2000, 0, 15, -5],
        [700, 6, 15],
      ],
      [700],
    ],
    [
      'a high tone before a far weaker usual one',
      [
        [2000, 0, 15, -5],
        [700, 6, 15, -50],
      ],
      [2000],
    ],
    [
      'the strongest of three callers',
      [
        [700, 0, 5],
        [600, 6, 9],
        [780, 6.2, 9.2, -12],
        [850, 6.4, 9.4],
        [700, 11, 14],
      ],
      [700, 780, 700],
    ],
    [
      'no neighbour that was sending all along',
      [
        [700, 0, 8, -10],
        [800, 1, 7],
        [800, 9, 14],
        [700, 15, 18],
      ],
      [700, 700],
    ],
    [
      'no distant station on a busy band',
      [
        [700, 0, 8, -10],
        [2500, 0, 14],
        [1150, 9, 14],
      ],
      [700],
    ],
    [
      'another station after a long silence',
      [
        [700, 0, 5, -10],
        [900, 1, 14],
        [900, 18, 24],
      ],
      [700, 900],
    ],
    [
      'no weaker over that was sent beside it',
      [
        [700, 0, 5, -10],
        [900, 1, 30],
      ],
      [700],
    ],
  ])('shows %s', (_, overs, expectedTonesHz) => {
    const words = selectTranscript(
      overs.flatMap((over) => createOver(...over)),
    );

    expect(
      words.filter((word) => word.isOverStart).map((word) => word.toneHz),
    ).toEqual(expectedTonesHz);
  });
});

describe('TranscriptSelector', () => {
  /** Returns the tones whose last word is selected. */
  function selectTones(selector, overs) {
    const words = overs
      .flatMap((over) => createOver(...over))
      .sort((first, second) => first.endMs - second.endMs);
    const selections = new Map(
      words.map((word) => [word.toneHz, selector.selectWords([word], [])[0]]),
    );
    return [...selections.keys()].filter((toneHz) => selections.get(toneHz));
  }

  test('selects only the followed station', () => {
    const selector = new TranscriptSelector();

    selector.followStation(2000);

    expect(
      selectTones(selector, [
        [700, 0, 5, -5],
        [2000, 0, 5],
      ]),
    ).toEqual([2000]);
  });

  test('stays with a station that is no longer followed', () => {
    const selector = new TranscriptSelector();
    selector.followStation(900);
    selectTones(selector, [[900, 0, 5]]);

    selector.followStation(null);

    expect(
      selectTones(selector, [
        [700, 6, 12, -5],
        [900, 6, 12],
      ]),
    ).toEqual([900]);
  });

  test('after our transmission, selects the answer and not the earlier station', () => {
    const selector = new TranscriptSelector();
    selectTones(selector, [[1100, 0, 5, -5]]);

    selector.addTransmission(10_000, 700);

    expect(
      selectTones(selector, [
        [1100, 10.3, 16.3, -5],
        [740, 12, 15],
      ]),
    ).toEqual([740]);
  });

  test('previews the provisional words of one station, and changes nothing', () => {
    const selector = new TranscriptSelector();
    const strongWords = createOver(900, 0, 2, -10);

    expect(
      selector.previewWords([...createOver(700, 0, 2), ...strongWords]),
    ).toEqual(strongWords);
    expect(selector.getStationId()).toBeNull();
  });
});

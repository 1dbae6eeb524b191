import { parseTranscript } from '@/core/transcript/text';

import { createSessionPrefill } from './createSessionPrefill';

const WORDS = parseTranscript('CQ DE K1ABC', 'rx', 120_000);

test.each([
  ['mic', Date.UTC(2026, 11, 25, 0, 1)],
  ['import', undefined],
])(
  'a contact from a session with source %s has the time %s',
  (source, timeMs) => {
    const session = { id: 'a', source, startedAt: '2026-12-24T23:59:00.000Z' };
    expect(createSessionPrefill(session, WORDS, 'K1ABC', '')).toEqual({
      callsign: 'K1ABC',
      sessionId: 'a',
      timeMs,
    });
  },
);

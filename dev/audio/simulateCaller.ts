import { simulateSignal } from '@/simulation/simulateSignal';
import type { Waveform } from '@/simulation/types';

const CALLERS = [
  { call: 'K1ABC', reply: 'BK TU UR 57N 57N MA MA BK', toneHz: 700, wpm: 22 },
  {
    call: 'N4DEF N4DEF',
    reply: 'R UR RST 449 NAME BOB BK',
    toneHz: 620,
    wpm: 18,
  },
  { call: 'VE3QRH', reply: 'TU 55N 55N P2P CA-0123 BK', toneHz: 810, wpm: 25 },
  { call: 'DL4KCA', reply: 'GA UR 339 QTH BONN BONN 73', toneHz: 690, wpm: 20 },
];

/** Each of the user's transmissions brings a call, or that caller's exchange. */
export function simulateCaller(transmissionIndex: number): Waveform {
  const { call, reply, ...signal } =
    CALLERS[Math.floor(transmissionIndex / 2) % CALLERS.length];
  return simulateSignal({
    ...signal,
    text: transmissionIndex % 2 === 0 ? call : reply,
    key: 'paddle',
    snrDb: 12,
    leadMs: 1200,
    tailMs: 60_000,
  });
}

import { simulateCrowdedScene } from '@/simulation/crowdedScenes';
import { Random } from '@/simulation/Random';
import { simulateContact } from '@/simulation/simulateContact';
import { simulateNoise } from '@/simulation/simulateNoise';
import { simulateSignal } from '@/simulation/simulateSignal';
import { generateContact } from '@/simulation/text/generateContact';
import type { SimulatedSignal, Transmission } from '@/simulation/types';

import { simulateCaller } from './simulateCaller';

export type InputSignal = Pick<SimulatedSignal, 'samples' | 'sampleRateHz'>;

/** What the simulated microphone hears, in a loop. */
export interface Scenario {
  label: string;
  createSignal(): InputSignal;
  /** Returns what replaces the signal when the app has ended a transmission. */
  createAnswer?(transmissionIndex: number): InputSignal;
}

type Station = Omit<Transmission, 'text'>;

const SLOW_FADING = { rateHz: 0.15, steadyFraction: 0.8 };

const SCENE_OPTIONS = { durationMs: 120_000 };

const CONTACT_TEXTS = [
  'CQ CQ DE DL4KCA DL4KCA K',
  'DL4KCA DE K1ABC K1ABC <KN>',
  'K1ABC DE DL4KCA GM TNX FER CALL UR RST 579 579 NAME UWE UWE QTH BONN HW? <KN>',
  'R GM UWE UR RST 559 559 QSB NAME ANN ANN QTH BOSTON QSL? <KN>',
  'QSL FB ANN TNX QSO 73 K1ABC DE DL4KCA <SK>',
];

function alternateOvers(texts: string[], stations: Station[]): Transmission[] {
  return texts.map((text, index) => ({
    ...stations[index % stations.length],
    text,
  }));
}

function generateOvers(seed: number): string[] {
  return generateContact(new Random(seed));
}

export const SCENARIOS: Scenario[] = [
  {
    label: 'Contact with fading',
    createSignal: () =>
      simulateContact({
        overs: alternateOvers(CONTACT_TEXTS, [
          { wpm: 24, toneHz: 700, key: 'paddle', fading: SLOW_FADING },
          { wpm: 20, toneHz: 620, key: 'paddle', fading: SLOW_FADING },
        ]),
        snrDb: 6,
      }),
  },
  {
    label: 'Station calling CQ',
    createSignal: () =>
      simulateSignal({
        text: 'CQ CQ DE K1ABC K1ABC K',
        wpm: 20,
        toneHz: 700,
        snrDb: 12,
        tailMs: 10_000,
      }),
  },
  {
    label: 'Callers who answer your CQ',
    createSignal: () => simulateNoise({ durationMs: 60_000 }),
    createAnswer: simulateCaller,
  },
  {
    label: 'Weak and hand-sent',
    createSignal: () =>
      simulateContact({
        overs: alternateOvers(generateOvers(1), [
          { wpm: 18, toneHz: 650, key: 'straight', fading: SLOW_FADING },
          { wpm: 22, toneHz: 720, key: 'bug', fading: SLOW_FADING },
        ]),
        snrDb: -6,
        staticCrashesPerS: 0.3,
      }),
  },
  {
    label: 'Crowded band',
    createSignal: () =>
      simulateSignal({
        text: CONTACT_TEXTS.join(' '),
        wpm: 22,
        toneHz: 700,
        snrDb: 12,
        interference: [
          {
            text: generateOvers(2).join(' '),
            wpm: 28,
            toneHz: 950,
            levelDb: -6,
          },
          {
            text: generateOvers(3).join(' '),
            wpm: 16,
            toneHz: 500,
            levelDb: -10,
          },
        ],
      }),
  },
  {
    label: 'Pile-up',
    createSignal: () => simulateCrowdedScene('pile-up', 1, SCENE_OPTIONS),
  },
  {
    label: 'Contest band',
    createSignal: () => simulateCrowdedScene('contest-band', 1, SCENE_OPTIONS),
  },
  {
    label: 'Slow practice',
    createSignal: () =>
      simulateSignal({
        text: 'THE QUICK BROWN FOX JUMPS OVER THE LAZY DOG',
        wpm: 20,
        farnsworthWpm: 8,
        toneHz: 600,
        snrDb: 25,
      }),
  },
  {
    label: 'Band noise only',
    createSignal: () =>
      simulateNoise({ durationMs: 60_000, staticCrashesPerS: 0.3 }),
  },
];

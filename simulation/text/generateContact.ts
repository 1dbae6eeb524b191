import type { Random } from '@/simulation/Random';

import { expandRule } from './expandRule';

const OVER_RULES = [
  'cq',
  'answer',
  'introduction',
  'introduction',
  'details',
  'details',
  'farewell',
  'farewell',
];

/** Generates the overs of one whole contact; its two stations alternate. */
export function generateContact(random: Random): string[] {
  const stations = [0, 1].map(() => ({
    callsign: expandRule('callsign', random),
    name: expandRule('name', random),
  }));
  return OVER_RULES.map((ruleName, index) => {
    const sender = stations[index % 2];
    const receiver = stations[(index + 1) % 2];
    return expandRule(ruleName, random, {
      own: sender.callsign,
      name: sender.name,
      other: receiver.callsign,
      otherName: receiver.name,
    });
  });
}

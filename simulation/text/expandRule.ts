import type { Random } from '@/simulation/Random';

import { ENGLISH_RULES } from './englishRules';
import { generateCallsign } from './generateCallsign';
import { TRAFFIC_RULES } from './trafficRules';

/**
 * A rule lists alternatives separated by `|`. In an alternative, `{rule}`
 * expands another rule, `{3-9}` is an integer in that range, and `{$rule}`
 * keeps its first expansion, as a name that is sent twice does.
 */
const ALTERNATIVES = new Map(
  Object.entries({ ...ENGLISH_RULES, ...TRAFFIC_RULES }).map(([name, rule]) => [
    name,
    rule.split('|').map((alternative) => alternative.trim()),
  ]),
);

/** Expands `ruleName`; `bindings` holds the values of `{$rule}` references. */
export function expandRule(
  ruleName: string,
  random: Random,
  bindings: Record<string, string> = {},
): string {
  if (ruleName === 'callsign') return generateCallsign(random);
  if (ruleName.startsWith('$')) {
    const boundName = ruleName.slice(1);
    bindings[boundName] ??= expandRule(boundName, random, bindings);
    return bindings[boundName];
  }
  const range = /^(\d+)-(\d+)$/.exec(ruleName);
  if (range) return String(random.integer(Number(range[1]), Number(range[2])));

  const alternatives = ALTERNATIVES.get(ruleName);
  if (!alternatives) throw new Error(`ruleName "${ruleName}" is not defined`);
  return random
    .pick(alternatives)
    .replace(/\{([^}]+)\}/g, (_, name) => expandRule(name, random, bindings))
    .replace(/\s+/g, ' ')
    .trim();
}

import { classifyToken } from '@/core/callsign/classifyToken';
import { splitCallsign } from '@/core/callsign/splitCallsign';
import { getHomeStates } from '@/core/operating/exchange/states';
import type { Random } from '@/simulation/Random';
import { expandRule } from '@/simulation/text/expandRule';
import { generateCallsign } from '@/simulation/text/generateCallsign';
import type { Transmission } from '@/simulation/types';

import { CONTACT_SCRIPTS, type ContactStyle } from './scripts';

export const OWN_CALL = 'W9XYZ';
const OWN_TONE_HZ = 700;
const LINE_PATTERN = /^(us|them|third)(\+?)(?: (\d+)%| (&))?: (.*)$/;

/** The field of a draft that each placeholder of a script stands for. */
const DRAFT_FIELDS = {
  ourReport: 'rstSent',
  report: 'rstRcvd',
  name: 'name',
  qth: 'qth',
  state: 'state',
  reference: 'reference',
  serial: 'serialRcvd',
} as const;

export const SCORED_FIELDS = Object.values(DRAFT_FIELDS);
export type SentFields = Partial<
  Record<(typeof SCORED_FIELDS)[number], string>
>;

export interface ScriptedOver extends Transmission {
  isOurs: boolean;
  /** True if it starts together with the previous over. */
  isSimultaneous: boolean;
}

export interface Conversation {
  overs: ScriptedOver[];
  contacts: { callsign: string; sentFields: SentFields }[];
}

type Signal = Omit<Transmission, 'text'>;

function drawSignal(
  centerHz: number,
  isContest: boolean,
  random: Random,
): Signal {
  return {
    // Many operators tune exactly, and so share one tone.
    toneHz: centerHz + random.uniform(-1, 1) * random.pick([10, 60, 150]),
    wpm: isContest ? random.integer(24, 34) : random.integer(15, 26),
    key: isContest
      ? 'machine'
      : random.pick(['machine', 'paddle', 'paddle', 'bug', 'straight']),
  };
}

/** Returns a call whose prefix belongs to a country. */
function drawCallsign(random: Random): string {
  const callsign = generateCallsign(random);
  return classifyToken(callsign) === null ? drawCallsign(random) : callsign;
}

function drawReference(random: Random): string {
  const number = String(random.integer(1, 9999)).padStart(4, '0');
  return random.pick([
    `${random.pick(['US', 'US', 'CA', 'GB', 'KFF'])}-${number}`,
    `${random.pick(['W7A/MN', 'G/LD', 'HB/BE', 'W4C/CM'])}-${number.slice(1)}`,
  ]);
}

/** Returns the value of each placeholder, as a log would hold it. */
function drawValues(
  isContest: boolean,
  random: Random,
): Record<string, string> {
  const draw = (rule: string) => expandRule(rule, random);
  const drawReport = () =>
    isContest ? '599' : draw('report').replace(/N/g, '9');
  const drawSerial = () => String(Math.round(random.logUniform(1, 2500)));
  const them = drawCallsign(random);
  const third = drawCallsign(random);
  const ourReport = drawReport();
  return {
    us: OWN_CALL,
    usMiscopied: random.pick(['W9XYS', 'W8XYZ', 'W9KYZ', 'W9XY']),
    ourSuffix: 'XYZ',
    ourReport,
    echoedReport: ourReport,
    ourName: 'JIM',
    ourState: 'IL',
    ourReference: 'US-1234',
    ourSerial: drawSerial(),
    them,
    report: drawReport(),
    name: draw('name'),
    qth: draw('town'),
    state: random.pick([...getHomeStates(them)]) ?? '',
    reference: drawReference(random),
    serial: drawSerial(),
    wrongReport: drawReport(),
    wrongName: draw('name'),
    wrongSerial: drawSerial(),
    third,
    thirdSuffix: splitCallsign(third).homeCall.slice(-3),
    thirdReport: drawReport(),
    thirdName: draw('name'),
    thirdState: draw('region'),
    thirdSerial: drawSerial(),
  };
}

/** Returns `values` as this contact's operators key them, with cut numbers. */
function spellValues(values: Record<string, string>, random: Random) {
  const cutDigits = random.pick(['', '9', '90', '901']);
  const digitCount = random.pick([1, 3]);
  const cutNumber = (digits: string) =>
    digits.replace(/\d/g, (digit) => 'NTA'[cutDigits.indexOf(digit)] ?? digit);
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      /report|serial/i.test(name)
        ? cutNumber(value.padStart(cutDigits ? 3 : digitCount, '0'))
        : value,
    ]),
  );
}

function generateContact(style: ContactStyle, random: Random): Conversation {
  const isContest = style.startsWith('contest');
  const isRunning = style === 'run' || style === 'contestRun';
  const centerHz = isRunning ? OWN_TONE_HZ : random.uniform(550, 850);
  const them = drawSignal(centerHz, isContest, random);
  const signals: Record<string, Signal> = {
    them,
    us: { toneHz: isRunning ? OWN_TONE_HZ : them.toneHz, wpm: 25 },
    third: drawSignal(isRunning ? centerHz : them.toneHz, isContest, random),
  };
  const values = drawValues(isContest, random);
  const spellings: Record<string, string> = {
    ...spellValues(values, random),
    separator: random.pick(['=', '=', '.', ',', '']),
  };
  const sentFields: SentFields = {};
  const overs: ScriptedOver[] = [];

  let isIncluded = true;
  for (const line of CONTACT_SCRIPTS[style].trim().split(/\n\s*/)) {
    const [, sender, plus, percent = 100, tie, template] =
      LINE_PATTERN.exec(line) ?? [];
    isIncluded = tie ? isIncluded : random.chance(Number(percent) / 100);
    if (!isIncluded) {
      continue;
    }
    const text = template
      .replace(/\(([^)]*)\)/g, (_, choices) => random.pick(choices.split('|')))
      .replace(/\{(\w+)\}/g, (_, name: keyof typeof DRAFT_FIELDS) => {
        if (name in DRAFT_FIELDS && values[name] !== '') {
          sentFields[DRAFT_FIELDS[name]] = values[name];
        }
        return spellings[name];
      });
    overs.push({
      ...signals[sender],
      text: text.replace(/ +/g, ' ').trim(),
      isOurs: sender === 'us',
      isSimultaneous: plus === '+',
    });
  }
  return { overs, contacts: [{ callsign: values.them, sentFields }] };
}

/** Returns consecutive contacts of one `style`, with the values that each sent. */
export function generateConversation(
  style: ContactStyle,
  random: Random,
): Conversation {
  const contactCount = style === 'longContact' ? 1 : 3;
  const parts = Array.from({ length: contactCount }, () =>
    generateContact(style, random),
  );
  const firstCq: ScriptedOver = {
    text: `CQ DE ${OWN_CALL} K`,
    toneHz: OWN_TONE_HZ,
    wpm: 25,
    isOurs: true,
    isSimultaneous: false,
  };
  return {
    overs: [firstCq, ...parts.flatMap(({ overs }) => overs)],
    contacts: parts.flatMap(({ contacts }) => contacts),
  };
}

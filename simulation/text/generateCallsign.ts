import { DIGITS, LETTERS } from '@/core/morse/alphabet';
import type { Random } from '@/simulation/Random';

import { drawCharacters } from './characters';

/** The most active countries appear more than once. */
const WORLD_PREFIXES = `
  DL DL DL DK DJ DF DG DH DM DO G G M 2E GM GW GI MM EI F F ON PA PA PD PE LX HB
  OE I IK IK IZ IU IW IT IS EA EA EB EC CT CU OK OK OL OM SP SP SQ SN SO HA HG YO
  LZ SV 9A S5 E7 YU YT Z3 4O OH OH OG SM SM SA SE LA LB OZ OY TF ES YL LY EW EU
  UR UT US UX UA UA RA RN RU RV RW RX RZ R UN EX EK 4L 4J ER TA 5B 9H 4X 4Z A4 A6
  A7 HZ 9K VU 4S HS E2 9M 9V YB YC DU BY BG BD BV VR HL DS JA JA JA JH JR JE JF
  JG JI JJ JK JO 7K JT VK VK ZL FK FO 3D ZS V5 5Z 5H 5R 3B 6W 9J CN SU 7X D4 VE
  VE VE VA VA VO VY XE CO HI TI HP TG 6Y 8P J3 V3 ZF FM FG PJ P4 9Y PY PY PP PU
  LU LW CX CE OA HC HK YV ZP CP`
  .trim()
  .split(/\s+/);

const PORTABLE_SUFFIXES = ['P', 'P', 'P', 'M', 'QRP', 'MM', '1', '4', '7'];

function drawSuffix(lengths: number[], random: Random): string {
  return (
    random.pick(DIGITS) + drawCharacters(LETTERS, random.pick(lengths), random)
  );
}

function generateUnitedStatesCallsign(random: Random): string {
  const initial = random.pick(['K', 'K', 'W', 'W', 'N']);
  if (random.chance(0.55)) return initial + drawSuffix([2, 3], random);
  const prefix = random.chance(0.15)
    ? `A${random.pick([...'ABCDEFGIJK'])}`
    : initial + random.pick(LETTERS);
  return prefix + drawSuffix([1, 2, 3, 3], random);
}

export function generateCallsign(random: Random): string {
  const callsign = random.chance(0.4)
    ? generateUnitedStatesCallsign(random)
    : random.pick(WORLD_PREFIXES) + drawSuffix([1, 2, 2, 3, 3, 3], random);
  if (random.chance(0.04)) {
    return `${callsign}/${random.pick(PORTABLE_SUFFIXES)}`;
  }
  return random.chance(0.02)
    ? `${random.pick(WORLD_PREFIXES)}/${callsign}`
    : callsign;
}

import { DIGITS, LETTERS } from './alphabet';

/** Short enough to copy by ear in one pass: 30 s at 10 WPM. */
const ITEM_COUNT = 5;
const GROUP_LENGTH = 5;

/** Words of a usual contact and of plain English; every letter occurs. */
const WORDS = `
  ABOUT AGAIN ANTENNA BAND BEAM BEST BOX CALL CLEAR CLOUDY CLUB CODE COLD COPY
  DAY DIPOLE DOWN EAST ENJOY EVENING EXTRA FINE FIRST FREEZE FRIEND FROM GLAD
  GOOD GREAT HAVE HEAR HERE HOME HOPE HOW JUST KEY KNOW LAKE LATER LOUD LUCK
  MANY MEET MORNING MUCH NAME NEAR NEXT NICE NIGHT NOISE NORTH OLD OVER PADDLE
  PARK POWER QUICK QUIET RADIO RAIN REPORT RIG RIVER SEND SIGNAL SIX SIZE SLOW
  SNOW SOLID SOON SOUTH STRONG SUMMIT SUNNY THANKS TIME TODAY TOWN VERTICAL
  VERY WARM WATTS WEAK WEATHER WEST WIND WIRE WITH WORK YAGI YEAR YOUR ZERO
`
  .trim()
  .split(/\s+/);

/** Prefixes that are often heard, each followed by a digit in a call sign. */
const CALLSIGN_PREFIXES =
  'K W N AA KB WA VE G M F DL EA I PA ON OH SM LA SP OK HA YO UA JA VK ZL ZS PY LU'.split(
    ' ',
  );
const CALLSIGN_SUFFIX_LENGTHS = [2, 3, 3];

export type PracticeKind = 'words' | 'callsigns' | 'groups';

/** Returns a number in [0, 1), as Math.random does. */
type RandomSource = () => number;

function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)];
}

function pickCharacters(
  characters: readonly string[],
  length: number,
  random: RandomSource,
): string {
  return Array.from({ length }, () => pickItem(characters, random)).join('');
}

const ITEM_GENERATORS: Record<PracticeKind, (random: RandomSource) => string> =
  {
    words: (random) => pickItem(WORDS, random),
    callsigns: (random) =>
      pickItem(CALLSIGN_PREFIXES, random) +
      pickItem(DIGITS, random) +
      pickCharacters(
        LETTERS,
        pickItem(CALLSIGN_SUFFIX_LENGTHS, random),
        random,
      ),
    groups: (random) =>
      pickCharacters([...LETTERS, ...DIGITS], GROUP_LENGTH, random),
  };

/** Returns distinct random items of `kind`, separated by spaces. */
export function generatePracticeText(
  kind: PracticeKind,
  random: RandomSource,
): string {
  const items = new Set<string>();
  while (items.size < ITEM_COUNT) {
    items.add(ITEM_GENERATORS[kind](random));
  }
  return [...items].join(' ');
}

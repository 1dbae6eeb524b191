const READABILITY = [
  'unreadable',
  'barely readable',
  'hard to read',
  'easy to read',
  'perfectly readable',
];
const STRENGTH = [
  'barely heard',
  'very weak',
  'weak',
  'fair strength',
  'fairly good strength',
  'good strength',
  'moderately strong',
  'strong',
  'very strong',
];
const TONE = [
  'extremely rough tone',
  'very rough tone',
  'rough tone',
  'rather rough tone',
  'tone with strong hum',
  'tone with clear hum',
  'tone with a little hum',
  'nearly pure tone',
  'pure tone',
];

/** Describes `rst`, three digits as `parseRst` returns them. */
export function explainReport(rst: string): string {
  return [READABILITY, STRENGTH, TONE]
    .map((scale, index) => scale[Number(rst[index]) - 1])
    .join(', ');
}

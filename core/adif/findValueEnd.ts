/** Returns how much one code point adds to a field's declared length. */
type LengthConvention = (codePoint: number) => number;

const CARRIAGE_RETURN = 0x0d;

const countUtf8Bytes: LengthConvention = (codePoint) =>
  1 +
  Number(codePoint > 0x7f) +
  Number(codePoint > 0x7ff) +
  Number(codePoint > 0xffff);
/** For Japanese, Chinese and Korean encodings. Half-width katakana take one byte. */
const countDoubleBytes: LengthConvention = (codePoint) =>
  codePoint > 0x7f && (codePoint < 0xff61 || codePoint > 0xff9f) ? 2 : 1;
const countUtf16Units: LengthConvention = (codePoint) =>
  codePoint > 0xffff ? 2 : 1;
const countCodePoints: LengthConvention = () => 1;
/** For a file whose line endings were changed to CRLF after it was written. */
const countBytesWithoutReturns: LengthConvention = (codePoint) =>
  codePoint === CARRIAGE_RETURN ? 0 : countUtf8Bytes(codePoint);

/** ADIF defines lengths for ASCII only, and loggers differ beyond it. */
const LENGTH_CONVENTIONS = [
  countUtf8Bytes,
  countDoubleBytes,
  countUtf16Units,
  countCodePoints,
  countBytesWithoutReturns,
];

/** What follows a value: the next tag, or a comment as LoTW writes it. */
const VALUE_BOUNDARY_PATTERN = /\s*<[^<>]+>|\s+\/\//y;
const FIELD_OR_EOR_PATTERN = /<(\w+:\d+(:\w)?|EOR)>/gi;

/** The longest tag, with its length and type indicator. */
export const MAX_TAG_LENGTH = 128;

/**
 * Returns the index in `text` after the value that starts at `startIndex`, by
 * the first convention under which `declaredLength` ends before a tag.
 */
export function findValueEnd(
  text: string,
  startIndex: number,
  declaredLength: number,
): number {
  for (const convention of LENGTH_CONVENTIONS) {
    const endIndex = advanceBy(text, startIndex, declaredLength, convention);
    VALUE_BOUNDARY_PATTERN.lastIndex = endIndex;
    if (VALUE_BOUNDARY_PATTERN.test(text)) {
      return endIndex;
    }
  }

  const endIndex = advanceBy(text, startIndex, declaredLength, countUtf8Bytes);
  const isFollowedByFreeText = /\s/.test(text.charAt(endIndex));
  if (isFollowedByFreeText) {
    return endIndex;
  }
  // A length that is too large must not swallow the fields after it.
  const tagOffset = text
    .slice(startIndex, endIndex + MAX_TAG_LENGTH)
    .search(FIELD_OR_EOR_PATTERN);
  return tagOffset < 0 ? endIndex : Math.min(endIndex, startIndex + tagOffset);
}

/**
 * As findValueEnd, but the value ends at the next tag at the latest, so the
 * cost does not grow with `declaredLength`.
 */
export function findValueEndBeforeTag(
  text: string,
  startIndex: number,
  declaredLength: number,
): number {
  FIELD_OR_EOR_PATTERN.lastIndex = startIndex;
  const tagEndIndex = FIELD_OR_EOR_PATTERN.test(text)
    ? FIELD_OR_EOR_PATTERN.lastIndex
    : text.length;
  const valueAndTag = text.slice(startIndex, tagEndIndex);
  return startIndex + findValueEnd(valueAndTag, 0, declaredLength);
}

function advanceBy(
  text: string,
  startIndex: number,
  length: number,
  convention: LengthConvention,
): number {
  let index = startIndex;
  let remainingLength = length;
  while (remainingLength > 0) {
    const codePoint = text.codePointAt(index);
    if (codePoint === undefined) {
      break;
    }
    remainingLength -= convention(codePoint);
    index += countUtf16Units(codePoint);
  }
  return index;
}

/** The shortened digits that operators send. */
const CUT_NUMBERS: Readonly<Record<string, string>> = {
  T: '0',
  O: '0',
  A: '1',
  U: '2',
  V: '3',
  E: '5',
  B: '7',
  D: '8',
  N: '9',
};

const SERIAL_PATTERN = /^[\dTOAUVEBDN]{1,4}$/;

export function expandCutNumbers(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => CUT_NUMBERS[letter] ?? letter);
}

/** Returns the value of a serial number such as `023` or `T2N`, or null. */
export function parseSerial(word: string): number | null {
  return (SERIAL_PATTERN.test(word) && Number(expandCutNumbers(word))) || null;
}

import { readExchange } from '@/core/operating/exchange/readExchange';

/**
 * Reads the report, name and other values from what one station sent, one over
 * a line. A value that was not sent, or whose repeats disagree, is null.
 */
export function extractExchange(text: string) {
  const { report, serial, ...values } = readExchange(
    text.split('\n').map((line) => ({ text: line })),
  );
  return { rstRcvd: report, serialRcvd: serial, ...values };
}

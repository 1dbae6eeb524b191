/** One symbol of a hypothesis, linked to the symbols before it. */
export interface Trace {
  previous: Trace | null;
  /** Number of symbols before this one in the recording. */
  index: number;
  symbol: string;
  startsWord: boolean;
  startMs: number;
  endMs: number;
  toneHz: number;
  /** Whether the live decoder heard a station near this tone and time. */
  isConfirmed: boolean;
  /** Whether it read this symbol too, as the last of a word. */
  endsLiveWord: boolean;
}

export interface DecidedSymbol extends Trace {
  confidence: number;
}

/** Lists the symbols of `trace` from `firstIndex` on, oldest first. */
export function listSymbols(trace: Trace | null, firstIndex: number): Trace[] {
  const symbols: Trace[] = [];
  for (
    let item = trace;
    item && item.index >= firstIndex;
    item = item.previous
  ) {
    symbols.push(item);
  }
  return symbols.reverse();
}

export function getFirstWord(symbols: Trace[]): Trace[] {
  const end = symbols.findIndex((item, index) => index > 0 && item.startsWord);
  return end < 0 ? symbols : symbols.slice(0, end);
}

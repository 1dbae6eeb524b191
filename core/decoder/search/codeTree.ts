import { getSymbolIndex } from '@/core/decoder/language/symbols';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';

/** The dits and dahs of a character so far. */
export interface CodeNode {
  /** Index in SYMBOLS of the symbol with exactly this pattern. */
  symbol: number | null;
  /** The symbols whose patterns continue this one. */
  longerSymbols: number[];
  /** `symbol` and `longerSymbols` together. */
  symbols: number[];
  /** The nodes after a dit and after a dah. */
  children: [CodeNode | null, CodeNode | null];
}

const createNode = (): CodeNode => ({
  symbol: null,
  longerSymbols: [],
  symbols: [],
  children: [null, null],
});

function buildCodeTree(): CodeNode {
  const root = createNode();
  for (const [symbol, pattern] of Object.entries(MORSE_PATTERNS)) {
    let node = root;
    for (const element of pattern) {
      node.longerSymbols.push(getSymbolIndex(symbol));
      node = node.children[element === '.' ? 0 : 1] ??= createNode();
      node.symbols.push(getSymbolIndex(symbol));
    }
    node.symbol = getSymbolIndex(symbol);
  }
  return root;
}

export const CODE_TREE = buildCodeTree();

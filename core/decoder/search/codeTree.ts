import { getSymbolIndex } from '@/core/decoder/language/symbols';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';

/** The dits and dahs of a character so far. Symbols are indices in SYMBOLS. */
export interface CodeNode {
  /** The symbol with exactly this pattern. */
  symbol: number | null;
  /** The symbols whose patterns start with this one. */
  symbols: number[];
  afterDit: CodeNode | null;
  afterDah: CodeNode | null;
}

const createNode = (): CodeNode => ({
  symbol: null,
  symbols: [],
  afterDit: null,
  afterDah: null,
});

function buildCodeTree(): CodeNode {
  const root = createNode();
  for (const [symbol, pattern] of Object.entries(MORSE_PATTERNS)) {
    let node = root;
    for (const element of pattern) {
      node = node[element === '.' ? 'afterDit' : 'afterDah'] ??= createNode();
      node.symbols.push(getSymbolIndex(symbol));
    }
    node.symbol = getSymbolIndex(symbol);
  }
  return root;
}

export const CODE_TREE = buildCodeTree();

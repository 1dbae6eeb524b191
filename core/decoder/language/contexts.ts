/** Returns the context that follows `context` and `symbol`; a word starts at ''. */
export type ExtendContext = (context: string, symbol: string) => string;

/** Context of English spelling: the last two letters. */
export const extendSpellingContext: ExtendContext = (context, symbol) =>
  (context + symbol).slice(-2);

/**
 * Context of call signs and numbers: the first character itself, which limits
 * the second, and from then on the word's shape, such as `aa0a` for `DL1A`.
 */
export const extendShapeContext: ExtendContext = (context, symbol) =>
  context === ''
    ? symbol
    : (context + symbol).replace(/[A-Z]/g, 'a').replace(/\d/g, '0');

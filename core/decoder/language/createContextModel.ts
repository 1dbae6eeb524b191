import { mapPacked } from '@/core/collections/mapPacked';

import type { ExtendContext } from './contexts';
import { PrefixNode } from './PrefixNode';
import { readSymbolAt, SYMBOLS } from './symbols';
import { parseWeightedWords } from './weightedWords';

/**
 * Returns the start of a Markov model over symbols. `table` has the weighted
 * symbols after each context, where the empty string ends the word.
 */
export function createContextModel(
  table: Readonly<Record<string, string>>,
  extendContext: ExtendContext,
): PrefixNode {
  const nodes = new Map<string, PrefixNode>();
  const getNode = (context: string): PrefixNode => {
    let node = nodes.get(context);
    if (!node) {
      const entries = parseWeightedWords(table[context] ?? '');
      const symbols = mapPacked(entries, (entry) => readSymbolAt(entry[0], 0));
      node = new PrefixNode(
        symbols,
        mapPacked(entries, (entry) => entry[1]),
        (branch) => getNode(extendContext(context, SYMBOLS[symbols[branch]])),
      );
      nodes.set(context, node);
    }
    return node;
  };
  return getNode('');
}

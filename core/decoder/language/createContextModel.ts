import type { ExtendContext } from './contexts';
import type { PrefixNode } from './PrefixNode';
import { readSymbolAt, SYMBOLS } from './symbols';
import { parseWeightedWords } from './weightedWords';

interface ContextModel {
  /** The weighted symbols after each context; the empty word ends the word. */
  table: Readonly<Record<string, string>>;
  extendContext: ExtendContext;
  nodes: Map<string, ContextNode>;
}

/** A state of a Markov model over symbols. */
class ContextNode implements PrefixNode {
  readonly symbols: number[];
  readonly probabilities: number[];
  private readonly children: (ContextNode | undefined)[];

  constructor(
    private readonly model: ContextModel,
    private readonly context: string,
  ) {
    const entries = parseWeightedWords(model.table[context] ?? '');
    const totalWeight = entries.reduce((sum, entry) => sum + entry[1], 0);
    this.symbols = entries.map((entry) => readSymbolAt(entry[0], 0));
    this.probabilities = entries.map((entry) => entry[1] / totalWeight);
    this.children = entries.map(() => undefined);
    model.nodes.set(context, this);
  }

  getChild(branch: number): PrefixNode {
    return (this.children[branch] ??= this.findNodeAfter(this.symbols[branch]));
  }

  private findNodeAfter(symbol: number): ContextNode {
    const { model } = this;
    const context = model.extendContext(this.context, SYMBOLS[symbol]);
    return model.nodes.get(context) ?? new ContextNode(model, context);
  }
}

/** Returns the node at the start of a word. */
export function createContextModel(
  table: ContextModel['table'],
  extendContext: ExtendContext,
): PrefixNode {
  return new ContextNode({ table, extendContext, nodes: new Map() }, '');
}

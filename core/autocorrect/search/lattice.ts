import { CHARACTER_GAP, WORD_GAP } from '@/core/autocorrect/keyStates';

/** A symbol less probable than this is more often an error than its absence. */
const MIN_SYMBOL_PROBABILITY = 0.25;
/** Weight of a path's log-probability, which keeps the chosen symbols consistent. */
const PATH_WEIGHT = 0.05;

/** A key edge that leads into a prefix. */
export interface LatticeArc {
  /** Greater than that of `previous` and of `alternative`. */
  id: number;
  step: number;
  /** The key state that begins. */
  state: number;
  /** The elements of the current symbol before this edge. */
  pattern: string;
  /** The part of the prefix's probability that this arc brought... */
  share: number;
  previous: LatticeArc | null;
  /** ...and the earlier arc into the same prefix, which accounts for the rest. */
  alternative: LatticeArc | null;
}

export interface LatticeSymbol {
  pattern: string;
  startStep: number;
  endStep: number;
  isWordEnd: boolean;
  /** Of all paths that have this pattern at about this time. */
  probability: number;
}

interface SymbolEnd {
  arc: LatticeArc;
  probability: number;
}

function isSymbolEnd({ state, pattern }: LatticeArc): boolean {
  return state >= CHARACTER_GAP && pattern !== '';
}

/** Lists the arcs that lead to `lastArc`, in order of creation. */
function listArcs(lastArc: LatticeArc): LatticeArc[] {
  const arcs = new Set([lastArc]);
  for (const { previous, alternative } of arcs) {
    if (previous) arcs.add(previous);
    if (alternative) arcs.add(alternative);
  }
  return [...arcs].sort((first, second) => first.id - second.id);
}

/** The backward pass: lists, by step, each symbol end with its posterior. */
function computeSymbolEnds(arcs: LatticeArc[]): (SymbolEnd[] | undefined)[] {
  const lastArc = arcs[arcs.length - 1];
  const symbolEnds = new Array<SymbolEnd[] | undefined>(lastArc.step + 1);
  const masses = new Map<LatticeArc | null, number>([[lastArc, 1]]);
  const addMass = (arc: LatticeArc | null, mass: number) =>
    masses.set(arc, (masses.get(arc) ?? 0) + mass);
  for (const arc of [...arcs].reverse()) {
    const mass = masses.get(arc) ?? 0;
    const probability = arc.share * mass;
    addMass(arc.previous, probability);
    addMass(arc.alternative, mass - probability);
    if (!isSymbolEnd(arc)) continue;
    const ends = (symbolEnds[arc.step] ??= []);
    const equalEnd = ends.find(
      (end) => end.arc.state === arc.state && end.arc.pattern === arc.pattern,
    );
    if (equalEnd) equalEnd.probability += probability;
    else ends.push({ arc, probability });
  }
  return symbolEnds;
}

interface Path {
  score: number;
  arc: LatticeArc;
  symbolProbability: number;
  previous?: Path;
}

function listSymbols(lastPath: Path | undefined): LatticeSymbol[] {
  const symbols: LatticeSymbol[] = [];
  for (let path = lastPath; path; path = path.previous) {
    const { step, state, pattern } = path.arc;
    if (isSymbolEnd(path.arc)) {
      symbols.push({
        pattern,
        startStep: step,
        endStep: step,
        isWordEnd: state === WORD_GAP || symbols.length === 0,
        probability: path.symbolProbability,
      });
    } else if (state < CHARACTER_GAP) {
      symbols[symbols.length - 1].startStep = step;
    }
  }
  return symbols.reverse();
}

/**
 * Returns the path to `lastArc` with the fewest expected errors. Two symbols count
 * as the same if their patterns are equal and end within `toleranceSteps`.
 */
export function readLattice(
  lastArc: LatticeArc,
  toleranceSteps: number,
): LatticeSymbol[] {
  const arcs = listArcs(lastArc);
  const symbolEnds = computeSymbolEnds(arcs);

  function extendPath(previous: Path | undefined, arc: LatticeArc): Path {
    let score = (previous?.score ?? 0) + PATH_WEIGHT * Math.log(arc.share);
    let symbolProbability = 0;
    if (isSymbolEnd(arc)) {
      for (
        let step = arc.step - toleranceSteps;
        step <= arc.step + toleranceSteps;
        step++
      ) {
        for (const { arc: other, probability } of symbolEnds[step] ?? []) {
          if (other.pattern === arc.pattern) symbolProbability += probability;
          if (arc.state === WORD_GAP) {
            score +=
              (other.state === WORD_GAP ? probability : -probability) / 2;
          }
        }
      }
      symbolProbability = Math.min(1, symbolProbability);
      score += symbolProbability - MIN_SYMBOL_PROBABILITY;
    }
    return { score, arc, symbolProbability, previous };
  }

  const bestPaths = new Map<LatticeArc | null, Path>();
  for (const arc of arcs) {
    let path = extendPath(bestPaths.get(arc.previous), arc);
    const alternativePath = bestPaths.get(arc.alternative);
    if (alternativePath) {
      const score =
        alternativePath.score + PATH_WEIGHT * Math.log(1 - arc.share);
      if (score > path.score) path = { ...alternativePath, score };
    }
    bestPaths.set(arc, path);
  }
  return listSymbols(bestPaths.get(lastArc));
}

import type { Mention, Passage } from './types';

export type PassageMention = Mention &
  Pick<Passage, 'isCorrection' | 'isPresumed'>;

const EVIDENCE_RANKS = { echo: 0, position: 1, label: 2 };

function getRank({ evidence, isCorrection }: PassageMention): number {
  return EVIDENCE_RANKS[
    isCorrection && evidence === 'position' ? 'label' : evidence
  ];
}

/** A confirmation of our value, or a doubtful over, replaces nothing. */
function canReplaceValue(
  { copies, evidence, isCorrection, isPresumed }: PassageMention,
  counterpartValue: string | null,
): boolean {
  const isEmphatic = evidence === 'label' && copies.length > 1;
  return (
    isCorrection ||
    (!isPresumed && (isEmphatic || copies[0] !== counterpartValue))
  );
}

/**
 * Returns the value of the last of the best-evidenced `mentions`, since a later
 * statement replaces an earlier one. Where its copies differ, returns the one
 * that is most frequent in all of them, or null on a tie.
 */
export function selectValue(
  mentions: PassageMention[],
  counterpartValue: string | null,
): string | null {
  const candidates = mentions
    .filter(({ copies }) => copies.length > 0)
    .filter(
      (mention, index) =>
        index === 0 || canReplaceValue(mention, counterpartValue),
    );
  const topRank = Math.max(...candidates.map(getRank));
  const latest = candidates.filter((item) => getRank(item) === topRank).pop();
  const allCopies = candidates.flatMap(({ copies }) => copies);
  const [first, second] = [...new Set(latest?.copies)]
    .map((value) => ({
      value,
      count: allCopies.filter((copy) => copy === value).length,
    }))
    .sort((left, right) => right.count - left.count);
  return first && first.count !== second?.count ? first.value : null;
}

/** The copies of one value that was sent several times in a row. */
export type RepeatGroup = string[];

/**
 * Returns the value of the last non-empty group, since a later statement
 * replaces an earlier one. Where its copies differ, returns the one that is
 * most frequent in all of `groups`, or null on a tie.
 */
export function selectByMajority(groups: RepeatGroup[]): string | null {
  const allCopies = groups.flat();
  const lastGroup = groups.filter((group) => group.length > 0).pop();
  const [first, second] = [...new Set(lastGroup)]
    .map((value) => ({
      value,
      count: allCopies.filter((copy) => copy === value).length,
    }))
    .sort((left, right) => right.count - left.count);
  return first && first.count !== second?.count ? first.value : null;
}

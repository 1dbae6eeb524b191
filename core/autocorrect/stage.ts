/**
 * Takes one item and gives one item, after a fixed delay. Null stands for
 * the items before the start and after the end of the recording.
 */
export type Stage<Input, Output> = (input: Input | null) => Output | null;

/**
 * A stage that sees `radius` items of the past and of the future: `center`
 * is `window[radius]`. `compute` runs once per item, in order.
 */
export function createWindowStage<Input, Output>(
  radius: number,
  compute: (center: Input, window: readonly (Input | null)[]) => Output,
): Stage<Input, Output> {
  const window = new Array<Input | null>(2 * radius + 1).fill(null);
  return (input) => {
    window.shift();
    window.push(input);
    const center = window[radius];
    return center === null ? null : compute(center, window);
  };
}

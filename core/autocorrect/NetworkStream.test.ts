import { loadNodeModel } from '@/scripts/autocorrect/loadNodeModel';
import { simulateSignal } from '@/simulation/simulateSignal';

import { extractFeatures } from './frontEnd/extractFeatures';
import { NetworkStream } from './NetworkStream';

async function computeTransitions(model, blocks) {
  const stream = new NetworkStream(model.run);
  const outputs = [];
  for (const block of blocks) outputs.push(...(await stream.process(block)));
  while (stream.hasPendingBlocks())
    outputs.push(...(await stream.process(null)));
  return outputs.flatMap(({ transitions }) => [...transitions]);
}

test('the output does not depend on where the chunks are cut', async () => {
  const model = await loadNodeModel();
  const { samples } = simulateSignal({
    text: 'CQ DE K1ABC',
    wpm: 20,
    toneHz: 700,
    snrDb: -9,
  });
  const blocks = [...extractFeatures([samples])].filter(Boolean);

  const aligned = await computeTransitions(model, blocks);
  const shifted = await computeTransitions(model, [
    null,
    null,
    null,
    ...blocks,
  ]);

  expect(shifted).toHaveLength(aligned.length);
  const differences = shifted.map((value, index) =>
    Math.abs(value - aligned[index]),
  );
  expect(Math.max(...differences)).toBeLessThan(1e-4);
});

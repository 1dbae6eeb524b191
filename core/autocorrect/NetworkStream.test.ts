import { loadNodeModel } from '@/scripts/autocorrect/loadNodeModel';
import { simulateSignal } from '@/simulation/simulateSignal';
import { measureMaxDifference } from '@/test/autocorrectFixtures';
import { createFixedTuning } from '@/training/fixedTuning';

import { extractFeatures } from './frontEnd/extractFeatures';
import { NetworkStream } from './NetworkStream';
import { runTaskSync } from './task';

async function computeTransitions(model, texts) {
  const stream = new NetworkStream(model.run);
  const outputs = [];
  for (const text of texts) {
    const { samples } = simulateSignal({
      text,
      wpm: 20,
      toneHz: 700,
      snrDb: -9,
    });
    await stream.appendPassage(
      runTaskSync(extractFeatures(samples, createFixedTuning(700, 60))),
    );
    outputs.push(...stream.takeOutputs().map((output) => output.slice()));
  }
  await stream.flush();
  return [...outputs, ...stream.takeOutputs()];
}

test('the output of a passage depends neither on its neighbors nor on the chunks', async () => {
  const model = await loadNodeModel();

  const [alone] = await computeTransitions(model, ['DE K1ABC']);
  const [, between] = await computeTransitions(model, ['CQ', 'DE K1ABC', 'K']);

  expect(measureMaxDifference(between, alone)).toBeLessThan(1e-4);
});

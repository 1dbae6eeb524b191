import { Baseband } from './Baseband';
import { EdgeFinder } from './EdgeFinder';

const repeat = (value) => new Array(12).fill(value);
const GAP = repeat(1e-5);
const MARK = repeat(1 - 1e-5);

function findEdges(
  downProbabilities,
  finder = new EdgeFinder(new Baseband(0), 0),
) {
  const samples = downProbabilities.map((down) => ({
    rise: down,
    fall: 1 - down,
    silence: 0,
  }));
  return finder.findEdges(samples).flatMap(({ edge }) => edge ?? []);
}

test('a clear mark gives one rise and one fall', () => {
  expect(findEdges([...GAP, ...MARK, ...GAP])).toMatchObject([
    { isRise: true, frame: expect.closeTo(12, 1) },
    { isRise: false, frame: expect.closeTo(24, 1) },
  ]);
});

test('an uncertain sample puts the edge between two frames, with more variance', () => {
  const [sharp] = findEdges([...GAP, ...MARK]);

  const [blurred] = findEdges([...GAP, 0.5, ...MARK]);

  expect(blurred.frame).toBeCloseTo(12.5, 1);
  expect(blurred.variance).toBeCloseTo(sharp.variance + 0.25, 1);
});

test('edges of the wide baseband are timed in frames', () => {
  expect(
    findEdges([...GAP, ...MARK], new EdgeFinder(new Baseband(0), 200, 2))[0]
      .frame,
  ).toBeCloseTo(106, 1);
});

import { lookupCountry } from '@/core/callsign/lookupCountry';
import { Random } from '@/simulation/Random';

import { generatePracticeText } from './practiceText';

function generateExercises(kind) {
  const random = new Random(1);
  return Array.from({ length: 100 }, () =>
    generatePracticeText(kind, () => random.next()).split(' '),
  );
}

test.each([
  ['words', /^[A-Z]{3,8}$/],
  ['callsigns', /^[A-Z]{1,2}\d[A-Z]{2,3}$/],
  ['groups', /^[A-Z\d]{5}$/],
])('%s match %s', (kind, pattern) => {
  expect(
    generateExercises(kind)
      .flat()
      .filter((item) => !pattern.test(item)),
  ).toEqual([]);
});

test('an exercise has five distinct items', () => {
  const itemCounts = generateExercises('words').map(
    (items) => new Set(items).size,
  );
  expect(new Set(itemCounts)).toEqual(new Set([5]));
});

test('the words use every letter', () => {
  expect(new Set(generateExercises('words').flat().join('')).size).toBe(26);
});

test('every call sign belongs to a country', () => {
  expect(
    generateExercises('callsigns')
      .flat()
      .filter((callsign) => lookupCountry(callsign) === null),
  ).toEqual([]);
});

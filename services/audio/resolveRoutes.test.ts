import { resolveInputSource } from './resolveRoutes';

test.each`
  preferred    | hasAdapterInput | canSelectInput | expected
  ${'adapter'} | ${false}        | ${true}        | ${'mic'}
  ${'adapter'} | ${true}         | ${true}        | ${'adapter'}
  ${'mic'}     | ${true}         | ${true}        | ${'mic'}
  ${'mic'}     | ${true}         | ${false}       | ${'adapter'}
`(
  'input $preferred resolves to $expected (adapter: $hasAdapterInput, selectable: $canSelectInput)',
  ({ preferred, expected, ...devices }) => {
    expect(resolveInputSource(preferred, devices)).toBe(expected);
  },
);

import { resolveInputSource, resolveOutputRoute } from './resolveRoutes';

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

test.each`
  preferred    | hasAdapterOutput | canSelectOutput | expected
  ${'adapter'} | ${false}         | ${true}         | ${'speaker'}
  ${'adapter'} | ${true}          | ${true}         | ${'adapter'}
  ${'speaker'} | ${true}          | ${true}         | ${'speaker'}
  ${'speaker'} | ${true}          | ${false}        | ${'adapter'}
`(
  'output $preferred resolves to $expected (adapter: $hasAdapterOutput, selectable: $canSelectOutput)',
  ({ preferred, expected, ...devices }) => {
    expect(resolveOutputRoute(preferred, devices)).toBe(expected);
  },
);

import { DEFAULT_MACROS } from './defaultMacros';
import {
  expandMacro,
  findMissingVariable,
  findTemplateError,
  normalizeTemplate,
} from './expandMacro';

const VALUES = { CALL: 'K1ABC', MYCALL: 'W9XYZ', NAME: '', MYNAME: 'Jürgen' };

test.each([
  ['{CALL} DE {MYCALL} <KN>', 'K1ABC DE W9XYZ <KN>'],
  ['TNX [DR {NAME}] 73', 'TNX 73'],
  ['[NAME {MYNAME}]', 'NAME JURGEN'],
])('"%s" expands to "%s"', (template, expected) => {
  expect(expandMacro(template, VALUES)).toBe(expected);
});

test.each([
  ['TNX {NAME}', 'NAME'],
  ['TNX [{NAME}]', null],
])('the missing variable of "%s" is %s', (template, expected) => {
  expect(findMissingVariable(template, VALUES)).toBe(expected);
});

test('a template is normalized as it is typed on a phone', () => {
  expect(normalizeTemplate(' cq de\n{my call} ')).toBe('CQ DE {MYCALL}');
});

test.each([
  ['{POWER}', '{POWER} is not a variable.'],
  ['TNX [{NAME}', '“[” has no matching bracket.'],
  ['73!', '“!” cannot be sent.'],
  ['E'.repeat(501), 'A macro holds 500 characters.'],
])(
  'an invalid template is refused with its reason (%#)',
  (template, expected) => {
    expect(findTemplateError(template)).toBe(expected);
  },
);

test('every default macro is valid', () => {
  const macros = Object.values(DEFAULT_MACROS).flat();
  expect(macros.filter(({ template }) => findTemplateError(template))).toEqual(
    [],
  );
});

import { planLayout } from './planLayout';

test.each([
  [
    410,
    false,
    'hasMacroKeys hasToolbar hasCard hasSignalLine hasSecondCardRow hasChips hasWaterfall',
  ],
  [210, false, 'hasMacroKeys hasToolbar hasCard hasSignalLine'],
  [0, false, 'hasMacroKeys hasToolbar hasCard'],
  [160, true, 'hasMacroKeys hasCard hasSignalLine'],
  [50, true, 'hasSignalLine'],
])(
  'a contact in %i pt, with keyboard %s, %s',
  (freeHeight, isKeyboardVisible, expected) => {
    const layout = planLayout({
      freeHeight,
      isKeyboardVisible,
      hasContact: true,
    });
    expect(
      Object.keys(layout)
        .filter((part) => layout[part])
        .join(' '),
    ).toBe(expected);
  },
);

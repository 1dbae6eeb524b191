/** Which parts of the operating view fit beside the transcript. */
export interface OperatingLayout {
  hasMacroKeys: boolean;
  hasToolbar: boolean;
  hasCard: boolean;
  hasChips: boolean;
  hasSignalLine: boolean;
  /** Without it, the card's values scroll in one row. */
  hasSecondCardRow: boolean;
  hasWaterfall: boolean;
}

interface LayoutConditions {
  /** What the compose line and three lines of text leave, in points. */
  freeHeight: number;
  hasContact: boolean;
  /** Whether the row with Undo stands in for the card. */
  hasLoggedContact: boolean;
  isEditingField: boolean;
  isKeyboardVisible: boolean;
}

/** In points, each with the gap above it. The waterfall's adds to the signal line's. */
const PART_HEIGHTS = {
  macroKeys: 52,
  toolbar: 52,
  card: 54,
  secondCardRow: 44,
  chips: 60,
  signalLine: 42,
  waterfall: 96,
};
const TOTAL_HEIGHT = Object.values(PART_HEIGHTS).reduce(
  (sum, part) => sum + part,
);

/** Gives the free height to the parts in order of need. */
export function planLayout(conditions: LayoutConditions): OperatingLayout {
  const { hasContact, isEditingField, isKeyboardVisible } = conditions;
  let { freeHeight } = conditions;

  function fitPart(part: keyof typeof PART_HEIGHTS, isRequired = false) {
    const isShown = isRequired || freeHeight >= PART_HEIGHTS[part];
    freeHeight -= isShown ? PART_HEIGHTS[part] : 0;
    return isShown;
  }

  // Closing the keyboard must bring back what cannot be reached otherwise.
  const isRequired = !isKeyboardVisible;
  const hasTypingSignalLine = isKeyboardVisible && fitPart('signalLine');
  const hasMacroKeys = !isEditingField && fitPart('macroKeys', isRequired);
  const hasToolbar = !isEditingField && isRequired && fitPart('toolbar', true);
  const hasCard =
    (hasContact || conditions.hasLoggedContact) && fitPart('card', isRequired);
  const hasCallerRow = !hasContact && fitPart('chips', isRequired);
  const hasSignalLine = hasTypingSignalLine || fitPart('signalLine');
  const hasSecondCardRow = hasContact && hasCard && fitPart('secondCardRow');
  return {
    hasMacroKeys,
    hasToolbar,
    hasCard,
    hasSignalLine,
    hasSecondCardRow,
    hasChips: hasCallerRow || (!isEditingField && fitPart('chips')),
    // It leaves room for a card, so that it does not come and go with each caller.
    hasWaterfall: !isKeyboardVisible && conditions.freeHeight >= TOTAL_HEIGHT,
  };
}

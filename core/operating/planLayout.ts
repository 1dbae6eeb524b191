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
  /** Rows that fit besides the compose line and three lines of text. */
  freeRowCount: number;
  hasContact: boolean;
  /** Whether the row with Undo stands in for the card. */
  hasLoggedContact: boolean;
  isEditingField: boolean;
  isKeyboardVisible: boolean;
}

const ALL_PARTS_ROW_COUNT = 6;
const WATERFALL_ROW_COUNT = 2;

/** Gives the free rows to the parts in order of need. */
export function planLayout(conditions: LayoutConditions): OperatingLayout {
  const { hasContact, isEditingField, isKeyboardVisible } = conditions;
  let { freeRowCount } = conditions;

  function takeRow(isNeeded: boolean, isRequired = false): boolean {
    const isShown = isNeeded && (isRequired || freeRowCount >= 1);
    freeRowCount -= isShown ? 1 : 0;
    return isShown;
  }

  // Without the keyboard there is no other way to reach these.
  const isRequired = !isKeyboardVisible;
  const hasEarlySignalLine = takeRow(isKeyboardVisible);
  const hasMacroKeys = takeRow(!isEditingField, isRequired);
  const hasToolbar = takeRow(!isEditingField && !isKeyboardVisible, true);
  const hasCard = takeRow(
    hasContact || conditions.hasLoggedContact,
    isRequired,
  );
  const hasCallerRow = takeRow(!hasContact, isRequired);
  const hasSignalLine = hasEarlySignalLine || takeRow(!isKeyboardVisible);
  const hasSecondCardRow = takeRow(hasContact && hasCard);
  const hasChips = hasCallerRow || takeRow(hasContact && !isEditingField);
  return {
    hasMacroKeys,
    hasToolbar,
    hasCard,
    hasChips,
    hasSignalLine,
    hasSecondCardRow,
    // It leaves room for a card, so that it does not come and go with each caller.
    hasWaterfall:
      !isKeyboardVisible &&
      conditions.freeRowCount >= ALL_PARTS_ROW_COUNT + WATERFALL_ROW_COUNT,
  };
}

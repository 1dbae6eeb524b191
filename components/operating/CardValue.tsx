import { StyleSheet } from 'react-native';

import { PanelText } from '@/components/decode/PanelText';
import { Touchable } from '@/components/Touchable';
import { DEFAULT_RST } from '@/core/logbook/parseRst';
import {
  getHeardValues,
  type CardField,
  type CardValues,
} from '@/core/operating/contactCard';
import type { FieldEditor } from '@/hooks/operating/useFieldEditor';
import { useOperating } from '@/hooks/operating/useOperating';
import type { OpenContact } from '@/store/operating/operatingState';
import {
  applyOpacity,
  fonts,
  opacities,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '@/theme/tokens';

import { CARD_LABELS } from './cardLabels';

type ValueSource = 'heard' | 'sent' | 'edited' | 'default';

const SOURCE_COLORS: Record<ValueSource, ColorName> = {
  heard: 'accent',
  sent: 'gold',
  edited: 'textPrimary',
  default: 'textMuted',
};

function readValue(
  { copiedCallsign, draft, edits }: OpenContact,
  field: CardField,
  report: string,
): [value: string, source: ValueSource] {
  const heard = { ...getHeardValues(draft), callsign: copiedCallsign }[field];
  const edited = edits[field];
  if (edited !== undefined && edited !== heard) {
    return [edited, 'edited'];
  }
  if (heard !== undefined) {
    return [heard, field === 'rstSent' ? 'sent' : 'heard'];
  }
  const defaults: CardValues = { rstSent: report, rstRcvd: DEFAULT_RST };
  return [defaults[field] ?? '', 'default'];
}

interface CardValueProps {
  contact: OpenContact;
  field: CardField;
  editor: FieldEditor;
}

/** One value of the contact card. A default is dim and in brackets. */
export function CardValue({ contact, field, editor }: CardValueProps) {
  const report = useOperating((state) => state.report);
  const [value, source] = readValue(contact, field, report);
  const { caption, name } = CARD_LABELS[field];
  const isSelected = editor.edit?.field === field;
  const isDefault = source === 'default';
  return (
    <Touchable
      aria-label={`${name}: ${value ? `${value}, ${source}` : 'none'}`}
      aria-expanded={isSelected}
      onPress={() => editor.selectField(field, isDefault ? '' : value)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <PanelText>{caption}</PanelText>
      <PanelText
        variant="mono"
        color={value ? SOURCE_COLORS[source] : 'textMuted'}
        style={!isDefault && styles.knownValue}
      >
        {value && isDefault ? `(${value})` : value || '–'}
      </PanelText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: applyOpacity('accent', opacities.tint) },
  knownValue: { fontFamily: fonts.monoBold },
});

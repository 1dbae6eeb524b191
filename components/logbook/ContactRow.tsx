import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Contact } from '@/core/logbook/Contact';
import { useEditorNavigation } from '@/hooks/logbook/useEditorNavigation';
import { spacing } from '@/theme/tokens';

import { describeContact, formatTuning } from './contactText';

interface ContactRowProps extends AccessibilityProps {
  contact: Contact;
  /** The start of the first line, before the confirmed tick and the band. */
  children: ReactNode;
  startCaption: string;
  endCaption: string;
}

/** Two lines about a contact, which open it in the editor. */
export function ContactRow({
  contact,
  children,
  startCaption,
  endCaption,
  ...accessibilityProps
}: ContactRowProps) {
  const { openEditor } = useEditorNavigation();
  const tuning = formatTuning(contact);
  return (
    <Touchable
      {...accessibilityProps}
      aria-label={describeContact(contact)}
      onPress={() => openEditor({ contactId: contact.id })}
      style={styles.row}
    >
      <View style={styles.line}>
        {children}
        <View style={styles.status}>
          {contact.confirmed && (
            <Icon name="checkmark-circle-outline" color="success" />
          )}
          {tuning && <Badge label={tuning} />}
        </View>
      </View>
      <View style={[styles.line, styles.captions]}>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={styles.startCaption}
        >
          {startCaption}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.endCaption}>
          {endCaption}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // A link on the first line has a touch target that extends under this one.
  captions: { pointerEvents: 'none' },
  // Is truncated down to this width, and below it gets a line of its own.
  startCaption: { flexGrow: 1, flexBasis: 96 },
  endCaption: { flexShrink: 1 },
});

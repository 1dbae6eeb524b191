import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DisclosureRow } from '@/components/logbook/DisclosureRow';
import { listUnshownFields } from '@/core/adif/extraFields';
import type { Contact } from '@/core/logbook/Contact';
import { spacing } from '@/theme/tokens';

/** The imported values that the form has no control for. */
export function ImportedFieldsCard({ contact }: { contact: Contact }) {
  const fields = listUnshownFields(contact);
  return fields.length === 0 ? null : (
    <Card style={styles.card}>
      <DisclosureRow
        label="Imported fields"
        count={fields.length}
        preview={fields.map(([name]) => name).join(', ')}
      >
        {fields.map(([name, value]) => (
          <View key={name} accessible style={styles.field}>
            <AppText variant="monoCaption" color="textMuted">
              {name}
            </AppText>
            <AppText selectable variant="monoCaption" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" color="textMuted">
          These are exported as they came.
        </AppText>
      </DisclosureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});

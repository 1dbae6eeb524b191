import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { PanelText } from '@/components/decode/PanelText';
import { HeaderButton } from '@/components/HeaderButton';
import { Icon } from '@/components/Icon';
import { getHeardValues, type CardField } from '@/core/operating/contactCard';
import type { FieldEditor } from '@/hooks/operating/useFieldEditor';
import { useOperating } from '@/hooks/operating/useOperating';
import { useStores } from '@/hooks/useStores';
import { radii, spacing } from '@/theme/tokens';

import { CardValue } from './CardValue';

const MAIN_FIELDS: CardField[] = ['callsign', 'rstSent', 'rstRcvd'];
const DETAIL_FIELDS: CardField[] = [
  'name',
  'qth',
  'state',
  'reference',
  'serialRcvd',
];

interface ContactCardProps {
  editor: FieldEditor;
  hasSecondRow: boolean;
}

/** The contact in progress, or else the one that was just logged. */
export function ContactCard({ editor, hasSecondRow }: ContactCardProps) {
  const { closeContact, logContact } = useStores().operating.getState();
  const contact = useOperating((state) => state.contact);
  if (contact === null) {
    return <LoggedContactRow />;
  }
  // The rows scroll, so what was heard comes first.
  const heard = getHeardValues(contact.draft);
  const detailFields = [
    ...DETAIL_FIELDS.filter((field) => heard[field]),
    ...DETAIL_FIELDS.filter((field) => !heard[field]),
  ];

  const renderValues = (fields: CardField[]) => (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.values}
    >
      {fields.map((field) => (
        <CardValue
          key={field}
          contact={contact}
          field={field}
          editor={editor}
        />
      ))}
    </ScrollView>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {renderValues(
          hasSecondRow ? MAIN_FIELDS : [...MAIN_FIELDS, ...detailFields],
        )}
        <HeaderButton
          icon="create-outline"
          label="Log"
          accessibilityLabel="Log without sending"
          color="accent"
          onPress={() => editor.finishEdit() && logContact()}
        />
        <HeaderButton
          icon="close-outline"
          label="Skip"
          accessibilityLabel="Skip this contact"
          onPress={closeContact}
        />
      </View>
      {hasSecondRow && <View>{renderValues(detailFields)}</View>}
    </Card>
  );
}

function LoggedContactRow() {
  const { undoLog } = useStores().operating.getState();
  const callsign = useOperating(
    (state) => state.lastLogged?.contact.edits.callsign,
  );
  if (callsign === undefined) {
    return null;
  }
  return (
    <Card style={[styles.card, styles.row, styles.loggedRow]}>
      <Icon name="checkmark-circle-outline" color="success" />
      <PanelText
        variant="caption"
        color="textPrimary"
        style={styles.loggedText}
      >
        Logged {callsign}
      </PanelText>
      <HeaderButton
        icon="arrow-undo-outline"
        label="Undo"
        color="accent"
        onPress={undoLog}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    padding: 0,
    paddingLeft: spacing.xs,
    borderRadius: radii.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  values: { flexGrow: 1 },
  loggedRow: { gap: spacing.sm, paddingLeft: spacing.md },
  loggedText: { flex: 1 },
});

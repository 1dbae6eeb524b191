import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { Contact } from '@/core/logbook/Contact';
import { UNKNOWN_COUNTRY } from '@/core/logbook/searchText';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { ContactRow } from './ContactRow';
import { formatDateTime } from './contactText';

/** Screen readers treat a row as one element, so they get its link as an action. */
const ROW_ACTIONS = [{ name: 'statistics', label: 'Call sign statistics' }];

/** A contact in the Logbook. Its call sign opens that station's statistics. */
export function LogbookRow({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  const { callsign, countryName, name, references } = contact;
  const openStatistics = () =>
    navigation.navigate('CallsignDetail', { callsign });

  return (
    <ContactRow
      contact={contact}
      startCaption={countryName ?? UNKNOWN_COUNTRY}
      endCaption={formatDateTime(contact)}
      accessibilityActions={ROW_ACTIONS}
      onAccessibilityAction={openStatistics}
    >
      <Touchable
        role="link"
        aria-label={`Statistics of ${callsign}`}
        onPress={openStatistics}
        style={styles.link}
      >
        <AppText variant="callsign" color="accent">
          {callsign}
        </AppText>
      </Touchable>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.name}
      >
        {[name, ...references].filter(Boolean).join(' · ')}
      </AppText>
    </ContactRow>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    marginVertical: -spacing.sm,
  },
  name: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Contact } from '@/core/logbook/Contact';
import { formatFrequency } from '@/core/logbook/parseFrequency';
import { formatDate, formatTime } from '@/core/logbook/utcDateTime';
import { spacing } from '@/theme/tokens';

import { UNKNOWN_COUNTRY } from './CountryLine';

interface ContactRowProps {
  contact: Contact;
  /** False where the list is already that call sign's. */
  isCallsignLink: boolean;
}

/** Screen readers treat a row as one element, so they get its link as an action. */
const LINK_ACTIONS = [{ name: 'statistics', label: 'Call sign statistics' }];

/** The row opens the editor, and its call sign the statistics. */
export function ContactRow({ contact, isCallsignLink }: ContactRowProps) {
  const navigation = useNavigation();
  const { id, callsign, band, freqMHz, name, confirmed } = contact;
  const countryName = contact.countryName ?? UNKNOWN_COUNTRY;
  const dateTime = `${formatDate(contact.qsoDateUtc)} ${formatTime(contact.timeOnUtc)} UTC`;
  const tuning = band ?? (freqMHz ? `${formatFrequency(freqMHz)} MHz` : null);
  const openStatistics = () =>
    navigation.navigate('CallsignDetail', { callsign });

  return (
    <Touchable
      aria-label={[
        callsign,
        countryName,
        dateTime,
        tuning,
        confirmed && 'confirmed',
      ]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={isCallsignLink ? LINK_ACTIONS : undefined}
      onAccessibilityAction={openStatistics}
      onPress={() => navigation.navigate('ContactEditor', { contactId: id })}
      style={styles.row}
    >
      <View style={styles.line}>
        {isCallsignLink ? (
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
        ) : (
          <AppText variant="callsign">{callsign}</AppText>
        )}
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        {confirmed && <Icon name="checkmark-circle-outline" color="success" />}
        {tuning && <Badge label={tuning} />}
      </View>
      <View style={[styles.line, styles.secondLine]}>
        <AppText variant="caption" color="textMuted">
          {countryName}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.dateTime}>
          {dateTime}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, paddingTop: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // Touches pass through to the link, whose target extends under this line.
  secondLine: { justifyContent: 'space-between', pointerEvents: 'none' },
  link: {
    flexShrink: 1,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  name: { flex: 1 },
  dateTime: { fontVariant: ['tabular-nums'] },
});

import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Contact } from '@/core/logbook/Contact';

import { ContactRow } from './ContactRow';
import { formatDateTime, formatMegahertz } from './contactText';

/** A contact on Call Sign Detail, where its call and country are known. */
export function HistoryRow({ contact }: { contact: Contact }) {
  const { rstSent, rstRcvd, name, freqMHz, band } = contact;
  const exchange = [
    rstSent && `Sent ${rstSent}`,
    rstRcvd && `Rcvd ${rstRcvd}`,
    name,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ContactRow
      contact={contact}
      startCaption={exchange || 'No reports logged'}
      // With no band, the badge already shows the frequency.
      endCaption={band && freqMHz ? formatMegahertz(freqMHz) : ''}
    >
      <AppText variant="label" style={styles.title}>
        {formatDateTime(contact)}
      </AppText>
    </ContactRow>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});

import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { BandPicker } from '@/components/logbook/editor/BandPicker';
import { StatisticsRow } from '@/components/logbook/StatisticsRow';
import {
  listCountryProgress,
  listWorkedBands,
  type BandSlot,
} from '@/core/logbook/countryProgress';
import { spacing } from '@/theme/tokens';

import { CountryRow } from './CountryRow';

/** The countries worked and confirmed, on all bands or on a chosen one. */
export function CountryList({ slots }: { slots: BandSlot[] }) {
  const [band, setBand] = useState<string | null>(null);
  const countries = useMemo(
    () => listCountryProgress(slots, band),
    [slots, band],
  );

  return (
    <FlashList
      data={countries}
      keyExtractor={(country) => country.dxccPrefix}
      renderItem={({ item }) => <CountryRow country={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Card glow="accent" style={styles.summary}>
          <StatisticsRow
            values={{
              Worked: countries.length,
              Confirmed: countries.filter((item) => item.isConfirmed).length,
            }}
          />
          <BandPicker
            bands={listWorkedBands(slots)}
            nullLabel="All"
            value={band}
            onChange={setBand}
          />
        </Card>
      }
      ListEmptyComponent={
        <EmptyState
          icon="globe-outline"
          title="No countries yet"
          message="Log a contact, or open one and tap its country to set it."
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  summary: { marginBottom: spacing.sm },
});

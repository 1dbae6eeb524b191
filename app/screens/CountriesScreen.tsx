import { CountryList } from '@/components/logbook/countries/CountryList';
import { QueryBoundary } from '@/components/logbook/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useLogbookQuery } from '@/hooks/logbook/useLogbookQuery';
import { listBandSlots } from '@/services/logbook/contactStatistics';

export function CountriesScreen() {
  const query = useLogbookQuery('bandSlots', listBandSlots);
  return (
    <Screen title="Countries">
      <QueryBoundary query={query}>
        {(slots) => <CountryList slots={slots} />}
      </QueryBoundary>
    </Screen>
  );
}

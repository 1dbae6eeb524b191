import { useState } from 'react';

import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { TextField } from '@/components/TextField';
import { NO_ENTITY_CODE, searchEntities } from '@/core/callsign/entities';
import { lookupCountry } from '@/core/callsign/lookupCountry';
import { UNKNOWN_COUNTRY } from '@/core/logbook/searchText';

/** More than fit above the keyboard. */
const MAX_RESULT_COUNT = 12;

interface CountryPickerProps {
  callsign: string;
  /** Receives null for the country of the call sign. */
  onPick: (dxccCode: number | null) => void;
}

export function CountryPicker({ callsign, onPick }: CountryPickerProps) {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const entities = isSearching ? searchEntities(searchText) : [];

  return (
    <>
      <TextField
        label="Search countries"
        isLabelHidden
        isInSheet
        icon="search-outline"
        placeholder="Name or prefix"
        hint={
          isSearching && entities.length === 0
            ? 'No country matches. Try its English name or its prefix.'
            : undefined
        }
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Card>
        {entities
          .slice(0, MAX_RESULT_COUNT)
          .map(({ countryName, dxccCode }) => (
            <LinkRow
              key={dxccCode}
              title={countryName}
              onPress={() => onPick(dxccCode)}
            />
          ))}
        {entities.length === 0 && (
          <>
            <LinkRow
              title="From the call sign"
              description={
                lookupCountry(callsign)?.countryName ?? UNKNOWN_COUNTRY
              }
              onPress={() => onPick(null)}
            />
            <LinkRow
              title="No country"
              description="At sea or in the air"
              onPress={() => onPick(NO_ENTITY_CODE)}
            />
          </>
        )}
      </Card>
    </>
  );
}

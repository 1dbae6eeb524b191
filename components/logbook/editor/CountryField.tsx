import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { CountryLine } from '@/components/logbook/CountryLine';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { findEntity } from '@/core/callsign/entities';
import type { ContactFormValues } from '@/core/logbook/contactForm';
import { UNKNOWN_COUNTRY } from '@/core/logbook/searchText';
import { spacing } from '@/theme/tokens';

import { CountryPicker } from './CountryPicker';

/** The contact's country, which a tap lets the user correct. */
export function CountryField({ callsign }: { callsign: string }) {
  const [isPicking, setIsPicking] = useState(false);
  const { value: dxccCode, onChange } = useController<
    ContactFormValues,
    'dxccCode'
  >({ name: 'dxccCode' }).field;

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function pickCountry(newCode: number | null) {
    Keyboard.dismiss();
    onChange(newCode);
    setIsPicking(false);
  }

  return (
    <>
      <Touchable
        aria-label="Change country"
        aria-valuetext={
          findEntity({ callsign, dxccCode })?.countryName ?? UNKNOWN_COUNTRY
        }
        onPress={openPicker}
        style={styles.field}
      >
        <CountryLine callsign={callsign} dxccCode={dxccCode} />
        <Icon name="chevron-down" color="textMuted" size="sm" />
      </Touchable>
      <Sheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title="Country"
      >
        <CountryPicker callsign={callsign} onPick={pickCountry} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
});

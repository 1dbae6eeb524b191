import { useController, useWatch } from 'react-hook-form';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { formatMegahertz } from '@/components/logbook/contactText';
import { SettingRow } from '@/components/SettingRow';
import { COMMON_BAND_NAMES, findBandName } from '@/core/logbook/bands';
import type { Tuning } from '@/core/logbook/Contact';
import type { TuningFormValues } from '@/core/logbook/formFields';
import { parseFrequency } from '@/core/logbook/parseFrequency';

import { BandPicker } from './BandPicker';
import { FormTextField } from './FormTextField';

interface TuningCardProps {
  /** What a new contact took over from the previous one or the activation. */
  offeredTuning: Tuning | null;
}

/** The frequency as it will be saved, or a list of bands while there is none. */
export function TuningCard({ offeredTuning }: TuningCardProps) {
  const text = useWatch<TuningFormValues, 'frequency'>({ name: 'frequency' });
  const { value: pickedBand, onChange: pickBand } = useController<
    TuningFormValues,
    'band'
  >({ name: 'band' }).field;
  const hasText = text.trim() !== '';
  const freqMHz = parseFrequency(text);
  const tuning = {
    freqMHz,
    band: freqMHz ? findBandName(freqMHz) : pickedBand,
  };

  return (
    <Card>
      <FormTextField
        name="frequency"
        label="Frequency"
        isCode
        keyboardType="decimal-pad"
        placeholder="MHz or kHz"
        hint={
          hasText && freqMHz === null
            ? 'In MHz or kHz, like 14.025 or 14025.'
            : describeTuning(tuning, offeredTuning)
        }
      />
      {!hasText && (
        <BandPicker
          bands={COMMON_BAND_NAMES}
          value={pickedBand}
          onChange={pickBand}
        />
      )}
      <Divider />
      <SettingRow title="Mode">
        <Badge label="CW" />
      </SettingRow>
    </Card>
  );
}

function describeTuning(
  { freqMHz, band }: Tuning,
  offered: Tuning | null,
): string {
  const origin =
    freqMHz === offered?.freqMHz && band === offered.band
      ? ' · as last used'
      : '';
  if (freqMHz === null) {
    return band
      ? `Band ${band}, no frequency${origin}`
      : 'Not known? Pick the band instead.';
  }
  const bandText = band ?? 'outside the amateur bands, saved with no band';
  return `${formatMegahertz(freqMHz)} · ${bandText}${origin}`;
}

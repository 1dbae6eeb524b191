import { WORKED_STATUS_BADGES } from '@/components/transcript/workedStatusBadges';
import { lookupCountry } from '@/core/callsign/lookupCountry';
import { UNKNOWN_COUNTRY } from '@/core/logbook/searchText';
import { spellText } from '@/core/plainWords/getSpokenText';
import { useWorkedStatus } from '@/hooks/logbook/useWorkedStatus';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

/** Replaces the worked status, so that a miscopy promises no new country. */
const UNCERTAIN_BADGE = { label: 'Uncertain', color: 'warning' } as const;

/** Returns what a chip and a station's row say about `callsign`. */
export function useCallsignDetails(callsign: string, isCertain: boolean) {
  const workedStatus = useWorkedStatus(callsign);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const badge = isCertain
    ? workedStatus && WORKED_STATUS_BADGES[workedStatus]
    : UNCERTAIN_BADGE;
  const countryName = lookupCountry(callsign)?.countryName ?? UNKNOWN_COUNTRY;
  const spokenCall = isScreenReaderEnabled ? spellText(callsign) : callsign;
  return {
    badge,
    countryName,
    label: [spokenCall, countryName, badge?.label].filter(Boolean).join(', '),
  };
}

import { WORKED_STATUS_BADGES } from '@/components/transcript/workedStatusBadges';
import { lookupCountry } from '@/core/callsign/lookupCountry';
import { UNKNOWN_COUNTRY } from '@/core/logbook/searchText';
import { spellText } from '@/core/plainWords/getSpokenText';
import { useWorkedStatus } from '@/hooks/logbook/useWorkedStatus';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

const UNCERTAIN_BADGE = { label: 'Uncertain', color: 'warning' } as const;

/** Returns what a chip and a station's row say about `callsign`. */
export function useCallsignDetails(callsign: string, isCertain: boolean) {
  const workedStatus = useWorkedStatus(callsign);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const badges = [
    ...(isCertain ? [] : [UNCERTAIN_BADGE]),
    ...(workedStatus ? [WORKED_STATUS_BADGES[workedStatus]] : []),
  ];
  const countryName = lookupCountry(callsign)?.countryName ?? UNKNOWN_COUNTRY;
  const spokenCall = isScreenReaderEnabled ? spellText(callsign) : callsign;
  return {
    /** The most important first. */
    badges,
    countryName,
    label: [spokenCall, countryName, ...badges.map(({ label }) => label)].join(
      ', ',
    ),
  };
}

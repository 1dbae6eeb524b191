import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { isCallingUser, sortStations } from '@/core/transcript/stationOrder';
import type { Transcript } from '@/core/transcript/types';
import { useSetting } from '@/hooks/useSetting';

import { StationRow } from './StationRow';

/** A row that moves to the top must come into view. */
const UNANCHORED = { disabled: true };

interface StationListProps {
  transcript: Pick<Transcript, 'stations'>;
  followedStationId: number | null;
  /** The stations that are sending now, in a live session. */
  keyingStationIds?: readonly number[];
  /** Defaults to the call in the settings. */
  ownCall?: string;
  onSelect: (stationId: number) => void;
}

/** Every station of a session, live or saved. It fills its parent. */
export function StationList({
  transcript: { stations },
  followedStationId,
  keyingStationIds = [],
  ownCall: sessionCall,
  onSelect,
}: StationListProps) {
  const [settingsCall] = useSetting('ownCall');
  const ownCall = sessionCall ?? settingsCall;
  const sortedStations = useMemo(
    () => sortStations(stations, ownCall),
    [stations, ownCall],
  );
  return (
    <FlashList
      aria-label="Stations"
      data={sortedStations}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item: station }) => (
        <StationRow
          station={station}
          isCallingUser={isCallingUser(station, ownCall)}
          isFollowed={station.id === followedStationId}
          isKeying={keyingStationIds.includes(station.id)}
          onSelect={onSelect}
        />
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
    />
  );
}

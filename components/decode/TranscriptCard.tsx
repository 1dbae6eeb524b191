import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '@/components/Card';
import { StationList } from '@/components/stations/StationList';
import { ViewSwitch, type SessionPane } from '@/components/stations/ViewSwitch';
import { ReadLastOverButton } from '@/components/transcript/ReadLastOverButton';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useMinTranscriptHeight } from '@/hooks/decode/useMinTranscriptHeight';
import { useOperating } from '@/hooks/operating/useOperating';
import { useStores } from '@/hooks/useStores';
import {
  getFollowedLabel,
  getKeyingStationIds,
} from '@/store/decoder/decoderState';
import { colors, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { TranscriptContent } from './TranscriptContent';

/** The transcript and, once there is more than one conversation, the stations. */
export function TranscriptCard() {
  const { decoder } = useStores();
  const [chosenView, setView] = useState<SessionPane>('transcript');
  const isOperating = useOperating((state) => state.isOpen);
  // While operating, a lower card needs its height for the newest three lines.
  const minHeightWithSwitch = useMinTranscriptHeight() + TOUCH_TARGET_SIZE;
  const [hasRoom, setHasRoom] = useState(true);
  const hasStations = useDecoder((state) => state.stations.length > 0);
  const view = hasStations ? chosenView : 'transcript';
  const hasSwitch =
    useDecoder(
      (state) => state.hasOtherStations || state.followedStationId !== null,
    ) &&
    (hasRoom || !isOperating);

  // A station that is chosen, wherever, is shown at once, as is a new session.
  useEffect(
    () =>
      decoder.subscribe((state, previous) => {
        const hasNewChoice =
          state.followedStationId !== null &&
          state.followedStationId !== previous.followedStationId;
        if (
          hasNewChoice ||
          state.transcriptSessionId !== previous.transcriptSessionId
        ) {
          setView('transcript');
        }
      }),
    [decoder],
  );
  const showStation = useCallback(
    (stationId: number) => {
      decoder.getState().followStation(stationId);
      setView('transcript');
    },
    [decoder],
  );

  return (
    <Card
      onLayout={({ nativeEvent }) =>
        setHasRoom(nativeEvent.layout.height >= minHeightWithSwitch)
      }
      style={styles.card}
    >
      {hasSwitch && <LiveViewSwitch view={view} onViewChange={setView} />}
      {hasSwitch && view === 'stations' ? (
        <LiveStationList onSelect={showStation} />
      ) : (
        <TranscriptContent />
      )}
      <ReadLastOverButton />
    </Card>
  );
}

interface LiveViewSwitchProps {
  view: SessionPane;
  onViewChange: (view: SessionPane) => void;
}

function LiveViewSwitch(props: LiveViewSwitchProps) {
  const followStation = useDecoder((state) => state.followStation);
  return (
    <ViewSwitch
      {...props}
      stationCount={useDecoder((state) => state.stations.length)}
      isUserCalled={useDecoder((state) =>
        state.markers.some((marker) => marker.isCallingUser),
      )}
      followedLabel={useDecoder(getFollowedLabel)}
      onUnfollow={() => followStation(null)}
    />
  );
}

function LiveStationList({ onSelect }: { onSelect(stationId: number): void }) {
  return (
    <StationList
      transcript={{ stations: useDecoder((state) => state.stations) }}
      followedStationId={useDecoder((state) => state.followedStationId)}
      ownCall={useDecoder((state) => state.ownCall)}
      keyingStationIds={useDecoder(useShallow(getKeyingStationIds))}
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 0,
    padding: 0,
    overflow: 'hidden',
    backgroundColor: colors.recessed,
  },
});

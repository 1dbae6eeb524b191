import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { StationList } from '@/components/stations/StationList';
import { ViewSwitch } from '@/components/stations/ViewSwitch';
import { AlphabetContext } from '@/components/transcript/AlphabetContext';
import { convertToAudioMs } from '@/core/recordings/audioTimeline';
import { createSessionView } from '@/core/recordings/createSessionView';
import { formatSessionTitle } from '@/core/recordings/formatSession';
import { getStationLabel } from '@/core/transcript/labels';
import { usePlayback } from '@/hooks/recordings/usePlayback';
import { useSetting } from '@/hooks/useSetting';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import { colors, spacing } from '@/theme/tokens';

import { AutocorrectControl } from './AutocorrectControl';
import { PlayerCard } from './PlayerCard';
import { SessionActions } from './SessionActions';
import { SessionFacts } from './SessionFacts';
import { SessionTranscript } from './SessionTranscript';
import { SpectrogramView } from './spectrogram/SpectrogramView';

/** The player, which stays in view, above the transcript or the stations. */
export function SessionDetailView({ detail }: { detail: SessionDetail }) {
  const { session, transcript } = detail;
  const playback = usePlayback(session);
  const [defaultAlphabet] = useSetting('alphabet');
  const [alphabet, setAlphabet] = useState(defaultAlphabet);
  const [pane, setPane] = useState<'transcript' | 'stations'>('transcript');
  const [stationId, setStationId] = useState<number | null>(null);
  const view = useMemo(
    () => createSessionView(detail, stationId),
    [detail, stationId],
  );

  const station = transcript.stations.find(({ id }) => id === stationId);
  const hasAudio = detail.audioStatus === 'available';
  const hasStationList =
    transcript.stations.length > 1 ||
    transcript.overs.some((over) => !over.isSelected);

  function selectStation(id: number | null) {
    setStationId(id);
    setPane('transcript');
  }

  /** Also brings the station's first over into the spectrogram. */
  function selectListedStation(id: number) {
    selectStation(id);
    const firstOver = transcript.overs.find((over) => over.stationId === id);
    const audioMs = convertToAudioMs(detail.timeline, firstOver?.atMs ?? 0);
    if (audioMs !== null && !playback.getState().isPlaying) {
      playback.getState().seekTo(audioMs);
    }
  }

  return (
    <AlphabetContext value={alphabet}>
      <Screen
        title={formatSessionTitle(session)}
        actions={<SessionActions detail={detail} view={view} />}
        footer={
          hasAudio && (
            <AutocorrectControl
              session={session}
              station={station}
              hasCorrection={view.correction !== null}
            />
          )
        }
      >
        {hasAudio && (
          <PlayerCard playback={playback} durationMs={session.audioDurationMs}>
            <SpectrogramView
              detail={detail}
              view={view}
              playback={playback}
              onSelectStation={selectStation}
            />
          </PlayerCard>
        )}
        <Card style={styles.card}>
          {hasStationList && (
            <ViewSwitch
              view={pane}
              stationCount={transcript.stations.length}
              followedLabel={station ? getStationLabel(station) : null}
              onViewChange={setPane}
              onUnfollow={() => selectStation(null)}
            />
          )}
          {pane === 'stations' ? (
            <StationList
              transcript={transcript}
              followedStationId={stationId}
              onSelect={selectListedStation}
            />
          ) : (
            <SessionTranscript
              key={stationId}
              detail={detail}
              view={view}
              playback={playback}
            >
              <SessionFacts
                detail={detail}
                view={view}
                onAlphabetChange={setAlphabet}
              />
            </SessionTranscript>
          )}
        </Card>
      </Screen>
    </AlphabetContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 0,
    padding: 0,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.recessed,
  },
});

import { useMemo, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { SessionView } from '@/core/recordings/createSessionView';
import { POINTS_PER_MS, TILE_WIDTH } from '@/core/spectrogram/plotScale';
import { findNearestTrace, findTraces } from '@/core/spectrogram/wordTraces';
import { usePlotContent } from '@/hooks/recordings/usePlotContent';
import { usePlotScroll } from '@/hooks/recordings/usePlotScroll';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import type { PlaybackStore } from '@/store/playbackStore';
import { colors, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Playhead } from './Playhead';
import { TileImage } from './TileImage';
import { ToneAxis } from './ToneAxis';
import { WordLabels } from './WordLabels';

interface SpectrogramViewProps {
  detail: SessionDetail;
  view: SessionView;
  playback: PlaybackStore;
  onSelectStation: (stationId: number | null) => void;
}

/** The recording from left to right. Only the part near the screen is drawn. */
export function SpectrogramView({
  detail,
  view,
  playback,
  onSelectStation,
}: SpectrogramViewProps) {
  const { scale, reader, shownWords, otherWords, firstWordMs } = usePlotContent(
    detail,
    view,
  );
  const { scrollRef, scrollProps, startTileIndex, endTileIndex } =
    usePlotScroll(playback, firstWordMs);
  const touchRef = useRef({ x: 0, y: 0 });

  const width = detail.session.audioDurationMs * POINTS_PER_MS;
  const tileCount =
    Math.min(endTileIndex, Math.ceil(width / TILE_WIDTH)) - startTileIndex;
  const [shownTraces, otherTraces] = useMemo(
    () =>
      [shownWords, otherWords].map((words) =>
        findTraces(
          words,
          scale,
          startTileIndex * TILE_WIDTH,
          endTileIndex * TILE_WIDTH,
        ),
      ),
    [shownWords, otherWords, scale, startTileIndex, endTileIndex],
  );

  function handlePress() {
    const touch = touchRef.current;
    playback.getState().seekTo(touch.x / POINTS_PER_MS);
    const trace = findNearestTrace(
      [...shownTraces, ...otherTraces],
      touch,
      TOUCH_TARGET_SIZE / 2,
    );
    if (trace && otherTraces.includes(trace)) {
      onSelectStation(trace.word.stationId);
    }
  }

  return (
    // The seek bar and the Stations list do the same without sight.
    <View
      accessible
      role="img"
      aria-label="Spectrogram"
      style={[styles.plot, { height: scale.height }]}
    >
      <ToneAxis scale={scale} />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        {...scrollProps}
      >
        <Pressable
          testID="spectrogram"
          accessible={false}
          tabIndex={-1}
          onPressIn={({ nativeEvent }) => {
            touchRef.current = {
              x: nativeEvent.locationX,
              y: nativeEvent.locationY,
            };
          }}
          onPress={handlePress}
          style={{ width }}
        >
          <View style={styles.drawing}>
            {Array.from({ length: tileCount }, (_, offset) => (
              <TileImage
                key={startTileIndex + offset}
                reader={reader}
                tileIndex={startTileIndex + offset}
              />
            ))}
            <WordLabels shownTraces={shownTraces} otherTraces={otherTraces} />
            <Playhead playback={playback} />
          </View>
        </Pressable>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', backgroundColor: colors.recessed },
  // Without pointer events here, a touch is located in the whole plot.
  drawing: { flex: 1, pointerEvents: 'none', overflow: 'hidden' },
});

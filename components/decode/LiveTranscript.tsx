import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import {
  OverLineView,
  type OverLineViewProps,
} from '@/components/transcript/OverLineView';
import { PauseMarker } from '@/components/transcript/PauseMarker';
import { appendProvisionalWords } from '@/core/transcript/appendProvisionalWords';
import { insertPauses } from '@/core/transcript/overLines';
import type { OverLine, Pause } from '@/core/transcript/types';
import { useAutoScroll } from '@/hooks/decode/useAutoScroll';
import { useDecoder } from '@/hooks/decode/useDecoder';
import {
  useEarlierText,
  type EarlierText,
} from '@/hooks/decode/useEarlierText';
import { useStores } from '@/hooks/useStores';
import { isShowingSample } from '@/store/decoder/decoderState';
import { colors, radii, spacing } from '@/theme/tokens';

import { PanelText } from './PanelText';
import { SampleNextSteps } from './SampleNextSteps';

type Item = OverLine | Pause;
type LineProps = Omit<OverLineViewProps, 'line'>;
type LiveTranscriptProps = Pick<
  LineProps,
  'variant' | 'onTermPress' | 'onOverPress'
>;

/** The list holds the settled lines, so only its footer renders as text arrives. */
export function LiveTranscript(props: LiveTranscriptProps) {
  const isSample = useDecoder(isShowingSample);
  const earlierText = useEarlierText();
  const items = useSettledItems(earlierText.lines);
  const { isFollowing, resumeFollowing, listProps } = useAutoScroll<Item>();
  const renderListItem = useCallback(
    ({ item }: { item: Item }) => (
      <ItemView item={item} hasLinkLabel={isSample} {...props} />
    ),
    [isSample, props],
  );

  return (
    <>
      <FlashList
        {...listProps}
        aria-label="Transcript"
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderListItem}
        ListHeaderComponent={<ListHeader {...earlierText} />}
        ListFooterComponent={<GrowingLines {...props} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <View style={styles.latestButton}>
          <IconButton
            label="Scroll to the latest text"
            icon="arrow-down-outline"
            color="accent"
            onPress={resumeFollowing}
          />
        </View>
      )}
    </>
  );
}

/** Returns everything before the last line. */
function useSettledItems(earlierLines: OverLine[]): Item[] {
  const lines = useDecoder(useShallow((state) => state.lines.slice(0, -1)));
  const pauses = useDecoder(
    useShallow((state) =>
      state.transcript.pauses.slice(0, state.lines.at(-1)?.over.pauseCount),
    ),
  );
  return useMemo(
    () => insertPauses([...earlierLines, ...lines], pauses),
    [earlierLines, lines, pauses],
  );
}

/** The last line and the provisional words, which may begin other lines. */
function GrowingLines(props: LiveTranscriptProps) {
  const { decoder } = useStores();
  const lastLine = useDecoder((state) => state.lines.at(-1));
  const provisionalWords = useDecoder((state) => state.shownProvisionalWords);
  const pauses = useDecoder((state) => state.transcript.pauses);
  // Read without a subscription, which would render for every station's words.
  const { transcript } = decoder.getState();
  const lines = appendProvisionalWords(lastLine, provisionalWords, transcript);
  return (
    <View>
      {insertPauses(lines, pauses).map((item) => (
        <ItemView
          key={getItemKey(item)}
          item={item}
          hasLinkLabel={item === lines.at(-1)}
          provisionalWords={provisionalWords}
          {...props}
        />
      ))}
      <SampleNextSteps />
    </View>
  );
}

function ItemView({ item, ...lineProps }: LineProps & { item: Item }) {
  return 'over' in item ? (
    <OverLineView line={item} {...lineProps} />
  ) : (
    <PauseMarker pause={item} />
  );
}

function ListHeader({ canLoad, isLoading, loadLines }: EarlierText) {
  const isSample = useDecoder(isShowingSample);
  if (isSample) {
    return (
      <PanelText variant="overline" style={styles.note}>
        Sample · not saved
      </PanelText>
    );
  }
  return (
    canLoad && (
      <Button
        label={isLoading ? 'Loading…' : 'Show earlier text'}
        variant="plain"
        size="small"
        isDisabled={isLoading}
        onPress={loadLines}
      />
    )
  );
}

function getItemKey(item: Item): string {
  return 'over' in item ? item.key : `pause.${item.startTimeMs}`;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  note: { paddingVertical: spacing.xs },
  latestButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.pill,
  },
});

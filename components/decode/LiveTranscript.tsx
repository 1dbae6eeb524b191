import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { IconButton } from '@/components/IconButton';
import { TranscriptLineView } from '@/components/transcript/TranscriptLineView';
import type { GlossaryTerm } from '@/core/glossary/types';
import { appendWords } from '@/core/transcript/lines';
import type { TranscriptLine } from '@/core/transcript/types';
import { useAutoScroll } from '@/hooks/decode/useAutoScroll';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { isShowingSample } from '@/store/decoder/decoderState';
import { colors, radii, spacing, type TextVariant } from '@/theme/tokens';

import { PanelText } from './PanelText';

interface LiveTranscriptProps {
  variant?: TextVariant;
  onTermPress: (term: GlossaryTerm) => void;
}

/** The list holds the settled lines, so only its footer renders as text arrives. */
export function LiveTranscript({ variant, onTermPress }: LiveTranscriptProps) {
  const settledLines = useDecoder(
    useShallow((state) => state.lines.slice(0, -1)),
  );
  const { isFollowing, resumeFollowing, listProps } =
    useAutoScroll<TranscriptLine>();
  const renderLine = useCallback(
    ({ item }: { item: TranscriptLine }) => (
      <TranscriptLineView
        line={item}
        variant={variant}
        onTermPress={onTermPress}
      />
    ),
    [variant, onTermPress],
  );

  return (
    <>
      <FlashList
        {...listProps}
        aria-label="Transcript"
        data={settledLines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        ListHeaderComponent={HeaderNote}
        ListFooterComponent={
          <GrowingLines variant={variant} onTermPress={onTermPress} />
        }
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

/** The last line and the provisional words, which may begin another line. */
function GrowingLines(lineProps: LiveTranscriptProps) {
  const lastLines = useDecoder(useShallow((state) => state.lines.slice(-1)));
  const provisionalWords = useDecoder((state) => state.provisionalWords);
  return (
    <View>
      {appendWords(lastLines, provisionalWords).map((line) => (
        <TranscriptLineView
          key={line.id}
          line={line}
          provisionalWords={provisionalWords}
          {...lineProps}
        />
      ))}
    </View>
  );
}

function HeaderNote() {
  const isSample = useDecoder(isShowingSample);
  const hasDroppedLines = useDecoder((state) => state.lines[0]?.id > 0);
  if (!isSample && !hasDroppedLines) {
    return null;
  }
  return (
    <PanelText variant="overline" numberOfLines={2} style={styles.note}>
      {isSample ? 'Sample · not saved' : 'Earlier text is in Recordings'}
    </PanelText>
  );
}

function getLineKey(line: TranscriptLine): string {
  return String(line.id);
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

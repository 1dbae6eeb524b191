import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { TranscriptLineView } from '@/components/transcript/TranscriptLineView';
import type { GlossaryTerm } from '@/core/glossary/types';
import { appendWords } from '@/core/transcript/lines';
import type { TranscriptLine } from '@/core/transcript/types';
import { useAutoScroll } from '@/hooks/decode/useAutoScroll';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { colors, spacing } from '@/theme/tokens';

import { PanelText } from './PanelText';

interface LiveTranscriptProps {
  onTermPress: (term: GlossaryTerm) => void;
}

/** The list holds the settled lines, so only its footer renders as text arrives. */
export function LiveTranscript({ onTermPress }: LiveTranscriptProps) {
  const settledLines = useDecoder(
    useShallow((state) => state.lines.slice(0, -1)),
  );
  const { isFollowing, resumeFollowing, listProps } =
    useAutoScroll<TranscriptLine>();
  const renderLine = useCallback(
    ({ item }: { item: TranscriptLine }) => (
      <TranscriptLineView line={item} onTermPress={onTermPress} />
    ),
    [onTermPress],
  );
  const hasDroppedLines = settledLines.length > 0 && settledLines[0].id > 0;

  return (
    <>
      <FlashList
        {...listProps}
        aria-label="Transcript"
        data={settledLines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        ListHeaderComponent={hasDroppedLines ? DroppedLinesNote : null}
        ListFooterComponent={<GrowingLines onTermPress={onTermPress} />}
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <Button
          label="Latest"
          accessibilityLabel="Scroll to the latest text"
          icon="arrow-down-outline"
          variant="outline"
          size="small"
          onPress={resumeFollowing}
          style={styles.latestButton}
        />
      )}
    </>
  );
}

/** The last line and the provisional words, which may begin another line. */
function GrowingLines({ onTermPress }: LiveTranscriptProps) {
  const lastLines = useDecoder(useShallow((state) => state.lines.slice(-1)));
  const provisionalWords = useDecoder((state) => state.provisionalWords);
  return (
    <View>
      {appendWords(lastLines, provisionalWords).map((line) => (
        <TranscriptLineView
          key={line.id}
          line={line}
          provisionalWords={provisionalWords}
          onTermPress={onTermPress}
        />
      ))}
    </View>
  );
}

function DroppedLinesNote() {
  return (
    <PanelText style={styles.note}>
      Earlier text is saved under Recordings
    </PanelText>
  );
}

function getLineKey(line: TranscriptLine): string {
  return String(line.id);
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  note: { padding: spacing.sm, textAlign: 'center' },
  latestButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.background,
  },
});

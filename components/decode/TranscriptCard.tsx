import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { GlossarySheet } from '@/components/transcript/GlossarySheet';
import type { GlossaryTerm } from '@/core/glossary/types';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
import { hasText } from '@/store/decoder/decoderState';
import { colors } from '@/theme/tokens';

import { LiveTranscript } from './LiveTranscript';
import { TranscriptPlaceholder } from './TranscriptPlaceholder';

export function TranscriptCard() {
  const isCompact = useIsCompact();
  const isEmpty = !useDecoder(hasText);
  const [selectedTerm, setSelectedTerm] = useState<GlossaryTerm | null>(null);
  return (
    <Card style={styles.card}>
      {isEmpty ? (
        <TranscriptPlaceholder />
      ) : (
        <LiveTranscript
          variant={isCompact ? 'mono' : undefined}
          onTermPress={setSelectedTerm}
        />
      )}
      <GlossarySheet
        term={selectedTerm}
        onClose={() => setSelectedTerm(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: 0,
    overflow: 'hidden',
    backgroundColor: colors.recessed,
  },
});

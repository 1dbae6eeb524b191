import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getSpokenPattern } from '@/components/MorseMarks';
import type { KeyingAnalysis } from '@/core/learning/analyzeKeying';
import { hasFault } from '@/core/learning/findMainFault';
import type { SentCharacter } from '@/core/learning/keying/groupCharacters';
import { IDEAL_UNITS, WORD_GAP } from '@/core/learning/keying/intervalKinds';
import { parsePrompt } from '@/core/learning/keying/parsePrompt';
import { getSymbolName } from '@/core/learning/symbolNames';
import { MORSE_PATTERNS, splitSymbols } from '@/core/morse/alphabet';
import { spacing } from '@/theme/tokens';

import { MarkTrack } from './MarkTrack';

interface MarkComparisonProps {
  text: string;
  /** Of an attempt at `text`. Without it, only the ideal marks are drawn. */
  analysis?: KeyingAnalysis;
}

/** Each symbol's sent marks under its ideal ones, both from the same start. */
export const MarkComparison = memo(function MarkComparison({
  text,
  analysis,
}: MarkComparisonProps) {
  return (
    <View style={[styles.flow, !analysis && styles.spacedWords]}>
      {listWords(text, analysis !== undefined).map((word, wordIndex) => (
        <View key={wordIndex} style={styles.flow}>
          {word.map((ideal) => (
            <SymbolMarks key={ideal.index} ideal={ideal} analysis={analysis} />
          ))}
        </View>
      ))}
    </View>
  );
});

interface IdealSymbol {
  symbol: string;
  /** In the text, not counting spaces. */
  index: number;
  /** Of its marks and the gap after each, in dits. */
  lengths: number[];
}

/** A drawn word gap can wrap the last letter, so only a comparison has them. */
function listWords(text: string, hasWordGaps: boolean): IdealSymbol[][] {
  const { symbols, kinds, symbolIndices } = parsePrompt(text);
  const idealSymbols = symbols.map((symbol, index): IdealSymbol => ({
    symbol,
    index,
    lengths: [],
  }));
  kinds.forEach((kind, index) => {
    if (hasWordGaps || kind !== WORD_GAP) {
      idealSymbols[symbolIndices[index]].lengths.push(IDEAL_UNITS[kind]);
    }
  });
  return text
    .split(/ +/)
    .map((word) => idealSymbols.splice(0, splitSymbols(word).length));
}

interface SymbolMarksProps {
  ideal: IdealSymbol;
  analysis?: KeyingAnalysis;
}

function SymbolMarks({ ideal, analysis }: SymbolMarksProps) {
  const sent = analysis?.characters[ideal.index];
  const isFaulty = sent !== undefined && hasFault(sent);
  return (
    <View
      accessible
      role="img"
      aria-label={describeSymbol(ideal.symbol, sent)}
      style={styles.symbol}
    >
      <View style={styles.name}>
        <AppText
          variant="monoBold"
          color={isFaulty ? 'warning' : 'textSecondary'}
        >
          {ideal.symbol}
        </AppText>
        {isFaulty && <Icon name="warning-outline" color="warning" size="sm" />}
      </View>
      <MarkTrack lengths={ideal.lengths} color="accent" />
      {analysis && sent && (
        <MarkTrack
          lengths={sent.durationsMs.map(
            (durationMs) => durationMs / analysis.ditMs,
          )}
          color="gold"
        />
      )}
    </View>
  );
}

function describeSymbol(symbol: string, sent?: SentCharacter): string {
  const pattern = MORSE_PATTERNS[symbol];
  const description = `${getSymbolName(symbol)}: ${getSpokenPattern(pattern)}`;
  return sent && sent.sentPattern !== pattern
    ? `${description}. You sent ${getSpokenPattern(sent.sentPattern) || 'nothing'}`
    : description;
}

const styles = StyleSheet.create({
  flow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    rowGap: spacing.md,
  },
  spacedWords: { columnGap: 2 * spacing.xl },
  symbol: { gap: spacing.xs, maxWidth: '100%', overflow: 'hidden' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

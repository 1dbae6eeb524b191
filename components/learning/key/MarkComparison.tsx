import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getSpokenPattern } from '@/components/MorseMarks';
import type { KeyingAnalysis } from '@/core/learning/analyzeKeying';
import { hasFault } from '@/core/learning/findMainFault';
import type { SentCharacter } from '@/core/learning/keying/groupCharacters';
import { IDEAL_UNITS } from '@/core/learning/keying/intervalKinds';
import { parsePrompt } from '@/core/learning/keying/parsePrompt';
import { getSymbolName } from '@/core/learning/symbolNames';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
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
  const { symbols, kinds, symbolIndices } = parsePrompt(text);
  const idealLengths = symbols.map((): number[] => []);
  kinds.forEach((kind, index) =>
    idealLengths[symbolIndices[index]].push(IDEAL_UNITS[kind]),
  );

  return (
    <View style={styles.symbols}>
      {symbols.map((symbol, index) => {
        const sent = analysis?.characters[index];
        const isFaulty = sent !== undefined && hasFault(sent);
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={describeSymbol(symbol, sent)}
            style={styles.symbol}
          >
            <View style={styles.name}>
              <AppText
                variant="monoBold"
                color={isFaulty ? 'warning' : 'textSecondary'}
              >
                {symbol}
              </AppText>
              {isFaulty && (
                <Icon name="warning-outline" color="warning" size="sm" />
              )}
            </View>
            <MarkTrack lengths={idealLengths[index]} color="accent" />
            {analysis && sent && (
              <MarkTrack
                lengths={sent.durationsMs.map((ms) => ms / analysis.ditMs)}
                color="gold"
              />
            )}
          </View>
        );
      })}
    </View>
  );
});

function describeSymbol(symbol: string, sent?: SentCharacter): string {
  const pattern = MORSE_PATTERNS[symbol];
  const description = `${getSymbolName(symbol)}: ${getSpokenPattern(pattern)}`;
  return sent && sent.sentPattern !== pattern
    ? `${description}. You sent ${getSpokenPattern(sent.sentPattern) || 'nothing'}`
    : description;
}

const styles = StyleSheet.create({
  symbols: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  symbol: { gap: spacing.xs, maxWidth: '100%', overflow: 'hidden' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

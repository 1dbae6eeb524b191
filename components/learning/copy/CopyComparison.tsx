import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SymbolText } from '@/components/learning/SymbolText';
import { getPercent, isPassing } from '@/core/learning/course';
import type { CopyScore } from '@/core/learning/scoreCopy';
import { getSymbolName } from '@/core/learning/symbolNames';
import { isMatch, type SymbolPair } from '@/core/text/alignSymbols';
import { formatCount } from '@/core/text/formatCount';
import {
  applyOpacity,
  fontSizes,
  opacities,
  radii,
  spacing,
} from '@/theme/tokens';

/** The score, and the played text over the learner's copy, column by column. */
export function CopyComparison({ score }: { score: CopyScore }) {
  const percent = getPercent(score);
  const { words, errorCount, totalCount } = score;
  return (
    <>
      <View accessible style={styles.score}>
        <AppText
          variant="display"
          color={isPassing(percent) ? 'gold' : 'accent'}
        >
          {percent} %
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {errorCount === 0 ? 'No errors' : formatCount(errorCount, 'error')} in{' '}
          {formatCount(totalCount, 'character')}
        </AppText>
      </View>
      <View style={styles.words}>
        {words.map((pairs, wordIndex) => (
          <View
            key={wordIndex}
            accessible
            role="img"
            aria-label={pairs.map(describePair).join(', ')}
            style={styles.word}
          >
            {pairs.map((pair, index) => (
              <PairColumn key={index} pair={pair} />
            ))}
          </View>
        ))}
      </View>
      <AppText variant="footnote" color="textMuted" style={styles.legend}>
        What was played, over what you typed
      </AppText>
    </>
  );
}

function PairColumn({ pair }: { pair: SymbolPair }) {
  const isError = !isMatch(pair);
  return (
    <View style={[styles.column, isError && styles.errorColumn]}>
      <SymbolText symbol={pair.symbol ?? ' '} fontSize={fontSizes.xl} />
      <SymbolText
        symbol={pair.chosenSymbol ?? '_'}
        fontSize={fontSizes.xl}
        color={isError ? 'error' : 'textMuted'}
      />
    </View>
  );
}

function describePair({ symbol, chosenSymbol }: SymbolPair): string {
  const [name, chosenName] = [symbol, chosenSymbol].map(
    (value) => value && getSymbolName(value),
  );
  if (name === null) {
    return `extra ${chosenName}`;
  }
  if (chosenName === null) {
    return `missed ${name}`;
  }
  return name === chosenName ? name : `${name} copied as ${chosenName}`;
}

const styles = StyleSheet.create({
  score: { alignItems: 'center' },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  word: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  column: {
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingHorizontal: 2,
    borderRadius: radii.sm / 2,
  },
  errorColumn: { backgroundColor: applyOpacity('error', opacities.tint) },
  legend: { textAlign: 'center' },
});

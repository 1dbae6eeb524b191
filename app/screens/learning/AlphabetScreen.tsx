import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OptionsButton } from '@/components/learning/OptionsButton';
import { SoundTile } from '@/components/learning/SoundTile';
import { SymbolText } from '@/components/learning/SymbolText';
import {
  getMarksWidth,
  getSpokenPattern,
  MorseMarks,
} from '@/components/MorseMarks';
import { Screen } from '@/components/Screen';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import {
  listChartEntries,
  type ChartEntry,
  type ChartPage,
} from '@/core/learning/alphabetChart';
import { parsePattern } from '@/core/learning/keying/parsePrompt';
import { timeSteps } from '@/core/learning/keying/timeSteps';
import { getSymbolName } from '@/core/learning/symbolNames';
import { useLearningSettings } from '@/hooks/learning/useLearningSettings';
import { usePlayer } from '@/hooks/learning/usePlayer';
import { useSetting } from '@/hooks/useSetting';
import { fontSizes, spacing } from '@/theme/tokens';

const PAGE_OPTIONS: SegmentOption<ChartPage>[] = [
  { value: 'letters', label: 'Letters' },
  { value: 'digits', label: 'Digits' },
  { value: 'punctuation', label: 'Signs' },
  { value: 'prosigns', label: 'Prosigns' },
];

export function AlphabetScreen() {
  const player = usePlayer();
  const [alphabet] = useSetting('alphabet');
  const [{ characterWpm }] = useLearningSettings();
  const [page, setPage] = useState<ChartPage>('letters');
  const entries = listChartEntries(page, alphabet);

  function playEntry({ symbol, pattern }: ChartEntry): void {
    const marks = timeSteps(parsePattern(pattern), characterWpm);
    void player.getState().play({ id: symbol, marks });
  }

  return (
    <Screen title="Alphabet" isScrollable actions={<OptionsButton />}>
      <SegmentedControl
        label="Characters"
        options={PAGE_OPTIONS}
        value={page}
        onChange={setPage}
      />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        Tap a character to hear it.
      </AppText>
      <View style={styles.grid}>
        {entries.map((entry) => (
          <SoundTile
            key={entry.symbol}
            player={player}
            text={entry.symbol}
            label={`${getSymbolName(entry.symbol)}: ${getSpokenPattern(entry.pattern)}`}
            onPress={() => playEntry(entry)}
            style={[
              styles.tile,
              page !== 'letters' && styles.wideTile,
              { minWidth: getMarksWidth(entry.pattern) + spacing.sm },
            ]}
          >
            <SymbolText symbol={entry.symbol} fontSize={fontSizes.xl} />
            <MorseMarks pattern={entry.pattern} />
            {entry.meaning && (
              <AppText variant="caption" color="textMuted" style={styles.text}>
                {entry.meaning}
              </AppText>
            )}
          </SoundTile>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  wideTile: {
    flexBasis: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});

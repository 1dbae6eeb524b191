import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getTermMeaning, getTermText } from '@/core/glossary/glossary';
import type { AbbrevEntry, GlossaryTerm } from '@/core/glossary/types';
import { spacing } from '@/theme/tokens';

/** Six characters, which all but one token fit in. */
const MIN_TOKEN_WIDTH = 68;

export function GlossaryRow({ entry }: { entry: AbbrevEntry }) {
  return (
    <View accessible style={styles.row}>
      <TermLine entry={entry} isQuestion={false} />
      {entry.question ? <TermLine entry={entry} isQuestion /> : null}
    </View>
  );
}

function TermLine(term: GlossaryTerm) {
  return (
    <View style={styles.line}>
      <AppText
        variant={term.isQuestion ? 'mono' : 'callsign'}
        color={term.isQuestion ? 'textMuted' : 'accent'}
        style={styles.token}
      >
        {getTermText(term)}
      </AppText>
      <AppText
        color={term.isQuestion ? 'textMuted' : 'textPrimary'}
        style={styles.meaning}
      >
        {getTermMeaning(term)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  token: { minWidth: MIN_TOKEN_WIDTH },
  // Moves under a token that large text has made wide.
  meaning: { flexGrow: 1, flexBasis: '70%' },
});

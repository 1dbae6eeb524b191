import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getSpokenPattern, MorseMarks } from '@/components/MorseMarks';
import { MorseSymbol } from '@/components/send/MorseSymbol';
import { Sheet } from '@/components/Sheet';
import { getTermMeaning, getTermText } from '@/core/glossary/glossary';
import type {
  GlossaryCategory,
  GlossaryTerm,
  TranscriptTerm,
  UnknownPattern,
} from '@/core/glossary/types';
import { splitSymbols } from '@/core/morse/alphabet';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { spacing } from '@/theme/tokens';

const CATEGORY_LABELS: Record<GlossaryCategory, string> = {
  qCode: 'Q-code',
  abbreviation: 'Abbreviation',
  prosign: 'Prosign',
};

interface GlossarySheetProps {
  term: TranscriptTerm | null;
  onClose: () => void;
  /** Further actions, shown under the meaning. */
  children?: ReactNode;
}

export function GlossarySheet({ term, onClose, children }: GlossarySheetProps) {
  const shownTerm = useLastNonNull(term);
  return (
    <Sheet
      isOpen={term !== null}
      onClose={onClose}
      title={shownTerm ? getTermText(shownTerm) : ''}
      titleVariant="readout"
    >
      {shownTerm &&
        ('entry' in shownTerm ? (
          <TermDefinition {...shownTerm} />
        ) : (
          <PatternView {...shownTerm} />
        ))}
      {children}
    </Sheet>
  );
}

function PatternView({ pattern }: UnknownPattern) {
  return (
    <>
      <View style={styles.meaning}>
        <AppText variant="overline" color="accent">
          Unknown symbol
        </AppText>
        <AppText color="textSecondary">
          These dits and dahs are no character of this alphabet. They may be a
          slip, or two characters run together.
        </AppText>
      </View>
      <View accessible role="img" aria-label={getSpokenPattern(pattern)}>
        <MorseMarks pattern={pattern} />
      </View>
    </>
  );
}

function TermDefinition(term: GlossaryTerm) {
  const { entry, isQuestion } = term;
  const otherForm = { entry, isQuestion: !isQuestion };
  return (
    <>
      <View style={styles.meaning}>
        <AppText variant="overline" color="accent">
          {CATEGORY_LABELS[entry.category]}
          {isQuestion && ' · question'}
        </AppText>
        <AppText variant="heading">{getTermMeaning(term)}</AppText>
        {entry.question ? (
          <AppText variant="caption" color="textMuted">
            {isQuestion ? 'Without' : 'With'} a question mark:{' '}
            {getTermMeaning(otherForm)}
          </AppText>
        ) : null}
      </View>
      <View style={styles.morse}>
        {splitSymbols(entry.token).map((symbol, index) => (
          <MorseSymbol key={index} symbol={symbol} state="pending" />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  meaning: { gap: spacing.sm },
  morse: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
});

import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Sheet } from '@/components/Sheet';
import {
  convertToPlainWords,
  type Phrase,
} from '@/core/plainWords/convertToPlainWords';
import {
  getShownCharacters,
  getShownText,
} from '@/core/plainWords/presentWord';
import type { Alphabet } from '@/core/settings/settings';
import { getParsableText, UNCERTAIN_SYMBOL } from '@/core/transcript/text';
import type { Over } from '@/core/transcript/types';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import {
  colors,
  radii,
  spacing,
  type ColorName,
  type TextVariant,
} from '@/theme/tokens';

import { AlphabetContext } from './AlphabetContext';
import { TextExportRow } from './TextExportRow';

const PHRASE_STYLES: Record<
  Phrase['kind'],
  { variant: TextVariant; color: ColorName }
> = {
  verbatim: { variant: 'mono', color: 'textPrimary' },
  callsign: { variant: 'monoBold', color: 'accent' },
  report: { variant: 'monoBold', color: 'accent' },
  explanation: { variant: 'body', color: 'textPrimary' },
};

interface OverSheetProps {
  over: Over | null;
  onClose: () => void;
  /** Further actions, shown under those of the over. */
  children?: ReactNode;
}

/** Shows one over in plain words, and copies or shares its text. */
export function OverSheet({ over, onClose, children }: OverSheetProps) {
  const shownOver = useLastNonNull(over);
  const alphabet = use(AlphabetContext);
  return (
    <Sheet isOpen={over !== null} onClose={onClose} title="In plain words">
      {shownOver && <OverContent over={shownOver} alphabet={alphabet} />}
      {children}
    </Sheet>
  );
}

function OverContent({ over, alphabet }: { over: Over; alphabet: Alphabet }) {
  const text = getShownText(over.words, alphabet);
  const phrases = convertToPlainWords(
    over.words
      .map((word) =>
        word.isCut
          ? UNCERTAIN_SYMBOL
          : getParsableText({ characters: getShownCharacters(word, alphabet) }),
      )
      .join(' '),
  );
  return (
    <>
      <AppText>
        {phrases.map((phrase, index) => (
          <AppText key={index} {...PHRASE_STYLES[phrase.kind]}>
            {phrase.text}
            <AppText> </AppText>
          </AppText>
        ))}
      </AppText>
      <View style={styles.original}>
        <AppText variant="overline" color="textMuted">
          As sent
        </AppText>
        <AppText variant="monoCaption" color="textSecondary" selectable>
          {text}
        </AppText>
      </View>
      <Divider />
      <TextExportRow label="This over" loadText={() => text} />
    </>
  );
}

const styles = StyleSheet.create({
  original: {
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.recessed,
    borderRadius: radii.md,
  },
});

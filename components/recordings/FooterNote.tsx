import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { MAX_CHROME_FONT_SCALE } from '@/theme/tokens';

interface FooterNoteProps {
  text: string;
  isError?: boolean;
}

/** A line that explains the main button under it. */
export function FooterNote({ text, isError = false }: FooterNoteProps) {
  return (
    <AppText
      role={isError ? 'alert' : undefined}
      variant={isError ? 'caption' : 'footnote'}
      color={isError ? 'error' : 'textMuted'}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.note}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, fonts, type ColorName } from '@/theme/tokens';

/** Makes a prosign's two letters about as wide as one large letter. */
const PROSIGN_SCALE = 0.7;

interface SymbolTextProps {
  symbol: string;
  /** Large enough to ignore the system's text size. */
  fontSize: number;
  color?: ColorName;
}

/** Draws one symbol. A prosign has a bar over it, as on paper. */
export function SymbolText({
  symbol,
  fontSize,
  color = 'textPrimary',
}: SymbolTextProps) {
  const isProsign = symbol.startsWith('<');
  const size = isProsign ? PROSIGN_SCALE * fontSize : fontSize;
  return (
    <View style={isProsign && [styles.bar, { borderColor: colors[color] }]}>
      <AppText
        color={color}
        allowFontScaling={false}
        style={[
          /[A-Z]/.test(symbol) ? styles.letter : styles.sign,
          { fontSize: size, lineHeight: 1.25 * size },
        ]}
      >
        {isProsign ? symbol.slice(1, -1) : symbol}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 2 },
  // In the monospace font M, N and W look alike, but 0 and O do not.
  letter: { fontWeight: '800' },
  sign: { fontFamily: fonts.monoBold },
});

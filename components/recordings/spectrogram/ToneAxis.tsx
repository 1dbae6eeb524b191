import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { convertToneToY, type PlotScale } from '@/core/spectrogram/plotScale';
import { getAxisTones } from '@/core/waterfall/toneRange';
import { colors, spacing } from '@/theme/tokens';

const AXIS_WIDTH = 40;
const LINE_HEIGHT = 14;
const UNIT_LABEL = { text: 'Hz', top: spacing.xs };

export function ToneAxis({ scale }: { scale: PlotScale }) {
  const labels = getAxisTones(scale.toneRange)
    .map((toneHz) => ({
      text: String(toneHz),
      top: convertToneToY(scale, toneHz) - LINE_HEIGHT / 2,
    }))
    .filter(({ top }) => top >= UNIT_LABEL.top + LINE_HEIGHT);
  return (
    <View style={styles.axis}>
      {[UNIT_LABEL, ...labels].map(({ text, top }) => (
        <AppText
          key={text}
          variant="footnote"
          color="textMuted"
          allowFontScaling={false}
          style={[styles.label, { top }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { width: AXIS_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  label: { position: 'absolute', right: spacing.xs, lineHeight: LINE_HEIGHT },
});

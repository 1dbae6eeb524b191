import { StyleSheet, View } from 'react-native';

import {
  convertToneToFraction,
  getAxisTones,
  type ToneRange,
} from '@/core/waterfall/toneRange';
import { colors, spacing } from '@/theme/tokens';

import { PanelText } from './PanelText';

const LABEL_WIDTH = 48;

export function FrequencyAxis({ range }: { range: ToneRange }) {
  return (
    <View style={styles.axis}>
      {getAxisTones(range).map((toneHz) => (
        <PanelText
          key={toneHz}
          style={[
            styles.label,
            { left: `${100 * convertToneToFraction(range, toneHz)}%` },
          ]}
        >
          {toneHz}
        </PanelText>
      ))}
      <PanelText style={styles.unit}>Hz</PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    alignItems: 'flex-end',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  unit: { marginRight: spacing.sm },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});

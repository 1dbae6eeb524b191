import CommunitySlider, {
  type SliderProps as CommunitySliderProps,
} from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import type { NumericRange } from '@/constants/limits';
import { colors, opacities, TOUCH_TARGET_SIZE } from '@/theme/tokens';

interface SliderProps extends Pick<
  CommunitySliderProps,
  'value' | 'onValueChange' | 'onSlidingStart' | 'onSlidingComplete'
> {
  /** Read by screen readers, followed by `valueText`. */
  label: string;
  valueText: string;
  range: NumericRange;
  isDisabled?: boolean;
}

export function Slider({
  label,
  valueText,
  range,
  isDisabled = false,
  ...sliderProps
}: SliderProps) {
  return (
    <CommunitySlider
      {...sliderProps}
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      disabled={isDisabled}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.borderStrong}
      thumbTintColor={colors.accent}
      style={[styles.slider, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
  disabled: { opacity: opacities.disabled },
});

import { View } from 'react-native';

import type { NumericRange } from '@/constants/limits';

import { AppText } from './AppText';
import { SettingRow, type SettingRowProps } from './SettingRow';
import { Slider } from './Slider';

interface SliderRowProps extends Omit<SettingRowProps, 'children'> {
  range: NumericRange;
  value: number;
  /** `value` with its unit, such as "20 WPM". */
  valueText: string;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function SliderRow({
  title,
  description,
  valueText,
  onChange,
  ...sliderProps
}: SliderRowProps) {
  return (
    <View>
      <SettingRow title={title} description={description}>
        <AppText variant="callsign" color="accent">
          {valueText}
        </AppText>
      </SettingRow>
      <Slider
        {...sliderProps}
        label={title}
        valueText={valueText}
        onValueChange={onChange}
      />
    </View>
  );
}

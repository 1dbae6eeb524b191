import { SliderRow } from '@/components/SliderRow';
import {
  MANUAL_GAIN_DB_RANGE,
  MANUAL_THRESHOLD_RANGE,
  OUTPUT_LEVEL_RANGE,
  REPEAT_INTERVAL_S_RANGE,
  SEND_TONE_HZ_RANGE,
  SEND_WPM_RANGE,
} from '@/constants/limits';
import { useSetting } from '@/hooks/useSetting';

/** `scale` converts the stored value to `unit`. */
const NUMERIC_SETTINGS = {
  wpm: { range: SEND_WPM_RANGE, unit: 'WPM', scale: 1 },
  toneHz: { range: SEND_TONE_HZ_RANGE, unit: 'Hz', scale: 1 },
  repeatIntervalS: { range: REPEAT_INTERVAL_S_RANGE, unit: 's', scale: 1 },
  outputLevel: { range: OUTPUT_LEVEL_RANGE, unit: '%', scale: 100 },
  manualGainDb: { range: MANUAL_GAIN_DB_RANGE, unit: 'dB', scale: 1 },
  manualThreshold: { range: MANUAL_THRESHOLD_RANGE, unit: '%', scale: 100 },
};

interface SettingSliderProps {
  setting: keyof typeof NUMERIC_SETTINGS;
  title: string;
  description?: string;
  isDisabled?: boolean;
}

export function SettingSlider({ setting, ...rowProps }: SettingSliderProps) {
  const [value, setValue] = useSetting(setting);
  const { range, unit, scale } = NUMERIC_SETTINGS[setting];
  return (
    <SliderRow
      {...rowProps}
      range={range}
      value={value}
      valueText={`${Math.round(value * scale)} ${unit}`}
      onChange={setValue}
    />
  );
}

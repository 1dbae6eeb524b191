import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { useSetting } from '@/hooks/useSetting';

import { LevelPreview } from './LevelPreview';
import { SettingSlider } from './SettingSlider';
import { SettingSwitch } from './SettingSwitch';

export function GainSettings() {
  const [isAutomatic] = useSetting('autoGain');
  return (
    <>
      <SettingSwitch
        setting="autoGain"
        title="Auto gain and threshold"
        description="Turn off to set them yourself"
      />
      {!isAutomatic && (
        <>
          <Divider />
          <AppText role="heading" variant="overline" color="textMuted">
            Advanced
          </AppText>
          <LevelPreview />
          <SettingSlider
            setting="manualGainDb"
            title="Gain"
            description="Let the signal fill the level bar"
          />
          <SettingSlider
            setting="manualThreshold"
            title="Threshold"
            description="Set it between noise and signal"
          />
        </>
      )}
    </>
  );
}

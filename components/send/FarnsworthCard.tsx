import { Card } from '@/components/Card';
import { SettingSlider } from '@/components/settings/SettingSlider';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { useSetting } from '@/hooks/useSetting';

export function FarnsworthCard() {
  const [isEnabled] = useSetting('farnsworthSpacing');
  const [wpm] = useSetting('wpm');
  const [farnsworthWpm] = useSetting('farnsworthWpm');

  return (
    <Card>
      <SettingSwitch
        setting="farnsworthSpacing"
        title="Farnsworth spacing"
        description="Longer gaps, for learning"
      />
      {isEnabled && (
        <SettingSlider
          setting="farnsworthWpm"
          title="Overall speed"
          description={
            farnsworthWpm < wpm
              ? `Characters stay at ${wpm} WPM`
              : `No effect unless below ${wpm} WPM`
          }
        />
      )}
    </Card>
  );
}

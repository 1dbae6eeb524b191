import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { SettingSlider } from '@/components/settings/SettingSlider';
import { SwitchRow } from '@/components/SwitchRow';
import { useStores } from '@/hooks/useStores';

export function RepeatCard() {
  const navigation = useNavigation();
  const { decoder, sender } = useStores();
  const isRepeatEnabled = useStore(sender, (state) => state.isRepeatEnabled);
  const isListening = useStore(
    decoder,
    (state) => state.status === 'listening',
  );

  async function startListening() {
    await decoder.getState().start();
    // Decode explains the fault and offers its remedy.
    if (decoder.getState().fault !== null) {
      navigation.navigate('Tabs', { screen: 'Decode' });
    }
  }

  return (
    <Card>
      <SwitchRow
        title="Repeat"
        description="Calls until someone replies"
        value={isRepeatEnabled}
        onChange={sender.getState().setRepeatEnabled}
      />
      {isRepeatEnabled && (
        <SettingSlider
          setting="repeatIntervalS"
          title="Interval"
          description="Pause after each call"
        />
      )}
      {isRepeatEnabled && !isListening && (
        <Banner
          kind="warning"
          title="Not listening for replies"
          action={{ label: 'Start', onPress: startListening }}
        />
      )}
    </Card>
  );
}

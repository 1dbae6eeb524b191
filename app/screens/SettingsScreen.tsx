import { useNavigation } from '@react-navigation/native';

import { Divider } from '@/components/Divider';
import { LinkRow } from '@/components/LinkRow';
import { StorageSettings } from '@/components/recordings/StorageSettings';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { OutputRouteSetting } from '@/components/send/OutputRouteSetting';
import { RadioSettings } from '@/components/send/RadioSettings';
import { AlphabetSetting } from '@/components/settings/AlphabetSetting';
import { GainSettings } from '@/components/settings/GainSettings';
import { InputSourceSetting } from '@/components/settings/InputSourceSetting';
import { OwnCallCard } from '@/components/settings/OwnCallCard';
import { SettingSlider } from '@/components/settings/SettingSlider';
import { SettingSwitch } from '@/components/settings/SettingSwitch';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Settings" isScrollable>
      <OwnCallCard />
      <Section title="Sending">
        <SettingSlider setting="wpm" title="Default speed" />
        <SettingSlider setting="toneHz" title="Default tone" />
        <Divider />
        <LinkRow
          title="Macros"
          description="Messages, your name and QTH"
          onPress={() => navigation.navigate('Macros')}
        />
      </Section>
      <Section title="Audio">
        <InputSourceSetting />
        <Divider />
        <OutputRouteSetting />
      </Section>
      <Section title="Radio">
        <RadioSettings />
      </Section>
      <Section title="Decoding">
        <AlphabetSetting />
        <Divider />
        <GainSettings />
      </Section>
      <Section title="Recordings">
        <SettingSwitch
          setting="autoSaveAudio"
          title="Auto-save recordings"
          description="Keeps the audio for Autocorrect"
        />
        <Divider />
        <StorageSettings />
      </Section>
      <Section title="Screen reader">
        <SettingSwitch
          setting="announceWithAdapter"
          title="Announce with an adapter"
          description="For headphones. Into a radio, VOX could put the speech on the air."
        />
      </Section>
      <Section title="More">
        <LinkRow
          title="About Zerobeat"
          description="Version, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';

import { Divider } from '@/components/Divider';
import { LinkRow } from '@/components/LinkRow';
import { OutputBadge } from '@/components/send/OutputBadge';
import { StopButton } from '@/components/send/StopButton';
import { SettingRow } from '@/components/SettingRow';
import { SettingSlider } from '@/components/settings/SettingSlider';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { Sheet } from '@/components/Sheet';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useSetting } from '@/hooks/useSetting';

import { MacroSetControl } from './MacroSetControl';

interface OperatingOptionsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function OperatingOptionsSheet({
  isOpen,
  onClose,
}: OperatingOptionsSheetProps) {
  const navigation = useNavigation();
  const [outputRoute] = useSetting('outputRoute');
  const isSending = useTransmission() !== null;

  function openMacros() {
    onClose();
    navigation.navigate('Macros');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Macros and options">
      {isSending && <StopButton />}
      <MacroSetControl />
      <LinkRow
        title="Edit macros"
        description="And your name, QTH and serial number"
        onPress={openMacros}
      />
      <Divider />
      <SettingSlider setting="wpm" title="Your speed" />
      <SettingSwitch
        setting="matchesReceivedSpeed"
        title="Match their speed"
        description="When you answer a CQ"
      />
      <SettingSlider setting="toneHz" title="Your tone" />
      <SettingSlider setting="repeatIntervalS" title="Repeat interval" />
      <SettingRow title="Output">
        <OutputBadge route={outputRoute} />
      </SettingRow>
    </Sheet>
  );
}

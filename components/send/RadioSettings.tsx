import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { SettingRow } from '@/components/SettingRow';
import { SettingSlider } from '@/components/settings/SettingSlider';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useStores } from '@/hooks/useStores';
import { TEST_TONE_DURATION_S } from '@/services/sending/createKeyedTone';

/** Rows for a Settings card. */
export function RadioSettings() {
  const { sender } = useStores();
  const isSending = useTransmission() !== null;
  return (
    <>
      <SettingSlider
        setting="outputLevel"
        title="Output level"
        description="Enough for VOX, with no ALC"
      />
      <Divider />
      <SettingRow
        title="Test tone"
        description={`${TEST_TONE_DURATION_S} s of tone, to set VOX`}
      >
        <Button
          icon="radio-outline"
          isDisabled={isSending}
          label="Send"
          accessibilityLabel="Send test tone"
          variant="outline"
          color="gold"
          size="small"
          onPress={() => sender.getState().send({ kind: 'testTone' })}
        />
      </SettingRow>
      <Divider />
      <SettingSwitch
        setting="voxLeadIn"
        title="VOX lead-in"
        description="If your radio clips the first dit"
      />
    </>
  );
}

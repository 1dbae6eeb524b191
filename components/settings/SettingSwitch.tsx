import { SwitchRow } from '@/components/SwitchRow';
import { useSetting } from '@/hooks/useSetting';

interface SettingSwitchProps {
  setting: 'autoGain' | 'autoSaveAudio' | 'farnsworthSpacing' | 'voxLeadIn';
  title: string;
  description?: string;
  isDisabled?: boolean;
}

export function SettingSwitch({ setting, ...rowProps }: SettingSwitchProps) {
  const [value, setValue] = useSetting(setting);
  return <SwitchRow {...rowProps} value={value} onChange={setValue} />;
}

import { SwitchRow } from '@/components/SwitchRow';
import type { Settings } from '@/core/settings/settings';
import { useSetting } from '@/hooks/useSetting';

type BooleanSetting = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? Key : never;
}[keyof Settings];

interface SettingSwitchProps {
  setting: BooleanSetting;
  title: string;
  description?: string;
  isDisabled?: boolean;
}

export function SettingSwitch({ setting, ...rowProps }: SettingSwitchProps) {
  const [value, setValue] = useSetting(setting);
  return <SwitchRow {...rowProps} value={value} onChange={setValue} />;
}

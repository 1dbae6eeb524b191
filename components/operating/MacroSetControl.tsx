import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import type { MacroSetName } from '@/core/operating/macros/defaultMacros';
import { useSetting } from '@/hooks/useSetting';

const SET_OPTIONS: SegmentOption<MacroSetName>[] = [
  { value: 'conversation', label: 'Conversation' },
  { value: 'activation', label: 'Activation' },
  { value: 'contest', label: 'Contest' },
];

export function MacroSetControl({ isDisabled }: { isDisabled?: boolean }) {
  const [setName, setSetName] = useSetting('macroSet');
  return (
    <SegmentedControl
      label="Macro set"
      options={SET_OPTIONS}
      value={setName}
      onChange={setSetName}
      isDisabled={isDisabled}
    />
  );
}

import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import type { Alphabet } from '@/core/settings/settings';

const OPTIONS: SegmentOption<Alphabet>[] = [
  { value: 'latin', label: 'Latin' },
  { value: 'cyrillic', label: 'Cyrillic' },
  { value: 'wabun', label: 'Wabun' },
];

interface AlphabetPickerProps {
  value: Alphabet;
  onChange: (alphabet: Alphabet) => void;
}

export function AlphabetPicker(props: AlphabetPickerProps) {
  return <SegmentedControl label="Alphabet" options={OPTIONS} {...props} />;
}

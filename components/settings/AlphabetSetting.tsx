import { SettingRow } from '@/components/SettingRow';
import { AlphabetPicker } from '@/components/transcript/AlphabetPicker';
import { useSetting } from '@/hooks/useSetting';

export function AlphabetSetting() {
  const [alphabet, setAlphabet] = useSetting('alphabet');
  return (
    <>
      <SettingRow
        title="Alphabet"
        description="How received Morse is written"
      />
      <AlphabetPicker value={alphabet} onChange={setAlphabet} />
    </>
  );
}

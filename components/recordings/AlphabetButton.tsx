import { use, useState } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { AlphabetContext } from '@/components/transcript/AlphabetContext';
import { AlphabetPicker } from '@/components/transcript/AlphabetPicker';
import type { Alphabet } from '@/core/settings/settings';

/** Lets one session be read in another alphabet than that of Settings. */
export function AlphabetButton({
  onChange,
}: {
  onChange: (alphabet: Alphabet) => void;
}) {
  const value = use(AlphabetContext);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="language-outline"
        label="Change alphabet"
        color={value === 'latin' ? 'textSecondary' : 'accent'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Alphabet">
        <AppText color="textSecondary">
          Read the same dits and dahs as Russian or Japanese Morse.
        </AppText>
        <AlphabetPicker
          value={value}
          onChange={(alphabet) => {
            onChange(alphabet);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

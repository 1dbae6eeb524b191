import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import {
  formatSessionTitle,
  MAX_SESSION_NAME_LENGTH,
} from '@/core/recordings/formatSession';
import type { SessionSummary } from '@/core/recordings/Session';
import { useStores } from '@/hooks/useStores';

const SAVE_ERROR = 'Not saved. Free some storage and try again.';

interface RenameSheetProps {
  session: SessionSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function RenameSheet({ session, isOpen, onClose }: RenameSheetProps) {
  const { renameSession } = useStores().recordings.getState();
  // Outlives the sheet's content, so a stray swipe does not lose what was typed.
  const [name, setName] = useState(session.name ?? '');
  const saving = useMutation({
    mutationFn: () => renameSession(session.id, name),
    onSuccess() {
      Keyboard.dismiss();
      onClose();
    },
  });
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Rename recording">
      <TextField
        isInSheet
        label="Name"
        placeholder={formatSessionTitle({ ...session, name: null })}
        error={saving.isError ? SAVE_ERROR : undefined}
        defaultValue={name}
        onChangeText={setName}
        maxLength={MAX_SESSION_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => saving.mutate()}
      />
      <Button label="Save name" onPress={saving.mutate} />
    </Sheet>
  );
}

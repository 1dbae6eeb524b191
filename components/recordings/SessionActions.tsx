import { useNavigation } from '@react-navigation/native';
import { use, useState } from 'react';

import { Button } from '@/components/Button';
import { HeaderButton } from '@/components/HeaderButton';
import { Sheet } from '@/components/Sheet';
import { AlphabetContext } from '@/components/transcript/AlphabetContext';
import type { SessionView } from '@/core/recordings/createSessionView';
import { formatStorageSize } from '@/core/recordings/formatSession';
import { formatSessionText } from '@/core/recordings/formatSessionText';
import { useTextExport } from '@/hooks/transcript/useTextExport';
import { useStores } from '@/hooks/useStores';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import { computeRecordingBytes } from '@/services/recordings/recordingFile';

interface SessionActionsProps {
  detail: SessionDetail;
  view: SessionView;
}

export function SessionActions({ detail, view }: SessionActionsProps) {
  const { session } = detail;
  const navigation = useNavigation();
  const alphabet = use(AlphabetContext);
  const { deleteSession, shareAudio } = useStores().recordings.getState();
  const { copyText, shareText } = useTextExport(() =>
    formatSessionText(detail, view, alphabet),
  );
  const [isSharing, setIsSharing] = useState(false);

  const hasText = view.rows.length > 0;
  const audioSize = formatStorageSize(
    computeRecordingBytes(session.audioDurationMs),
  );
  const shareActions = [
    {
      label: 'Copy transcript',
      icon: 'copy-outline',
      isAvailable: hasText,
      run: copyText,
    },
    {
      label: 'Share transcript',
      icon: 'document-text-outline',
      isAvailable: hasText,
      run: shareText,
    },
    {
      label: `Share audio (${audioSize})`,
      icon: 'musical-notes-outline',
      isAvailable: detail.audioStatus === 'available',
      run: () => shareAudio(session),
    },
  ] as const;
  const availableActions = shareActions.filter(
    ({ isAvailable }) => isAvailable,
  );

  async function deleteAndLeave() {
    const isDeleted = await deleteSession(session.id);
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <HeaderButton
        icon="share-outline"
        label="Share"
        isDisabled={availableActions.length === 0}
        onPress={() => setIsSharing(true)}
      />
      <HeaderButton
        icon="trash-outline"
        label="Delete"
        accessibilityLabel="Delete recording"
        onPress={deleteAndLeave}
      />
      <Sheet
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
        title="Share"
      >
        {availableActions.map(({ label, icon, run }) => (
          <Button
            key={icon}
            label={label}
            icon={icon}
            variant="outline"
            onPress={() => {
              setIsSharing(false);
              run();
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

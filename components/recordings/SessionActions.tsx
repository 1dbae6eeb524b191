import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/IconButton';
import { formatSessionText } from '@/core/recordings/formatSession';
import { useStores } from '@/hooks/useStores';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';

export function SessionActions({
  detail: { session, words, rows },
}: {
  detail: SessionDetail;
}) {
  const navigation = useNavigation();
  const { notices, recordings, services } = useStores();

  function shareTranscript() {
    services.sharing.shareText(formatSessionText(session, words)).catch(() =>
      notices.getState().showNotice({
        kind: 'error',
        title: 'The transcript could not be shared',
      }),
    );
  }

  async function deleteAndLeave() {
    const isDeleted = await recordings.getState().deleteSession(session.id);
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share transcript"
        isDisabled={rows.length === 0}
        onPress={shareTranscript}
      />
      <IconButton
        icon="trash-outline"
        label="Delete recording"
        onPress={deleteAndLeave}
      />
    </>
  );
}

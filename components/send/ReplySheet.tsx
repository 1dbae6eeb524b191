import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { ReplyStation } from '@/core/morse/replyMessages';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { useSetting } from '@/hooks/useSetting';

import { ReplyForm } from './ReplyForm';

interface ReplySheetProps {
  /** The sheet is open while this is set. It must be stable across renders. */
  station: ReplyStation | null;
  onClose: () => void;
}

export function ReplySheet({ station, onClose }: ReplySheetProps) {
  const navigation = useNavigation();
  const [ownCall] = useSetting('ownCall');
  const displayedStation = useLastNonNull(station);

  function openSettings() {
    onClose();
    navigation.navigate('Settings');
  }

  return (
    <Sheet isOpen={station !== null} onClose={onClose} title="Reply">
      {ownCall === '' ? (
        <>
          <AppText color="textSecondary">
            A reply carries your call sign. Enter it once, in Settings.
          </AppText>
          <Button label="Enter my call sign" onPress={openSettings} />
        </>
      ) : (
        displayedStation && (
          <ReplyForm
            key={displayedStation.callsign}
            station={displayedStation}
            ownCall={ownCall}
            onSend={onClose}
          />
        )
      )}
    </Sheet>
  );
}

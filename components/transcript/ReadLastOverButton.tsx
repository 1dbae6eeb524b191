import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { getSpokenText } from '@/core/plainWords/getSpokenText';
import { selectOvers } from '@/core/transcript/selectOvers';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';

/** Shown only while announcements are spoken. */
export function ReadLastOverButton() {
  const { announcer, decoder } = useStores();
  const { canAnnounce, announce } = useStore(announcer);
  const [alphabet] = useSetting('alphabet');

  function readLastOver() {
    const { transcript, followedStationId } = decoder.getState();
    const over = selectOvers(transcript, followedStationId)
      .filter(({ direction }) => direction === 'rx')
      .pop();
    announce(
      over
        ? getSpokenText(over.words, alphabet)
        : 'Nothing has been received yet',
    );
  }

  return canAnnounce ? (
    <Button
      label="Read the last over"
      icon="volume-high-outline"
      variant="plain"
      size="small"
      onPress={readLastOver}
    />
  ) : null;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStores } from '@/hooks/useStores';
import {
  createPlayerStore,
  type PlayerStore,
} from '@/store/learning/playerStore';

/** Returns this screen's player, which falls silent when the user leaves. */
export function usePlayer(): PlayerStore {
  const stores = useStores();
  const [player] = useState(() => createPlayerStore(stores));
  useFocusEffect(useCallback(() => player.getState().releaseOutput, [player]));
  return player;
}

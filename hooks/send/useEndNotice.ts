import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { Notice } from '@/store/noticeStore';

/** Returns why sending ended, and shows it as a toast over any other screen. */
export function useEndNotice(): Notice | null {
  const navigation = useNavigation();
  const { notices, sender } = useStores();
  const endNotice = useStore(sender, (state) => state.endNotice);

  useEffect(() => {
    if (endNotice !== null && !navigation.isFocused()) {
      notices.getState().showNotice(endNotice);
    }
  }, [endNotice, navigation, notices]);

  return endNotice;
}

import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { IncomingFileStore } from '@/store/incomingFileStore';

/**
 * Shows the progress of a file that another app passed, and the session that
 * an import has made. The root navigator calls it once.
 */
export function useFileNavigation(incomingFile: IncomingFileStore): void {
  const navigation = use(NavigationContainerRefContext);
  const { decoder, notices, recordings } = useStores();
  const { destination, clearDestination } = useStore(incomingFile);

  useEffect(() => {
    if (destination === null) {
      return;
    }
    if (destination === 'Logbook') {
      navigation?.navigate('Tabs', { screen: 'Logbook' }, { pop: true });
    } else {
      navigation?.navigate('Recordings', undefined, { pop: true });
    }
    clearDestination();
  }, [navigation, destination, clearDestination]);

  useEffect(
    () =>
      recordings.subscribe(({ latestImport }, previousState) => {
        if (!latestImport || latestImport === previousState.latestImport) {
          return;
        }
        const { fileName, sessionId } = latestImport;
        const openSession = () =>
          navigation?.navigate('SessionDetail', { sessionId });
        const routeName = navigation?.getCurrentRoute()?.name;
        const isUserWaiting =
          routeName === 'Recordings' ||
          (routeName === 'Decode' && decoder.getState().sessionId === null);
        if (isUserWaiting) {
          openSession();
        } else {
          notices.getState().showNotice({
            kind: 'info',
            title: `${fileName} is ready`,
            action: { label: 'Open', onPress: openSession },
          });
        }
      }),
    [navigation, decoder, notices, recordings],
  );
}

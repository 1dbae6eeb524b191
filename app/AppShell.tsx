import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { NoticeToast } from '@/components/NoticeToast';
import { AlphabetContext } from '@/components/transcript/AlphabetContext';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { navigationTheme } from '@/theme/navigationTheme';

import { RootNavigator } from './RootNavigator';
import { RenderErrorScreen } from './screens/RenderErrorScreen';

/** The screens and what can appear over them, once the stores exist. */
export function AppShell() {
  const { sender } = useStores();
  const [alphabet] = useSetting('alphabet');
  return (
    <NoticeToast>
      <ErrorBoundary
        FallbackComponent={RenderErrorScreen}
        // The fallback has no Stop button, so nothing may stay on the air.
        onError={() => sender.getState().stop()}
      >
        <AlphabetContext value={alphabet}>
          <NavigationContainer theme={navigationTheme}>
            <BottomSheetModalProvider>
              <RootNavigator />
            </BottomSheetModalProvider>
          </NavigationContainer>
        </AlphabetContext>
        <ConfirmationDialog />
      </ErrorBoundary>
    </NoticeToast>
  );
}

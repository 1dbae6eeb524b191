import { GluestackUIProvider } from '@gluestack-ui/themed';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useCallback } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { LoadingState } from '@/components/LoadingState';
import { NoticeToast } from '@/components/NoticeToast';
import { useQuery } from '@/hooks/useQuery';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services/Services';
import { createStores } from '@/store/createStores';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { gluestackConfig } from '@/theme/gluestackConfig';
import { navigationTheme } from '@/theme/navigationTheme';
import { colors } from '@/theme/tokens';

import { RootNavigator } from './RootNavigator';
import { LaunchErrorScreen } from './screens/LaunchErrorScreen';
import { RenderErrorScreen } from './screens/RenderErrorScreen';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <GluestackUIProvider config={gluestackConfig} colorMode="dark">
          <StatusBar style="light" />
          <AppContent services={services} />
        </GluestackUIProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ services }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launch = useQuery(
    useCallback(() => createStores(services), [services]),
  );

  if (launch.status === 'loading' || !(areFontsLoaded || fontError)) {
    return <LoadingState />;
  }
  if (launch.status === 'error') {
    return <LaunchErrorScreen error={launch.error} onRetry={launch.retry} />;
  }
  const stores = launch.data;
  return (
    <StoresContext value={stores}>
      <ErrorBoundary
        FallbackComponent={RenderErrorScreen}
        // The fallback has no Stop button, so nothing may stay on the air.
        onError={() => stores.sender.getState().stop()}
      >
        <NavigationContainer theme={navigationTheme}>
          <BottomSheetModalProvider>
            <RootNavigator />
          </BottomSheetModalProvider>
        </NavigationContainer>
        <ConfirmationDialog />
      </ErrorBoundary>
      <NoticeToast />
    </StoresContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

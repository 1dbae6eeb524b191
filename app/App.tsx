import { GluestackUIProvider } from '@gluestack-ui/themed';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LoadingState } from '@/components/LoadingState';
import { DoubleTapGuard } from '@/core/input/DoubleTapGuard';
import { DoubleTapGuardContext } from '@/hooks/useGuardedPress';
import { useLaunch } from '@/hooks/useLaunch';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services/Services';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { gluestackConfig } from '@/theme/gluestackConfig';
import { colors } from '@/theme/tokens';

import { AppShell } from './AppShell';
import { LaunchErrorScreen } from './screens/LaunchErrorScreen';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [doubleTapGuard] = useState(() => new DoubleTapGuard());
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DoubleTapGuardContext value={doubleTapGuard}>
          <GluestackUIProvider config={gluestackConfig} colorMode="dark">
            <StatusBar style="light" />
            <AppContent services={services} />
          </GluestackUIProvider>
        </DoubleTapGuardContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ services }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launch = useLaunch(services);

  if (launch.status === 'loading' || !(areFontsLoaded || fontError)) {
    return <LoadingState />;
  }
  if (launch.status === 'error') {
    return <LaunchErrorScreen error={launch.error} onRetry={launch.retry} />;
  }
  const { stores } = launch;
  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={stores.queryClient}>
        <AppShell />
      </QueryClientProvider>
    </StoresContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

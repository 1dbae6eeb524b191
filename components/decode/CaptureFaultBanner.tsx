import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useHasLargeText } from '@/hooks/decode/useHasLargeText';
import { useStores } from '@/hooks/useStores';
import type { CaptureFault } from '@/services/decoding/AudioCapture';

const TITLES: Record<CaptureFault, string> = {
  permissionDenied: 'Microphone access needed to decode',
  interrupted: 'Paused for a call or another app',
  inputUnavailable: 'The microphone is not available',
};

/** Takes the signal panel's place and says why nothing is heard. */
export function CaptureFaultBanner({ fault }: { fault: CaptureFault }) {
  const { decoder, services } = useStores();
  const isPaused = useDecoder((state) => state.status === 'paused');
  const hasLargeText = useHasLargeText();

  useNoticeWhileHidden(fault);

  function getAdvice() {
    if (fault === 'permissionDenied') {
      return {
        message: 'Allow it, then tap Start. No audio leaves this phone.',
        action: {
          label: 'Open settings',
          onPress: () => services.systemSettings.open(),
        },
      };
    }
    if (isPaused) {
      return {
        message:
          'Your text is kept. Decoding resumes when the microphone is free.',
        action: { label: 'Resume now', onPress: decoder.getState().resume },
      };
    }
    return {
      message:
        'End the call or close the app that is using it, then tap Start.',
    };
  }

  const { message, action } = getAdvice();
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.container}>
      <Banner
        kind="warning"
        title={TITLES[fault]}
        message={hasLargeText && action ? undefined : message}
        action={action}
      />
    </ScrollView>
  );
}

/** Tells a user who is on another screen that decoding has stopped. */
function useNoticeWhileHidden(fault: CaptureFault): void {
  const navigation = useNavigation();
  const { notices } = useStores();
  useEffect(() => {
    if (!navigation.isFocused()) {
      notices.getState().showNotice({
        kind: 'warning',
        title: TITLES[fault],
        message:
          'Nothing is being decoded or recorded. Decode says what to do.',
      });
    }
  }, [fault, navigation, notices]);
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, maxHeight: '70%' },
});

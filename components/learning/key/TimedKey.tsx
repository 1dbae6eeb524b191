import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ComponentProps } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { useHasLargeText } from '@/hooks/decode/useHasLargeText';
import { useStores } from '@/hooks/useStores';
import type { AttemptStore } from '@/store/learning/attemptStore';
import { createKeyStore, type TimedKeyType } from '@/store/learning/keyStore';
import type { PlayerStore } from '@/store/learning/playerStore';

import { KeySurface } from './KeySurface';
import { LiveMarks } from './LiveMarks';

const PAUSE_REASONS = {
  closed: 'It pauses for calls, other apps and any change of the adapter.',
  interrupted: 'A call or another app has the microphone.',
  inputUnavailable: 'End the call or close the app that uses the microphone.',
};

const LISTENING_TEXTS = {
  mic: {
    title: 'Listening to the microphone',
    message: 'Put the phone right beside your oscillator. Nothing is recorded.',
  },
  adapter: {
    title: 'Listening to the adapter',
    message: 'Use the sidetone with break-in off, to stay off the air.',
  },
};

interface TimedKeyProps {
  keyType: TimedKeyType;
  attempt: AttemptStore;
  player: PlayerStore;
}

/** The key of one `keyType`, which is open for as long as the screen is shown. */
export function TimedKey({ keyType, attempt, player }: TimedKeyProps) {
  const stores = useStores();
  const [key] = useState(() =>
    createKeyStore(stores, player, attempt, keyType),
  );
  const { status, inputSource, open, close, setContacts } = useStore(key);
  useFocusEffect(
    useCallback(() => {
      void open();
      return close;
    }, [open, close]),
  );

  if (status === 'opening' || status === 'ready') {
    return (
      <>
        <LiveMarks attempt={attempt} />
        {keyType === 'external' ? (
          <FooterBanner kind="info" {...LISTENING_TEXTS[inputSource]} />
        ) : (
          <KeySurface
            hasPaddles={keyType === 'paddles'}
            onChange={setContacts}
          />
        )}
      </>
    );
  }
  return status === 'permissionDenied' ? (
    <FooterBanner
      kind="warning"
      title="Microphone access needed to hear your key"
      message="The keys on the screen work without it."
      action={{
        label: 'Open settings',
        onPress: () => stores.services.systemSettings.open(),
      }}
    />
  ) : (
    <FooterBanner
      kind="info"
      title="The key is paused"
      message={PAUSE_REASONS[status]}
      action={{ label: 'Resume', onPress: open }}
    />
  );
}

/** The footer cannot scroll, so large text leaves room only for the title. */
function FooterBanner({ message, ...props }: ComponentProps<typeof Banner>) {
  const hasLargeText = useHasLargeText();
  return <Banner {...props} message={hasLargeText ? undefined : message} />;
}

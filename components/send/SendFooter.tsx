import { Keyboard } from 'react-native';

import { Banner } from '@/components/Banner';
import { useEndNotice } from '@/hooks/send/useEndNotice';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useStores } from '@/hooks/useStores';
import type { TextRequest } from '@/services/sending/createKeyedTone';

import { SendButton } from './SendButton';
import { TransmissionProgress } from './TransmissionProgress';

export function SendFooter({ kind, text }: TextRequest) {
  const { sender } = useStores();
  const transmission = useTransmission();
  const endNotice = useEndNotice();

  function handleSend() {
    Keyboard.dismiss();
    sender.getState().send({ kind, text });
  }

  return (
    <>
      {endNotice && <Banner {...endNotice} />}
      {transmission && <TransmissionProgress transmission={transmission} />}
      <SendButton
        label={kind === 'message' ? 'Send' : 'Play'}
        icon={kind === 'message' ? 'radio-outline' : 'play-outline'}
        size="large"
        isDisabled={text.trim() === ''}
        onPress={handleSend}
      />
    </>
  );
}

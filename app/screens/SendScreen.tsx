import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import { FarnsworthCard } from '@/components/send/FarnsworthCard';
import { MessageCard } from '@/components/send/MessageCard';
import { OutputBadge } from '@/components/send/OutputBadge';
import { OutputRouteSetting } from '@/components/send/OutputRouteSetting';
import { PracticeCard } from '@/components/send/PracticeCard';
import { RepeatCard } from '@/components/send/RepeatCard';
import { SendFooter } from '@/components/send/SendFooter';
import { SettingSlider } from '@/components/settings/SettingSlider';
import { useMessageEditor } from '@/hooks/send/useMessageEditor';
import { usePractice } from '@/hooks/send/usePractice';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import type { TextRequest } from '@/services/sending/createKeyedTone';

const MODE_OPTIONS: SegmentOption<TextRequest['kind']>[] = [
  { value: 'message', label: 'Message' },
  { value: 'practice', label: 'Practice' },
];

export function SendScreen() {
  const navigation = useNavigation();
  const { sender } = useStores();
  const [mode, setMode] = useState<TextRequest['kind']>('message');
  const [outputRoute] = useSetting('outputRoute');
  const editor = useMessageEditor();
  const practice = usePractice();
  const isPractice = mode === 'practice';

  function selectMode(selectedMode: TextRequest['kind']) {
    setMode(selectedMode);
    sender.getState().clearEndNotice();
  }

  return (
    <Screen
      title="Send"
      isScrollable
      actions={
        <>
          <OutputBadge route={isPractice ? 'speaker' : outputRoute} />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={
        <SendFooter
          kind={mode}
          text={isPractice ? practice.text : editor.draft.text}
        />
      }
    >
      <SegmentedControl
        label="What to send"
        options={MODE_OPTIONS}
        value={mode}
        onChange={selectMode}
      />
      {isPractice ? (
        <PracticeCard practice={practice} />
      ) : (
        <MessageCard editor={editor} />
      )}
      <Card>
        <SettingSlider setting="wpm" title="Speed" />
        <SettingSlider setting="toneHz" title="Tone" />
      </Card>
      {!isPractice && (
        <>
          <RepeatCard />
          <Card>
            <OutputRouteSetting />
          </Card>
        </>
      )}
      <FarnsworthCard />
    </Screen>
  );
}

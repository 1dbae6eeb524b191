import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { HeaderButton } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import { MessageCard } from '@/components/send/MessageCard';
import { OutputBadge } from '@/components/send/OutputBadge';
import { OutputRouteSetting } from '@/components/send/OutputRouteSetting';
import { RepeatCard } from '@/components/send/RepeatCard';
import { SendFooter } from '@/components/send/SendFooter';
import { SettingSlider } from '@/components/settings/SettingSlider';
import { useMessageEditor } from '@/hooks/send/useMessageEditor';
import { useSetting } from '@/hooks/useSetting';

export function SendScreen() {
  const navigation = useNavigation();
  const [outputRoute] = useSetting('outputRoute');
  const editor = useMessageEditor();

  return (
    <Screen
      title="Send"
      isScrollable
      hasStopControl
      actions={
        <>
          <OutputBadge route={outputRoute} />
          <HeaderButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={<SendFooter text={editor.draft.text} />}
    >
      <MessageCard editor={editor} />
      <Card>
        <SettingSlider setting="wpm" title="Speed" />
        <SettingSlider setting="toneHz" title="Tone" />
      </Card>
      <RepeatCard />
      <Card>
        <OutputRouteSetting />
      </Card>
    </Screen>
  );
}

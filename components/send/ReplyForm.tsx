import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { MAX_CALLSIGN_LENGTH } from '@/core/callsign/parseCallsign';
import {
  getReceivedWpm,
  getReplyToneHz,
  type ReplyKind,
  type ReplyStation,
} from '@/core/morse/replyMessages';
import { useReplyEditor } from '@/hooks/send/useReplyEditor';
import { useSetting } from '@/hooks/useSetting';
import { spacing } from '@/theme/tokens';

import { MessageField } from './MessageField';
import { OutputBadge } from './OutputBadge';
import { SEND_REPLY_LABELS } from './replyLabels';
import { SendButton } from './SendButton';

const KIND_OPTIONS: SegmentOption<ReplyKind>[] = [
  { value: 'answer', label: 'Answer' },
  { value: 'exchange', label: 'Exchange' },
  { value: 'signOff', label: '73' },
  { value: 'repeatRequest', label: 'AGN?' },
  { value: 'slowDownRequest', label: 'QRS' },
];

interface ReplyFormProps {
  station: ReplyStation;
  ownCall: string;
  onSend: () => void;
}

export function ReplyForm({ station, ownCall, onSend }: ReplyFormProps) {
  const editor = useReplyEditor(station, ownCall);
  const [wpm] = useSetting('wpm');
  const [outputRoute] = useSetting('outputRoute');
  const receivedWpm = getReceivedWpm(station);

  function handleSend() {
    Keyboard.dismiss();
    editor.sendReply();
    onSend();
  }

  return (
    <>
      <TextField
        label="Their call sign"
        isCode
        isInSheet
        maxLength={MAX_CALLSIGN_LENGTH}
        returnKeyType="done"
        value={editor.callsignInput}
        error={
          editor.isCallsignValid
            ? undefined
            : 'Enter a call sign, such as K1ABC.'
        }
        onChangeText={editor.updateCallsign}
      />
      <SegmentedControl
        label="Reply"
        options={KIND_OPTIONS}
        value={editor.replyKind}
        onChange={editor.setReplyKind}
      />
      <MessageField
        label="Reply text"
        isInSheet
        draft={editor.draft}
        onDraftChange={editor.updateDraft}
      />
      {receivedWpm !== wpm && (
        <SwitchRow
          title="Match their speed"
          description={`${receivedWpm} WPM instead of your ${wpm}`}
          value={editor.usesReceivedSpeed}
          onChange={editor.setUsesReceivedSpeed}
        />
      )}
      <View style={styles.outputRow}>
        <SignalNote
          station={station}
          wpm={editor.usesReceivedSpeed ? receivedWpm : wpm}
        />
        <OutputBadge route={outputRoute} />
      </View>
      <SendButton
        label={SEND_REPLY_LABELS[editor.replyKind]}
        size="large"
        isDisabled={!editor.canSend}
        onPress={handleSend}
      />
    </>
  );
}

function SignalNote({ station, wpm }: { station: ReplyStation; wpm: number }) {
  const toneHz = getReplyToneHz(station);
  const offsetHz = Math.abs(Math.round(station.toneHz) - toneHz);
  return (
    <AppText
      variant="caption"
      color={offsetHz === 0 ? 'textMuted' : 'warning'}
      style={styles.signalNote}
    >
      {offsetHz === 0
        ? `${wpm} WPM on their tone, ${toneHz} Hz`
        : `${wpm} WPM at ${toneHz} Hz, ${offsetHz} Hz off their tone`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  outputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  signalNote: { flex: 1 },
});

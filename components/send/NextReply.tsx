import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import {
  getReplyText,
  type Conversation,
  type ReplyKind,
  type ReplyStation,
} from '@/core/morse/replyMessages';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens';

import { SEND_REPLY_LABELS } from './replyLabels';

const SEND_AND_LOG_LABELS = {
  label: '73 and log',
  shortLabel: '73 + log',
  accessibilityLabel: 'Send 73 and log',
};

export interface ReplyHandlers {
  onEditReply: (station: ReplyStation) => void;
  /** `callsign` differs from `copiedCallsign` if the user has corrected it. */
  onLogContact: (callsign: string, copiedCallsign: string) => void;
}

interface NextReplyProps extends ReplyHandlers {
  conversation: Conversation;
}

/** Offers the next message of a contact, and its log entry, in one tap each. */
export function NextReply({
  conversation,
  onEditReply,
  onLogContact,
}: NextReplyProps) {
  const navigation = useNavigation();
  const { sendReply, setConversation } = useStores().sender.getState();
  const [ownCall] = useSetting('ownCall');
  const { callsign, station, nextKind, isLogged } = conversation;
  const logsAfterSending = nextKind === 'signOff' && !isLogged;
  const text =
    nextKind === null
      ? `Signed off with ${callsign}`
      : getReplyText(conversation, nextKind, ownCall);

  function logContact(isFinished: boolean) {
    setConversation(isFinished ? null : { ...conversation, isLogged: true });
    onLogContact(callsign, station.callsign);
  }

  async function sendNextReply(replyKind: ReplyKind) {
    const isSent = await sendReply(conversation, replyKind);
    // The editor must not interrupt work on another screen.
    if (isSent && logsAfterSending && navigation.isFocused()) {
      logContact(true);
    }
  }

  return (
    <>
      <View style={styles.textRow}>
        <Touchable
          accessibilityHint="Edit or choose another reply"
          onPress={() => onEditReply(station)}
          style={styles.textButton}
        >
          <Icon name="create-outline" color="gold" />
          <AppText
            variant="monoCaption"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.text}
          >
            {text}
          </AppText>
        </Touchable>
        <IconButton
          icon="close-outline"
          label="End contact"
          onPress={() => setConversation(null)}
        />
      </View>
      <View style={styles.buttons}>
        <BarButton
          label="Log contact"
          shortLabel="Log"
          variant="outline"
          onPress={() => logContact(nextKind === null)}
        />
        {nextKind !== null && (
          <BarButton
            {...(logsAfterSending
              ? SEND_AND_LOG_LABELS
              : { label: SEND_REPLY_LABELS[nextKind], shortLabel: 'Send' })}
            color="gold"
            isDisabled={text.trim() === ''}
            onPress={() => sendNextReply(nextKind)}
          />
        )}
      </View>
    </>
  );
}

/** Shows `shortLabel` with large text, so that two buttons fit in one row. */
function BarButton({
  label,
  shortLabel,
  ...buttonProps
}: ButtonProps & { shortLabel: string }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Button
      label={fontScale > 1 ? shortLabel : label}
      accessibilityLabel={label}
      size="small"
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  textRow: { flexDirection: 'row', alignItems: 'center' },
  textButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});

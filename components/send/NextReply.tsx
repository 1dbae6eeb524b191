import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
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
  const { sendReply, setConversation } = useStores().sender.getState();
  const [ownCall] = useSetting('ownCall');
  const { callsign, station, nextKind, isLogged } = conversation;
  const logsAfterSending = nextKind === 'signOff' && !isLogged;

  function logContact(isFinished: boolean) {
    setConversation(isFinished ? null : { ...conversation, isLogged: true });
    onLogContact(callsign, station.callsign);
  }

  async function sendNextReply(replyKind: ReplyKind) {
    const isSent = await sendReply(conversation, replyKind);
    if (isSent && logsAfterSending) {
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
            {nextKind === null
              ? `Signed off with ${callsign}`
              : getReplyText(conversation, nextKind, ownCall)}
          </AppText>
        </Touchable>
        <IconButton
          icon="close-outline"
          label="End contact"
          onPress={() => setConversation(null)}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label="Log contact"
          variant="outline"
          size="small"
          onPress={() => logContact(nextKind === null)}
          style={styles.button}
        />
        {nextKind !== null && (
          <Button
            label={
              logsAfterSending ? '73 and log' : SEND_REPLY_LABELS[nextKind]
            }
            accessibilityLabel={
              logsAfterSending ? 'Send 73 and log' : undefined
            }
            color="gold"
            size="small"
            onPress={() => sendNextReply(nextKind)}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  textRow: { flexDirection: 'row', alignItems: 'center' },
  textButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});

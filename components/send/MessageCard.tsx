import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { countCharacters, createDraft } from '@/core/morse/messageEditing';
import type { MessageEditor } from '@/hooks/send/useMessageEditor';
import { useTransmission } from '@/hooks/send/useTransmission';
import { spacing } from '@/theme/tokens';

import { CardHeading } from './CardHeading';
import { MessageField } from './MessageField';
import { MorsePreview } from './MorsePreview';
import { QuickInserts } from './QuickInserts';

/** About six lines. A longer message scrolls, and the preview stays in view. */
const MAX_FIELD_HEIGHT = 160;

export function MessageCard({ editor }: { editor: MessageEditor }) {
  const { draft, updateDraft, setCursorIndex, insertAtCursor } = editor;
  const isSending = useTransmission()?.kind === 'message';

  return (
    <Card glow={isSending ? 'gold' : 'accent'}>
      <CardHeading
        title="Message"
        readout={`${countCharacters(draft.text)}/${MAX_MESSAGE_LENGTH}`}
      >
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle-outline"
            label="Clear message"
            isDisabled={isSending || draft.text === ''}
            onPress={() => updateDraft(createDraft(''))}
          />
        </View>
      </CardHeading>
      <MessageField
        label="Message text"
        placeholder="Type a message, or tap CQ"
        draft={draft}
        onDraftChange={updateDraft}
        onSelectionChange={(event) =>
          setCursorIndex(event.nativeEvent.selection.end)
        }
        onEndEditing={() => setCursorIndex(null)}
        editable={!isSending}
        style={styles.field}
      />
      <QuickInserts onInsert={insertAtCursor} isDisabled={isSending} />
      <Divider />
      <MorsePreview kind="message" text={draft.text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the padding of the card.
  clearButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  field: { maxHeight: MAX_FIELD_HEIGHT },
});

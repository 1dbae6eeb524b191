import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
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

export function MessageCard({ editor }: { editor: MessageEditor }) {
  const { draft, updateDraft, setCursorIndex, insertAtCursor } = editor;
  const isSending = useTransmission()?.kind === 'message';

  return (
    <Card glow={isSending ? 'gold' : 'accent'}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <CardHeading
            title="Message"
            readout={`${countCharacters(draft.text)}/${MAX_MESSAGE_LENGTH}`}
          />
        </View>
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle-outline"
            label="Clear message"
            isDisabled={isSending || draft.text === ''}
            onPress={() => updateDraft(createDraft(''))}
          />
        </View>
      </View>
      <MessageField
        label="Message text"
        placeholder="Type a message"
        draft={isSending ? createDraft(draft.text) : draft}
        onDraftChange={updateDraft}
        onSelectionChange={(event) =>
          setCursorIndex(event.nativeEvent.selection.end)
        }
        onEndEditing={() => setCursorIndex(null)}
        editable={!isSending}
      />
      <QuickInserts onInsert={insertAtCursor} isDisabled={isSending} />
      <MorsePreview text={draft.text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
  // The touch target extends into the padding of the card.
  clearButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});

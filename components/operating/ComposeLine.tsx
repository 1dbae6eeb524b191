import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { PanelText } from '@/components/decode/PanelText';
import { IconButton } from '@/components/IconButton';
import { CODE_INPUT_PROPS } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { createDraft } from '@/core/morse/messageEditing';
import { useOperating } from '@/hooks/operating/useOperating';
import { useMessageInput } from '@/hooks/send/useMessageInput';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useStores } from '@/hooks/useStores';
import { selectRetuneHz } from '@/store/operating/sendActions';
import {
  applyOpacity,
  colors,
  MAX_CHROME_FONT_SCALE,
  opacities,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
} from '@/theme/tokens';

import { StopKey, TransmitKey } from './TransmitKey';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 10;
const BOTH_CALLS = { label: 'DE', template: '{CALL} DE {MYCALL}' };

/** Text to send, which can be typed before and while it goes out. */
export function ComposeLine() {
  const { composer, operating } = useStores();
  const { draft, sentLength, updateDraft } = useStore(composer);
  const { inputProps, error } = useMessageInput(draft, updateDraft);
  const isSending = useTransmission() !== null;
  const needsRetune = useOperating(selectRetuneHz) !== 0;
  const [isFocused, setIsFocused] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const isEmpty = draft.text.trim() === '';

  function revealEnd() {
    if (draft.cursorIndex >= draft.text.length) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={styles.container}>
      {error ? (
        <PanelText role="alert" color="error" numberOfLines={2}>
          {error}
        </PanelText>
      ) : null}
      <View style={styles.row}>
        <View style={[styles.field, isFocused && styles.focusedField]}>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="always"
            onContentSizeChange={revealEnd}
            style={styles.scroller}
          >
            <SentMarker text={draft.text} sentLength={sentLength} />
            <TextInput
              {...CODE_INPUT_PROPS}
              {...inputProps}
              aria-label="Text to send"
              placeholder="Type a reply"
              placeholderTextColor={colors.textMuted}
              selectionColor={colors.accentDeep}
              keyboardAppearance="dark"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              scrollEnabled={false}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[styles.text, styles.input]}
            />
          </ScrollView>
          {isEmpty ? (
            <BothCallsButton />
          ) : (
            <IconButton
              icon="close-circle-outline"
              label="Clear unsent text"
              onPress={() =>
                updateDraft(createDraft(draft.text.slice(0, sentLength)))
              }
            />
          )}
        </View>
        {isSending ? (
          <StopKey />
        ) : (
          <TransmitKey
            label="Send"
            accessibilityLabel="Send typed text"
            isHighlighted={!isEmpty}
            isDisabled={isEmpty || needsRetune}
            onPress={operating.getState().sendTypedText}
          />
        )}
      </View>
    </View>
  );
}

/**
 * An invisible copy of the text, behind the input, that shades the sent part and
 * gives the input its height. Styling the input's own text would reset the
 * keyboard's composition with each character sent.
 */
function SentMarker({
  text,
  sentLength,
}: {
  text: string;
  sentLength: number;
}) {
  return (
    <Text
      aria-hidden
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      textBreakStrategy="simple"
      style={[styles.text, styles.marker]}
    >
      <Text testID="sent-text" style={styles.sentPart}>
        {text.slice(0, sentLength)}
      </Text>
      {text.slice(sentLength) || ' '}
    </Text>
  );
}

function BothCallsButton() {
  const { insertMacro } = useStores().operating.getState();
  if (!useOperating((state) => state.contact !== null)) {
    return null;
  }
  return (
    <Touchable
      aria-label="Insert both call signs"
      onPress={() => insertMacro(BOTH_CALLS)}
      style={styles.insertButton}
    >
      <PanelText variant="monoCaption" color="accent">
        +DE
      </PanelText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.recessed,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  focusedField: { borderColor: colors.accent },
  scroller: { flex: 1, maxHeight: 2 * (LINE_HEIGHT + VERTICAL_PADDING) },
  text: {
    ...typography.mono,
    minHeight: TOUCH_TARGET_SIZE,
    lineHeight: LINE_HEIGHT,
    paddingLeft: spacing.md,
    paddingRight: 0,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
  input: {
    position: 'absolute',
    inset: 0,
    color: colors.textPrimary,
    textAlignVertical: 'top',
    // The field around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  marker: { color: 'transparent' },
  sentPart: { backgroundColor: applyOpacity('gold', opacities.outline) },
  insertButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
  },
});

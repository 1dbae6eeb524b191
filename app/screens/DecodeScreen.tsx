import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CaptureFaultBanner } from '@/components/decode/CaptureFaultBanner';
import { DecodeControls } from '@/components/decode/DecodeControls';
import { SignalPanel } from '@/components/decode/SignalPanel';
import { StationBar } from '@/components/decode/StationBar';
import { TranscriptCard } from '@/components/decode/TranscriptCard';
import { HeaderButton } from '@/components/HeaderButton';
import { ActivationCount } from '@/components/logbook/activation/ActivationCount';
import { OperatingControls } from '@/components/operating/OperatingControls';
import { ImportProgressCard } from '@/components/recordings/ImportProgressCard';
import { OpenFileIconButton } from '@/components/recordings/OpenFileButton';
import { Screen } from '@/components/Screen';
import { WordPressContext } from '@/components/transcript/WordPressContext';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
import { useRunningActivation } from '@/hooks/logbook/useRunningActivation';
import { useFieldEditor } from '@/hooks/operating/useFieldEditor';
import { useOperating } from '@/hooks/operating/useOperating';
import { useOperatingLayout } from '@/hooks/operating/useOperatingLayout';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens';

const HEADER_LINKS = [
  { route: 'Recordings', icon: 'albums-outline' },
  { route: 'Settings', icon: 'settings-outline' },
] as const;

/** Parts of the header, in points. Only the title grows with the text size. */
const HEADER_WIDTHS = { title: 100, buttons: 216, count: 44 };

export function DecodeScreen() {
  const navigation = useNavigation();
  const fault = useDecoder((state) => state.fault);
  const isOperating = useOperating((state) => state.isOpen);
  const hasCount = useRunningActivation() !== null && isOperating;
  const { width, fontScale } = useWindowDimensions();
  const minHeaderWidth =
    HEADER_WIDTHS.title * Math.min(fontScale, MAX_CHROME_FONT_SCALE) +
    HEADER_WIDTHS.buttons +
    (hasCount ? HEADER_WIDTHS.count : 0);
  const isCompact = useIsCompact();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isHeaderHidden = isOperating && isCompact && isKeyboardVisible;
  const editor = useFieldEditor();
  const { layout, handleLayout } = useOperatingLayout(editor.edit !== null);

  return (
    <Screen
      title="Decode"
      isTitleHidden={width < minHeaderWidth}
      actions={
        <>
          {hasCount && <ActivationCount />}
          <OpenFileIconButton />
          {HEADER_LINKS.map(({ route, icon }) => (
            <HeaderButton
              key={route}
              icon={icon}
              label={route}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </>
      }
      isHeaderHidden={isHeaderHidden}
      hasStopControl={isOperating}
      footer={!isOperating && <DecodeControls />}
    >
      <View
        onLayout={handleLayout}
        style={[
          styles.content,
          isOperating && styles.operatingContent,
          isHeaderHidden && styles.topContent,
        ]}
      >
        <ImportProgressCard />
        {fault && <CaptureFaultBanner fault={fault} />}
        {!fault && (!isOperating || layout.hasSignalLine) && (
          <SignalPanel
            isShort={isOperating}
            isCollapsed={isOperating && !layout.hasWaterfall}
          />
        )}
        <WordPressContext value={editor.takeWord}>
          <TranscriptCard />
        </WordPressContext>
        <StationBar isVisible={!isOperating || layout.hasChips} />
        {isOperating && <OperatingControls layout={layout} editor={editor} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  topContent: { paddingTop: spacing.xs },
  operatingContent: { gap: spacing.sm, paddingBottom: spacing.sm },
});

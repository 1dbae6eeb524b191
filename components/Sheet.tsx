import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  colors,
  opacities,
  radii,
  spacing,
  type TextVariant,
} from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  isOpen: boolean;
  /** The user dismissed the sheet; the owner must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  titleVariant?: TextVariant;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content. `children` are rendered outside the
 * screen, so they see the stores but not the screen's navigation context.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  titleVariant = 'heading',
  children,
}: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen, onClose]);

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant={titleVariant} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close-outline" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacities.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.xl,
  },
  handle: { width: spacing.xxl, backgroundColor: colors.textMuted },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
});

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  colors,
  HEADER_HEIGHT,
  MAX_CHROME_FONT_SCALE,
  spacing,
} from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TransmissionBar } from './send/TransmissionBar';
import { ToastHeightContext } from './ToastHeightContext';

interface ScreenProps {
  title: string;
  /** Leaves `title` to screen readers, where the actions need its width. */
  isTitleHidden?: boolean;
  /** For a screen that needs all the height that the keyboard leaves. */
  isHeaderHidden?: boolean;
  /** HeaderButtons at the end of the header. */
  actions?: ReactNode;
  /** Stays under the thumb, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Wraps `children` in a padded ScrollView. Leave it off around a list. */
  isScrollable?: boolean;
  /** Set where the screen has its own Stop for a transmission. */
  hasStopControl?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  isTitleHidden = false,
  isHeaderHidden = false,
  actions,
  footer,
  isScrollable = false,
  hasStopControl = false,
  children,
}: ScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const toastHeight = use(ToastHeightContext);
  const safeAreaStyle = {
    paddingTop: insets.top,
    // The tab bar covers the bottom inset.
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.header,
            isTab && styles.tabHeader,
            isHeaderHidden && styles.hiddenHeader,
          ]}
        >
          {!isTab && (
            <IconButton
              icon="chevron-back"
              label="Back"
              color="accent"
              onPress={navigation.goBack}
            />
          )}
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={[styles.fill, isTitleHidden && styles.hiddenTitle]}
          >
            {title}
          </AppText>
          {actions}
        </View>
        <View style={{ height: toastHeight }} />
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!hasStopControl && <TransmissionBar />}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  hiddenHeader: { display: 'none' },
  hiddenTitle: { color: 'transparent' },
  tabHeader: { paddingLeft: spacing.lg },
  scrollContent: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

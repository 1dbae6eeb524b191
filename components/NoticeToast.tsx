import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { Notice } from '@/store/noticeStore';
import { spacing } from '@/theme/tokens';

import { Banner } from './Banner';
import { Touchable } from './Touchable';

const TITLE_DURATION_MS = 3000;
const MESSAGE_DURATION_MS = 6000;

const toastConfig: ToastConfig = {
  notice: ({ props, hide }: ToastConfigParams<Notice>) => (
    <Touchable
      accessible={false}
      role="none"
      onPress={() => hide()}
      style={styles.toast}
    >
      <Banner {...props} />
    </Touchable>
  ),
};

/** Shows each notice of the notice store as a toast. */
export function NoticeToast() {
  const notice = useStore(useStores().notices, (state) => state.latestNotice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (notice === null) {
      return;
    }
    Toast.show({
      type: 'notice',
      props: notice,
      visibilityTime: notice.message ? MESSAGE_DURATION_MS : TITLE_DURATION_MS,
    });
    AccessibilityInfo.announceForAccessibility(
      `${notice.title}. ${notice.message ?? ''}`,
    );
  }, [notice]);

  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg },
});

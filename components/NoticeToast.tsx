import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { HEADER_HEIGHT, spacing } from '@/theme/tokens';

import { Banner } from './Banner';
import { ToastHeightContext } from './ToastHeightContext';
import { Touchable } from './Touchable';

const TITLE_DURATION_MS = 3000;
const MESSAGE_DURATION_MS = 6000;

/**
 * Shows each notice of the notice store as a toast under the header. The
 * screens in `children` leave that space free, so that it covers no control.
 */
export function NoticeToast({ children }: { children: ReactNode }) {
  const notice = useStore(useStores().notices, (state) => state.latestNotice);
  const { dismissNotice } = useStores().notices.getState();
  const insets = useSafeAreaInsets();
  const [toastHeight, setToastHeight] = useState(0);

  useEffect(() => {
    if (notice === null) {
      return;
    }
    const isTitleOnly = !notice.message && !notice.action;
    Toast.show({
      type: 'notice',
      visibilityTime: isTitleOnly ? TITLE_DURATION_MS : MESSAGE_DURATION_MS,
    });
  }, [notice]);

  function renderNotice({ hide }: ToastConfigParams<unknown>) {
    if (notice === null) {
      return null;
    }
    const { action } = notice;
    function runAction() {
      hide();
      action?.onPress();
    }
    return (
      <Touchable
        accessible={false}
        role="none"
        onPress={() => hide()}
        onLayout={({ nativeEvent }) =>
          setToastHeight(nativeEvent.layout.height)
        }
        style={styles.toast}
      >
        <Banner
          {...notice}
          action={action && { ...action, onPress: runAction }}
        />
      </Touchable>
    );
  }

  return (
    <>
      <ToastHeightContext value={notice ? toastHeight : 0}>
        {children}
      </ToastHeightContext>
      <Toast
        config={{ notice: renderNotice }}
        topOffset={insets.top + HEADER_HEIGHT}
        onHide={dismissNotice}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

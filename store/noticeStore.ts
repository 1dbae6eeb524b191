import { createStore, type StoreApi } from 'zustand/vanilla';

export type NoticeKind = 'info' | 'success' | 'warning' | 'error';

export interface Notice {
  kind: NoticeKind;
  title: string;
  message?: string;
  /** A button on the toast, such as Undo. */
  action?: { label: string; onPress: () => void };
}

interface NoticeState {
  /** Null once its toast has gone. */
  latestNotice: Notice | null;
  /** Shows `notice` as a toast on any screen. */
  showNotice(notice: Notice): void;
  dismissNotice(): void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>((set) => ({
    latestNotice: null,
    // The copy makes a repeated notice a new state, which is shown again.
    showNotice: (notice) => set({ latestNotice: { ...notice } }),
    dismissNotice: () => set({ latestNotice: null }),
  }));
}

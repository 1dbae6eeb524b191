import { createStore, type StoreApi } from 'zustand/vanilla';

export type NoticeKind = 'info' | 'success' | 'warning' | 'error';

export interface Notice {
  kind: NoticeKind;
  title: string;
  message?: string;
}

interface NoticeState {
  latestNotice: Notice | null;
  /** Shows `notice` as a toast over any screen. */
  showNotice(notice: Notice): void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>((set) => ({
    latestNotice: null,
    // The copy makes a repeated notice a new state, which is shown again.
    showNotice: (notice) => set({ latestNotice: { ...notice } }),
  }));
}

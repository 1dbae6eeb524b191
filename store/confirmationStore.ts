import { createStore, type StoreApi } from 'zustand/vanilla';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  pendingRequest: ConfirmationRequest | null;
  /** Resolves to the user's answer. A newer request cancels a pending one. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  answerRequest(isConfirmed: boolean): void;
}

export type ConfirmationStore = StoreApi<ConfirmationState>;

export function createConfirmationStore(): ConfirmationStore {
  let resolveAnswer: ((isConfirmed: boolean) => void) | undefined;

  return createStore<ConfirmationState>((set) => ({
    pendingRequest: null,

    requestConfirmation(request) {
      resolveAnswer?.(false);
      return new Promise((resolve) => {
        resolveAnswer = resolve;
        set({ pendingRequest: request });
      });
    },

    answerRequest(isConfirmed) {
      set({ pendingRequest: null });
      resolveAnswer?.(isConfirmed);
    },
  }));
}

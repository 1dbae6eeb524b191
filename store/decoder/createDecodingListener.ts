import type { StoreApi } from 'zustand/vanilla';

import type { DecodedWord } from '@/core/decoder/types';
import { areWordsDrawnAlike } from '@/core/transcript/confidence';
import { addRow } from '@/core/waterfall/waterfall';
import type { DecodingListener } from '@/services/decoding/DecodingController';
import type { TranscriberListener } from '@/services/decoding/LiveTranscriber';
import type { StoreContext } from '@/store/StoreContext';

import {
  ADAPTER_LOST_NOTICE,
  FAILURE_NOTICES,
  SAVING_NOTICES,
} from './decoderNotices';
import {
  EMPTY_TRANSCRIPT,
  extendTranscript,
  IDLE_ACTIVITY,
  type DecoderState,
} from './decoderState';

interface StateAccess extends Pick<StoreApi<DecoderState>, 'getState'> {
  setState(changes: Partial<DecoderState>): void;
}

/** Returns a listener that turns the controller's events into state and notices. */
export function createDecodingListener(
  context: StoreContext,
  store: StateAccess,
  onReceivedWord: (word: DecodedWord) => void,
): DecodingListener {
  const { getState, setState } = store;
  const { showNotice } = context.notices.getState();
  return {
    ...createTranscriberListener(context, store, onReceivedWord),
    onSessionStarting: () => setState({ status: 'starting' }),
    onSampleStart: () =>
      setState({ ...EMPTY_TRANSCRIPT, status: 'sample', fault: null }),
    onIdle: () => setState(IDLE_ACTIVITY),
    onFailure: (failure) => showNotice(FAILURE_NOTICES[failure]),

    onCaptureStart({ isAdapterLost }, sessionId) {
      if (sessionId !== getState().sessionId) {
        setState({ ...EMPTY_TRANSCRIPT, transcriptSessionId: sessionId });
      }
      setState({ status: 'listening', sessionId, fault: null });
      if (isAdapterLost) {
        showNotice(ADAPTER_LOST_NOTICE);
      }
    },

    onCaptureFault(fault) {
      setState(getState().sessionId ? { fault, status: 'paused' } : { fault });
    },

    onSavingState(savingState) {
      setState({ savingState });
      const notice = SAVING_NOTICES[savingState];
      if (notice) {
        showNotice(notice);
      }
    },
  };
}

function createTranscriberListener(
  { services }: StoreContext,
  { getState, setState }: StateAccess,
  onReceivedWord: (word: DecodedWord) => void,
): TranscriberListener {
  let isVisible = true;
  services.appLifecycle.addForegroundListener((isForeground) => {
    isVisible = isForeground;
  });

  return {
    onUpdate({ words, calls }) {
      if (words.length > 0) {
        setState(extendTranscript(getState(), words, calls));
      }
      if (getState().sessionId !== null) {
        words.forEach(onReceivedWord);
      }
    },

    onSentWords: (words) => setState(extendTranscript(getState(), words)),

    onReadings({ provisionalWords, signal, spectrum }) {
      // Rendering behind a locked screen would only drain the battery.
      if (!isVisible) {
        return;
      }
      const state = getState();
      setState({
        signal,
        waterfallRows: addRow(state.waterfallRows, spectrum),
        provisionalWords: areWordsDrawnAlike(
          state.provisionalWords,
          provisionalWords,
        )
          ? state.provisionalWords
          : provisionalWords,
      });
    },
  };
}

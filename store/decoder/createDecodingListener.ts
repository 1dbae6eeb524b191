import type { DecodedWord } from '@/core/decoder/types';
import { areWordsDrawnAlike } from '@/core/transcript/confidence';
import { addRow } from '@/core/waterfall/waterfall';
import type { DecodingListener } from '@/services/decoding/DecodingController';
import type { TranscriberListener } from '@/services/decoding/LiveTranscriber';
import type { AppLifecycle } from '@/services/system/facilities';
import type { Notice } from '@/store/noticeStore';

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

interface ListenerOptions {
  appLifecycle: AppLifecycle;
  getState(): DecoderState;
  setState(changes: Partial<DecoderState>): void;
  showNotice(notice: Notice): void;
  onSessionWord(word: DecodedWord): void;
}

/** Returns a listener that turns the controller's events into state and notices. */
export function createDecodingListener(
  options: ListenerOptions,
): DecodingListener {
  const { getState, setState, showNotice } = options;
  return {
    ...createTranscriberListener(options),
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

function createTranscriberListener({
  appLifecycle,
  getState,
  setState,
  onSessionWord,
}: ListenerOptions): TranscriberListener {
  let isVisible = true;
  appLifecycle.addForegroundListener((isForeground) => {
    isVisible = isForeground;
    // They become final in the background, and would then show twice.
    setState({ provisionalWords: [] });
  });

  return {
    onUpdate({ words, calls }) {
      if (words.length > 0) {
        setState(extendTranscript(getState(), words, calls));
      }
      if (getState().sessionId !== null) {
        words.forEach(onSessionWord);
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
        // The tone stays on show between overs, as the speed does.
        signal: { ...signal, toneHz: signal.toneHz ?? state.signal.toneHz },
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

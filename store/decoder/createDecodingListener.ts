import type { Readings } from '@/core/transcript/pipeline/types';
import type { TranscriptWord } from '@/core/transcript/types';
import { fitToneRange } from '@/core/waterfall/toneRange';
import { addRow } from '@/core/waterfall/waterfall';
import type { DecodingListener } from '@/services/decoding/DecodingEvent';
import type { Notice } from '@/store/noticeStore';

import {
  ADAPTER_LOST_NOTICE,
  DECODER_ERROR_NOTICE,
  FAILURE_NOTICES,
  SAVING_NOTICES,
} from './decoderNotices';
import {
  EMPTY_WATERFALL,
  IDLE_ACTIVITY,
  type DecoderState,
} from './decoderState';
import type { TranscriptPresenter } from './TranscriptPresenter';

interface ListenerOptions {
  presenter: TranscriptPresenter;
  getState(): DecoderState;
  setState(changes: Partial<DecoderState>): void;
  showNotice(notice: Notice): void;
  onReceivedWord(word: TranscriptWord): void;
}

/** Returns a listener that turns the controller's events into state and notices. */
export function createDecodingListener({
  presenter,
  getState,
  setState,
  showNotice,
  onReceivedWord,
}: ListenerOptions): DecodingListener {
  let hasReportedError = false;

  function startTranscript(sessionId: string | null, startTimeMs: number) {
    hasReportedError = false;
    presenter.restart(startTimeMs);
    setState({
      ...EMPTY_WATERFALL,
      status: sessionId === null ? 'sample' : 'listening',
      sessionId,
      transcriptSessionId: sessionId,
      fault: null,
    });
  }

  function reportDecoderError() {
    // The new decoder gives every station a new ID.
    presenter.followStation(null);
    if (!hasReportedError) {
      hasReportedError = true;
      showNotice(DECODER_ERROR_NOTICE);
    }
  }

  function showOptionalNotice(notice: Notice | false | undefined) {
    if (notice) {
      showNotice(notice);
    }
  }

  return (event) => {
    switch (event.type) {
      case 'sessionRequest':
        return setState({ status: 'starting' });
      case 'sessionStart':
        return startTranscript(event.sessionId, event.startTimeMs);
      case 'sampleStart':
        return startTranscript(null, event.startTimeMs);
      case 'captureStart':
        setState({ status: 'listening', fault: null });
        return showOptionalNotice(event.isAdapterLost && ADAPTER_LOST_NOTICE);
      case 'captureFault':
        return setState({
          fault: event.fault,
          status: getState().sessionId ? 'paused' : getState().status,
          signals: [],
        });
      case 'savingState':
        setState({ savingState: event.savingState });
        return showOptionalNotice(SAVING_NOTICES[event.savingState]);
      case 'words':
        presenter.addWords(event.words, event.provisionalWords);
        return event.words
          .filter((word) => word.direction === 'rx')
          .forEach(onReceivedWord);
      case 'pause':
        return presenter.addPause(event.pause);
      case 'follow':
        setState({ signal: event.signal });
        return presenter.followStation(event.stationId);
      case 'readings':
        return setState(applyReadings(getState(), event.readings));
      case 'diagnosis':
        return presenter.setNoTextReason(event.diagnosis.currentReason);
      case 'decoderError':
        return reportDecoderError();
      case 'failure':
        return showNotice(FAILURE_NOTICES[event.failure]);
      case 'idle':
        return setState(IDLE_ACTIVITY);
    }
  };
}

function applyReadings(
  state: DecoderState,
  { signal, signals, spectrum }: Readings,
): Partial<DecoderState> {
  const tonesHz = state.markers.map(({ toneHz }) => toneHz);
  return {
    // The tone stays on show between overs, as the speed does.
    signal: { ...signal, toneHz: signal.toneHz ?? state.signal.toneHz },
    signals,
    waterfallTiles: addRow(state.waterfallTiles, spectrum),
    toneRange: fitToneRange(state.toneRange, tonesHz),
  };
}

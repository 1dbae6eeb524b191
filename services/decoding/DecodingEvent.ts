import type { PipelineEvent } from '@/core/transcript/pipeline/types';
import type { SavingState } from '@/services/recordings/SessionRecorder';

import type { CaptureFault } from './AudioCapture';

export type DecodingFailure = 'closeFailed' | 'sampleFailed';

export type DecodingEvent =
  | PipelineEvent
  | { type: 'sessionRequest' }
  /** Capture runs for the first time, at the wall-clock time `startTimeMs`. */
  | { type: 'sessionStart'; sessionId: string; startTimeMs: number }
  | { type: 'sampleStart'; startTimeMs: number }
  /** Capture has started, resumed or moved to another input. */
  | { type: 'captureStart'; isAdapterLost: boolean }
  | { type: 'captureFault'; fault: CaptureFault }
  | { type: 'savingState'; savingState: SavingState }
  | { type: 'failure'; failure: DecodingFailure }
  /** The input and the output are released, and any Session is closed. */
  | { type: 'idle' };

export type DecodingListener = (event: DecodingEvent) => void;

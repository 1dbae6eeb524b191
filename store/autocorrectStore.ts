import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AutocorrectState,
  SessionSummary,
} from '@/core/recordings/Session';
import {
  correctSession,
  UnusableAudioError,
  type CorrectionChoice,
} from '@/services/recordings/correctSession';
import { SerialQueue } from '@/services/system/SerialQueue';
import { CancellationError } from '@/services/system/TimeSlicer';

import type { Notice } from './noticeStore';
import { refreshSession } from './recordings/recordingQueries';
import { roundProgress } from './roundProgress';
import type { StoreContext } from './StoreContext';

export type JobState = AutocorrectState | 'queued';

interface AutocorrectJob {
  state: JobState;
  /** 0 to 1. */
  progress: number;
}

interface AutocorrectStoreState {
  /** The latest job of each session since launch; newer than any loaded row. */
  jobs: Partial<Record<string, AutocorrectJob>>;
  /**
   * By default corrects the transcript, in the alphabet of Settings. Jobs run one
   * at a time. Resolves when this one ends; never rejects.
   */
  startJob(
    session: SessionSummary,
    choice?: Partial<CorrectionChoice>,
  ): Promise<void>;
  /** Resolves once the job, if there is one, has released the recording. */
  cancelJob(sessionId: string): Promise<void>;
}

export type AutocorrectStore = StoreApi<AutocorrectStoreState>;

/** A row that says `running` without a job is one whose update the disk refused. */
export function selectJobState(
  { jobs }: AutocorrectStoreState,
  session: SessionSummary,
): JobState {
  const { autocorrectState } = session;
  return (
    jobs[session.id]?.state ??
    (autocorrectState === 'running' ? 'failed' : autocorrectState)
  );
}

interface ActiveJob {
  /** With the state to restore if the job is cancelled. */
  session: SessionSummary;
  choice: CorrectionChoice;
  controller: AbortController;
  /** Undefined while the job is queued. */
  completion?: Promise<void>;
}

export function createAutocorrectStore(
  context: StoreContext,
): AutocorrectStore {
  const { services, database, notices, settings } = context;
  const { showNotice } = notices.getState();
  const queue = new SerialQueue();
  const activeJobs = new Map<string, ActiveJob>();
  const store = createStore<AutocorrectStoreState>(() => ({
    jobs: {},
    startJob,
    cancelJob,
  }));

  function publishJob(sessionId: string, state: JobState, progress = 0): void {
    const { jobs } = store.getState();
    if (
      jobs[sessionId]?.state !== state ||
      jobs[sessionId].progress !== progress
    ) {
      store.setState({
        jobs: { ...jobs, [sessionId]: { state, progress } },
      });
    }
  }

  function endJob(sessionId: string, state: AutocorrectState): void {
    activeJobs.delete(sessionId);
    if (activeJobs.size === 0) {
      services.keepAwake.deactivate('autocorrect');
    }
    publishJob(sessionId, state);
  }

  async function runJob({
    session,
    choice,
    controller: { signal },
  }: ActiveJob): Promise<void> {
    const onProgress = (fraction: number) =>
      publishJob(session.id, 'running', roundProgress(fraction));
    try {
      onProgress(0);
      await correctSession(services, database, {
        ...choice,
        session,
        ownCall: settings.getState().values.ownCall,
        onProgress,
        signal,
      });
      await refreshSession(context, session.id);
      endJob(session.id, 'done');
      showNotice({ kind: 'success', title: 'Autocorrect finished' });
    } catch (error) {
      if (error instanceof CancellationError) {
        endJob(session.id, session.autocorrectState);
      } else {
        endJob(session.id, 'failed');
        showNotice(describeFailure(error));
      }
    }
  }

  async function startJob(
    session: SessionSummary,
    {
      stationId = null,
      alphabet = settings.getState().values.alphabet,
    }: Partial<CorrectionChoice> = {},
  ): Promise<void> {
    const state = selectJobState(store.getState(), session);
    if (state === 'queued' || state === 'running') {
      return;
    }
    const job: ActiveJob = {
      session: { ...session, autocorrectState: state },
      choice: { stationId, alphabet },
      controller: new AbortController(),
    };
    activeJobs.set(session.id, job);
    services.keepAwake.activate('autocorrect');
    publishJob(session.id, 'queued');
    await queue.enqueue(async () => {
      if (!job.controller.signal.aborted) {
        job.completion = runJob(job);
        await job.completion;
      }
    });
  }

  async function cancelJob(sessionId: string): Promise<void> {
    const job = activeJobs.get(sessionId);
    job?.controller.abort();
    if (job?.completion) {
      await job.completion;
    } else if (job) {
      endJob(sessionId, job.session.autocorrectState);
    }
  }

  return store;
}

function describeFailure(error: unknown): Notice {
  return {
    kind: 'error',
    title: 'Autocorrect failed',
    message:
      error instanceof UnusableAudioError
        ? 'The recording is missing or damaged. The transcript is unchanged.'
        : 'The transcript is unchanged. You can retry from the session.',
  };
}

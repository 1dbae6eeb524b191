import { Banner } from '@/components/Banner';
import { formatElapsedTime } from '@/core/recordings/formatSession';
import type { SessionSummary } from '@/core/recordings/Session';
import type { AudioStatus } from '@/services/recordings/inspectRecording';
import type { Notice } from '@/store/noticeStore';

/** A kill of the app loses up to a second of audio, which is not a pause. */
const MIN_REPORTED_GAP_MS = 2000;

const UNAVAILABLE_NOTICES: Record<Exclude<AudioStatus, 'available'>, Notice> = {
  notSaved: {
    kind: 'info',
    title: 'No audio was saved',
    message:
      'Auto-save was off or storage was low. Playback and Autocorrect need the audio.',
  },
  missing: {
    kind: 'error',
    title: 'The audio file is missing',
    message: 'It cannot be played or autocorrected. The transcript is intact.',
  },
  damaged: {
    kind: 'error',
    title: 'The audio file is damaged',
    message: 'It cannot be played or autocorrected. The transcript is intact.',
  },
};

interface AudioStatusBannerProps {
  session: SessionSummary;
  audioStatus: AudioStatus;
}

/** Explains why some or all of a session has no audio. */
export function AudioStatusBanner({
  session,
  audioStatus,
}: AudioStatusBannerProps) {
  if (audioStatus !== 'available') {
    return <Banner {...UNAVAILABLE_NOTICES[audioStatus]} />;
  }
  const gapMs = session.durationMs - session.audioDurationMs;
  return gapMs < MIN_REPORTED_GAP_MS ? null : (
    <Banner
      kind="info"
      title={`Saving was paused for ${formatElapsedTime(gapMs)}`}
      message="Playback and Autocorrect skip that part."
    />
  );
}

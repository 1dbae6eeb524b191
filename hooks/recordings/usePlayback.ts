import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { SessionSummary } from '@/core/recordings/Session';
import { useStores } from '@/hooks/useStores';
import {
  getRecordingUri,
  getSessionFileName,
} from '@/services/recordings/recordingFile';
import { createPlaybackStore, type PlaybackStore } from '@/store/playbackStore';

/** Returns the playback of the session's audio, which ends when the user leaves. */
export function usePlayback(session: SessionSummary): PlaybackStore {
  const stores = useStores();
  const [playback] = useState(() =>
    createPlaybackStore(
      stores,
      getRecordingUri(stores.services.fileStore, getSessionFileName(session)),
      session.audioDurationMs,
    ),
  );
  useFocusEffect(useCallback(() => playback.getState().release, [playback]));
  return playback;
}

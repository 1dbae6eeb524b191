import { AudioManager } from 'react-native-audio-api';

import type { InputSource } from '@/core/settings/settings';
import type { AudioInput, CaptureListener } from '@/services/audio/AudioInput';
import { SerialQueue } from '@/services/system/SerialQueue';

import type { AudioFocus } from './AudioFocus';
import { showCaptureNotification } from './captureNotification';
import type { DeviceMonitor } from './DeviceMonitor';
import { startRecorder } from './startRecorder';

/** Exists from `start` to `stop`, and holds the audio focus once. */
interface Capture {
  listener: CaptureListener;
  stopRecorder?: () => Promise<void>;
  hideNotification?: () => Promise<void>;
}

export class DeviceAudioInput implements AudioInput {
  private readonly queue = new SerialQueue();
  private capture: Capture | null = null;

  constructor(
    private readonly focus: AudioFocus,
    private readonly deviceMonitor: DeviceMonitor,
  ) {}

  async hasPermission(): Promise<boolean> {
    return (await AudioManager.checkRecordingPermissions()) === 'Granted';
  }

  async requestPermission(): Promise<boolean> {
    // On Android even a needless request briefly backgrounds the app.
    if (await this.hasPermission()) {
      return true;
    }
    if ((await AudioManager.requestRecordingPermissions()) !== 'Granted') {
      return false;
    }
    // A refusal hides the notification, but its service still runs.
    await AudioManager.requestNotificationPermissions();
    return true;
  }

  start(source: InputSource, listener: CaptureListener): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.capture) {
        throw new Error('Capture is already started');
      }
      await this.focus.acquire('capture');
      const capture: Capture = { listener };
      this.capture = capture;
      try {
        await this.openRecorder(capture, source);
        capture.hideNotification = await showCaptureNotification(() =>
          listener.onStopRequested(),
        );
      } catch (error) {
        await this.releaseCapture();
        throw error;
      }
    });
  }

  restart(source: InputSource): Promise<void> {
    return this.queue.enqueue(async () => {
      const { capture } = this;
      if (!capture) {
        throw new Error('Capture is not started');
      }
      await capture.stopRecorder?.();
      await this.focus.reclaim();
      await this.openRecorder(capture, source);
    });
  }

  stop(): Promise<void> {
    return this.queue.enqueue(() => this.releaseCapture());
  }

  private async openRecorder(
    capture: Capture,
    source: InputSource,
  ): Promise<void> {
    capture.stopRecorder = await startRecorder(source, {
      onSamples: (samples, sampleRateHz) => {
        this.deviceMonitor.pollIfDue();
        capture.listener.onSamples(samples, sampleRateHz);
      },
      onError: (error) => capture.listener.onError(error),
    });
  }

  private async releaseCapture(): Promise<void> {
    const { capture } = this;
    if (!capture) {
      return;
    }
    this.capture = null;
    await capture.stopRecorder?.();
    await this.focus.release('capture');
    await capture.hideNotification?.();
  }
}

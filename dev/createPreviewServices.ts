import { createAutocorrectEngine } from '@/services/autocorrect/createAutocorrectEngine';
import { portableServices } from '@/services/device/portableServices';
import type { Services } from '@/services/Services';

import { browserSidetone } from './audio/browserSidetone';
import { createBrowserDecoder } from './audio/createBrowserDecoder';
import { createBrowserPlayback } from './audio/createBrowserPlayback';
import { createSimulatedInput } from './audio/createSimulatedInput';
import { createSimulatedSession } from './audio/createSimulatedSession';
import { WebAudioStream } from './audio/WebAudioStream';
import { createSimulatedScreenReader } from './createSimulatedScreenReader';
import { BrowserFileStore } from './files/BrowserFileStore';
import { createBrowserPicker } from './files/createBrowserPicker';
import { createDownloadSharing } from './files/createDownloadSharing';
import { createDroppedFiles } from './files/createDroppedFiles';
import type { HardwareStore } from './hardwareStore';
import { loadBrowserModel } from './loadBrowserModel';

export async function createPreviewServices(
  hardware: HardwareStore,
): Promise<Services> {
  const fileStore = await BrowserFileStore.load(hardware);

  return {
    ...portableServices,
    audioInput: createSimulatedInput(hardware),
    audioOutput: {
      openStream: async (onChunkEnded) =>
        new WebAudioStream(onChunkEnded, () =>
          hardware.setState(({ transmissionCount }) => ({
            transmissionCount: transmissionCount + 1,
          })),
        ),
    },
    audioPlayback: createBrowserPlayback(fileStore),
    audioSession: createSimulatedSession(hardware),
    autocorrectEngine: createAutocorrectEngine({
      files: fileStore,
      clock: portableServices.clock,
      loadModel: loadBrowserModel,
    }),
    compressedAudioDecoder: createBrowserDecoder(),
    filePicker: createBrowserPicker(),
    fileStore,
    screenReader: createSimulatedScreenReader(hardware),
    incomingFiles: createDroppedFiles(),
    sharing: createDownloadSharing(fileStore),
    sidetone: browserSidetone,
    systemSettings: {
      // Stands for a user who allows the microphone there and comes back.
      open: async () => hardware.setState({ isPermissionRefused: false }),
    },
  };
}

import { Linking } from 'react-native';

import modelAssetId from '@/assets/models/autocorrect.tflite';
import { createAutocorrectEngine } from '@/services/autocorrect/createAutocorrectEngine';
import type { Services } from '@/services/Services';

import { compressedAudioDecoder } from './audio/compressedAudioDecoder';
import { createAudioServices } from './audio/createAudioServices';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { incomingFiles } from './incomingFiles';
import { loadTfliteModel } from './loadTfliteModel';
import { portableServices } from './portableServices';
import { screenReader } from './screenReader';
import { sharing } from './sharing';

export function createDeviceServices(): Services {
  return {
    ...portableServices,
    ...createAudioServices(portableServices.appLifecycle),
    autocorrectEngine: createAutocorrectEngine({
      files: fileStore,
      clock: portableServices.clock,
      loadModel: () => loadTfliteModel(modelAssetId),
    }),
    compressedAudioDecoder,
    filePicker,
    fileStore,
    screenReader,
    incomingFiles,
    sharing,
    systemSettings: { open: () => Linking.openSettings() },
  };
}

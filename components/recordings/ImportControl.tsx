import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import {
  MAX_COMPRESSED_IMPORT_MINUTES,
  MAX_WAV_IMPORT_MINUTES,
} from '@/constants/limits';
import { useStores } from '@/hooks/useStores';

import { FooterNote } from './FooterNote';
import { TaskProgress } from './TaskProgress';

const LIMITS_TEXT = `WAV up to ${MAX_WAV_IMPORT_MINUTES / 60} h · MP3 etc. up to ${MAX_COMPRESSED_IMPORT_MINUTES} min`;

export function ImportControl() {
  const navigation = useNavigation();
  const { activeImport, importFile, cancelImport } = useStore(
    useStores().recordings,
  );

  async function importAndOpen() {
    const sessionId = await importFile();
    if (sessionId !== null && navigation.isFocused()) {
      navigation.navigate('SessionDetail', { sessionId });
    }
  }

  if (activeImport !== null) {
    return (
      <TaskProgress
        title={`Decoding ${activeImport.fileName}`}
        progress={activeImport.progress}
        onCancel={cancelImport}
      />
    );
  }
  return (
    <>
      <FooterNote text={LIMITS_TEXT} />
      <Button
        label="Import audio"
        icon="download-outline"
        variant="outline"
        onPress={importAndOpen}
      />
    </>
  );
}

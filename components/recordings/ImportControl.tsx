import { useStore } from 'zustand';

import {
  MAX_COMPRESSED_IMPORT_MINUTES,
  MAX_WAV_IMPORT_MINUTES,
} from '@/constants/limits';
import { useStores } from '@/hooks/useStores';

import { FooterNote } from './FooterNote';
import { ImportProgressCard } from './ImportProgressCard';
import { OpenFileButton } from './OpenFileButton';

const LIMITS_TEXT = `Up to ${MAX_COMPRESSED_IMPORT_MINUTES / 60} hours, or ${MAX_WAV_IMPORT_MINUTES / 60} hours as WAV`;

export function ImportControl() {
  const isImporting = useStore(
    useStores().recordings,
    (state) => state.activeImport !== null,
  );
  return isImporting ? (
    <ImportProgressCard />
  ) : (
    <>
      <FooterNote text={LIMITS_TEXT} />
      <OpenFileButton size="medium" />
    </>
  );
}

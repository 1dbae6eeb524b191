import type { Services } from '@/services/Services';

export type RecordingServices = Pick<
  Services,
  'clock' | 'createUuid' | 'fileStore'
>;

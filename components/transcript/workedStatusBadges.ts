import type { WorkedStatus } from '@/core/logbook/Contact';
import type { ColorName } from '@/theme/tokens';

export const WORKED_STATUS_BADGES: Record<
  WorkedStatus,
  { label: string; color: ColorName }
> = {
  newCountry: { label: 'New country', color: 'success' },
  newBand: { label: 'New band', color: 'success' },
  newCall: { label: 'New call', color: 'accent' },
  worked: { label: 'Worked before', color: 'textSecondary' },
  duplicate: { label: 'Duplicate', color: 'warning' },
};

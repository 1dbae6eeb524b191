import type { CardField } from '@/core/operating/contactCard';

/** `caption` fits over a value of three characters. */
export const CARD_LABELS: Record<CardField, { caption: string; name: string }> =
  {
    callsign: { caption: 'Call', name: 'Their call sign' },
    rstSent: { caption: 'Sent', name: 'Sent report' },
    rstRcvd: { caption: 'Rcvd', name: 'Received report' },
    name: { caption: 'Name', name: 'Name' },
    qth: { caption: 'QTH', name: 'QTH' },
    state: { caption: 'State', name: 'State' },
    reference: { caption: 'Ref', name: 'Park or summit' },
    serialRcvd: { caption: 'Nr', name: 'Serial number' },
  };

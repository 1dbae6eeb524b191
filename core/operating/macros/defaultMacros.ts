import type { Settings } from '@/core/settings/settings';

export type MacroSetName = Settings['macroSet'];

/** A station answers our CQ while we are `running`; we answer its CQ otherwise. */
export type Role = 'running' | 'answering';

export interface Macro {
  /** Unique among all sets, and the key of the user's edit. */
  id: string;
  label: string;
  /** Its key is hidden while this is empty. */
  template: string;
  /** When its key is shown. `idle` is between two contacts. */
  stages: readonly (Role | 'idle')[];
  /** Its step in a contact. A `cq` can repeat. */
  step?: 'cq' | 'call' | 'exchange' | 'repeatRequest' | 'signOff';
  /** Whether sending it also logs the contact. */
  isLogging?: boolean;
}

type MacroDefinition = Omit<Macro, 'template'>;

const IDLE = ['idle'] as const;
const ANY_ROLE = ['running', 'answering'] as const;
const ANY_STAGE = ['idle', ...ANY_ROLE] as const;

const CQ: MacroDefinition = { id: 'cq', label: 'CQ', stages: IDLE, step: 'cq' };
const CALL: MacroDefinition = {
  id: 'call',
  label: 'Call',
  stages: ['answering'],
  step: 'call',
};
const EXCHANGE: MacroDefinition = {
  id: 'exchange',
  label: 'Report',
  stages: ['running'],
  step: 'exchange',
};
const REPLY: MacroDefinition = {
  ...EXCHANGE,
  id: 'reply',
  stages: ['answering'],
};
const SIGN_OFF: MacroDefinition = {
  id: 'signOff',
  label: '73',
  stages: ANY_ROLE,
  step: 'signOff',
  isLogging: true,
};
const THANKS: MacroDefinition = {
  ...SIGN_OFF,
  id: 'thanks',
  label: 'TU',
  stages: ['running'],
};

const QRL: Macro = { id: 'qrl', label: 'QRL?', stages: IDLE, template: 'QRL?' };
const QRZ: Macro = {
  id: 'qrz',
  label: 'QRZ?',
  stages: IDLE,
  template: 'QRZ? DE {MYCALL} K',
};
const AGAIN: Macro = {
  id: 'again',
  label: 'AGN?',
  stages: ANY_STAGE,
  step: 'repeatRequest',
  template: 'AGN?',
};
const SPARE: Macro = {
  id: 'spare',
  label: 'Spare',
  stages: ANY_STAGE,
  template: '',
};

function createSet(setName: MacroSetName, macros: Macro[]): Macro[] {
  return macros.map((macro) => ({ ...macro, id: `${setName}.${macro.id}` }));
}

export const DEFAULT_MACROS: Record<MacroSetName, readonly Macro[]> = {
  conversation: createSet('conversation', [
    { ...CQ, template: 'CQ CQ CQ DE {MYCALL} {MYCALL} K' },
    QRL,
    QRZ,
    { ...CALL, template: '{CALL} DE {MYCALL} {MYCALL} K' },
    {
      ...EXCHANGE,
      template:
        '{CALL} DE {MYCALL} TNX FER CALL UR RST {RST} {RST} [NAME {MYNAME} {MYNAME}] [QTH {MYQTH}] HW? <KN>',
    },
    {
      ...REPLY,
      template:
        '{CALL} DE {MYCALL} R TNX [{NAME}] UR RST {RST} {RST} [NAME {MYNAME} {MYNAME}] [QTH {MYQTH}] <KN>',
    },
    { ...SIGN_OFF, template: '{CALL} DE {MYCALL} TNX QSO [{NAME}] 73 <SK>' },
    {
      id: 'handOver',
      label: 'BTU',
      stages: ANY_ROLE,
      template: 'BTU [{NAME}] {CALL} DE {MYCALL} <KN>',
    },
    { ...AGAIN, template: '[{CALL} DE {MYCALL}] AGN? K' },
    {
      id: 'slower',
      label: 'QRS',
      stages: ANY_ROLE,
      template: '{CALL} DE {MYCALL} PSE QRS <KN>',
    },
    SPARE,
  ]),
  activation: createSet('activation', [
    { ...CQ, template: 'CQ CQ {PROGRAM} DE {MYCALL} {MYCALL} K' },
    QRL,
    QRZ,
    { ...CALL, template: '{MYCALL}' },
    { ...EXCHANGE, template: '{CALL} TU UR {RSTCUT} {RSTCUT} [{MYSTATE}] BK' },
    {
      ...REPLY,
      template: 'BK TU UR {RSTCUT} {RSTCUT} [{MYSTATE}] [{MYREF} {MYREF}] BK',
    },
    { ...THANKS, template: 'TU 73 DE {MYCALL} EE' },
    { ...SIGN_OFF, stages: ['answering'], template: 'TU 73 EE' },
    AGAIN,
    {
      id: 'reference',
      label: 'Ref',
      stages: ANY_STAGE,
      template: 'REF {MYREF} {MYREF} BK',
    },
    SPARE,
  ]),
  contest: createSet('contest', [
    { ...CQ, template: 'CQ TEST {MYCALL} {MYCALL}' },
    QRL,
    { ...CALL, template: '{MYCALL}' },
    { ...EXCHANGE, template: '{CALL} {RSTCUT} {NR}' },
    { ...REPLY, template: 'TU {RSTCUT} {NR}', isLogging: true },
    { ...THANKS, template: 'TU {MYCALL}' },
    AGAIN,
    { id: 'askNumber', label: 'NR?', stages: ANY_ROLE, template: 'NR?' },
    { id: 'number', label: 'NR', stages: ANY_ROLE, template: 'NR {NR} {NR}' },
    SPARE,
  ]),
};

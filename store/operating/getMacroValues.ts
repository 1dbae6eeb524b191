import { getProgramme } from '@/core/logbook/references';
import type { CardValues } from '@/core/operating/contactCard';
import { readExchange } from '@/core/operating/exchange/readExchange';
import { getHomeStates } from '@/core/operating/exchange/states';
import type { MacroValues } from '@/core/operating/macros/expandMacro';

import { getOwnCall, type OperatingContext } from './operatingState';

const SERIAL_DIGIT_COUNT = 3;

export function getMacroValues(
  context: OperatingContext,
  card: CardValues,
  report: string,
): MacroValues {
  const { ownName, ownQth, nextSerial } = context.settings.getState().values;
  const ownCall = getOwnCall(context);
  const [reference = ''] =
    context.logbook.getState().activation?.references ?? [];
  const { state } = readExchange([{ text: `QTH ${ownQth}` }], {
    homeStates: getHomeStates(ownCall),
  });
  return {
    CALL: card.callsign ?? '',
    MYCALL: ownCall,
    RST: report,
    RSTCUT: report.replace(/9/g, 'N'),
    NAME: card.name ?? '',
    MYNAME: ownName,
    MYQTH: ownQth,
    MYSTATE: state ?? '',
    MYREF: reference,
    PROGRAM: getProgramme(reference),
    NR: String(nextSerial).padStart(SERIAL_DIGIT_COUNT, '0'),
  };
}

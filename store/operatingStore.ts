import { createStore } from 'zustand/vanilla';

import { DEFAULT_RST } from '@/core/logbook/parseRst';

import { createComposerStore } from './composerStore';
import { createMacroStore } from './macroStore';
import { createContactActions } from './operating/contactActions';
import { ContactReader } from './operating/ContactReader';
import { createLogActions } from './operating/logActions';
import type {
  OperatingContext,
  OperatingState,
  OperatingStore,
} from './operating/operatingState';
import { createSendActions } from './operating/sendActions';

export interface OperatingStores extends Pick<
  OperatingContext,
  'composer' | 'macros'
> {
  operating: OperatingStore;
}

type BaseStores = Omit<OperatingContext, keyof OperatingStores>;

/** While it runs, an activation sets the own call and replaces the conversation macros. */
function followActivation({ decoder, logbook, settings }: BaseStores): void {
  logbook.subscribe(({ activation }, previous) => {
    decoder.getState().setActivationCall(activation?.ownCall ?? null);
    const { values, updateSettings } = settings.getState();
    if (
      activation?.id !== previous.activation?.id &&
      values.macroSet !== 'contest'
    ) {
      updateSettings({ macroSet: activation ? 'activation' : 'conversation' });
    }
  });
}

/** Creates the stores of the operating view. */
export async function createOperatingStores(
  stores: BaseStores,
): Promise<OperatingStores> {
  // Before any await, since the logbook is already loading its activation.
  followActivation(stores);
  const composer = createComposerStore(stores.sender);
  const macros = await createMacroStore(stores);
  const context = { ...stores, composer, macros };
  const reader = new ContactReader(context);

  const operating = createStore<OperatingState>((_set, _get, store) => ({
    isOpen: false,
    contact: null,
    callers: [],
    report: DEFAULT_RST,
    answeredOver: null,
    lastLogged: null,
    loggedCallsigns: [],
    ...createContactActions({ ...context, reader, store }),
    ...createLogActions({ ...context, reader, store }),
    ...createSendActions({ ...context, reader, store }),
  }));
  return { composer, macros, operating };
}

import { getHeardValues, type CardValues } from '@/core/operating/contactCard';
import {
  expandMacro,
  findMissingVariable,
  MACRO_VARIABLES,
  type MacroVariable,
} from '@/core/operating/macros/expandMacro';
import { getRetuneHz, getSendSignal } from '@/core/operating/stationSignal';
import { getMacros } from '@/store/macroStore';

import { getMacroValues } from './getMacroValues';
import type {
  ActionContext,
  MacroText,
  OperatingState,
  SendActions,
} from './operatingState';

const REMEDIES: Partial<Record<MacroVariable, string>> = {
  CALL: 'Choose a station first.',
  NAME: 'Enter it on the contact card.',
  MYCALL: 'Enter it in Settings.',
  MYREF: 'Start an activation in the Logbook.',
};

/** Returns how far the answered station's tone must move before we can send. */
export function selectRetuneHz({ answeredOver }: OperatingState): number {
  return answeredOver?.toneHz ? getRetuneHz(answeredOver.toneHz) : 0;
}

function getCardValues({ contact }: OperatingState): CardValues {
  return contact ? { ...getHeardValues(contact.draft), ...contact.edits } : {};
}

export function createSendActions(context: ActionContext): SendActions {
  const { composer, macros, notices, sender, settings } = context;
  const { getState: get, setState: set } = context.store;
  const getSettings = () => settings.getState().values;
  const getSignal = () => getSendSignal(get().answeredOver, getSettings());

  /** Returns null, and tells the user why, if a value is missing. */
  function getMacroText(macro: MacroText, card = getCardValues(get())) {
    const values = getMacroValues(context, card, get().report);
    const missing = findMissingVariable(macro.template, values);
    const text = expandMacro(macro.template, values);
    if (missing === null && text !== '') {
      return text;
    }
    notices.getState().showNotice({
      kind: 'warning',
      title: `${macro.label} needs ${missing ? MACRO_VARIABLES[missing] : 'some text'}`,
      message: (missing && REMEDIES[missing]) ?? 'Enter it under Edit macros.',
    });
    return null;
  }

  return {
    async answerCaller(callsign) {
      const macro = getMacros(
        getSettings().macroSet,
        macros.getState().edits,
      ).find(
        ({ step, stages }) => step === 'exchange' && stages.includes('running'),
      );
      const text = macro && getMacroText(macro, { callsign });
      if (text && selectRetuneHz(get()) === 0) {
        // Drawing the card before the audio is queued would delay it.
        await sender
          .getState()
          .send(
            { kind: 'macro', text, signal: getSignal() },
            { onStart: () => get().openContact(callsign, 'running') },
          );
      }
    },

    async sendMacro(macro) {
      const { contact } = get();
      const isCq = macro.step === 'cq';
      if (macro.stages.every((stage) => stage === 'idle')) {
        set({ answeredOver: null });
      }
      const text = getMacroText(macro);
      if (text === null || selectRetuneHz(get()) !== 0) {
        return;
      }
      const onStart = () => {
        if (macro.isLogging) {
          get().logContact();
        } else if (contact !== null) {
          get().openContact(contact.copiedCallsign);
        }
      };
      if (sender.getState().transmission?.kind !== 'typing') {
        await sender
          .getState()
          .send(
            isCq
              ? { kind: 'cq', text }
              : { kind: 'macro', text, signal: getSignal() },
            { onStart },
          );
      } else if (composer.getState().appendPhrase(text)) {
        onStart();
      }
    },

    insertMacro(macro) {
      const text = getMacroText(macro);
      if (text !== null) {
        composer.getState().appendPhrase(text);
      }
    },

    async sendTypedText() {
      if (selectRetuneHz(get()) === 0) {
        await composer.getState().sendDraft(getSignal());
      }
    },
  };
}

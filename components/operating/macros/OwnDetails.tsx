import { useState } from 'react';

import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { CARD_FIELD_RULES, parseCardValue } from '@/core/operating/contactCard';
import { findValueError } from '@/core/operating/macros/expandMacro';
import { useSetting } from '@/hooks/useSetting';

const MAX_DETAIL_LENGTH = 40;

/** The values of the macros' variables. Each is saved as it is typed. */
export function OwnDetails() {
  const [ownName, setOwnName] = useSetting('ownName');
  const [ownQth, setOwnQth] = useSetting('ownQth');
  const [nextSerial, setNextSerial] = useSetting('nextSerial');
  const [serialText, setSerialText] = useState(String(nextSerial));
  const parseNumber = (text: string) =>
    Number(parseCardValue('serialRcvd', text));

  function handleSerialText(text: string) {
    setSerialText(text);
    setNextSerial(parseNumber(text) || nextSerial);
  }

  return (
    <Section title="Your details">
      <TextField
        label="Your name"
        isCode
        maxLength={MAX_DETAIL_LENGTH}
        value={ownName}
        error={findValueError(ownName) ?? undefined}
        onChangeText={setOwnName}
      />
      <TextField
        label="Your QTH"
        hint="Town and state: CHICAGO IL"
        isCode
        maxLength={MAX_DETAIL_LENGTH}
        value={ownQth}
        error={findValueError(ownQth) ?? undefined}
        onChangeText={setOwnQth}
      />
      <TextField
        label="Next serial number"
        isCode
        keyboardType="number-pad"
        value={serialText}
        error={
          parseNumber(serialText)
            ? undefined
            : CARD_FIELD_RULES.serialRcvd.error
        }
        onChangeText={handleSerialText}
      />
    </Section>
  );
}

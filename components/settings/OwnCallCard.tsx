import { useState } from 'react';

import { Card } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { lookupCountry } from '@/core/callsign/lookupCountry';
import { parseCallsign } from '@/core/callsign/parseCallsign';
import { useSetting } from '@/hooks/useSetting';

/** Returns the own call that `text` sets: '' for none, null if it is invalid. */
function parseOwnCall(text: string): string | null {
  return text.trim() === '' ? '' : parseCallsign(text);
}

/**
 * Saves the call sign as it is typed. While it is invalid, the call sign from
 * before the edit is in force.
 */
export function OwnCallCard() {
  const [ownCall, setOwnCall] = useSetting('ownCall');
  const [text, setText] = useState(ownCall);
  const [callBeforeEdit, setCallBeforeEdit] = useState(ownCall);
  const [isEditing, setIsEditing] = useState(false);
  const isInvalid = parseOwnCall(text) === null;

  function handleChangeText(newText: string) {
    setText(newText);
    // Keeping the last valid prefix would put a wrong call on the air.
    setOwnCall(parseOwnCall(newText) ?? callBeforeEdit);
  }

  function handleBlur() {
    setIsEditing(false);
    setCallBeforeEdit(ownCall);
    setText(parseOwnCall(text) ?? text);
  }

  return (
    <Card glow="accent">
      <TextField
        label="Your call sign"
        placeholder="Not set"
        isCode
        returnKeyType="done"
        value={text}
        onChangeText={handleChangeText}
        onFocus={() => setIsEditing(true)}
        onBlur={handleBlur}
        hint={
          lookupCountry(ownCall)?.countryName ??
          'Goes into your messages and your exported log.'
        }
        error={
          isInvalid && !isEditing
            ? `Not saved${ownCall && `, so it stays ${ownCall}`}. Use 3 to 15 letters and digits, such as K1ABC.`
            : undefined
        }
      />
    </Card>
  );
}

import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { TextFieldProps } from '@/components/TextField';
import type { ContactDetails } from '@/core/logbook/Contact';

import { FieldPair } from './FieldPair';
import { FormTextField } from './FormTextField';

const SERIAL_PROPS = { isCode: true, keyboardType: 'number-pad' } as const;
const REFERENCE_PROPS = { isCode: true, placeholder: 'POTA, SOTA or WWFF' };

/** Rows of one or two fields. */
const ROWS = [
  [{ name: 'qth', label: 'QTH', autoCapitalize: 'words', autoCorrect: false }],
  [
    { name: 'state', label: 'State', isCode: true },
    { name: 'gridSquare', label: 'Grid square', isCode: true },
  ],
  [{ name: 'references', label: 'Their park or summit', ...REFERENCE_PROPS }],
  [
    { name: 'serialSent', label: 'Serial sent', ...SERIAL_PROPS },
    { name: 'serialRcvd', label: 'Serial rcvd', ...SERIAL_PROPS },
  ],
  [{ name: 'ownReferences', label: 'My park or summit', ...REFERENCE_PROPS }],
  [{ name: 'ownCall', label: 'My call sign', isCode: true }],
] as const satisfies (TextFieldProps & { name: keyof ContactDetails })[][];

/** The fields that most contacts lack. Each stays folded away unless it has a value. */
export function OptionalFields({ initial }: { initial: ContactDetails }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // Nearly every contact has an own call, so it does not unfold its row.
  const rows = ROWS.filter(
    (fields) =>
      isExpanded ||
      fields.some(({ name }) => name !== 'ownCall' && initial[name].length > 0),
  );

  return (
    <>
      {rows.length > 0 && (
        <Card>
          {rows.map(([first, second]) =>
            second ? (
              <FieldPair key={first.name}>
                <FormTextField {...first} />
                <FormTextField {...second} />
              </FieldPair>
            ) : (
              <FormTextField key={first.name} {...first} />
            ),
          )}
        </Card>
      )}
      {!isExpanded && (
        <Button
          label="More fields"
          icon="chevron-down"
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

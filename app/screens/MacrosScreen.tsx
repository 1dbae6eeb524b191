import { Fragment, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { MacroForm } from '@/components/operating/macros/MacroForm';
import { MacroRow } from '@/components/operating/macros/MacroRow';
import { OwnDetails } from '@/components/operating/macros/OwnDetails';
import { MacroSetControl } from '@/components/operating/MacroSetControl';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DEFAULT_MACROS } from '@/core/operating/macros/defaultMacros';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { getMacros } from '@/store/macroStore';

export function MacrosScreen() {
  const { macros } = useStores();
  const [setName] = useSetting('macroSet');
  const edits = useStore(macros, (state) => state.edits);
  const [editedId, setEditedId] = useState<string | null>(null);
  const defaults = DEFAULT_MACROS[setName];
  const isEditing = editedId !== null;
  const hasEdits = edits.some((edit) =>
    defaults.some(({ id }) => id === edit.id),
  );

  return (
    <Screen title="Macros" isScrollable>
      <MacroSetControl isDisabled={isEditing} />
      <OwnDetails />
      <Section title="Keys">
        {getMacros(setName, edits).map((macro, index) => (
          <Fragment key={macro.id}>
            {index > 0 && <Divider />}
            {macro.id === editedId ? (
              <MacroForm
                macro={macro}
                defaultMacro={defaults[index]}
                onClose={() => setEditedId(null)}
              />
            ) : (
              <MacroRow
                macro={macro}
                isDisabled={isEditing}
                onPress={() => setEditedId(macro.id)}
              />
            )}
          </Fragment>
        ))}
      </Section>
      <Button
        label="Reset this set"
        variant="outline"
        color="error"
        isDisabled={isEditing || !hasEdits}
        onPress={() => macros.getState().resetSet(setName)}
      />
    </Screen>
  );
}

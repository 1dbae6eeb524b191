import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/app/routes';
import { EmptyState } from '@/components/EmptyState';
import { ContactForm } from '@/components/logbook/editor/ContactForm';
import { QueryBoundary } from '@/components/logbook/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useContactDraft } from '@/hooks/logbook/useContactDraft';

export function ContactEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ContactEditor'>) {
  const title = 'contactId' in route.params ? 'Edit contact' : 'New contact';
  const draft = useContactDraft(route.params);

  if (draft.data) {
    return (
      <ContactForm
        key={draft.data.identity.id}
        title={title}
        draft={draft.data}
      />
    );
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={draft}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title="This contact was deleted"
            message="Go back to see the rest of your logbook."
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

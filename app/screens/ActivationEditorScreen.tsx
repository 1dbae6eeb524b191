import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/app/routes';
import { ActivationForm } from '@/components/logbook/activation/ActivationForm';
import { EndedEmptyState } from '@/components/logbook/activation/EndedEmptyState';
import { QueryBoundary } from '@/components/logbook/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useActivationDraft } from '@/hooks/logbook/useActivationDraft';

export function ActivationEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ActivationEditor'>) {
  const title = route.params ? 'Edit activation' : 'New activation';
  const draft = useActivationDraft(route.params?.activationId);

  if (draft.data) {
    return (
      <ActivationForm key={draft.data.id} title={title} draft={draft.data} />
    );
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={draft}>{() => <EndedEmptyState />}</QueryBoundary>
    </Screen>
  );
}

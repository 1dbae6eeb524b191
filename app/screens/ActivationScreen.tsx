import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/app/routes';
import { EmptyState } from '@/components/EmptyState';
import { HeaderButton } from '@/components/HeaderButton';
import { ActivationFooter } from '@/components/logbook/activation/ActivationFooter';
import { ActivationSummaryCard } from '@/components/logbook/activation/ActivationSummaryCard';
import { EndedEmptyState } from '@/components/logbook/activation/EndedEmptyState';
import { ContactList } from '@/components/logbook/ContactList';
import { QueryBoundary } from '@/components/logbook/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useLogbookQuery } from '@/hooks/logbook/useLogbookQuery';
import { getActivation } from '@/services/logbook/activationRepository';

export function ActivationScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'Activation'>) {
  const { activationId } = params;
  const query = useLogbookQuery('activation', getActivation, activationId);

  return (
    <Screen
      title="Activation"
      actions={
        query.data && (
          <HeaderButton
            icon="create-outline"
            label="Edit"
            accessibilityLabel="Edit activation"
            onPress={() => navigation.navigate('ActivationEditor', params)}
          />
        )
      }
      footer={query.data && <ActivationFooter activation={query.data} />}
    >
      <QueryBoundary query={query}>
        {(activation) =>
          activation ? (
            <ContactList
              filter={{ grouping: 'date', activationId }}
              header={<ActivationSummaryCard activation={activation} />}
              emptyState={
                <EmptyState
                  icon="radio-outline"
                  title="No contacts yet"
                  message="Call CQ on Decode, or tap Log contact."
                />
              }
            />
          ) : (
            <EndedEmptyState />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';

import { HeaderButton } from '@/components/HeaderButton';
import { findNextGoal, type Activation } from '@/core/logbook/activation';
import { useRunningActivation } from '@/hooks/logbook/useRunningActivation';
import { useUtcDate } from '@/hooks/logbook/useUtcDate';

/** The running activation's count, for a header. Nothing without one. */
export function ActivationCount() {
  const activation = useRunningActivation();
  return activation && <CountButton activation={activation} />;
}

function CountButton({ activation }: { activation: Activation }) {
  const navigation = useNavigation();
  const { programme, count, minimumCount } = findNextGoal(
    activation,
    useUtcDate(),
  );
  const isReached = count >= minimumCount;
  return (
    <HeaderButton
      icon={isReached ? 'checkmark-circle-outline' : 'flag-outline'}
      label={`${count}/${minimumCount}`}
      accessibilityLabel={`Activation: ${count} of ${minimumCount} contacts for ${programme}`}
      color={isReached ? 'success' : 'gold'}
      onPress={() =>
        navigation.navigate('Activation', { activationId: activation.id })
      }
    />
  );
}

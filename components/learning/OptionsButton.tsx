import { useNavigation } from '@react-navigation/native';

import { HeaderButton } from '@/components/HeaderButton';

export function OptionsButton() {
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="options-outline"
      label="Options"
      onPress={() => navigation.navigate('LearningSettings')}
    />
  );
}

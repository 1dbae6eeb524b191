import { useNavigation } from '@react-navigation/native';

import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';

import { InsertButtons, type InsertButtonsProps } from './InsertButtons';

type QuickInsertsProps = Omit<InsertButtonsProps, 'inserts'>;

export function QuickInserts({ onInsert, isDisabled }: QuickInsertsProps) {
  const navigation = useNavigation();
  const { notices } = useStores();
  const [ownCall] = useSetting('ownCall');
  const inserts = [
    { label: 'CQ', name: 'CQ', phrase: 'CQ CQ CQ DE' },
    { label: 'CALL', name: 'my call sign', phrase: ownCall },
    { label: 'RST', name: 'RST', phrase: 'RST 599' },
    { label: '<KN>', name: 'KN', phrase: '<KN>' },
    { label: '<SK>', name: 'SK', phrase: '<SK>' },
  ];

  function requestOwnCall() {
    notices
      .getState()
      .showNotice({ kind: 'info', title: 'Enter your call sign first' });
    navigation.navigate('Settings');
  }

  return (
    <InsertButtons
      inserts={inserts}
      isDisabled={isDisabled}
      onInsert={(phrase) =>
        phrase === '' ? requestOwnCall() : onInsert(phrase)
      }
    />
  );
}

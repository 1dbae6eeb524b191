import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/Button';
import { HeaderButton } from '@/components/HeaderButton';
import { useStores } from '@/hooks/useStores';

const LABEL = 'Open audio or video';

function useOpenFileProps() {
  const { recordings } = useStores();
  return {
    icon: 'folder-open-outline',
    isDisabled: useStore(recordings, (state) => state.activeImport !== null),
    onPress: recordings.getState().pickAndImportFile,
  } as const;
}

export function OpenFileButton({ size = 'small' }: Pick<ButtonProps, 'size'>) {
  return (
    <Button
      {...useOpenFileProps()}
      label={LABEL}
      variant="outline"
      size={size}
    />
  );
}

export function OpenFileIconButton() {
  return (
    <HeaderButton
      {...useOpenFileProps()}
      label="Open"
      accessibilityLabel={LABEL}
    />
  );
}

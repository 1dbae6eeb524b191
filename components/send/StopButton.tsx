import { Button, type ButtonProps } from '@/components/Button';
import { useStores } from '@/hooks/useStores';

export function StopButton({ size }: Pick<ButtonProps, 'size'>) {
  const { sender } = useStores();
  return (
    <Button
      label="Stop"
      accessibilityLabel="Stop sending"
      icon="stop-outline"
      color="gold"
      size={size}
      onPress={sender.getState().stop}
    />
  );
}

import { Button, type ButtonProps } from '@/components/Button';
import { useTransmission } from '@/hooks/send/useTransmission';

import { StopButton } from './StopButton';

/** Starts a transmission, and turns into Stop during any transmission. */
export function SendButton(buttonProps: ButtonProps) {
  return useTransmission() === null ? (
    <Button icon="radio-outline" {...buttonProps} />
  ) : (
    <StopButton size={buttonProps.size} />
  );
}

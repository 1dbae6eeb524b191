import type { ActivationDetails } from '@/core/logbook/activation';
import { formatReferences } from '@/core/logbook/references';
import { useStores } from '@/hooks/useStores';

/** Each action shows its own failure, and resolves to whether it was done. */
export function useActivationControls() {
  const { confirmations, logbook, notices, services } = useStores();

  async function runAction(action: Promise<void>): Promise<boolean> {
    try {
      await action;
      services.haptics.playLightImpact();
      return true;
    } catch {
      notices.getState().showNotice({
        kind: 'error',
        title: 'Activation not saved',
        message: 'Free some storage and try again.',
      });
      return false;
    }
  }

  async function startActivation(id: string, details: ActivationDetails) {
    const running = logbook.getState().activation;
    const isConfirmed =
      running === null ||
      running.id === id ||
      (await confirmations.getState().requestConfirmation({
        title: 'End the running activation?',
        message: `${formatReferences(running.references)} ends. Its contacts stay in your log.`,
        confirmLabel: 'End it',
      }));
    return (
      isConfirmed && runAction(logbook.getState().startActivation(id, details))
    );
  }

  return {
    startActivation,
    correctActivation: (id: string, details: ActivationDetails) =>
      runAction(logbook.getState().correctActivation(id, details)),
    endActivation: () => runAction(logbook.getState().endActivation()),
  };
}

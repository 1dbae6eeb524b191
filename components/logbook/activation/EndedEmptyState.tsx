import { EmptyState } from '@/components/EmptyState';

/** An activation that has ended exists only as long as it has contacts. */
export function EndedEmptyState() {
  return (
    <EmptyState
      icon="flag-outline"
      title="This activation has ended"
      message="It has no contacts, so it is not kept. Start another under Logbook, Activations."
    />
  );
}

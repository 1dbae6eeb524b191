import { useStores } from '@/hooks/useStores';

/** Returns actions that hand the loaded text to other apps, and report a failure. */
export function useTextExport(loadText: () => string | Promise<string>) {
  const { services, notices } = useStores();
  const { showNotice } = notices.getState();

  async function copyText() {
    try {
      await services.clipboard.copyText(await loadText());
      showNotice({ kind: 'success', title: 'Copied' });
    } catch {
      showNotice({ kind: 'error', title: 'The text could not be copied' });
    }
  }

  async function shareText() {
    try {
      await services.sharing.shareText(await loadText());
    } catch {
      showNotice({ kind: 'error', title: 'The text could not be shared' });
    }
  }

  return { copyText, shareText };
}

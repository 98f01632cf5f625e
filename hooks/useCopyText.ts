import { useServices } from './useServices';
import { useStores } from './useStores';

/** Returns a function that copies text and reports in a toast whether the clipboard took it. */
export function useCopyText(): (text: string) => Promise<void> {
  const { clipboard } = useServices();
  const { toasts } = useStores();
  return async (text) => {
    const isCopied = await clipboard.copyText(text);
    toasts.showToast(
      isCopied ? { message: 'Copied' } : { message: 'Couldn’t copy to the clipboard', tone: 'error' },
    );
  };
}

import { useEffect } from 'react';

import { dismissToast, usePageStore } from '../pageStore';
import { Button } from './Button';
import { Icon } from './Icon';
import { TONES } from './Notice';

const SUCCESS_TIMEOUT_MS = 3000;

/** Shows the latest toast. An error stays until it is dismissed or replaced. */
export function ToastHost() {
  const toast = usePageStore((state) => state.toast);
  useEffect(() => {
    if (toast?.tone !== 'success') return;
    const timeoutId = setTimeout(dismissToast, SUCCESS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { icon, className } = TONES[toast.tone];
  return (
    <div className="fixed inset-x-4 top-4 z-20 ml-auto flex w-fit max-w-lg items-center gap-3 rounded-2xl border border-border bg-surfaceRaised py-1 pl-4 pr-1 shadow-2xl shadow-background print:hidden">
      <Icon name={icon} size={22} className={className} />
      <p role={toast.tone === 'error' ? 'alert' : 'status'} className="text-label py-2">
        {toast.message}
      </p>
      <Button label="Dismiss" isLabelHidden icon="close" variant="muted" onClick={dismissToast} />
    </div>
  );
}

import { showView, usePageStore, type View } from '../pageStore';
import { Button } from './Button';
import type { IconName } from './Icon';

const TABS = [
  { view: 'prepare', label: 'Prepare', icon: 'document-text' },
  { view: 'run', label: 'Open a run', icon: 'book' },
] as const satisfies { view: View; label: string; icon: IconName }[];

export function NavigationBar() {
  const currentView = usePageStore((state) => state.view);
  return (
    <header className="flex flex-wrap items-center gap-x-8 gap-y-3 pt-5 print:hidden">
      <div className="font-title text-title flex items-center gap-3">
        <span className="app-icon size-10 rounded-xl border border-border" />
        Meniscus
      </div>
      <nav className="flex rounded-[28px] border border-border bg-tabBar p-1 max-sm:w-full">
        {TABS.map(({ view, label, icon }) => (
          <Button
            key={view}
            label={label}
            aria-current={view === currentView ? 'page' : undefined}
            icon={view === currentView ? icon : `${icon}-outline`}
            variant={view === currentView ? 'primary' : 'muted'}
            className="grow [overflow-wrap:normal]"
            onClick={() => showView(view)}
          />
        ))}
      </nav>
    </header>
  );
}

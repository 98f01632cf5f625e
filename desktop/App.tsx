import { FileDropTarget } from './components/FileDropTarget';
import { NavigationBar } from './components/NavigationBar';
import { ToastHost } from './components/ToastHost';
import { openFiles } from './files/openFiles';
import { usePageStore } from './pageStore';
import { PrepareView } from './prepare/PrepareView';
import { RunView } from './run/RunView';

export function App() {
  const view = usePageStore((state) => state.view);
  return (
    <FileDropTarget onDrop={openFiles}>
      <div className="header-arc absolute right-0 top-0 -z-10 aspect-[39/20] w-[min(100%-140px,290px)] sm:w-[min(100%-420px,520px)] print:hidden" />
      <div className="mx-auto max-w-[1320px] px-4 sm:px-8 print:max-w-full print:p-0">
        <NavigationBar />
        <main>{view === 'prepare' ? <PrepareView /> : <RunView />}</main>
      </div>
      <ToastHost />
    </FileDropTarget>
  );
}

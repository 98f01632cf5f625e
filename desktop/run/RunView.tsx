import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { FileButton } from '../components/FileButton';
import { ViewHeader } from '../components/ViewHeader';
import { showToast, usePageStore } from '../pageStore';
import { buildNotebookEntry, type NotebookEntry } from './buildNotebookEntry';
import { EntryArticle } from './EntryArticle';
import { formatEntryText } from './formatEntryText';

async function copyEntry(entry: NotebookEntry): Promise<void> {
  try {
    await navigator.clipboard.writeText(formatEntryText(entry));
    showToast('success', 'Copied');
  } catch {
    showToast('error', 'The browser did not allow copying. Select the entry and copy it by hand.');
  }
}

export function RunView() {
  const runExport = usePageStore((state) => state.runExport);
  const entry = runExport && buildNotebookEntry(runExport);
  return (
    <>
      <ViewHeader overline="From your phone to your lab notebook" title="Notebook entry">
        {entry && (
          <>
            <FileButton label="Open another" variant="secondary" accept=".json" />
            <Button label="Print" icon="print-outline" variant="secondary" onClick={() => window.print()} />
            <Button
              label="Copy as text"
              icon="copy-outline"
              variant="inverted"
              onClick={() => copyEntry(entry)}
            />
          </>
        )}
      </ViewHeader>
      {entry ? (
        <EntryArticle entry={entry} />
      ) : (
        <EmptyState
          icon="book-outline"
          title="Drop a run file here"
          message="Finish a run on your phone and tap Send to desktop. Its steps, times and notes appear here, ready to print or copy."
          className="card mb-4 min-h-[calc(100dvh-192px)]"
        >
          <FileButton label="Choose a run file" accept=".json" />
        </EmptyState>
      )}
    </>
  );
}

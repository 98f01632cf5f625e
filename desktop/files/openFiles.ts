import { createDraftFromProtocol, createEmptyDraft } from '../draft/draft';
import { requestReplacement } from '../draft/draftStore';
import { setSourceText } from '../draft/sourceEdits';
import { showToast, showView, usePageStore } from '../pageStore';
import { readDocument } from './readDocument';

/** Opens the one file of a drop or a file picker, or shows why it cannot be opened. */
export async function openFiles([file, ...otherFiles]: readonly File[]): Promise<void> {
  if (!file) return;
  if (otherFiles.length > 0) return showToast('error', 'Open one file at a time.');
  const showError = (cause: string) => showToast('error', `Can’t open “${file.name}”. ${cause}`);

  const result = await readDocument(file);
  if (result.kind === 'error') return showError(result.message);
  if (result.kind === 'run') {
    usePageStore.setState({ runExport: result.runExport });
    return showView('run');
  }
  if (usePageStore.getState().view === 'run') {
    return showError('It is not a run from the phone. To edit a protocol, open it under Prepare.');
  }
  requestReplacement(
    result.kind === 'text'
      ? setSourceText(createEmptyDraft(), result.text)
      : createDraftFromProtocol(result.protocol),
  );
}

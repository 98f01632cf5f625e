import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { getDisplayTitle } from '../draft/draft';
import { updateDraft, useDraftStore } from '../draft/draftStore';

const HEADING = 'Replace your edited protocol?';

export function ReplaceDialog() {
  const pendingDraft = useDraftStore((state) => state.pendingDraft);
  const title = useDraftStore((state) => getDisplayTitle(state.draft));
  if (!pendingDraft) return null;
  return (
    <Dialog
      aria-label={HEADING}
      className="w-[440px] border border-border bg-surface p-6 text-text"
      onClose={() => useDraftStore.setState({ pendingDraft: undefined })}
    >
      <h2 className="text-headline">{HEADING}</h2>
      <p className="mb-6 mt-2 text-textMuted">
        This page holds one protocol at a time. To keep your edits to “{title}”, cancel and save it as JSON
        first.
      </p>
      <div className="flex flex-wrap gap-2">
        <Button type="submit" label="Cancel" variant="secondary" className="grow" />
        <Button
          type="submit"
          label="Replace"
          variant="danger"
          className="grow"
          onClick={() => updateDraft(() => pendingDraft)}
        />
      </div>
    </Dialog>
  );
}

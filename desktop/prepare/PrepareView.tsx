import { Button } from '../components/Button';
import { FileButton } from '../components/FileButton';
import { ViewHeader } from '../components/ViewHeader';
import { createEmptyDraft } from '../draft/draft';
import { requestReplacement, useDraftStore } from '../draft/draftStore';
import { TEXT_EXTENSIONS } from '../files/readDocument';
import { ActionBar } from './ActionBar';
import { ReplaceDialog } from './ReplaceDialog';
import { SourcePanel } from './SourcePanel';
import { StepList } from './StepList';

export function PrepareView() {
  const isEmpty = useDraftStore(({ draft }) => draft.sourceText === '' && draft.rows.length === 0);
  return (
    <>
      <ViewHeader overline="From this computer to your phone" title="Prepare a protocol">
        {!isEmpty && (
          <Button
            label="New protocol"
            icon="add"
            variant="secondary"
            onClick={() => requestReplacement(createEmptyDraft())}
          />
        )}
        <FileButton label="Open a file" variant="inverted" accept={[...TEXT_EXTENSIONS, '.json'].join()} />
      </ViewHeader>
      <div className="grid grid-cols-1 gap-6 pb-4 lg:grid-cols-[minmax(0,2fr)_minmax(0,3fr)]">
        <SourcePanel />
        <section className="flex flex-col gap-2">
          <h2 className="section-label">Steps for the phone</h2>
          <StepList />
          <ActionBar />
        </section>
      </div>
      <ReplaceDialog />
    </>
  );
}

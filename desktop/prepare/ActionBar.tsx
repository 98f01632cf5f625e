import { clsx } from 'clsx';
import { useState } from 'react';

import { encodeProtocolParts } from '@/lib/protocol/encodeProtocolParts';
import { describeProtocolError } from '@/lib/protocol/protocolError';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { type BuildFailure, buildProtocol } from '../draft/buildProtocol';
import { recordRelease, undoEdit, updateDraft, useDraftStore } from '../draft/draftStore';
import { rebuildFromSource } from '../draft/sourceEdits';
import { downloadProtocol } from '../files/downloadProtocol';
import { dismissToast, showToast } from '../pageStore';
import { CodeDialog, type ProtocolCode } from './CodeDialog';
import { getStepInputId } from './StepRow';

function reportFailure({ message, stepIndex }: BuildFailure): void {
  showToast('error', message);
  if (stepIndex !== undefined) document.getElementById(getStepInputId(stepIndex + 1))?.focus();
}

function saveProtocol(): void {
  const { draft } = useDraftStore.getState();
  const result = buildProtocol(draft);
  if (!result.ok) return reportFailure(result);
  recordRelease(result.protocol);
  downloadProtocol(result.protocol);
  useDraftStore.setState({ savedDraft: draft });
}

export function ActionBar() {
  const hasSteps = useDraftStore(({ draft }) => draft.rows.some(({ isStep }) => isStep));
  const hasConflict = useDraftStore(({ draft }) => draft.sourceIssue === 'conflictsWithEdits');
  const canUndo = useDraftStore(({ undoStack }) => undoStack.length > 0);
  const [code, setCode] = useState<ProtocolCode>();

  function showCode(): void {
    const result = buildProtocol(useDraftStore.getState().draft);
    if (!result.ok) return reportFailure(result);
    const encoding = encodeProtocolParts(result.protocol);
    if (!encoding.ok) return showToast('error', describeProtocolError(encoding.error));
    dismissToast();
    recordRelease(result.protocol);
    setCode({ protocol: result.protocol, parts: encoding.parts });
  }

  return (
    <div
      className={clsx(
        'bg-fade pointer-events-none bottom-0 z-10 -mb-4 -mt-8 pb-4 pt-10',
        (hasSteps || hasConflict) && 'sticky',
      )}
    >
      <div className="pointer-events-auto rounded-[30px] border border-border bg-tabBar p-2">
        <div aria-live="polite">
          {hasConflict && (
            <Notice
              tone="warning"
              message="The text changed after you edited the steps. Rebuilding them discards your edits."
              className="mb-2 border-b border-border pb-2 pl-3"
            >
              <Button
                label="Keep my steps"
                variant="plain"
                onClick={() => updateDraft((draft) => ({ ...draft, sourceIssue: null }))}
              />
              <Button
                label="Rebuild from text"
                variant="plain"
                onClick={() => updateDraft(rebuildFromSource)}
              />
            </Notice>
          )}
        </div>
        <div className="flex flex-wrap gap-2">
          <Button
            label="Undo"
            icon="arrow-undo-outline"
            variant="muted"
            disabled={!canUndo}
            className="mr-auto"
            onClick={undoEdit}
          />
          <Button
            label="Save as JSON"
            icon="download-outline"
            variant="secondary"
            disabled={!hasSteps}
            onClick={saveProtocol}
          />
          <Button
            label="Show the code"
            icon="qr-code-outline"
            disabled={!hasSteps}
            className="max-sm:w-full"
            onClick={showCode}
          />
        </div>
      </div>
      {code && <CodeDialog {...code} onClose={() => setCode(undefined)} />}
    </div>
  );
}

import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { updateDraft, useDraftStore } from '../draft/draftStore';
import { setSourceText } from '../draft/sourceEdits';
import { MAX_TEXT_BYTES } from '../files/readDocument';
import { showToast } from '../pageStore';
import { handleRichPaste } from './handleRichPaste';

function changeSourceText(text: string): void {
  if (text.length > MAX_TEXT_BYTES)
    return showToast('error', 'That text is larger than 1 MB. Paste one protocol at a time.');
  const isKeystroke = Math.abs(text.length - useDraftStore.getState().draft.sourceText.length) === 1;
  updateDraft((draft) => setSourceText(draft, text), isKeystroke ? 'sourceText' : undefined);
}

export function SourcePanel() {
  const sourceText = useDraftStore((state) => state.draft.sourceText);
  const hasWriteFailed = useDraftStore((state) => state.hasWriteFailed);
  return (
    <div className="flex flex-col gap-2 lg:sticky lg:top-4 lg:h-[calc(100dvh-192px)] lg:min-h-80">
      <label htmlFor="protocol-text" className="section-label">
        Protocol text
      </label>
      <textarea
        id="protocol-text"
        data-testid="protocol-text"
        autoFocus={sourceText === ''}
        spellCheck={false}
        placeholder={
          'Paste from Word, a PDF or a web page, or drop a file here.\n\nNumbered lists, bullets and paragraphs all work.'
        }
        className="card min-h-56 grow resize-none p-4 leading-relaxed outline-none focus:border-focus"
        value={sourceText}
        onChange={({ target }) => changeSourceText(target.value)}
        onPaste={handleRichPaste}
      />
      {hasWriteFailed ? (
        <Notice
          tone="error"
          message="This browser can’t keep your draft. Save it as JSON before you close the page."
        />
      ) : (
        <p className="text-caption flex items-center gap-2 px-1 text-textMuted">
          <Icon name="shield-checkmark-outline" size={17} className="text-success" />
          Your draft never leaves this browser.
        </p>
      )}
    </div>
  );
}

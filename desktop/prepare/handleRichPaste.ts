import type { ClipboardEvent } from 'react';

import { MAX_TEXT_BYTES } from '../files/readDocument';
import { convertHtmlToText } from './convertHtmlToText';

/** Inserts the clipboard's HTML as text, if that preserves more than the default paste would. */
export function handleRichPaste(event: ClipboardEvent<HTMLTextAreaElement>): void {
  const { clipboardData, currentTarget: textarea } = event;
  if (clipboardData.getData('text/plain').length > MAX_TEXT_BYTES) return;
  const text = convertHtmlToText(clipboardData.getData('text/html'));
  if (!text) return;
  event.preventDefault();
  textarea.setRangeText(text, textarea.selectionStart, textarea.selectionEnd, 'end');
  textarea.dispatchEvent(new Event('input', { bubbles: true }));
}

import { setStringAsync } from 'expo-clipboard';

export interface ClipboardService {
  /** Resolves to whether the clipboard took `text`. */
  copyText(text: string): Promise<boolean>;
}

export const deviceClipboard: ClipboardService = {
  copyText: (text) => setStringAsync(text).catch(() => false),
};

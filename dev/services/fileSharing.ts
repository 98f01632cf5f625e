import type { FileSharingService } from '@/services/fileSharing';

/** A download stands in for the share sheet. */
export function createBrowserFileSharing(): FileSharingService {
  const objectUrls: string[] = [];
  return {
    async shareJsonFile(fileName, text) {
      const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
    deleteFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}

import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

export interface FileSharingService {
  /** Writes a JSON file and opens the share sheet. Resolves whether or not the user sends it, and rejects on failure. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Deletes every file that `shareJsonFile` wrote. */
  deleteFiles(): Promise<void>;
}

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const deviceFileSharing: FileSharingService = {
  async shareJsonFile(fileName, text) {
    if (!(await isAvailableAsync())) throw new Error('The share sheet is unavailable');
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },
  async deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};

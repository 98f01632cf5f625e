import { File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { deviceFileSharing } from '@/services/fileSharing';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(async () => true), shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('shares a JSON file, overwrites it on a second export, and deletes it', async () => {
  await deviceFileSharing.shareJsonFile('färbung.json', '{"note":"first export"}');
  await deviceFileSharing.shareJsonFile('färbung.json', '{"note":"5 µL"}');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/^file:.*\/exports\/färbung\.json$/);
  expect(options).toEqual({ mimeType: 'application/json' });
  expect(await new File(uri).text()).toBe('{"note":"5 µL"}');

  await deviceFileSharing.deleteFiles();
  expect(new File(uri).exists).toBe(false);
  await expect(deviceFileSharing.deleteFiles()).resolves.toBeUndefined();
});

test('rejects if sharing is unavailable', async () => {
  isAvailableAsync.mockResolvedValueOnce(false);
  await expect(deviceFileSharing.shareJsonFile('run.json', '{}')).rejects.toThrow('unavailable');
  expect(shareAsync).not.toHaveBeenCalled();
});

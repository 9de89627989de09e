import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFiles } from './expoFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file with the JSON text', async () => {
  await expoFiles.shareJsonFile('backup.json', '{"name":"Jürgen"}');
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('{"name":"Jürgen"}');
});

it('deletes the previous export', async () => {
  await expoFiles.shareJsonFile('first.json', '{}');
  const [firstUri] = shareAsync.mock.lastCall;
  await expoFiles.shareJsonFile('second.json', '{}');
  expect(new File(firstUri).exists).toBe(false);
});

it('reads the bytes of a picked file', async () => {
  const file = new File(Paths.cache, 'picked.json');
  file.write('{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size: 2 }] });
  const pickedFile = await expoFiles.pickFile();
  expect([...(await pickedFile.readBytes())]).toEqual([0x7b, 0x7d]);
});

it('returns null if the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFiles.pickFile()).toBeNull();
});

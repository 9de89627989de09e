import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '@/services/files.service';

export const expoFiles: FileService = {
  shareJsonFile: async (fileName, json) => {
    // The receiving app can read the file after `shareAsync` resolves, so the next call deletes it.
    const exportDirectory = new Directory(Paths.cache, 'export');
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();
    const file = new File(exportDirectory, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  pickFile: async () => {
    // Messengers and cloud drives change the MIME type of a JSON file, so all types are offered.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: asset.size ?? file.size, readBytes: () => file.bytes() };
  },
};

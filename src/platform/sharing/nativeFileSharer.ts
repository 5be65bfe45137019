import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer, SharedFile } from './fileSharer';

const UTI_BY_MIME_TYPE: Record<SharedFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/png': 'public.png',
};

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeFileSharer: FileSharer = {
  // The file outlives the call: on Android the receiving app reads it after the sheet closes.
  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(getShareDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  },

  deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};

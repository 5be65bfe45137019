import type { FileSharer } from '@/platform/sharing/fileSharer';

const objectUrls: string[] = [];

/** Downloads the file in place of the share sheet. */
export const browserFileSharer: FileSharer = {
  shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    objectUrls.push(link.href);
    return Promise.resolve();
  },

  deleteSharedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};

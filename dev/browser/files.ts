import { deviceFiles } from '@/lib/services/device/files';
import type { Files } from '@/lib/services/files';

function downloadFile(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** A download stands in for the share sheet. */
export const browserFiles: Files = {
  pickImage: deviceFiles.pickImage,
  openUpload: async (uri) => (await fetch(uri)).blob(),
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
  async shareTextFile({ name, mimeType, content }) {
    downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), name);
  },
  shareText: async (message) => window.alert(message),
  shareImage: async (pngBase64) =>
    downloadFile(`data:image/png;base64,${pngBase64}`, 'deftera.png'),
  deleteSharedFiles: async () => undefined,
};

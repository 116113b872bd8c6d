import type { FileService } from '@/services/files';
import { fetchBlob } from './fetchBlob';

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser download stands in for the share sheet, and leaves no temporary file. */
export const files: FileService = {
  async shareTextFile({ content, fileName, mimeType }) {
    saveBlob(new Blob([content], { type: mimeType }), fileName);
  },
  async shareRemoteFile({ url, token, fileName }) {
    saveBlob(await fetchBlob(url, { headers: { Authorization: `Bearer ${token}` } }), fileName);
  },
  clearTemporaryFiles: () => Promise.resolve(),
};

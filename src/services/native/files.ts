import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../files';
import { createTemporaryDirectory } from './temporaryDirectory';

/** A file stays after its sheet closes, because on Android the receiving app may read it later. */
const shareDirectory = createTemporaryDirectory('sharedFiles');

export const files: FileService = {
  async shareTextFile({ fileName, mimeType, content }) {
    const file = shareDirectory.prepareFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareRemoteFile({ fileName, mimeType, url, token }) {
    const file = await File.downloadFileAsync(url, shareDirectory.prepareFile(fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },
  clearTemporaryFiles: shareDirectory.clear,
};

interface SharedFile {
  /** Base name with extension, such as `event.ics`. Must not contain members' text. */
  fileName: string;
  mimeType: string;
}

export interface TextFile extends SharedFile {
  content: string;
}

export interface RemoteFile extends SharedFile {
  /** Absolute URL on our server. */
  url: string;
  /** Session token, sent as a Bearer header. */
  token: string;
}

export interface FileService {
  /** Writes a temporary file and opens the system share sheet for it. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Downloads to a temporary file and opens the share sheet. Rejects unless the status is 2xx. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /** Deletes the temporary files of both methods. */
  clearTemporaryFiles(): Promise<void>;
}

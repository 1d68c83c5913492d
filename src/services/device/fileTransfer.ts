import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

const MAX_FILE_NAME_BYTES = 255;
/** Reserved by file systems, or left unescaped in the file's URI and then rejected by Android's URI parser. */
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|%#[\]^\t\r\n]/g;

export type LocalFile = { uri: string; name: string; mimeType: string | null; sizeBytes: number | null };

type TransferRequest = { url: string; headers: Record<string, string>; signal?: AbortSignal };
export type UploadRequest = TransferRequest & {
  file: LocalFile;
  fields?: Record<string, string>;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
};
export type DownloadRequest = TransferRequest & { fileName: string; mimeType: string };

export type FileTransfer = {
  /** Sends `file` as the multipart part "file", and resolves on any HTTP status. */
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
  /** Rejects on a failed status and leaves no partial file. */
  downloadFile: (request: DownloadRequest) => Promise<LocalFile>;
  deleteDownloads: () => Promise<void>;
};

const getDownloadsDirectory = (): Directory => new Directory(Paths.cache, 'downloads');

/** Keeps the end of the name, which holds the extension, within the file system's limit. */
function toSafeFileName(fileName: string): string {
  const characters = [...fileName.replace(UNSAFE_CHARACTER_PATTERN, '_')];
  while (new TextEncoder().encode(characters.join('')).length > MAX_FILE_NAME_BYTES) characters.shift();
  return characters.join('');
}

export const expoFileTransfer: FileTransfer = {
  uploadFile: ({ url, headers, file, fields, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  async downloadFile({ url, headers, fileName, mimeType, signal }) {
    const directory = new Directory(getDownloadsDirectory(), randomUUID());
    directory.create({ intermediates: true });
    try {
      const destination = new File(directory, toSafeFileName(fileName));
      const file = await File.downloadFileAsync(url, destination, { headers, signal });
      return { uri: file.uri, name: fileName, mimeType, sizeBytes: file.size };
    } catch (error) {
      directory.delete();
      throw error;
    }
  },

  async deleteDownloads() {
    const directory = getDownloadsDirectory();
    if (directory.exists) directory.delete();
  },
};

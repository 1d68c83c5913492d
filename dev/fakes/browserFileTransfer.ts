import type { FileTransfer } from '@/services/device/fileTransfer';

/** Files are object URLs. Uploads use XMLHttpRequest, which alone reports progress. */
export const browserFileTransfer: FileTransfer = {
  async uploadFile({ url, headers, file, fields = {}, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await (await fetch(file.uri)).blob(), file.name);

    signal?.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('Upload failed or was aborted'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  async downloadFile({ url, headers, fileName, mimeType, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    const blob = await response.blob();
    return { uri: URL.createObjectURL(blob), name: fileName, mimeType, sizeBytes: blob.size };
  },

  // The browser releases object URLs with the page.
  deleteDownloads: () => Promise.resolve(),
};

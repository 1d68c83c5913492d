import type { FileTransfer, LocalFile, UploadRequest } from '@/services/device/fileTransfer';

import type { ApiConnection } from './client';
import { getAuthorizationHeaders } from './client';
import { NetworkError, toRequestError } from './errors';

/** Posts a multipart body to `path`. `Result` is the route's generated response type. */
export async function uploadToApi<Result>(
  fileTransfer: FileTransfer,
  connection: ApiConnection,
  { path, ...request }: Omit<UploadRequest, 'url' | 'headers'> & { path: string },
): Promise<Result> {
  const { status, body } = await fileTransfer
    .uploadFile({ ...request, url: connection.baseUrl + path, headers: getAuthorizationHeaders(connection) })
    .then((response) => ({ status: response.status, body: JSON.parse(response.body) as unknown }))
    .catch((cause: unknown) => {
      throw new NetworkError(cause);
    });
  if (status >= 300) throw toRequestError(body);
  return body as Result;
}

export function downloadFromApi(
  fileTransfer: FileTransfer,
  connection: ApiConnection,
  { path, ...request }: { path: string; fileName: string; mimeType: string; signal?: AbortSignal },
): Promise<LocalFile> {
  return fileTransfer
    .downloadFile({
      ...request,
      url: connection.baseUrl + path,
      headers: getAuthorizationHeaders(connection),
    })
    .catch((cause: unknown) => {
      throw new NetworkError(cause);
    });
}
